import { expect, portal, test } from './fixtures';

/** Every request that leaves the page, but those for the app's own code. */
function requestsLeaving(page, baseURL) {
  const urls = [];
  page.context().on('request', (request) => {
    const { protocol, origin, href } = new URL(request.url());
    if (protocol.startsWith('http') && origin !== baseURL) urls.push(href);
  });
  return urls;
}

async function expectPictures(pictures, count) {
  await expect(pictures).toHaveCount(count);
  for (const picture of await pictures.all()) {
    await picture.scrollIntoViewIfNeeded();
    await expect.poll(() => picture.evaluate((img) => img.naturalWidth)).toBeGreaterThan(0);
  }
}

test('field report: never opened, offline, after a restart: every picture shows, with no request', async ({
  app,
  page,
  baseURL,
}) => {
  await app.download(['OP0001', 'OP0011']);
  await app.untilAllReady();
  const requests = requestsLeaving(page, baseURL);
  await app.restartOffline();

  await app.open('OP0011');
  await expectPictures(app.description().locator('img'), 2);
  await expectPictures(page.locator('img:visible'), 2);
  await app.open('OP0001');
  await expectPictures(app.description().locator('img'), 1);
  await expectPictures(page.locator('img:visible'), 3);
  await app.tap('Tap to show. Spoiler');
  const spoiler = page.getByRole('dialog').locator('img');
  await expectPictures(spoiler, 1);
  await app.tap('Zoom in');
  await expect.poll(async () => (await spoiler.boundingBox()).width).toBeCloseTo(780, 0);
  expect(requests).toEqual([]);
});

test('the background image of a description is shown offline', async ({ app }) => {
  await app.download('OP000F');
  await app.untilAllReady();
  await app.restartOffline();
  await app.open('OP000F');
  await expectPictures(app.button('Background image').locator('img'), 1);
});

test('online too, a hostile description runs nothing and asks for nothing', async ({
  app,
  page,
  baseURL,
}) => {
  await app.download('OP000F');
  await app.untilAllReady();
  const requests = requestsLeaving(page, baseURL);
  await app.open('OP000F');
  const attribution = app.description().locator('footer a').first();
  await expect(attribution).toBeVisible();
  await expect(app.description().locator('script, iframe, [onerror], [onclick]')).toHaveCount(0);
  expect([...requests, ...(await portal.requests(['/trap/']))]).toEqual([]);

  const [opened] = await Promise.all([page.context().waitForEvent('page'), attribution.click()]);
  await expect(opened).toHaveURL(/viewcache\.php/);
});

test('a description is as tall as its content, and a wide table does not widen it', async ({
  app,
  page,
}) => {
  await app.download('OP000E');
  await app.open('OP000E');
  const overflow = () =>
    app
      .description()
      .locator('html')
      .evaluate((html) => [html.scrollWidth - innerWidth, html.offsetHeight - innerHeight]);
  await expect.poll(overflow).toEqual([0, 0]);
  await page.setViewportSize({ width: 320, height: 640 });
  await expect.poll(overflow).toEqual([0, 0]);
});

test('on a desktop, the panel cuts the signal and walks to the open cache', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 1280, height: 900 });
  await app.download('OP0001');
  await page.getByLabel('Airplane mode').check();
  await page.reload();
  await expect(app.button('Download')).toBeDisabled();
  await app.open('OP0001');
  await expect(app.byId('distance')).toHaveText('300 m');
  await app.tap('Walk to cache');
  await expect(app.byId('distance')).toHaveText(/^2[0-8]\d m$|^29[0-5] m$/);
});

test('a second tab says that the app is open in another', async ({ app, context }) => {
  const second = await context.newPage();
  await second.goto(app.page.url());
  await expect(second.getByText(/open in another tab/)).toBeVisible();
});
