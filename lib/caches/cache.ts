import type { CacheStatus, Listing, Point } from '@/contract/listing';
import { MANUAL_CODE_PREFIX } from '@/contract/rules';

/** What the list and the map know of a cache. */
export interface CacheSummary extends Point {
  code: string;
  name: string;
  type: string;
  status: CacheStatus;
  /** On the portal, or marked on this phone. */
  isFound: boolean;
}

export interface SavedCache
  extends CacheSummary, Omit<Listing, 'descriptionHtml' | 'images' | 'personal'> {
  /** Safe HTML for a portal cache, plain text for a manual one. */
  description: string;
  isFoundOnPortal: boolean;
  isWatched: boolean;
  portalNotes: string | null;
  solved: Point | null;
  updatedAt: number;
}

export const PARKING_TYPE = 'Parking/custom';

export const isManual = ({ code }: { code: string }) => code.startsWith(MANUAL_CODE_PREFIX);
