import { declinationAt, fieldStrengthAt, type Vector } from '@/lib/geo';
import { toRadians } from '@/lib/geo/angles';
import type { MotionSensor } from '@/lib/services';

import { simulator } from './simulator';

const DIP = toRadians(68);

function sensor(read: () => Vector | undefined): MotionSensor {
  let everyMs = 100;
  return {
    isAvailableAsync: () => Promise.resolve(true),
    setUpdateInterval: (ms) => void (everyMs = ms),
    addListener(listener) {
      const timer = setInterval(() => {
        const reading = read();
        if (reading) listener(reading);
      }, everyMs);
      return { remove: () => clearInterval(timer) };
    },
  };
}

/** A phone lying flat, with Android's sign. */
export const accelerometer = sensor(() => ({ x: 0, y: 0, z: 1 }));

export const magnetometer = sensor(() => {
  const { magnetometer: state, position, heading } = simulator.getState();
  if (state === 'absent') return undefined;
  const strength = fieldStrengthAt(position, new Date()) * (state === 'disturbed' ? 2 : 1);
  const angle = toRadians(heading - declinationAt(position, new Date()));
  const level = strength * Math.cos(DIP);
  return { x: -level * Math.sin(angle), y: level * Math.cos(angle), z: -strength * Math.sin(DIP) };
});
