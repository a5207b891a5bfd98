import { useCallback, useDeferredValue, useMemo, useState } from 'react';
import { FlatList, StyleSheet, type LayoutChangeEvent, type ListRenderItem } from 'react-native';

import { Signpost } from '@/components/ui';
import type { CacheSummary } from '@/lib/caches/cache';
import { byName, matching } from '@/lib/caches/ordering';
import { sortByDistance } from '@/lib/geo';
import { useReadiness } from '@/lib/images/hooks';
import { describeGap } from '@/lib/images/readiness';
import { useCodesWithUnsentFind } from '@/lib/logs/hooks';
import { useLive } from '@/lib/navigation/hooks';
import { useRuntime } from '@/lib/runtimeContext';
import { useSetting } from '@/lib/settings/useSetting';
import { SPACE } from '@/lib/theme';

import { useDeleteCache } from '../useDeleteCache';
import { ListControls } from './ListControls';
import { ListedCache } from './ListedCache';
import { useSteadyOrigin } from './useSteadyOrigin';

/** At the usual text size. The first row's real height takes over once it is laid out. */
const USUAL_ROW_HEIGHT = 88;

const keyOf = (cache: CacheSummary) => cache.code;

export function CacheList({ caches }: { caches: CacheSummary[] }) {
  const { services } = useRuntime();
  const live = useLive();
  const { origin, touchHandlers } = useSteadyOrigin(live.position);
  const readiness = useReadiness();
  const unsentFinds = useCodesWithUnsentFind();
  const askToDelete = useDeleteCache();
  const hideFound = useSetting('hideFound');
  const sortBy = useSetting('sortBy');
  const [typed, setTyped] = useState('');
  const filter = useDeferredValue(typed);
  const [rowHeight, setRowHeight] = useState(USUAL_ROW_HEIGHT);

  const from = sortBy === 'distance' ? origin : null;
  const sorted = useMemo(() => {
    if (sortBy === 'name') return byName(caches, services.languages());
    return from ? sortByDistance(caches, from) : caches;
  }, [caches, sortBy, from, services]);
  const matches = useMemo(() => matching(sorted, filter), [sorted, filter]);
  const shown = useMemo(
    () =>
      hideFound
        ? matches.filter(({ isFound, code }) => !isFound && !unsentFinds.has(code))
        : matches,
    [matches, hideFound, unsentFinds],
  );

  const measureRow = useCallback(({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    if (layout.height > 0) setRowHeight(layout.height);
  }, []);
  const renderRow: ListRenderItem<CacheSummary> = useCallback(
    ({ item, index }) => (
      <ListedCache
        cache={item}
        live={live}
        hasUnsentFind={unsentFinds.has(item.code)}
        readiness={readiness && describeGap(readiness.gaps[item.code])}
        onDelete={askToDelete}
        onLayout={index === 0 ? measureRow : undefined}
      />
    ),
    [live, unsentFinds, readiness, askToDelete, measureRow],
  );

  return (
    <FlatList
      data={shown}
      keyExtractor={keyOf}
      renderItem={renderRow}
      getItemLayout={(_, index) => ({ index, length: rowHeight, offset: index * rowHeight })}
      initialNumToRender={8}
      maxToRenderPerBatch={2}
      windowSize={3}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <ListControls filter={typed} onFilter={setTyped} position={live.position} />
      }
      ListEmptyComponent={
        matches.length > 0 ? (
          <Signpost
            icon="trophy-outline"
            title="All found"
            body="Turn off Hide found to see them."
          />
        ) : (
          <Signpost
            icon="search-outline"
            title="No saved cache matches"
            body="Try fewer letters, or a code."
          />
        )
      }
      {...touchHandlers}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.xs },
});
