import { useCallback, useEffect, useMemo } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { clamp, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import {
  clampZoom,
  flatten,
  unflatten,
  worldWidth,
  type Flat,
  type Region,
  type Size,
} from '@/lib/map/camera';
import { MOTION_MS } from '@/lib/theme';

type View = Flat & { zoom: number };
export type Camera = SharedValue<View>;

/** During a gesture, the pins are brought up to date each time the view has changed this much. */
const REPORT_AFTER = { points: 60, zoom: 0.5 };

const viewOf = (region: Region): View => ({ ...flatten(region), zoom: region.zoom });

/** The grid's view. It moves on the UI thread, and tells React only now and then. */
export function useGridCamera(
  goal: Region,
  { width, height }: Size,
  onRegionChange: (region: Region) => void,
) {
  const camera = useSharedValue(viewOf(goal));
  const reported = useSharedValue(viewOf(goal));
  const report = useCallback(
    (view: View) => onRegionChange({ ...unflatten(view), zoom: view.zoom }),
    [onRegionChange],
  );

  useEffect(() => {
    const view = viewOf(goal);
    // The world repeats sideways, so go to the nearest copy of the goal.
    const x = view.x + Math.round(camera.get().x - view.x);
    camera.set(withTiming({ ...view, x }, { duration: MOTION_MS.calm }));
  }, [goal, camera]);

  const gesture = useMemo(() => {
    function settle() {
      'worklet';
      reported.set(camera.get());
      scheduleOnRN(report, camera.get());
    }

    function move(right: number, down: number, zoom: number) {
      'worklet';
      const now = camera.get();
      const world = worldWidth(now.zoom);
      const next = { x: now.x + right / world, y: clamp(now.y + down / world, 0, 1), zoom };
      camera.set(next);
      const last = reported.get();
      const moved = Math.hypot(next.x - last.x, next.y - last.y) * world;
      if (moved > REPORT_AFTER.points || Math.abs(zoom - last.zoom) > REPORT_AFTER.zoom) settle();
    }

    return Gesture.Simultaneous(
      Gesture.Pan()
        .averageTouches(true)
        .onChange(({ changeX, changeY }) => move(-changeX, -changeY, camera.get().zoom))
        .onEnd(settle),
      Gesture.Pinch()
        .onChange(({ scaleChange, focalX, focalY }) => {
          const zoom = clampZoom(camera.get().zoom + Math.log2(scaleChange));
          // The place between the fingers stays between them.
          const pull = 1 - 2 ** (camera.get().zoom - zoom);
          move((focalX - width / 2) * pull, (focalY - height / 2) * pull, zoom);
        })
        .onEnd(settle),
    );
  }, [camera, reported, report, width, height]);

  return { camera, gesture };
}
