import { metersIn } from './app';
import { expect, newUser, portal, test } from './fixtures';
import { START_POINT } from '../../dev/portal/samples/guide';

const ALL_ROWS_IN_VIEW = { width: 390, height: 2400 };

async function downloadNearby(app, radius, limit) {
  await app.field('Radius (km)').fill(radius);
  await app.field('Limit').fill(limit);
  await app.tap('Download');
}

test('acceptance 1: a fresh install says that it is empty, and links to Download', async ({
  app,
}) => {
  await expect(app.text('No caches saved – download some')).toBeVisible();
  await app.tap('Download caches');
  await expect(app.field('Cache codes')).toBeVisible();
});

test('acceptance 2: a cache downloaded by code is listed with its distance', async ({ app }) => {
  await app.download('OP0001');
  await expect(app.text('1 new, 0 updated')).toBeVisible();
  await app.tab('Caches');
  await expect(app.row('OP0001')).toContainText('Zamek Królewski');
  await expect(app.row('OP0001')).toContainText('300 m');
});

test('acceptance 3: *zamek* stores only caches with that word in their name', async ({ app }) => {
  await app.tab('Download');
  await app.choose('Name');
  await app.field('Cache name').fill('*zamek*');
  await app.tap('Download');
  await expect(app.text('5 new, 0 updated')).toBeVisible();
  await app.tab('Caches');
  await expect(app.rows()).toHaveText(Array(5).fill(/zamek/i));
});

test('acceptance 4: Nearby keeps to its radius and its limit', async ({ app, page }) => {
  await page.setViewportSize(ALL_ROWS_IN_VIEW);
  await app.tab('Download');
  await app.choose('Nearby');
  await downloadNearby(app, '2', '20');
  await expect(app.text('20 new, 0 updated')).toBeVisible();
  await expect(app.text(/The portal had more caches than were stored/)).toBeVisible();
  await app.tab('Caches');
  await expect(app.rows()).toHaveText(Array(20).fill(/\d k?m$/));
  for (const row of await app.rows().all()) expect(await metersIn(row)).toBeLessThanOrEqual(2000);
});

test('acceptance 5: Nearby can be centred on a saved cache', async ({ app }) => {
  await portal.putCache({ code: 'AE0001', name: 'Środek', lat: 54, lon: 18 });
  await portal.putCache({ code: 'AE0002', name: 'Blisko', lat: 54.008, lon: 18 });
  await portal.putCache({ code: 'AE0003', name: 'Za daleko', lat: 54.01, lon: 18 });
  await app.download('AE0001');
  await app.choose('Nearby');
  await app.choose('Saved cache');
  await app.tap('Choose a cache');
  await app.tap('Środek AE0001');
  await downloadNearby(app, '1', '50');
  await expect(app.text('1 new, 1 updated')).toBeVisible();
  await app.tab('Caches');
  await expect(app.rows()).toHaveText([/Środek/, /Blisko/]);
});

test('acceptance 6: detail, hint and compass work in airplane mode', async ({ app }) => {
  await app.download('OP0001');
  await app.restartOffline();
  await app.open('OP0001');
  await expect(app.description().getByText('Konstytucję 3 maja')).toBeVisible();
  await expect(app.text('N 52° 14.841 E 021° 00.850')).toBeVisible();
  await app.tap('Show hint');
  await expect(app.button('Hide hint')).toBeVisible();

  await app.tap('Navigate');
  await expect(app.byId('compass-distance')).toHaveText('300 m');
  await app.simulate({ position: { ...START_POINT, lat: 52.24735 } });
  await expect(app.byId('compass-distance')).toHaveText('148 m');
  await expect(app.text('90° E')).toBeVisible();
});

test('acceptance 7: offline, an image on demand says that it is not downloaded', async ({
  app,
}) => {
  await app.tab('Settings');
  await app.toggle('Download images on demand');
  await app.download('OP0001');
  await app.simulate({ isAirplaneMode: true });
  await app.open('OP0001');
  await app.tap('Image not downloaded. Spoiler');
  await expect(app.button('Image not downloaded. Spoiler')).toContainText('Image not downloaded');
  await expect(app.description().getByText('Image not downloaded')).toBeVisible();
});

test('acceptance 8: a log written offline waits in My logs as a draft', async ({ app }) => {
  await app.download('OP0001');
  await app.simulate({ isAirplaneMode: true });
  await app.writeLog('OP0001', { type: 'Found it', rating: 4 });
  await app.restart();
  await expect(app.row('OP0001')).toContainText('Found, unsent');
  await app.tap('My logs, 1 waiting');
  await expect(app.byId('own-log')).toContainText(/Zamek Królewski.*Found it.*Draft.*4 of 5/);
  await expect(app.button('Sync all')).toBeDisabled();
});

test('acceptance 9: Sync all sends a draft, and the cache shows as found', async ({ app }) => {
  const user = await newUser();
  await app.signIn(user);
  await app.download('OP0008');
  await app.writeLog('OP0008', { text: 'Dzięki! <3 & "cześć"', rating: 5 });
  await app.openMyLogs();
  await app.button('Sync all').dblclick();
  await expect(app.byId('own-log')).toContainText('Sent');
  await app.home();
  await expect(app.row('OP0008')).toHaveAccessibleName(/· Found Ready/);
  expect(await portal.logsBy(user.name)).toMatchObject([
    { cacheCode: 'OP0008', type: 'Found it', comment: 'Dzięki! <3 & "cześć"', rating: 5 },
  ]);
});

test('acceptance 10: a second download keeps the private note', async ({ app, page }) => {
  const sent = [];
  page.on('request', (request) => sent.push(request.url(), request.postData()));
  await app.download('OP0001');
  await app.open('OP0001');
  await app.field('Private note').pressSequentially('TRZECIA cegła od dołu');
  await app.download('OP0001');
  await expect(app.text('0 new, 1 updated')).toBeVisible();
  await app.restart();
  await app.open('OP0001');
  await expect(app.field('Private note')).toHaveValue('TRZECIA cegła od dołu');
  expect(sent.join()).not.toContain('TRZECIA');
});

test('acceptance 11: hidden finds leave the list and stay on the map', async ({ app, page }) => {
  await app.download(['OP0001', 'OP0002']);
  await app.open('OP0001');
  await app.menu('Mark found');
  await app.home();
  await app.tap('Clear filter');
  await expect(app.rows()).toHaveCount(2);
  await app.toggle('Hide found');
  await expect(app.rows()).toHaveText([/OP0002/]);

  await app.tab('Map');
  const marker = app.button('Marker: Zamek Królewski, found');
  await expect(marker.locator('> div')).toHaveCSS('opacity', '0.4');
  await marker.click();
  await app.byId('callout').click();
  await expect(page).toHaveURL(/cache\/OP0001$/);
});

test('acceptance 12: a manual cache gets a MY code, and the compass points at it', async ({
  app,
}) => {
  await app.addManualCache('Car');
  await app.simulate({ position: { ...START_POINT, lat: START_POINT.lat + 0.001 } });
  await app.tap('Navigate');
  await expect(app.byId('compass-distance')).toHaveText('111 m');
  await expect(app.text('180° S')).toBeVisible();
  await app.home();
  await expect(app.row('MY0001')).toContainText('Car');
});
