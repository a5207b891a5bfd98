import { useKeepAwake } from 'expo-keep-awake';

import * as guidance from '@/lib/navigation/guidance';
import { image, listing, northOfHome } from '@/test/support/listings';
import { act, press, renderApp, screen, sendAppTo } from '@/test/support/renderApp';
import { pose } from '@/test/support/sensors';

jest.mock('expo-keep-awake');

const CACHE = listing('OP0001', {
  hint: 'Pod kamieniem',
  images: [image('https://a.example/s', { isSpoiler: true, caption: 'Tu jest' })],
});
const open = (gps = {}) =>
  renderApp({
    listings: [CACHE],
    prepare: (phone) => void Object.assign(phone.gps, gps),
    at: '/cache/OP0001/compass',
  });

test('it shows distance, bearing and accuracy, keeps the screen on, and has help one tap away', async () => {
  await open();
  for (const text of ['300 m', '0° N', '± 5 m']) expect(await screen.findByText(text)).toBeTruthy();
  expect(useKeepAwake).toHaveBeenCalled();
  await press('Hint');
  expect(screen.getByText('Pod kamieniem')).toBeTruthy();
  await press('Close');
  await press('Spoilers');
  expect(screen.getByText('Tu jest')).toBeTruthy();
});

test('turning the phone renders nothing again', async () => {
  const { magnetometer, accelerometer } = await open();
  await screen.findByText('North is up');
  const renders = jest.spyOn(guidance, 'guide');
  act(() => {
    accelerometer.emit(pose(0).up);
    for (let heading = 0; heading < 90; heading++) magnetometer.emit(pose(heading).field);
  });
  expect(screen.queryByText('North is up')).toBeNull();
  expect(renders).not.toHaveBeenCalled();
});

test.each([
  [{ speed: 14, course: 90 }, 'Using your GPS course'],
  [{ time: 0 }, 'Old GPS fix'],
  [northOfHome(296), 'Start searching'],
  [{ accuracy: 2000 }, 'GPS too rough'],
])('with the fix %j it says “%s”', async (fix, words) => {
  const { gps } = await open();
  act(() => gps.moveTo(fix));
  expect(await screen.findByText(words)).toBeTruthy();
});

test('with no fix yet, it waits', async () => {
  await open({ fix: null });
  expect(await screen.findByText('Waiting for a GPS fix')).toBeTruthy();
});

test.each([
  ['granted', 'Location needed', 'permission'],
  ['switchedOn', 'Location is switched off', 'switch'],
])(
  'when location is not %s, it leads to settings, and works on return',
  async (what, title, page) => {
    const { gps } = await open({ [what]: false });
    expect(await screen.findByRole('heading', { name: title })).toBeTruthy();
    await press('Open settings');
    expect(gps.settingsOpened).toEqual([page]);
    await sendAppTo('background');
    gps[what] = true;
    await sendAppTo('active');
    expect(screen.getByTestId('compass-distance')).toHaveTextContent('300 m');
  },
);
