import { memo } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { Touch } from '@/components/ui';
import { flatten, worldWidth, type Size } from '@/lib/map/camera';
import type { MapPin, MapSurfaceProps } from '@/lib/services';
import { themedStyles } from '@/lib/theme';

import { GridLines } from './GridLines';
import { PIN_SIZE } from './pins';
import { useGridCamera, type Camera } from './useGridCamera';

const GridPin = memo(function GridPin({ pin, camera }: { pin: MapPin; camera: Camera }) {
  const styles = useStyles();
  const { x, y } = flatten(pin.point);
  const placed = useAnimatedStyle(() => {
    const view = camera.get();
    const world = worldWidth(view.zoom);
    const east = x - view.x - Math.round(x - view.x);
    return { transform: [{ translateX: east * world }, { translateY: (y - view.y) * world }] };
  });
  return (
    <Animated.View style={[styles.pin, !pin.onPress && styles.untouchable, placed]}>
      {pin.onPress ? (
        <Touch label={pin.label} onPress={pin.onPress}>
          {pin.look}
        </Touch>
      ) : (
        <View accessible role="img" aria-label={pin.label}>
          {pin.look}
        </View>
      )}
    </Animated.View>
  );
});

/** The map where there are no tiles: the same pins on graph paper, with north up. */
export function GridMap({ goal, pins, size, onRegionChange }: MapSurfaceProps & { size: Size }) {
  const styles = useStyles();
  const { camera, gesture } = useGridCamera(goal, size, onRegionChange);
  return (
    <GestureDetector gesture={gesture}>
      <View testID="grid-map" style={styles.paper}>
        <GridLines camera={camera} size={size} />
        {pins.map((pin) => (
          <GridPin key={pin.key} pin={pin} camera={camera} />
        ))}
      </View>
    </GestureDetector>
  );
}

const useStyles = themedStyles((colors) => ({
  paper: {
    flex: 1,
    overflow: 'hidden',
    backgroundColor: colors.isDark ? colors.card : colors.well,
  },
  pin: { position: 'absolute', left: '50%', top: '50%', margin: -PIN_SIZE / 2 },
  untouchable: { pointerEvents: 'none' },
}));
