import { FlatList } from 'react-native';

import { listing, manyListings, northOfHome } from '@/test/support/listings';
import {
  act,
  fireEvent,
  press,
  renderApp,
  screen,
  sendAppTo,
  type,
  waitFor,
} from '@/test/support/renderApp';

const namesShown = () =>
  screen.getAllByText(/^(Skrzynka|Łąka|Zamek)/).map((text) => text.props.children);
const TWO = [
  listing('OP0001', { name: 'Zamek', ...northOfHome(100) }),
  listing('OP0002', { name: 'Łąka', ...northOfHome(1500), status: 'archived' }),
];

test('rows show distance, status and readiness, and can be sorted and filtered', async () => {
  await renderApp({ listings: TWO });
  expect(await screen.findByRole('button', { name: /Łąka/ })).toHaveTextContent(
    /OP0002 · Archived.*Ready offline1.50 km/,
  );
  expect(namesShown()).toEqual(['Zamek', 'Łąka']);
  await press(/Sort by name/);
  expect(namesShown()).toEqual(['Łąka', 'Zamek']);
  await type('Filter by name or code', 'LAKA');
  expect(namesShown()).toEqual(['Łąka']);
});

test('field report: after 50 km among 5,000 caches the nearest is first, with no database read', async () => {
  const phone = await renderApp({
    listings: manyListings(5000, (index) => northOfHome(index * 20)),
  });
  await screen.findAllByText('Ready offline');
  expect(namesShown()[0]).toBe('Skrzynka OP0001');
  expect(phone.statements.join()).not.toContain('cache_details');

  phone.statements.length = 0;
  act(() => phone.gps.moveTo(northOfHome(50_000)));
  expect(namesShown()[0]).toBe('Skrzynka OP01XH');
  expect(phone.statements).toEqual([]);
});

test('rows hold still under a finger, while their distances go on changing', async () => {
  const phone = await renderApp({ listings: TWO });
  const list = screen.UNSAFE_getByType(FlatList);
  fireEvent(list, 'touchStart');
  act(() => phone.gps.moveTo(northOfHome(1450)));
  expect(screen.getByText('50 m')).toBeTruthy();
  expect(namesShown()).toEqual(['Zamek', 'Łąka']);
  fireEvent(list, 'touchEnd');
  await waitFor(() => expect(namesShown()).toEqual(['Łąka', 'Zamek']));
});

test('sensors run only for a screen that needs them, with the app in front', async () => {
  const { gps, magnetometer } = await renderApp({ listings: TWO });
  const running = () => [...gps.accuracies(), magnetometer.listeners.size];
  expect(running()).toEqual(['good', 1]);
  await press('Settings', 'tab');
  expect(running()).toEqual([0]);
  await press('Caches', 'tab');
  await press(/Zamek/);
  await press('Navigate');
  expect(running()).toEqual(['best', 1]);
  await sendAppTo('background');
  expect(running()).toEqual([0]);
  await sendAppTo('active');
  await press('Back');
  expect(running()).toEqual(['good', 1]);
});
