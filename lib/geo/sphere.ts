import type { Point } from '@/contract/listing';

import { normalizeDegrees, toDegrees, toRadians } from './angles';

export const EARTH_RADIUS_METERS = 6_371_000;

/** The haversine distance. */
export function distanceMeters(from: Point, to: Point): number {
  const north = Math.sin(toRadians(to.lat - from.lat) / 2);
  const east = Math.sin(toRadians(to.lon - from.lon) / 2);
  const haversine =
    north * north + Math.cos(toRadians(from.lat)) * Math.cos(toRadians(to.lat)) * east * east;
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** The initial great-circle bearing, clockwise from true north. */
export function bearingDegrees(from: Point, to: Point): number {
  const fromLat = toRadians(from.lat);
  const toLat = toRadians(to.lat);
  const lonGap = toRadians(to.lon - from.lon);
  const east = Math.sin(lonGap) * Math.cos(toLat);
  const north =
    Math.cos(fromLat) * Math.sin(toLat) - Math.sin(fromLat) * Math.cos(toLat) * Math.cos(lonGap);
  return normalizeDegrees(toDegrees(Math.atan2(east, north)));
}

/**
 * Packs each distance, in decimetres, with its index into one number. A typed array sorts those
 * natively, where a comparison function would be called some sixty thousand times for 5,000 caches.
 */
export function nearestFirst<Item extends Point>(items: Item[], from: Point): Item[] {
  const keys = new Float64Array(items.length);
  items.forEach((item, index) => {
    keys[index] = Math.round(distanceMeters(from, item) * 10) * items.length + index;
  });
  const sorted: Item[] = [];
  keys.sort().forEach((key) => sorted.push(items[key % items.length] as Item));
  return sorted;
}
