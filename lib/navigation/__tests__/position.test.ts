import { HOME, northOfHome } from '@/test/support/listings';
import { fakeLocation } from '@/test/support/sensors';
import { gate } from '@/test/support/setup';

import { guide } from '../guidance';
import { locate } from '../locate';
import { createPositionFeed } from '../positionFeed';

let gps, feed;
const pass = (ms = 0) => jest.advanceTimersByTimeAsync(ms);

beforeEach(() => {
  jest.useFakeTimers();
  gps = fakeLocation();
  feed = createPositionFeed(gps);
});
afterEach(() => jest.useRealTimers());

test('one watch serves all, at the best accuracy that any user wants', async () => {
  const stopList = feed.follow('good');
  const stopCompass = feed.follow('best');
  await pass();
  expect(gps.accuracies()).toEqual(['best']);
  stopCompass();
  await pass();
  expect(gps.accuracies()).toEqual(['good']);
  stopList();
  await pass();
  expect([gps.watches.size, jest.getTimerCount()]).toEqual([0, 0]);
});

test('field report: leaving before the watch has started leaves no subscription', async () => {
  const started = gate();
  const { watch } = gps;
  gps.watch = jest.fn((...args) => started.opened.then(() => watch(...args)));
  const stop = feed.follow('best');
  await pass();
  stop();
  started.open();
  await pass();
  expect(gps.watch).toHaveBeenCalledTimes(1);
  expect(gps.watches.size).toBe(0);
});

test('permission is asked for once, and granting it later takes effect', async () => {
  gps.granted = false;
  gps.permission = async () => ({ granted: gps.granted, canAskAgain: true });
  jest.spyOn(gps, 'requestPermission');
  feed.follow('good');
  await pass(5000);
  expect(feed.store.getState()).toMatchObject({ access: 'denied', fix: null });
  expect(gps.requestPermission).toHaveBeenCalledTimes(1);
  gps.granted = true;
  await pass(2000);
  expect(feed.store.getState()).toMatchObject({ access: 'granted', fix: HOME });
});

test.each([{ android: { accuracy: 'coarse' } }, { ios: { accuracy: 'reduced' } }])(
  'a permission with %j is reported as approximate and yields no fix',
  async (details) => {
    gps.permission = async () => ({ granted: true, canAskAgain: true, ...details });
    feed.follow('good');
    await pass();
    expect(feed.store.getState()).toMatchObject({ access: 'approximate', fix: null });
  },
);

test('a fix grows old, and switching location off takes it away', async () => {
  feed.follow('good');
  await pass(10_000);
  expect(feed.store.getState().isOld).toBe(false);
  await pass(15_000);
  expect(feed.store.getState().isOld).toBe(true);
  gps.switchedOn = false;
  await pass(2000);
  expect(feed.store.getState()).toMatchObject({ access: 'off', fix: null });
  expect(gps.watches.size).toBe(0);
});

describe('locate', () => {
  const attempt = () => locate(feed, new AbortController().signal).catch((error) => error.message);

  test('passes over a remembered fix for a fresh one', async () => {
    gps.fix.time = Date.now() - 60_000;
    const found = attempt();
    await pass(1000);
    gps.moveTo({ ...northOfHome(500), time: Date.now() });
    expect(await found).toMatchObject(northOfHome(500));
    await pass();
    expect(gps.watches.size).toBe(0);
  });

  test('says why it cannot tell, and does not hold an old refusal against the user', async () => {
    gps.granted = false;
    expect(await attempt()).toMatch(/may not use your location/);
    Object.assign(gps, { granted: true, fix: null });
    const found = attempt();
    await pass(30_000);
    expect(await found).toMatch(/No GPS position/);
  });
});

test.each([
  [12, 10, 'follow'],
  [9, 10, 'search'],
  [2, null, 'search'],
  [900, 2000, 'waitForFix'],
])('%d m away with an accuracy of %s m, the advice is %s', (meters, accuracy, advice) => {
  expect(guide({ ...HOME, accuracy }, northOfHome(meters)).advice).toBe(advice);
});
