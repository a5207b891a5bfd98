import { location as browserLocation } from '@/lib/device/location';
import type { Fix, LocationService, Stop } from '@/lib/services';

import { simulator } from './simulator';

const FIX_EVERY_MS = 1_000;

function watchSimulated(onFix: (fix: Fix) => void): Stop {
  const report = () => {
    const { position, accuracy, speed, heading } = simulator.getState();
    onFix({ ...position, accuracy, speed, course: speed > 0 ? heading : null, time: Date.now() });
  };
  report();
  const timer = setInterval(report, FIX_EVERY_MS);
  const unsubscribe = simulator.subscribe(
    (now, before) => now.position !== before.position && report(),
  );
  return () => {
    clearInterval(timer);
    unsubscribe();
  };
}

const getPermission: LocationService['permission'] = () => {
  const { access } = simulator.getState();
  return Promise.resolve({
    granted: access !== 'denied',
    canAskAgain: false,
    android: { accuracy: access === 'approximate' ? 'coarse' : 'fine' },
  });
};

export const location: LocationService = {
  permission: getPermission,
  requestPermission: getPermission,
  isSwitchedOn: () => Promise.resolve(simulator.getState().access !== 'off'),

  watch(accuracy, onFix) {
    const start = async () => {
      const { gps } = simulator.getState();
      if (gps === 'simulated') return watchSimulated(onFix);
      if (gps === 'browser') return browserLocation.watch(accuracy, onFix);
    };
    let watching = start();
    const stop = () => void watching.then((stopWatching) => stopWatching?.());
    const unsubscribe = simulator.subscribe((now, before) => {
      if (now.gps === before.gps) return;
      stop();
      watching = start();
    });
    return Promise.resolve(() => {
      unsubscribe();
      stop();
    });
  },

  /** Stands for a visit to the phone's settings that ends with location allowed. */
  async openSettings() {
    await simulator.setState({ access: 'granted' });
  },
};
