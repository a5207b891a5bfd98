import { z } from 'zod';

import type { CallInput, ListingBatch, ListingOptions } from '@/contract/calls';
import { LIMITS } from '@/contract/limits';
import { portalNamePattern } from '@/contract/rules';

import { ask, type Access } from './client';
import { fetchListings } from './listings';
import { decimals } from './location';

/** The most that the portal returns from one search. */
export const SEARCH_LIMIT = '500';

const matches = z.object({ results: z.array(z.string()), more: z.boolean() });
export type Matches = z.infer<typeof matches>;

/** The first matches in full, and the codes of the rest. */
export async function firstBatch(
  access: Access,
  { results, more }: Matches,
  options: ListingOptions,
): Promise<ListingBatch> {
  const batch = await fetchListings(access, results.slice(0, LIMITS.cachesPerBatch), options);
  const remaining = [...batch.remaining, ...results.slice(LIMITS.cachesPerBatch)];
  return { ...batch, remaining, more };
}

export function findByName(access: Access, pattern: string): Promise<Matches> {
  const params = {
    name: portalNamePattern(pattern),
    status: 'Available|Temporarily unavailable',
    limit: SEARCH_LIMIT,
  };
  return ask(access, 'caches/search/all', params, matches);
}

export function findNearby(access: Access, circle: CallInput<'searchNearby'>): Promise<Matches> {
  const params = {
    center: decimals(circle.lat, circle.lon),
    radius: decimals(circle.radiusKm),
    status: 'Available',
    limit: String(circle.limit),
  };
  return ask(access, 'caches/search/nearest', params, matches);
}
