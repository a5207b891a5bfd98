import type { Point } from '../../../../contract/listing';
import { distanceKm } from '../../geo';
import type { Call } from '../call';
import { invalidParameter } from '../errors';
import { findCaches, type SearchResult } from './findCaches';

function checkOnEarth(parameter: string, { lat, lon }: Point): void {
  if (Math.abs(lat) > 90) {
    throw invalidParameter(parameter, 'Latitudes have to be within -90..90 range.');
  }
  if (Math.abs(lon) > 180) {
    throw invalidParameter(parameter, 'Longitudes have to be within -180..180 range.');
  }
}

function nearest(call: Call): SearchResult {
  const center = call.params.decimals('center', ['lat', 'lon']);
  checkOnEarth('center', center);
  if (!call.params.optional('radius')) {
    return { results: findCaches(call, { center, contains: () => true }).results };
  }
  const { km } = call.params.decimals('radius', ['km']);
  if (km <= 0) throw invalidParameter('radius', 'Has to be a positive number.');
  return findCaches(call, { center, contains: (point) => distanceKm(center, point) <= km });
}

/** A box includes its southern and western edges only, and may cross the date line. */
function bbox(call: Call): SearchResult {
  const box = call.params.decimals('bbox', ['south', 'west', 'north', 'east']);
  const { south, west, north, east } = box;
  if (north <= south || east === west) throw invalidParameter('bbox', 'The box has no area.');
  checkOnEarth('bbox', { lat: south, lon: west });
  checkOnEarth('bbox', { lat: north, lon: east });
  const spans = (lon: number) =>
    west < east ? lon >= west && lon < east : lon >= west || lon < east;
  return findCaches(call, {
    center: { lat: (south + north) / 2, lon: (west + east) / 2 },
    contains: ({ lat, lon }) => lat >= south && lat < north && spans(lon),
  });
}

export const SEARCHES = new Map<string, (call: Call) => SearchResult>([
  ['services/caches/search/all', findCaches],
  ['services/caches/search/nearest', nearest],
  ['services/caches/search/bbox', bbox],
]);
