import { File, Paths } from 'expo-file-system';
import MapView, { Marker, UrlTile } from 'react-native-maps';

import { createBaseMap } from '@/lib/device/baseMap';
import { HOME, listing, manyListings } from '@/test/support/listings';
import {
  act,
  fireEvent,
  press,
  renderApp,
  screen,
  flushUpdates,
  waitFor,
} from '@/test/support/renderApp';

async function open(listings, baseMap) {
  const phone = await renderApp({ listings, at: '/map', services: { baseMap } });
  fireEvent(await screen.findByTestId('map-room'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 700 } },
  });
  await flushUpdates();
  return phone;
}

const markers = () => screen.UNSAFE_getAllByType(Marker).map((marker) => marker.props);

test('field report: of 5,000 caches only those in view are mounted, and they stop tracking once drawn', async () => {
  const spread = (index) => ({
    lat: HOME.lat + ((index % 71) - 35) / 200,
    lon: HOME.lon + (index / 71 - 35) / 120,
  });
  await open(manyListings(5000, spread), createBaseMap());
  await press('Go to my position');
  expect(markers().length).toBeLessThan(150);
  for (const { coordinate } of markers())
    expect(Math.abs(coordinate.latitude - HOME.lat)).toBeLessThan(0.05);
  await waitFor(() => expect(markers().filter((marker) => marker.tracksViewChanges)).toEqual([]));
});

test('a tap on a cluster zooms in, and a marker’s callout leads to the cache', async () => {
  await open(
    [listing('OP0001', HOME), listing('OP0002', { ...HOME, lon: HOME.lon + 0.0005 })],
    createBaseMap(),
  );
  fireEvent.press(screen.getByLabelText('2 caches. Zoom in'));
  fireEvent.press(await screen.findByLabelText('Marker: Skrzynka OP0002'));
  await press(/^OP0002 · /);
  expect(await screen.findByRole('heading', { name: 'Skrzynka OP0002' })).toBeTruthy();
});

test('offline, saved tiles show with their credit, and the grid takes over where there are none', async () => {
  new File(Paths.document, 'tiles/15/18296/10787').create({ intermediates: true });
  const tiles = {
    url: 'https://tiles.example/{z}/{x}/{y}.png',
    attribution: '© Tiles',
    maxZoom: 18,
  };
  const phone = await open([listing('OP0001', HOME)], createBaseMap(tiles));
  act(() => phone.setOnline(false));
  expect(screen.UNSAFE_getByType(UrlTile).props).toMatchObject({
    offlineMode: true,
    tileCachePath: expect.stringMatching(/^\/.*tiles$/),
  });
  expect(screen.getByText('© Tiles')).toBeTruthy();

  fireEvent(screen.UNSAFE_getByType(MapView), 'regionChangeComplete', {
    latitude: HOME.lat,
    longitude: HOME.lon,
    longitudeDelta: 2,
  });
  expect(screen.getByText('Map tiles unavailable offline')).toBeTruthy();
  expect(screen.getByTestId('grid-map')).toContainElement(
    screen.getByLabelText('Marker: Skrzynka OP0001'),
  );
});
