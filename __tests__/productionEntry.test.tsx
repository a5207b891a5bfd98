import { Directory, Paths } from 'expo-file-system';
import { Accuracy, watchPositionAsync } from 'expo-location';
import { setItemAsync } from 'expo-secure-store';
import { AppRegistry } from 'react-native';
import { WebView } from 'react-native-webview';

import { image, listing } from '@/test/support/listings';
import { press, render, screen, type, waitFor } from '@/test/support/renderApp';

// Only native modules are mocked. The entry point, the adapters and the Firebase SDK are real.
jest.mock('@expo/metro-runtime', () => ({}));
jest.mock('@react-native-community/datetimepicker', () => () => null);
jest.mock('expo-sensors', () => {
  const { fakeSensor } = jest.requireActual('@/test/support/sensors');
  return { Accelerometer: fakeSensor(), Magnetometer: fakeSensor() };
});
jest.mock('expo-constants', () => ({
  expoConfig: { scheme: 'hollowlog', extra: { firebase: { apiKey: 'key', projectId: 'real' } } },
}));
jest.mock('expo-sqlite', () => ({
  openDatabaseAsync: async () => jest.requireActual('@/test/support/storage').sqliteAt(':memory:'),
}));
jest.mock('expo/fetch', () => ({
  fetch: (url) => jest.requireActual('@/test/support/phone').servePicture(url),
}));
jest.mock('expo-secure-store', () => ({
  getItemAsync: async () => null,
  setItemAsync: jest.fn(),
  deleteItemAsync: jest.fn(),
}));
jest.mock('expo-network', () => ({
  getNetworkStateAsync: async () => ({ isConnected: true }),
  addNetworkStateListener: () => ({ remove() {} }),
}));
jest.mock('expo-location', () => ({
  Accuracy: jest.requireActual('expo-location/src/Location.types').LocationAccuracy,
  hasServicesEnabledAsync: async () => true,
  getForegroundPermissionsAsync: async () => ({ granted: true }),
  watchPositionAsync: jest.fn(async (_, report) => {
    report({
      coords: { latitude: 52.245, longitude: 21.012, accuracy: 4, speed: -1, heading: -1 },
      timestamp: Date.now(),
    });
    return { remove() {} };
  }),
}));

const PLAN = 'https://a.example/plan.png';
const CACHE = listing('OP0001', {
  descriptionHtml: `<img src="${PLAN}" />`,
  images: [image(PLAN, { place: 'description' })],
});
const GOOGLE = {
  'https://identitytoolkit.googleapis.com/v1/accounts:signUp?key=key': {
    localId: 'u',
    idToken: 'id-token',
    refreshToken: 'r',
    expiresIn: '3600',
  },
  'https://identitytoolkit.googleapis.com/v1/accounts:lookup?key=key': {
    users: [{ localId: 'u' }],
  },
  'https://europe-west1-real.cloudfunctions.net/getCachesByCodes': {
    result: { caches: [CACHE], missing: [], remaining: [], more: false },
  },
};

test('the production entry boots, downloads a cache through the phone’s modules, and shows it', async () => {
  globalThis.fetch = jest.fn(async (url) => ({
    ok: true,
    status: 200,
    json: async () => GOOGLE[url],
  }));
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  jest.requireActual('../index');
  const [, getRootComponent] = registerComponent.mock.lastCall;
  const RootComponent = getRootComponent();
  render(<RootComponent />);
  await press('Download caches');
  expect(fetch).not.toHaveBeenCalled();

  await type('Cache codes', 'OP0001');
  await press('Download');
  await screen.findByText(/^1 of 1 ready/);
  expect(fetch.mock.lastCall[1].headers.Authorization).toBe('Bearer id-token');
  expect(setItemAsync).toHaveBeenLastCalledWith(
    expect.stringMatching(/^firebase[\w.-]+$/),
    expect.stringContaining('id-token'),
  );
  expect(new Directory(Paths.document, 'images').list().map((file) => file.name)).toEqual([
    '1.png',
  ]);

  await press('Caches', 'tab');
  await press('300 m');
  expect(watchPositionAsync.mock.lastCall[0]).toMatchObject({ accuracy: Accuracy.High });
  const view = (await waitFor(() => screen.UNSAFE_getByType(WebView))).props;
  expect(view.source.html).toContain('<img src="data:image/png;base64,iVBORw0K');
  expect(['about:blank', PLAN].map((url) => view.onShouldStartLoadWithRequest({ url }))).toEqual([
    true,
    false,
  ]);
});
