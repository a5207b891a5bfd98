import type { Point } from '../../../../contract/listing';
import { distanceKm } from '../../geo';
import { STATUSES, type Cache } from '../../state/cache';
import type { Call } from '../call';
import { badRequest, invalidParameter } from '../errors';
import type { Params } from '../params';
import { nameMatcher } from './namePattern';

const MAX_REACH = 500;

export interface SearchResult {
  results: string[];
  more?: boolean;
}

interface Area {
  center: Point;
  contains: (point: Point) => boolean;
}

type Filter = (cache: Cache) => boolean;
type Order = (a: Cache, b: Cache) => number;

function statusFilter({ params }: Call): Filter {
  const wanted = params.list('status', 'Available');
  const wrong = wanted.find((name) => !STATUSES.some((status) => status === name));
  if (wrong !== undefined) {
    throw invalidParameter('status', `'${wrong}' is not a valid cache status.`);
  }
  return (cache) => wanted.includes(cache.status);
}

function watchedFilter({ params, user }: Call): Filter | null {
  if (!params.optional('watched_only')) return null;
  if (!user) {
    const problem = 'Might be used only for requests signed with an Access Token.';
    throw invalidParameter('watched_only', problem);
  }
  return params.flag('watched_only') ? (cache) => user.watched.has(cache.code) : null;
}

function nameFilter({ params }: Call): Filter | null {
  const pattern = params.optional('name');
  if (!pattern) return null;
  const matches = nameMatcher(pattern);
  return (cache) => matches(cache.name);
}

function orderBy(term: string): Order {
  const field = term.replace(/^[+-]/, '');
  if (field !== 'code' && field !== 'name') {
    throw invalidParameter('order_by', `Unsupported field '${field}'`);
  }
  const direction = term.startsWith('-') ? -1 : 1;
  return (a, b) => direction * a[field].localeCompare(b[field], 'en');
}

function requestedPage(params: Params) {
  const limit = params.count('limit', 100);
  if (limit < 1 || limit > MAX_REACH) {
    throw invalidParameter('limit', `Has to be between 1 and ${MAX_REACH}.`);
  }
  const start = params.count('offset', 0);
  const end = start + limit;
  if (end > MAX_REACH) throw badRequest(`The sum of offset and limit may not exceed ${MAX_REACH}.`);
  return { start, end };
}

function nearestFirst(caches: Cache[], { center, contains }: Area): Cache[] {
  return caches
    .filter(contains)
    .map((cache) => ({ cache, km: distanceKm(center, cache) }))
    .sort((a, b) => a.km - b.km)
    .map(({ cache }) => cache);
}

/** What all searches share. The distance from an area's centre only breaks ties in `order_by`. */
export function findCaches(call: Call, area?: Area): SearchResult {
  const filters = [statusFilter(call), watchedFilter(call), nameFilter(call)];
  const { start, end } = requestedPage(call.params);
  const orders = call.params.optional('order_by')?.split('|').map(orderBy) ?? [];

  const matching = [...call.site.caches.values()].filter((cache) =>
    filters.every((passes) => !passes || passes(cache)),
  );
  const found = area ? nearestFirst(matching, area) : matching;
  for (const order of orders.reverse()) found.sort(order);
  return { results: found.slice(start, end).map(({ code }) => code), more: found.length > end };
}
