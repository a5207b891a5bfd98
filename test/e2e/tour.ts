import { expect, newUser } from './fixtures';

/** Visits every screen in each of its states, and calls `look` with a name at each stop. */
export async function tour(app, look) {
  const { page } = app;
  const stop = async (name, sign) => {
    await expect(sign.first()).toBeVisible();
    await look(name);
  };

  await stop('caches-empty', app.button('Download caches'));
  await app.openMyLogs();
  await stop('my-logs-empty', app.text('No logs yet'));
  await app.go('Settings');
  await stop('settings', app.button('Sign in'));

  await app.startDownload('hello');
  await stop('download-bad-code', page.getByRole('alert'));
  await app.choose('Watchlist');
  await stop('download-watchlist', app.button('Sign in'));
  await app.choose('Name');
  await app.field('Cache name').fill('królewski');
  await app.tap('Download');
  await stop('download-name', app.button('Search for *królewski*'));
  await app.download(['OP000C', 'OP000D', 'OP000E', 'OP0010', 'OP0012']);
  await app.choose('Nearby');
  await app.choose('Address');
  await app.field('Address or place').fill('plac zamkowy');
  await stop('download-nearby', app.field('Limit'));
  await app.tap('Download');
  await expect(app.text(/^Around /)).toBeVisible();
  await app.choose('Code');
  await expect(app.text('1 cache with an image link that is dead at its source')).toBeVisible();
  await stop('download-summary', app.button('Refresh all'));

  await app.writeLog('OP0003', { password: 'nie to', rating: 4, text: 'Ładna zagadka, dzięki!' });
  await stop('cache-logs', app.byId('own-log'));
  await app.tap(/^Edit log/);
  await stop('log-editor', app.field('Cache password'));
  await app.writeLog('OP0004', { rating: 5 });
  await app.home();
  await app.tap('Clear filter');
  await stop('caches', app.row('OP0001'));
  await app.tab('Map');
  await app.tap('Go to my position');
  await app.tap('Marker: Zamek Królewski');
  await stop('map', app.byId('callout'));

  await app.open('OP0001');
  await stop('cache', app.description().getByRole('img'));
  await app.tap('Show hint');
  await app.button('Tap to show. Spoiler').scrollIntoViewIfNeeded();
  await stop('cache-images', app.button('Hide hint'));
  await app.tap('Tap to show. Spoiler');
  await stop('viewer', app.button('Zoom in'));
  await app.tap('Close image');
  await app.text('Recent logs').scrollIntoViewIfNeeded();
  await stop('cache-facts', app.text('Last found'));
  await app.tap('Menu');
  await stop('cache-menu', app.button('Delete'));
  await app.tap('Delete');
  await stop('cache-delete', app.button('Delete cache'));
  await app.tap('Cancel');

  await app.simulate({ heading: 352 });
  await app.tap('Navigate');
  await stop('compass', page.getByTestId('compass-arrow'));
  await app.tap('Hint');
  await stop('compass-hint', page.getByRole('switch', { name: 'ROT13' }));
  await app.tap('Close');
  await app.simulate({
    magnetometer: 'disturbed',
    accuracy: 8,
    position: { lat: 52.24731, lon: 21.01416 },
  });
  await stop('compass-arrived', app.text('Calibrate the compass'));
  await app.simulate({ access: 'denied', magnetometer: 'working' });
  await stop('compass-denied', app.text('Location needed'));
  await app.tap('Open settings');

  await app.open('OP0012');
  await stop('cache-long-name', app.byId('distance'));
  await app.open('OP0010');
  await stop('cache-dead-link', app.text('1 dead image link'));
  await app.open('OP000E');
  await app.text('Hint').scrollIntoViewIfNeeded();
  await stop('cache-owner-colours', app.description().getByRole('table'));
  await app.open('OP0002');
  await app.text('Coordinates hidden').scrollIntoViewIfNeeded();
  await stop('cache-waypoints', app.text('Waypoints'));

  await app.home();
  await app.tap('Add a manual cache');
  await app.field('Coordinates').fill('N 52° 13.9AB E 21° 00.403');
  await app.tap('Save cache');
  await stop('manual-cache', app.text('Enter a name.'));

  await page.goto('/cache/OP9999');
  await stop('not-found', app.text('This cache is not saved on this phone'));

  await app.restartOffline();
  await app.tab('Download');
  await stop('download-offline', app.text('You are offline'));
  await app.tab('Map');
  await stop('map-offline', app.text('Map tiles unavailable offline'));
  await app.openMyLogs();
  await stop('my-logs-offline', app.byId('own-log'));

  await app.simulate({ isAirplaneMode: false });
  await app.signIn(await newUser({ findCount: 128 }));
  await app.openMyLogs();
  await app.tap('Sync all');
  await stop('my-logs-synced', app.text('1 log sent, 1 failed'));
  await app.home();
  await app.button('Clear all data').scrollIntoViewIfNeeded();
  await stop('settings-data', app.text('Your data'));
  await app.tap('Clear all data');
  await stop('settings-clear', app.button('Clear everything'));
}
