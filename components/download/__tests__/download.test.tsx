import { router } from 'expo-router';

import { Failure } from '@/contract/failure';
import { saveManualCache } from '@/lib/caches/manualCaches';
import { listing } from '@/test/support/listings';
import { never } from '@/test/support/phone';
import { act, press, renderApp, screen, type } from '@/test/support/renderApp';

const NOTHING = { caches: [], missing: [], remaining: [], more: false };
const open = (answers) =>
  renderApp({
    listings: [listing('OP0001')],
    prepare: ({ portal }) => void Object.assign(portal.answers, answers),
    at: '/download',
  });

test('each code that is left out is named, and the others arrive', async () => {
  const { portal } = await open();
  portal.offer(listing('OP0002'));
  await type('Cache codes', 'op0001; OP0002 OP1 MY0001 OPZZZZ');
  await press('Download');
  expect(await screen.findByText('1 new, 1 updated')).toBeTruthy();
  expect(
    screen.getByText(
      /“OP1” is not a cache code.*“MY0001” is a manual.*“OPZZZZ” is not on the portal/s,
    ),
  ).toBeTruthy();
  expect(await screen.findByText(/^2 of 2 ready/)).toBeTruthy();
});

test('a download shows its count, and can be cancelled', async () => {
  await open({ getCachesByCodes: never });
  await type('Cache codes', 'OP0002 OP0003');
  await press('Download');
  expect(await screen.findByText('0 of 2 caches')).toBeTruthy();
  await press('Cancel');
  expect(await screen.findByText('Download cancelled')).toBeTruthy();
});

test('offline, the buttons are disabled under a banner that says why', async () => {
  const phone = await open();
  act(() => phone.setOnline(false));
  expect(screen.getByText(/Downloading needs a connection/)).toBeTruthy();
  for (const name of ['Download', 'Refresh all', 'Get missing images']) {
    expect(await screen.findByRole('button', { name })).toBeDisabled();
  }
});

test('a name needs three characters, and one that finds nothing is offered with wildcards', async () => {
  const { portal } = await open({ searchByName: () => NOTHING });
  await press('Name', 'radio');
  await type('Cache name', '*za* *');
  await press('Download');
  expect(screen.getByText('Type at least 3 characters besides *.')).toBeTruthy();
  await type('Cache name', ' stary\u00A0 zamek ');
  await press('Download');
  await press('Search for *stary zamek*');
  expect(portal.callsTo('searchByName')).toMatchObject([
    { pattern: 'stary zamek' },
    { pattern: '*stary zamek*' },
  ]);
});

test('Nearby takes typed coordinates and a decimal comma, and names its limits', async () => {
  const { portal } = await open({ searchNearby: () => NOTHING });
  await press('Nearby', 'radio');
  await press('Coordinates', 'radio');
  await type('Radius (km)', '51');
  await type('Limit', '0');
  await press('Download');
  expect(screen.getAllByRole('alert').map((alert) => alert.props.children)).toEqual([
    expect.stringContaining('empty'),
    'Enter a number from 0.1 to 50.',
    'Enter a whole number from 1 to 500.',
  ]);
  await type('Coordinates', 'N 51° 30.000 W 000° 07.500');
  await type('Radius (km)', '2,5');
  await type('Limit', '20');
  await press('Download');
  expect(portal.callsTo('searchNearby')).toMatchObject([
    { lat: 51.5, lon: -0.125, radiusKm: 2.5, limit: 20 },
  ]);
});

test.each([
  [() => ({ place: { lat: 1, lon: 2, name: 'Rynek, Kraków' } }), /Around Rynek, Kraków/],
  [() => ({ place: null }), /No place matches “rynek”/],
  [() => Promise.reject(new Failure('notConfigured')), /not set up/],
])('an address search tells how it went: %#', async (geocodeAddress, words) => {
  await open({ geocodeAddress, searchNearby: () => NOTHING });
  await press('Nearby', 'radio');
  await press('Address', 'radio');
  await type('Address or place', 'rynek');
  await press('Download');
  expect(await screen.findByText(words)).toBeTruthy();
});

test('Nearby uses the current coordinates of a cache that was edited after selection', async () => {
  const { portal } = await renderApp({
    at: '/download',
    prepare: ({ app }) =>
      saveManualCache(app.db, { name: 'Car', type: 'Other', description: '', lat: 50, lon: 20 }),
  });
  portal.answers.searchNearby = () => NOTHING;
  await press('Nearby', 'radio');
  await press('Saved cache', 'radio');
  await press('Choose a cache');
  await press(/^Car/);

  act(() => router.navigate('/cache/MY0001/edit'));
  await type('Coordinates', '51.5, 21.5');
  await press('Save cache');
  await press('Download');
  expect(portal.callsTo('searchNearby')).toMatchObject([{ lat: 51.5, lon: 21.5 }]);
});

test('the watchlist needs a sign-in', async () => {
  await open();
  await press('Watchlist', 'radio');
  expect(screen.getByRole('button', { name: 'Download' })).toBeDisabled();
  await press('Sign in');
  expect(screen.getByRole('button', { name: 'Download' })).toBeEnabled();
});
