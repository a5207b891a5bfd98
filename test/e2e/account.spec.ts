import { expect, newUser, portal, test } from './fixtures';

test('declining on the portal’s page is no error', async ({ app, page }) => {
  await app.tab('Settings');
  const consentPage = await app.logInAtPortal(await newUser());
  await expect(app.button('Sign in')).toBeDisabled();
  await consentPage.getByRole('button', { name: 'Decline' }).click();
  await expect(app.button('Sign in')).toBeEnabled();
  await expect(page.getByRole('alert')).toHaveCount(0);
});

test('closing the portal’s page is no error', async ({ app, page }) => {
  await app.tab('Settings');
  const consentPage = await app.logInAtPortal(await newUser());
  await expect(app.button('Sign in')).toBeDisabled();
  await consentPage.close();
  await expect(app.button('Sign in')).toBeEnabled();
  await expect(page.getByRole('alert')).toHaveCount(0);
});

test('a sign-in succeeds after a declined one', async ({ app }) => {
  const user = await newUser();
  await app.tab('Settings');
  const firstConsentPage = await app.logInAtPortal(user);
  await firstConsentPage.getByRole('button', { name: 'Decline' }).click();
  const secondConsentPage = await app.logInAtPortal(user);
  await secondConsentPage.getByRole('button', { name: 'Allow' }).click();
  await expect(app.text(`Signed in as ${user.name}`)).toBeVisible();
});

test('a watchlist of 620 arrives whole, with the user’s notes and finds', async ({ app }) => {
  const watched = await portal.generate({ prefix: 'EW', count: 620, images: 0 });
  const last = watched.at(-1);
  await app.signIn(await newUser({ watched, found: [last], notes: { [last]: 'A<5 & B=7' } }));
  await app.tab('Download');
  await app.choose('Watchlist');
  await app.tap('Download');
  await expect(app.text('620 new, 0 updated')).toBeVisible();
  await app.open(last);
  for (const text of ['Found', 'Watched', 'A<5 & B=7']) await expect(app.text(text)).toBeVisible();
});

test('a session outlasts an offline restart, and when it expires the app asks again', async ({
  app,
}) => {
  const user = await newUser();
  await app.signIn(user);
  await app.restartOffline();
  await app.tab('Settings');
  await expect(app.text(`Signed in as ${user.name}`)).toBeVisible();

  await app.simulate({ isAirplaneMode: false });
  await portal.revokeTokens(user.name);
  await app.startDownload('OP0001');
  await expect(app.button('Sign in again')).toBeVisible();
  await app.download('OP0001');
  await app.signIn(user);
});

test('signing out leaves no token, and lets another account sign in', async ({ app, page }) => {
  await app.signIn(await newUser({ notes: { OP0001: 'Notatka pierwszego' } }));
  await app.download('OP0001');
  await app.tab('Settings');
  await app.tap('Sign out');
  await expect
    .poll(() => page.evaluate(() => Object.keys(localStorage).join()))
    .not.toMatch(/secret|firebase/);
  await app.signIn(await newUser());
  await app.open('OP0001');
  await expect(app.field('Private note')).toBeVisible();
  await expect(app.text('Portal notes')).toHaveCount(0);
});
