import type { Waypoint } from '@/contract/listing';

import { isManual, type SavedCache } from './cache';

/** A place of a cache that the compass can point at, unless its coordinates are hidden. */
export interface Target extends Waypoint {
  id: string;
}

export const LISTED_TARGET = 'listed';

/** The first is where to go when the user has not chosen: a solved puzzle's end, or the cache. */
export function targetsOf(cache: SavedCache): Target[] {
  const { lat, lon, solved } = cache;
  const named = (id: string, label: string) => ({ id, type: id, label, description: '' });
  return [
    ...(solved ? [{ ...named('solved', 'Your solved coordinates'), point: solved }] : []),
    {
      ...named(LISTED_TARGET, isManual(cache) ? 'Saved coordinates' : 'Listed coordinates'),
      point: { lat, lon },
    },
    ...cache.waypoints.map((waypoint, index) => ({ ...waypoint, id: String(index) })),
  ];
}
