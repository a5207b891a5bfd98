// Kept apart from the app's own maths, so that a mistake there cannot hide behind the same one here.
import type { Point } from '../../contract/listing';

const EARTH_RADIUS_KM = 6371;
const DEGREE = Math.PI / 180;

export function distanceKm(from: Point, to: Point): number {
  const haversine = (degrees: number) => Math.sin((degrees * DEGREE) / 2) ** 2;
  const narrowing = Math.cos(from.lat * DEGREE) * Math.cos(to.lat * DEGREE);
  const sum = haversine(to.lat - from.lat) + narrowing * haversine(to.lon - from.lon);
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(Math.min(1, sum)));
}

/** Treats the ground as flat, which serves for scattering caches over a region. */
export function offset(from: Point, km: number, bearing: number): Point {
  const degrees = km / EARTH_RADIUS_KM / DEGREE;
  const lon = from.lon + (degrees * Math.sin(bearing * DEGREE)) / Math.cos(from.lat * DEGREE);
  return { lat: from.lat + degrees * Math.cos(bearing * DEGREE), lon: ((lon + 540) % 360) - 180 };
}

export const locationText = ({ lat, lon }: Point) =>
  [lat, lon].map((degrees) => Number(degrees.toFixed(6))).join('|');
