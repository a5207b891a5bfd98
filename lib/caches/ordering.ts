import type { CacheSummary } from './cache';
import { fold, tidyLine } from '../text/typed';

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
