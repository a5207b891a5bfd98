import { memo, useMemo } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import type { CacheSummary } from '@/lib/caches/cache';
import { SPACE } from '@/lib/theme';

import { CacheRow, type CacheRowProps } from '../CacheRow';

interface Props extends CacheRowProps {
  onDelete: (cache: CacheSummary) => void;
  onLayout: ViewProps['onLayout'];
}

const DELETE_ACTION = [{ name: 'delete', label: 'Delete' }];
const LONG_PRESS_MS = 500;

export const ListedCache = memo(function ListedCache({ onDelete, onLayout, ...row }: Props) {
  const { cache } = row;
  const longPress = useMemo(
    () =>
      Gesture.LongPress()
        .minDuration(LONG_PRESS_MS)
        .runOnJS(true)
        .onStart(() => onDelete(cache)),
    [cache, onDelete],
  );
  return (
    <GestureDetector gesture={longPress} touchAction="pan-y">
      <View style={styles.slot} onLayout={onLayout}>
        <CacheRow
          {...row}
          testID="cache-row"
          // Having a handler keeps the end of a long press from counting as a tap.
          onLongPress={() => {}}
          accessibilityActions={DELETE_ACTION}
          onAccessibilityAction={() => onDelete(cache)}
        />
      </View>
    </GestureDetector>
  );
});

const styles = StyleSheet.create({ slot: { paddingBottom: SPACE.sm } });
