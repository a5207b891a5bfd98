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

/** The low 24 bits of a sort key hold the item's index, and the bits above hold its distance. */
const INDEX_RANGE = 2 ** 24;

/**
 * Returns `items` ordered by distance from `origin`, to the nearest decimetre. A typed array sorts
 * the keys natively, whereas a comparator would be called about 60,000 times for 5,000 items.
 */
export function sortByDistance<Item extends Point>(items: Item[], origin: Point): Item[] {
  const sortKeys = new Float64Array(items.length);
  for (let index = 0; index < items.length; index++) {
    const decimeters = Math.round(distanceMeters(origin, items[index] as Item) * 10);
    sortKeys[index] = decimeters * INDEX_RANGE + index;
  }
  const sortedItems: Item[] = [];
  for (const key of sortKeys.sort()) sortedItems.push(items[key & (INDEX_RANGE - 1)] as Item);
  return sortedItems;
}
