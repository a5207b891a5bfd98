import { readFileSync, writeFileSync } from 'node:fs';

import { redirectSystemPath } from '@/app/+native-intent';
import { listing } from '@/test/support/listings';
import { press, renderApp, screen } from '@/test/support/renderApp';

test('a database that will not open is left as it is, and can be tried again', async () => {
  const damaged = 'not a database '.repeat(100);
  let file, whole;
  await renderApp({
    listings: [listing('OP0001')],
    prepare(phone) {
      phone.kill();
      whole = readFileSync((file = `${phone.documentsDirectory}/hollowlog.db`));
      writeFileSync(file, damaged);
    },
  });
  expect(screen.getByText('Your saved caches could not be opened')).toBeTruthy();
  expect(readFileSync(file, 'utf8')).toBe(damaged);
  writeFileSync(file, whole);
  await press('Try again');
  expect(await screen.findByText('Skrzynka OP0001')).toBeTruthy();
});

test('a screen that crashes offers a way back', async () => {
  const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
  function HtmlView() {
    throw new Error('No web view');
  }
  await renderApp({ listings: [listing('OP0001')], at: '/cache/OP0001', services: { HtmlView } });
  expect(await screen.findByText('This screen stopped working')).toBeTruthy();
  await press('Back to caches');
  expect(screen.getByRole('heading', { name: 'Caches' })).toBeTruthy();
  logged.mockRestore();
});

test.each(['/cache/OP9999', '/logs/gone', '/nowhere/at/all'])(
  '%s says that there is nothing there',
  async (at) => {
    await renderApp({ at });
    expect(await screen.findByRole('heading', { name: 'Not found' })).toBeTruthy();
  },
);

test('the portal’s answer to a sign-in opens no screen', () => {
  const path = 'hollowlog://oauth?oauth_token=a&oauth_verifier=1';
  expect(redirectSystemPath({ path, initial: false })).toBeNull();
  expect(redirectSystemPath({ path, initial: true })).toBe('/');
  expect(redirectSystemPath({ path: '/cache/OP0001', initial: true })).toBe('/cache/OP0001');
});
