import { z } from 'zod';

import type { Point } from '@/contract/listing';

import { ask, type Access } from './client';
import { decimals, location } from './location';
import { SEARCH_LIMIT, type Matches } from './search';

interface Box {
  from: Point;
  to: Point;
}

const WORLD: Box = { from: { lat: -90, lon: -180 }, to: { lat: 90, lon: 180 } };

const located = z.object({
  results: z.record(z.string(), z.object({ location }).nullable()),
  more: z.boolean(),
});

/** Cuts the box through the middle of the points, or gives nothing if they all share one spot. */
function halves({ from, to }: Box, points: Point[]): Box[] {
  const distinct = (axis: keyof Point) => [...new Set(points.map((point) => point[axis]))];
  const axis = distinct('lat').length > distinct('lon').length ? 'lat' : 'lon';
  const values = distinct(axis).sort((a, b) => a - b);
  const middle = Math.floor(values.length / 2);
  const [below, above] = [values[middle - 1], values[middle]];
  if (below === undefined || above === undefined) return [];
  const cut = (below + above) / 2;
  return [
    { from, to: { ...to, [axis]: cut } },
    { from: { ...from, [axis]: cut }, to },
  ];
}

/** A search cannot be paged past its limit, so a box that holds more is searched again in halves. */
export async function findWatched(access: Access, box = WORLD): Promise<Matches> {
  const params = {
    search_method: 'services/caches/search/bbox',
    search_params: JSON.stringify({
      bbox: decimals(box.from.lat, box.from.lon, box.to.lat, box.to.lon),
      watched_only: 'true',
      status: 'Available|Temporarily unavailable|Archived',
      limit: SEARCH_LIMIT,
    }),
    retr_method: 'services/caches/geocaches',
    retr_params: JSON.stringify({ fields: 'location' }),
    wrap: 'true',
  };
  const found = await ask(access, 'caches/shortcuts/search_and_retrieve', params, located);
  const points = Object.values(found.results).flatMap((cache) => cache?.location ?? []);
  const boxes = found.more ? halves(box, points) : [];
  if (boxes.length === 0) return { results: Object.keys(found.results), more: found.more };

  const parts = await Promise.all(boxes.map((half) => findWatched(access, half)));
  return {
    results: [...new Set(parts.flatMap((part) => part.results))],
    more: parts.some((part) => part.more),
  };
}
