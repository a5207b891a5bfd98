import { useLocalSearchParams } from 'expo-router';
import type { ComponentType } from 'react';

import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import type { SavedCache } from '@/lib/caches/cache';
import { useCache } from '@/lib/caches/hooks';

export interface CacheProps {
  cache: SavedCache;
}

/** Makes a route of a screen that shows the cache named by the route's `code`. */
export function withCache(CacheScreen: ComponentType<CacheProps>) {
  return function CacheRoute() {
    const { code } = useLocalSearchParams<{ code: string }>();
    const cache = useCache(code.toUpperCase());
    if (cache === null) return <NotFoundScreen title="This cache is not saved on this phone" />;
    return cache && <CacheScreen key={cache.code} cache={cache} />;
  };
}
