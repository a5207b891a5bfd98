/** Web Mercator, as every tile server uses it. Worklets also run on the UI thread. */
import type { Point } from '@/contract/listing';

import { toDegrees, toRadians, turnBetween } from '../geo/angles';
import { distanceMeters, EARTH_RADIUS_METERS, sortByDistance } from '../geo/sphere';

/** The centre of the view. At zoom 0 the world is 256 points wide, and each step doubles it. */
export interface Region extends Point {
  zoom: number;
}

export interface Size {
  width: number;
  height: number;
}

/** A place on the flat world, which runs from 0 to 1 eastwards and southwards. */
export interface Flat {
  x: number;
  y: number;
}

export const ZOOM = { min: 2, street: 15, max: 20 };
const MOST_LATITUDE = 85.05;

export function worldWidth(zoom: number): number {
  'worklet';
  return 256 * 2 ** zoom;
}

export function clampZoom(zoom: number): number {
  'worklet';
  return Math.min(ZOOM.max, Math.max(ZOOM.min, zoom));
}

export function flatten({ lat, lon }: Point): Flat {
  const latitude = toRadians(Math.min(MOST_LATITUDE, Math.max(-MOST_LATITUDE, lat)));
  return { x: lon / 360 + 0.5, y: 0.5 - Math.asinh(Math.tan(latitude)) / (2 * Math.PI) };
}

export function unflatten({ x, y }: Flat): Point {
  return {
    lat: toDegrees(Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI))),
    lon: turnBetween(0, (x - 0.5) * 360),
  };
}

/** West, south, east and north. East may pass 180 where the view crosses the date line. */
export function boundsOf(region: Region, size: Size): [number, number, number, number] {
  const { x, y } = flatten(region);
  const halfLon = (180 * size.width) / worldWidth(region.zoom);
  const halfY = size.height / 2 / worldWidth(region.zoom);
  return [
    region.lon - halfLon,
    unflatten({ x, y: y + halfY }).lat,
    region.lon + halfLon,
    unflatten({ x, y: y - halfY }).lat,
  ];
}

export function zoomToShow(degreesWide: number, width: number): number {
  return Math.log2((360 * width) / (256 * degreesWide));
}

/** The closest view, down to street level, that holds all the points with room around them. */
export function regionAround(points: Point[], size: Size): Region {
  const flats = points.map(flatten);
  const span = (axis: keyof Flat, room: number) => {
    const least = flats.reduce((value, flat) => Math.min(value, flat[axis]), 1);
    const most = flats.reduce((value, flat) => Math.max(value, flat[axis]), 0);
    return { middle: (least + most) / 2, zoom: zoomToShow((most - least) * 360, room) };
  };
  const across = span('x', size.width * 0.7);
  const down = span('y', size.height * 0.6);
  const zoom = clampZoom(Math.min(across.zoom, down.zoom, ZOOM.street));
  return { ...unflatten({ x: across.middle, y: down.middle }), zoom };
}

const NEAR = { caches: 15, meters: 20_000 };

/** The user and the nearest caches, or all the caches when the user is far from every one. */
export function firstRegion(caches: Point[], here: Point | null, size: Size): Region {
  if (!here) return regionAround(caches, size);
  const near = sortByDistance(caches, here)
    .slice(0, NEAR.caches)
    .filter((cache) => distanceMeters(here, cache) < NEAR.meters);
  return regionAround(near.length > 0 ? [here, ...near] : caches, size);
}

/** The longest round distance that fits in `room` points. */
export function scaleBar(region: Region, room: number): { meters: number; width: number } {
  const around = 2 * Math.PI * EARTH_RADIUS_METERS * Math.cos(toRadians(region.lat));
  const metersPerPoint = around / worldWidth(region.zoom);
  const most = metersPerPoint * room;
  const power = 10 ** Math.floor(Math.log10(most));
  const meters = power * ([5, 2].find((step) => step * power <= most) ?? 1);
  return { meters, width: meters / metersPerPoint };
}

/**
 * Returns the tiles that the native map may request for the centre of `region`. Their zoom level
 * depends on the screen density, and never exceeds `maxZoom`.
 */
export function getCenterTiles(
  region: Region,
  maxZoom: number,
): [zoom: number, x: number, y: number][] {
  const { x, y } = flatten(region);
  return [0, 1, 2].map((zoomOffset) => {
    const zoom = Math.min(maxZoom, Math.floor(region.zoom) + zoomOffset);
    return [zoom, Math.floor(x * 2 ** zoom), Math.floor(y * 2 ** zoom)];
  });
}
