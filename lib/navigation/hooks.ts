import { useFocusEffect } from 'expo-router';
import { useCallback, useMemo, useState } from 'react';
import { AppState } from 'react-native';
import { Easing, useSharedValue, withTiming } from 'react-native-reanimated';
import { createStore, useStore } from 'zustand';
import { shallow } from 'zustand/shallow';

import { useRuntime } from '../runtimeContext';
import type { Stop } from '../services';
import type { HeadingState } from './headingFeed';
import type { Accuracy, PositionStore } from './positionFeed';

/** Runs something only while its screen is focused and the app is in front. */
function useWhileSeen(start: () => Stop) {
  useFocusEffect(
    useCallback(() => {
      let stop: Stop | undefined;
      const adjust = (state: string) => {
        if (state !== 'background') stop ??= start();
        else stop = void stop?.();
      };
      adjust(AppState.currentState);
      const subscription = AppState.addEventListener('change', adjust);
      return () => {
        subscription.remove();
        stop?.();
      };
    }, [start]),
  );
}

/**
 * Follows the position for one screen. Fixes stop reaching the returned store while the screen is
 * out of sight, so a list under the compass does no work.
 */
export function useLivePosition(accuracy: Accuracy): PositionStore {
  const { position } = useRuntime();
  const [store] = useState(() => createStore(position.store.getState));
  useWhileSeen(
    useCallback(() => {
      const unsubscribe = position.store.subscribe((state) => {
        if (!shallow(state, store.getState())) store.setState(state);
      });
      const stop = position.follow(accuracy);
      return () => {
        unsubscribe();
        stop();
      };
    }, [position, store, accuracy]),
  );
  return store;
}

/** By heading source. Each duration covers the interval between two samples. */
const INTERPOLATION_MS = { compass: 60, course: 280, none: 280 };

/**
 * Returns the heading as a shared value, which rotates arrows without a re-render. The `stepped`
 * mode updates by whole degrees and skips interpolation, so list rows do no work between samples.
 */
export function useLiveHeading(mode: 'interpolated' | 'stepped') {
  const { heading } = useRuntime();
  const angle = useSharedValue(heading.store.getState().angle);
  useWhileSeen(
    useCallback(() => {
      const stepDegrees = mode === 'stepped' ? 1 : 0.25;
      let targetAngle = heading.store.getState().angle;
      angle.set(targetAngle);
      const unsubscribe = heading.store.subscribe((state) => {
        const nextAngle = Math.round(state.angle / stepDegrees) * stepDegrees;
        if (nextAngle === targetAngle) return;
        targetAngle = nextAngle;
        const timing = { duration: INTERPOLATION_MS[state.source], easing: Easing.linear };
        angle.set(mode === 'stepped' ? targetAngle : withTiming(targetAngle, timing));
      });
      const stop = heading.follow();
      return () => {
        unsubscribe();
        stop();
      };
    }, [heading, angle, mode]),
  );
  return angle;
}

export function useHeadingState<Part>(select: (state: HeadingState) => Part): Part {
  return useStore(useRuntime().heading.store, select);
}

/** The position and heading that all of a screen's rows share. */
export function useLive() {
  const position = useLivePosition('good');
  const heading = useLiveHeading('stepped');
  return useMemo(() => ({ position, heading }), [position, heading]);
}

export type Live = ReturnType<typeof useLive>;
