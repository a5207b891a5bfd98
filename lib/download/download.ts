import type { ListingBatch, ListingOptions } from '@/contract/calls';
import { LIMITS } from '@/contract/limits';
import type { Listing, Point } from '@/contract/listing';

import { chunks, stopIfCancelled } from '../async';
import { storeListings } from '../caches/storeListings';
import { callWithRetry } from '../portal/callWithRetry';
import type { Runtime } from '../runtime';
import type { Session } from '../session/session';

export type DownloadRequest =
  | { mode: 'codes' | 'refresh'; codes: string[] }
  | { mode: 'name'; pattern: string }
  | { mode: 'nearby'; center: Point; radiusKm: number; limit: number }
  | { mode: 'watchlist' };

export interface Progress {
  done: number;
  total: number;
}

export interface DownloadControl {
  signal: AbortSignal;
  onProgress: (progress: Progress) => void;
}

export interface DownloadResult {
  added: number;
  updated: number;
  /** Codes that the portal does not have. */
  missing: string[];
  /** The portal had more matches than were stored. */
  more: boolean;
}

export const CALLS_AT_ONCE = 5;

function ask(session: Session, request: DownloadRequest, options: ListingOptions) {
  switch (request.mode) {
    case 'codes':
    case 'refresh':
      return session.call('getCachesByCodes', { ...options, codes: request.codes });
    case 'name':
      return session.call('searchByName', { ...options, pattern: request.pattern });
    case 'nearby': {
      const { center, radiusKm, limit } = request;
      const { lat, lon } = center;
      return session.call('searchNearby', { ...options, lat, lon, radiusKm, limit });
    }
    case 'watchlist':
      return session.call('getWatchlist', options);
  }
}

async function fetchListings(runtime: Runtime, request: DownloadRequest, control: DownloadControl) {
  const options = {
    logCount: runtime.settings.store.getState().recentLogCount,
    languages: runtime.services.languages().slice(0, LIMITS.languages),
  };
  const listings = new Map<string, Listing>();
  const missing: string[] = [];
  const waiting = 'codes' in request ? chunks(request.codes, LIMITS.cachesPerBatch) : [];
  let total = 'codes' in request ? request.codes.length : 0;
  let more = false;
  let hasFailed = false;
  const report = () => control.onProgress({ done: listings.size + missing.length, total });

  async function take(part: DownloadRequest): Promise<ListingBatch> {
    const batch = await callWithRetry(runtime.queryClient, control.signal, () =>
      ask(runtime.session, part, options),
    );
    for (const listing of batch.caches) listings.set(listing.code, listing);
    missing.push(...batch.missing);
    waiting.push(...chunks(batch.remaining, LIMITS.cachesPerBatch));
    return batch;
  }

  async function takeWaiting() {
    for (let codes = waiting.shift(); codes; codes = waiting.shift()) {
      await take({ mode: 'codes', codes });
      if (hasFailed) return;
      report();
    }
  }

  if (!('codes' in request)) {
    const first = await take(request);
    total = first.caches.length + first.missing.length + first.remaining.length;
    more = first.more;
  }
  report();
  await Promise.all(Array.from({ length: CALLS_AT_ONCE }, takeWaiting)).catch((error: unknown) => {
    hasFailed = true;
    throw error;
  });
  return { listings: [...listings.values()], missing, more };
}

/** Fetches every listing, then stores them in one transaction. Images follow in their own queue. */
export async function download(
  runtime: Runtime,
  request: DownloadRequest,
  control: DownloadControl,
): Promise<DownloadResult> {
  const options = { askedAt: Date.now(), isRefresh: request.mode === 'refresh' };
  const { listings, missing, more } = await fetchListings(runtime, request, control);
  const counts = await runtime.db.write(['caches', 'images'], async (tx) => {
    const stored = await storeListings(tx, listings, options);
    stopIfCancelled(control.signal);
    return stored;
  });
  void runtime.images.update();
  return { ...counts, missing, more };
}
