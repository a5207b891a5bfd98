import { useMemo } from 'react';

import { CacheChoices } from '@/components/caches/CacheChoices';
import { useAsk } from '@/components/ui';
import type { CacheSummary } from '@/lib/caches/cache';
import { useCodesWithUnsentFind } from '@/lib/logs/hooks';
import type { Region, Size } from '@/lib/map/camera';
import { clusterCaches, type Spot } from '@/lib/map/clusters';

import { spotPin } from './pins';

interface Options {
  caches: CacheSummary[];
  region: Region;
  size: Size;
  selectedCode: string | undefined;
  select: (code: string | undefined) => void;
  goTo: (region: Region) => void;
}

/** The pins of the clusters and caches in view, and no others. */
export function useSpotPins({ caches, region, size, selectedCode, select, goTo }: Options) {
  const ask = useAsk();
  const unsentFinds = useCodesWithUnsentFind();
  const clusters = useMemo(
    () =>
      clusterCaches(
        caches.map((cache) => (unsentFinds.has(cache.code) ? { ...cache, isFound: true } : cache)),
      ),
    [caches, unsentFinds],
  );

  return useMemo(() => {
    async function open(spot: Spot) {
      if (spot.kind === 'cache')
        return select(spot.cache.code === selectedCode ? undefined : spot.cache.code);
      const inside = clusters.open(spot.id);
      if ('zoom' in inside) return goTo({ ...spot.point, zoom: inside.zoom });
      const chosen = await ask<CacheSummary>('Caches at this spot', (answer) => (
        <CacheChoices caches={inside.caches} onChoose={answer} />
      ));
      select(chosen?.code);
    }
    return clusters
      .visibleIn(region, size)
      .map((spot) => spotPin(spot, selectedCode, () => void open(spot)));
  }, [clusters, region, size, selectedCode, select, goTo, ask]);
}
