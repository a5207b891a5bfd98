import { CacheRow } from '@/components/caches/CacheRow';
import type { CacheSummary } from '@/lib/caches/cache';
import { useReadiness } from '@/lib/images/hooks';
import { describeGap } from '@/lib/images/readiness';
import { useCodesWithUnsentFind } from '@/lib/logs/hooks';
import { useLive } from '@/lib/navigation/hooks';

/** The cache's row from the list. A tap on it opens the cache. */
export function Callout({ cache }: { cache: CacheSummary }) {
  const readiness = useReadiness();
  return (
    <CacheRow
      testID="callout"
      cache={cache}
      live={useLive()}
      hasUnsentFind={useCodesWithUnsentFind().has(cache.code)}
      readiness={readiness && describeGap(readiness.gaps[cache.code])}
    />
  );
}
