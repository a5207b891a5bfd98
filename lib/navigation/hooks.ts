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

/** Long enough to bridge two samples, so that an arrow glides between them. */
const GLIDE_MS = { compass: 60, course: 280, none: 280 };
const VISIBLE_DEGREES = 0.25;

/** The heading as an animated value, which turns arrows without rendering anything again. */
export function useLiveHeading() {
  const { heading } = useRuntime();
  const angle = useSharedValue(heading.store.getState().angle);
  useWhileSeen(
    useCallback(() => {
      let shown = heading.store.getState().angle;
      angle.set(shown);
      const unsubscribe = heading.store.subscribe((state) => {
        if (Math.abs(state.angle - shown) < VISIBLE_DEGREES) return;
        shown = state.angle;
        angle.set(withTiming(shown, { duration: GLIDE_MS[state.source], easing: Easing.linear }));
      });
      const stop = heading.follow();
      return () => {
        unsubscribe();
        stop();
      };
    }, [heading, angle]),
  );
  return angle;
}

export function useHeadingState<Part>(select: (state: HeadingState) => Part): Part {
  return useStore(useRuntime().heading.store, select);
}

/** The position and heading that all of a screen's rows share. */
export function useLive() {
  const position = useLivePosition('good');
  const heading = useLiveHeading();
  return useMemo(() => ({ position, heading }), [position, heading]);
}

export type Live = ReturnType<typeof useLive>;
