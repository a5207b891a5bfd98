import { act, cleanup, configure, fireEvent, render, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { AppState, Platform, View } from 'react-native';

import { createPhone } from './phone';
import { App } from '../../App';
import { delay } from '../../lib/async';

export { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';

configure({ asyncUtilTimeout: 20_000 });

let phone;
afterEach(async () => {
  await flushUpdates();
  cleanup();
  phone?.discard();
});

/** Each dependent query needs one timer tick and one render, so a single `act` is not enough. */
const FLUSH_ROUND_COUNT = 8;

export async function flushUpdates() {
  for (let round = 0; round < FLUSH_ROUND_COUNT; round++) await act(() => delay(1));
}

const VIEWS = {
  HtmlView: (props) => <View testID="html-view" {...props} />,
  DatePicker: (props) => <View testID="date-picker" {...props} />,
};

/** Saves the listings and runs `prepare`, then starts the whole app afresh on what they stored. */
export async function renderApp({ listings = [], prepare, at, services } = {}) {
  phone = createPhone({ platform: Platform.OS });
  await phone.start();
  await phone.save(...listings);
  await prepare?.(phone);
  phone.kill();
  phone.app = undefined;
  phone.statements.length = 0;

  AppState.currentState = 'active';
  render(<App services={{ ...phone.services(), ...VIEWS, ...services }} />);
  await screen.findAllByRole('heading');
  if (at) act(() => router.navigate(at));
  await flushUpdates();
  return phone;
}

export async function press(name, role = 'button') {
  fireEvent.press((await screen.findAllByRole(role, { name })).at(-1));
  await flushUpdates();
}

export async function type(label, text) {
  fireEvent.changeText((await screen.findAllByLabelText(label)).at(-1), text);
  await flushUpdates();
}

const appStateListeners = new Set();
AppState.addEventListener = (_, listener) => {
  appStateListeners.add(listener);
  return { remove: () => appStateListeners.delete(listener) };
};

export async function sendAppTo(state) {
  AppState.currentState = state;
  act(() => appStateListeners.forEach((listener) => listener(state)));
  await flushUpdates();
}
