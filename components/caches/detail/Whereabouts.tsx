import { router } from 'expo-router';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Arrow } from '@/components/compass/Arrow';
import { RowPointer } from '@/components/compass/RowPointer';
import { TargetRow } from '@/components/compass/TargetRow';
import { useLocationHelp } from '@/components/compass/useLocationHelp';
import { Card, Column, Line, Rows, Section, Text } from '@/components/ui';
import { LISTED_TARGET, targetsOf } from '@/lib/caches/targets';
import { formatCoordinates } from '@/lib/geo';
import { guide } from '@/lib/navigation/guidance';
import type { Live } from '@/lib/navigation/hooks';
import { useSetting } from '@/lib/settings/useSetting';
import { formatBearing, formatDistance } from '@/lib/text/format';
import { RADIUS, SPACE, themedStyles } from '@/lib/theme';

import type { CacheProps } from '../withCache';

type Props = CacheProps & { live: Live };

export function Whereabouts({ cache, live }: Props) {
  const styles = useStyles();
  const { fix, isOld, access } = useStore(live.position);
  const help = useLocationHelp(access);
  const way = fix && guide(fix, cache);
  return (
    <Card>
      {way ? (
        <Line gap="md">
          <Column fill accessible>
            <Text variant="display" color={isOld ? 'inkFaint' : 'ink'} testID="distance">
              {formatDistance(way.meters)}
            </Text>
            <Text variant="label" color="inkSoft" style={styles.steady}>
              Bearing {formatBearing(way.bearing)}
              {isOld && ' · old GPS fix'}
            </Text>
          </Column>
          <View style={styles.dial}>
            <Arrow size={36} bearing={way.bearing} heading={live.heading} color="needle" />
          </View>
        </Line>
      ) : (
        <Text variant="label" color="inkSoft">
          {help?.title ?? 'Waiting for a GPS fix…'}
        </Text>
      )}
      <Text variant="support" mono selectable style={styles.coordinates}>
        {formatCoordinates(cache, useSetting('coordFormat'))}
      </Text>
    </Card>
  );
}

export function Waypoints({ cache, live }: Props) {
  const waypoints = targetsOf(cache).filter((target) => target.id !== LISTED_TARGET);
  if (waypoints.length === 0) return null;
  return (
    <Section title="Waypoints">
      <Rows>
        {waypoints.map((target) => (
          <TargetRow
            key={target.id}
            target={target}
            end={target.point && <RowPointer live={live} target={target.point} />}
            onPress={() => router.navigate(`/cache/${cache.code}/compass?target=${target.id}`)}
          />
        ))}
      </Rows>
    </Section>
  );
}

const useStyles = themedStyles((colors) => ({
  steady: { fontVariant: ['tabular-nums'] },
  dial: { padding: SPACE.lg, borderRadius: RADIUS.pill, backgroundColor: colors.night },
  coordinates: { paddingTop: SPACE.md, borderTopWidth: 1, borderTopColor: colors.line },
}));
