import { createStore } from 'zustand/vanilla';

import { turnBetween } from '../geo';
import type { Services } from '../services';
import { createCompassReader } from './compassReader';
import { shareWhileUsed } from './demand';
import type { PositionState, PositionStore } from './positionFeed';

export interface HeadingState {
  /** With `none`, the top of the screen stands for north. */
  source: 'compass' | 'course' | 'none';
  /** Degrees from true north. It is not wrapped, so that animating to it takes the short way. */
  angle: number;
  needsCalibration: boolean;
}

const SAMPLE_MS = 50;
const SENSOR_TIMEOUT_MS = 1_500;
const SENSOR_STARTUP_MS = 500;
/** Metres a second. A car's steel bends the field, and a standing GPS has no course. */
const SPEED = { driving: 5, stillDriving: 3.5, moving: 0.6 };

function courseOf({ fix, isOld }: PositionState, leastSpeed: number): number | undefined {
  if (!fix || isOld || fix.course === null || fix.course < 0) return undefined;
  return (fix.speed ?? 0) >= leastSpeed ? fix.course : undefined;
}

type Sensors = Pick<Services, 'magnetometer' | 'accelerometer' | 'platform'>;

/** The app's one heading watch. */
export function createHeadingFeed(sensors: Sensors, position: PositionStore) {
  const { magnetometer, accelerometer, platform } = sensors;
  const store = createStore<HeadingState>(() => ({
    source: 'none',
    angle: 0,
    needsCalibration: false,
  }));

  const follow = shareWhileUsed(() => {
    const reader = createCompassReader(platform);
    let compass: ReturnType<typeof reader.read>;
    const startTime = Date.now();
    let lastSampleTime = 0;
    let listeners: { remove(): void }[] | undefined = [];

    function publishHeading() {
      if (Date.now() - lastSampleTime > SENSOR_TIMEOUT_MS) compass = undefined;
      const before = store.getState();
      // A screen change restarts the sensors. The previous heading stays until their first sample.
      const isRestarting = !compass && Date.now() - startTime < SENSOR_STARTUP_MS;
      if (isRestarting && before.source === 'compass') return;
      const drivingSpeed = before.source === 'course' ? SPEED.stillDriving : SPEED.driving;
      const course = courseOf(position.getState(), compass ? drivingSpeed : SPEED.moving);
      const source = course !== undefined ? 'course' : compass ? 'compass' : 'none';
      store.setState({
        source,
        angle: before.angle + turnBetween(before.angle, course ?? compass?.heading ?? 0),
        needsCalibration: source === 'compass' && compass?.needsCalibration === true,
      });
    }

    async function listen() {
      const both = [accelerometer, magnetometer];
      const available = await Promise.all(both.map((sensor) => sensor.isAvailableAsync()));
      if (available.includes(false)) return publishHeading();
      both.forEach((sensor) => sensor.setUpdateInterval(SAMPLE_MS));
      listeners?.push(
        accelerometer.addListener(reader.feelGravity),
        magnetometer.addListener((field) => {
          const { fix } = position.getState();
          compass = fix ? reader.read(field, fix) : undefined;
          lastSampleTime = Date.now();
          publishHeading();
        }),
      );
    }

    listen().catch(publishHeading);
    const stopFollowingFixes = position.subscribe(publishHeading);
    return () => {
      stopFollowingFixes();
      listeners?.forEach((listener) => listener.remove());
      listeners = undefined;
    };
  });

  return { store, follow };
}
