import type { Point } from '@/contract/listing';

import { distanceMeters } from '../geo';
import { fold, tidyLine } from '../text/typed';
import type { CacheSummary } from './cache';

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

export function byName(caches: CacheSummary[], languages: string[]): CacheSummary[] {
  const { compare } = new Intl.Collator(languages, { numeric: true });
  return [...caches].sort((a, b) => compare(a.name, b.name));
}

const searchTexts = new WeakMap<CacheSummary, string>();

function searchText(cache: CacheSummary): string {
  const text = searchTexts.get(cache) ?? fold(`${cache.name} ${cache.code}`);
  searchTexts.set(cache, text);
  return text;
}

/** The caches whose name or code holds every word of the filter. */
export function matching(caches: CacheSummary[], filter: string): CacheSummary[] {
  const words = fold(tidyLine(filter)).split(' ').filter(Boolean);
  if (words.length === 0) return caches;
  return caches.filter((cache) => words.every((word) => searchText(cache).includes(word)));
}
