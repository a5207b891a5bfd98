import { createStore, type StoreApi } from 'zustand/vanilla';

import { createQueue } from '../async';
import type { Fix, LocationService, Stop } from '../services';
import { shareWhileUsed } from './demand';

export type Accuracy = Parameters<LocationService['watch']>[0];

export interface PositionState {
  /** `approximate` fixes are off by kilometres, so they are not used. */
  access: 'unknown' | 'granted' | 'approximate' | 'denied' | 'off';
  fix: Fix | null;
  isOld: boolean;
}

/** Returns true if no fix will arrive until the user changes a system setting. */
export const isAccessBlocked = (access: PositionState['access']) =>
  access !== 'granted' && access !== 'unknown';

export type PositionStore = StoreApi<PositionState>;

const OLD_AFTER_MS = 20_000;
/** Location can be switched off from the notification shade, and no event says so. */
const RECHECK_MS = 2_000;

const isOld = (fix: Fix | null) => fix !== null && Date.now() - fix.time > OLD_AFTER_MS;

/** The app's one position watch. It runs at the best accuracy that any of its users asks for. */
export function createPositionFeed(location: LocationService) {
  const store = createStore<PositionState>(() => ({ access: 'unknown', fix: null, isOld: false }));
  const users = { good: 0, best: 0 };
  // Starting a watch takes a while. Taking turns lets a stop that overtakes a start still find it.
  const inTurn = createQueue();
  let watch: { accuracy: Accuracy; stop: Stop } | undefined;
  let hasAsked = false;

  const wanted = () => (['best', 'good'] as const).find((accuracy) => users[accuracy] > 0);

  async function readAccess(): Promise<PositionState['access']> {
    if (!(await location.isSwitchedOn())) return 'off';
    let permission = await location.permission();
    if (!permission.granted && permission.canAskAgain && !hasAsked) {
      hasAsked = true;
      permission = await location.requestPermission();
    }
    if (!permission.granted) return 'denied';
    const isApproximate =
      permission.android?.accuracy === 'coarse' || permission.ios?.accuracy === 'reduced';
    return isApproximate ? 'approximate' : 'granted';
  }

  async function adjustWatch() {
    if (wanted()) {
      const access = await readAccess();
      store.setState(({ fix }) => ({ access, fix: access === 'granted' ? fix : null }));
    }
    const accuracy = store.getState().access === 'granted' ? wanted() : undefined;
    if (watch?.accuracy === accuracy) return;
    watch?.stop();
    watch = undefined;
    if (!accuracy) return;
    const stop = await location.watch(accuracy, (fix) =>
      store.setState({ fix, isOld: isOld(fix) }),
    );
    watch = { accuracy, stop };
  }

  function recheck() {
    store.setState(({ fix }) => ({ isOld: isOld(fix) }));
    // A watch that fails to start is tried again at the next check.
    inTurn(adjustWatch).catch(() => {});
  }

  const keepChecking = shareWhileUsed(() => {
    const timer = setInterval(recheck, RECHECK_MS);
    return () => clearInterval(timer);
  });

  return {
    store,
    follow(accuracy: Accuracy): Stop {
      users[accuracy] += 1;
      const stopChecking = keepChecking();
      recheck();
      return () => {
        users[accuracy] -= 1;
        stopChecking();
        recheck();
      };
    },
  };
}

export type PositionFeed = ReturnType<typeof createPositionFeed>;
