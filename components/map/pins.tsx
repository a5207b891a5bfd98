import { View } from 'react-native';

import { typeLook } from '@/components/caches/cacheLook';
import { Icon, Text } from '@/components/ui';
import type { Point } from '@/contract/listing';
import type { Spot } from '@/lib/map/clusters';
import type { MapPin } from '@/lib/services';
import { HEIGHT, RADIUS, themedStyles, usePalette } from '@/lib/theme';

export const PIN_SIZE = HEIGHT.target;

function SpotLook({ spot, isSelected }: { spot: Spot; isSelected: boolean }) {
  const styles = useStyles();
  const colors = usePalette();
  if (spot.kind === 'cluster') {
    return (
      <View style={[styles.pin, styles.halo, spot.isAllFound && styles.dimmed]}>
        <View style={[styles.disc, styles.cluster]}>
          <Text variant="tag" color="onAccent" allowFontScaling={false}>
            {spot.count < 1000 ? spot.count : `${Math.floor(spot.count / 1000)}k`}
          </Text>
        </View>
      </View>
    );
  }
  const { icon, tint } = typeLook(spot.cache.type);
  const backgroundColor = spot.cache.status === 'available' ? colors.tints[tint] : colors.edge;
  return (
    <View style={[styles.pin, isSelected ? styles.selected : spot.cache.isFound && styles.dimmed]}>
      <View style={[styles.disc, { backgroundColor }]}>
        <Icon name={icon} size={18} color="card" />
      </View>
    </View>
  );
}

export function spotPin(spot: Spot, selectedCode: string | undefined, onPress: () => void): MapPin {
  const { point } = spot;
  const isSelected = spot.kind === 'cache' && spot.cache.code === selectedCode;
  const look = <SpotLook spot={spot} isSelected={isSelected} />;
  if (spot.kind === 'cluster') {
    const key = [spot.id, spot.count, spot.isAllFound].join();
    return { key, point, look, onPress, label: `${spot.count} caches. Zoom in` };
  }
  const { code, name, type, status, isFound } = spot.cache;
  const key = [code, type, status, isFound, isSelected].join();
  return { key, point, look, onPress, label: `Marker: ${name}${isFound ? ', found' : ''}` };
}

function HereLook({ isOld }: { isOld: boolean }) {
  const styles = useStyles();
  const color = usePalette()[isOld ? 'edge' : 'here'];
  return (
    <View style={[styles.pin, { backgroundColor: `${color}2E` }]}>
      <View style={[styles.disc, styles.here, { backgroundColor: color }]} />
    </View>
  );
}

export function herePin(point: Point, isOld: boolean): MapPin {
  const label = isOld ? 'Your last known position' : 'Your position';
  return { key: label, label, point, look: <HereLook isOld={isOld} /> };
}

const round = (size: number) =>
  ({
    width: size,
    height: size,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
  }) as const;

const useStyles = themedStyles((colors) => ({
  pin: round(PIN_SIZE),
  disc: { ...round(36), borderWidth: 2, borderColor: colors.card },
  halo: { backgroundColor: `${colors.accent}40` },
  cluster: { ...round(34), borderWidth: 0, backgroundColor: colors.accent },
  selected: { backgroundColor: colors.accent },
  dimmed: { opacity: 0.4 },
  here: { ...round(20), borderWidth: 3, borderColor: colors.onAccent },
}));
