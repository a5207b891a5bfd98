import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Text } from '@/components/ui';
import type { Point } from '@/contract/listing';
import { bearingDegrees, distanceMeters } from '@/lib/geo';
import { useLiveHeading, useLivePosition } from '@/lib/navigation/hooks';
import { formatDistance } from '@/lib/text/format';

import { Arrow } from './Arrow';

/** The position and heading that all of a screen's rows share. */
export function useLive() {
  const position = useLivePosition('good');
  const heading = useLiveHeading();
  return useMemo(() => ({ position, heading }), [position, heading]);
}

export type Live = ReturnType<typeof useLive>;

/** A fix that leaves the text as it was renders nothing. */
export function useDistanceText({ position }: Live, target: Point): string | null {
  return useStore(position, ({ fix }) => fix && formatDistance(distanceMeters(fix, target)));
}

export const RowPointer = memo(function RowPointer({
  live,
  target,
}: {
  live: Live;
  target: Point;
}) {
  const distance = useDistanceText(live, target);
  const bearing = useStore(
    live.position,
    ({ fix }) => fix && Math.round(bearingDegrees(fix, target)),
  );
  const isOld = useStore(live.position, (state) => state.isOld);
  if (bearing === null) return null;
  return (
    <View style={styles.pointer}>
      <Text variant="figure" color={isOld ? 'inkFaint' : 'ink'}>
        {distance}
      </Text>
      <Arrow
        size={22}
        bearing={bearing}
        heading={live.heading}
        color={isOld ? 'edge' : 'accentInk'}
      />
    </View>
  );
});

const styles = StyleSheet.create({ pointer: { alignItems: 'flex-end', gap: 2 } });
