import { persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';

import type { Point } from '@/contract/listing';

import { START_POINT } from '../portal/samples/guide';

/** The world around the simulated phone. It outlasts a reload, as the real one outlasts a restart. */
export interface World {
  isAirplaneMode: boolean;
  access: 'granted' | 'approximate' | 'denied' | 'off';
  gps: 'simulated' | 'browser' | 'lost';
  position: Point;
  accuracy: number;
  /** Metres a second. */
  speed: number;
  /** Degrees from true north. */
  heading: number;
  magnetometer: 'working' | 'disturbed' | 'absent';
}

const START: World = {
  isAirplaneMode: false,
  access: 'granted',
  gps: 'simulated',
  position: START_POINT,
  accuracy: 5,
  speed: 0,
  heading: 0,
  magnetometer: 'working',
};

export const simulator = createStore(
  persist(() => START, { name: 'simulator', partialize: (world) => ({ ...world, speed: 0 }) }),
);

// For the console, the browser tests and the benchmarks.
Object.assign(globalThis, { simulator });
