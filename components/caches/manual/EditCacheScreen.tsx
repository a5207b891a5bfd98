import { Redirect } from 'expo-router';

import { isManual } from '@/lib/caches/cache';

import type { CacheProps } from '../withCache';
import { ManualCacheScreen } from './ManualCacheScreen';

export function EditCacheScreen({ cache }: CacheProps) {
  return isManual(cache) ? (
    <ManualCacheScreen cache={cache} />
  ) : (
    <Redirect href={`/cache/${cache.code}`} />
  );
}
