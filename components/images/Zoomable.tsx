import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { IconButton, Line } from '@/components/ui';
import { MOTION_MS, SPACE } from '@/lib/theme';

type Spot = Record<'x' | 'y', number>;

const MOST_SCALE = 8;
const STEP = 2;

/** Pinch, drag or double-tap, or use its two buttons. */
export function Zoomable({ children }: { children: ReactNode }) {
  const half = useSharedValue({ x: 0, y: 0 });
  const view = useSharedValue({ scale: 1, x: 0, y: 0 });

  /** The view after zooming about a point of the frame, then shifting, kept inside the frame. */
  function changed(factor: number, about: Spot, shift = { x: 0, y: 0 }) {
    'worklet';
    const now = view.get();
    const scale = clamp(now.scale * factor, 1, MOST_SCALE);
    const along = (axis: 'x' | 'y') => {
      const focus = about[axis] - half.get()[axis];
      const slack = half.get()[axis] * (scale - 1);
      return clamp(focus + ((now[axis] - focus) * scale) / now.scale + shift[axis], -slack, slack);
    };
    return { scale, x: along('x'), y: along('y') };
  }

  function glide(factor: number, about: Spot) {
    'worklet';
    view.set(withTiming(changed(factor, about), { duration: MOTION_MS.calm }));
  }

  const gestures = Gesture.Simultaneous(
    Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) =>
      view.set(changed(scaleChange, { x: focalX, y: focalY })),
    ),
    Gesture.Pan()
      .averageTouches(true)
      .onChange(({ changeX, changeY }) =>
        view.set(changed(1, half.get(), { x: changeX, y: changeY })),
      ),
    Gesture.Tap()
      .numberOfTaps(2)
      .maxDistance(SPACE.xl)
      .onEnd(({ x, y }) => glide(view.get().scale > 1 ? 0 : STEP * 1.5, { x, y })),
  );

  const placed = useAnimatedStyle(() => {
    const { scale, x, y } = view.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <View style={styles.frame}>
      <GestureDetector gesture={gestures}>
        <View
          collapsable={false}
          style={styles.frame}
          onLayout={({ nativeEvent: { layout } }) =>
            half.set({ x: layout.width / 2, y: layout.height / 2 })
          }
        >
          <Animated.View style={[StyleSheet.absoluteFill, placed]}>{children}</Animated.View>
        </View>
      </GestureDetector>
      <Line style={styles.buttons}>
        <IconButton
          kind="night"
          label="Zoom out"
          icon="remove"
          onPress={() => glide(1 / STEP, half.get())}
        />
        <IconButton
          kind="night"
          label="Zoom in"
          icon="add"
          onPress={() => glide(STEP, half.get())}
        />
      </Line>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  buttons: { position: 'absolute', bottom: 0, alignSelf: 'center' },
});
