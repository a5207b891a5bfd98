import { memo } from 'react';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { worldWidth, type Size } from '@/lib/map/camera';
import { themedStyles } from '@/lib/theme';

import type { Camera } from './useGridCamera';

/** Cells are this wide at a whole zoom. They grow to twice that, and then divide. */
const SMALLEST_CELL = 32;

interface LineProps {
  camera: Camera;
  axis: 'x' | 'y';
  index: number;
  room: number;
}

function GridLine({ camera, axis, index, room }: LineProps) {
  const styles = useStyles();
  const placed = useAnimatedStyle(() => {
    const view = camera.get();
    const cell = SMALLEST_CELL * 2 ** (view.zoom % 1);
    const edge = view[axis] * worldWidth(view.zoom) - room / 2;
    const number = Math.ceil(edge / cell) + index;
    const at = number * cell - edge;
    return {
      opacity: number % 4 === 0 ? 0.42 : 0.14,
      transform: [axis === 'x' ? { translateX: at } : { translateY: at }],
    };
  });
  return <Animated.View style={[styles.line, styles[axis], placed]} />;
}

export const GridLines = memo(function GridLines({ camera, size }: { camera: Camera; size: Size }) {
  const lines = (axis: LineProps['axis'], room: number) =>
    Array.from({ length: Math.ceil(room / SMALLEST_CELL) }, (_, index) => (
      <GridLine key={`${axis}${index}`} camera={camera} axis={axis} index={index} room={room} />
    ));
  return [...lines('x', size.width), ...lines('y', size.height)];
});

const useStyles = themedStyles((colors) => ({
  line: { position: 'absolute', top: 0, left: 0, backgroundColor: colors.edge },
  x: { width: 1, height: '100%' },
  y: { height: 1, width: '100%' },
}));
