import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Text } from '@/components/ui';
import type { Point } from '@/contract/listing';
import { bearingDegrees, distanceMeters } from '@/lib/geo';
import type { Live } from '@/lib/navigation/hooks';
import { formatDistance } from '@/lib/text/format';

import { Arrow } from './Arrow';

/** A fix that changes neither the text nor the whole degrees renders nothing. */
export const RowPointer = memo(function RowPointer({
  live,
  target,
}: {
  live: Live;
  target: Point;
}) {
  const distance = useStore(
    live.position,
    ({ fix }) => fix && formatDistance(distanceMeters(fix, target)),
  );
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
