import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Text } from '@/components/ui';
import type { Point } from '@/contract/listing';
import { bearingDegrees, distanceMeters } from '@/lib/geo';
import type { Live } from '@/lib/navigation/hooks';
import { formatDistance } from '@/lib/text/format';

import { Arrow } from './Arrow';

interface Props {
  live: Live;
  target: Point;
}

function LiveDistance({ live, target, isStale }: Props & { isStale: boolean }) {
  const distance = useStore(
    live.position,
    ({ fix }) => fix && formatDistance(distanceMeters(fix, target)),
  );
  return (
    <Text variant="figure" color={isStale ? 'inkFaint' : 'ink'}>
      {distance}
    </Text>
  );
}

function LiveArrow({ live, target, isStale }: Props & { isStale: boolean }) {
  const bearing = useStore(live.position, ({ fix }) =>
    fix ? Math.round(bearingDegrees(fix, target)) : 0,
  );
  return (
    <Arrow
      size={22}
      bearing={bearing}
      heading={live.heading}
      color={isStale ? 'edge' : 'accentInk'}
    />
  );
}

/** Distance and arrow subscribe separately, so a fix re-renders only the value that changed. */
export const RowPointer = memo(function RowPointer({ live, target }: Props) {
  const hasFix = useStore(live.position, (state) => state.fix !== null);
  const isStale = useStore(live.position, (state) => state.isOld);
  if (!hasFix) return null;
  return (
    <View style={styles.pointer}>
      <LiveDistance live={live} target={target} isStale={isStale} />
      <LiveArrow live={live} target={target} isStale={isStale} />
    </View>
  );
});

const styles = StyleSheet.create({ pointer: { alignItems: 'flex-end', gap: 2 } });
