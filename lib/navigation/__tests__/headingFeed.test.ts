import { createStore } from 'zustand/vanilla';

import { declinationAt, turnBetween } from '@/lib/geo';
import { POSES } from '@/lib/geo/__tests__/cases';
import { HOME } from '@/test/support/listings';
import { fakeSensor, pose } from '@/test/support/sensors';

import { createHeadingFeed } from '../headingFeed';

beforeEach(() => jest.useFakeTimers({ now: new Date('2026-01-01') }));
afterEach(() => jest.useRealTimers());

const scaled = ({ x, y, z }, factor) => ({ x: x * factor, y: y * factor, z: z * factor });

async function start({ platform = 'android', hasMagnetometer = true } = {}) {
  const sensors = { magnetometer: fakeSensor(), accelerometer: fakeSensor(), platform };
  sensors.magnetometer.isPresent = hasMagnetometer;
  const position = createStore(() => ({ fix: { ...HOME, speed: 0, course: 0 }, isOld: false }));
  const feed = createHeadingFeed(sensors, position);
  const stop = feed.follow();
  await jest.advanceTimersByTimeAsync(0);
  return {
    sensors,
    feed,
    stop,
    state: feed.store.getState,
    move: (speed, course) => position.setState({ fix: { ...HOME, speed, course } }),
    hold({ field, up }, samples = 1) {
      for (let sample = 0; sample < samples; sample++) {
        sensors.accelerometer.emit(scaled(up, platform === 'ios' ? -1 : 1));
        sensors.magnetometer.emit(field);
      }
    },
  };
}

test.each(['android', 'ios'])(
  'with the accelerometer of %s, every pose is within 1°',
  async (platform) => {
    for (const [field, up, magnetic] of POSES) {
      const compass = await start({ platform });
      compass.hold({ field, up });
      const expected = magnetic + declinationAt(HOME, new Date());
      expect(Math.abs(turnBetween(compass.state().angle, expected))).toBeLessThan(1);
    }
  },
);

test('field report: bearing 90°, magnetic heading 83° and declination 7° put the arrow at 0°', async () => {
  const compass = await start();
  compass.hold(pose(83));
  expect(90 - compass.state().angle).toBeCloseTo(0, 0);
});

test('at driving speed it uses the GPS course, and does not flicker near that speed', async () => {
  const compass = await start();
  compass.hold(pose(83));
  const sources = [1.5, 6, 4, 2].map((speed) => (compass.move(speed, 200), compass.state().source));
  expect(sources).toEqual(['compass', 'course', 'course', 'compass']);
});

test('with no magnetometer it follows the course, and with neither it is north-up', async () => {
  const compass = await start({ hasMagnetometer: false });
  compass.move(1.2, 350);
  expect(compass.state()).toMatchObject({ source: 'course', angle: -10 });
  compass.move(0, 350);
  expect(compass.state()).toMatchObject({ source: 'none', angle: 0 });
  compass.move(3, -1);
  expect(compass.state().source).toBe('none');
});

test('a magnetometer that reads zero, or falls silent, is not trusted', async () => {
  const compass = await start();
  compass.hold({ ...pose(0), field: { x: 0, y: 0, z: 0 } });
  expect(compass.state().source).toBe('none');
  compass.hold(pose(10));
  expect(compass.state().source).toBe('compass');
  jest.advanceTimersByTime(2000);
  compass.move(0, 0);
  expect(compass.state().source).toBe('none');
});

test.each([0.5, 1.8])(
  'a field %d times the Earth’s asks for calibration until it is right',
  async (factor) => {
    const compass = await start();
    compass.hold(pose(0), 20);
    expect(compass.state().needsCalibration).toBe(false);
    compass.hold({ ...pose(0), field: scaled(pose(0).field, factor) }, 20);
    expect(compass.state().needsCalibration).toBe(true);
    compass.hold(pose(0), 20);
    expect(compass.state().needsCalibration).toBe(false);
  },
);

test('users share one watch, and none is left by a stop that overtakes its start', async () => {
  const { sensors, feed, stop } = await start();
  const stopSecond = feed.follow();
  stop();
  expect(sensors.magnetometer.listeners.size).toBe(1);
  stopSecond();
  feed.follow()();
  await jest.advanceTimersByTimeAsync(0);
  expect(sensors.magnetometer.listeners.size + sensors.accelerometer.listeners.size).toBe(0);
});

test('the heading does not reset to north while the sensors restart', async () => {
  const compass = await start();
  compass.hold(pose(83));
  const expectedState = compass.state();
  compass.stop();
  compass.feed.follow();
  compass.move(0, 0);
  expect(compass.state()).toEqual(expectedState);
});
