import { source as axeSource } from 'axe-core';

import { expect, newUser, test } from './fixtures';
import { tour } from './tour';
import { scratch } from '../../dev/stack/paths';

async function seriousFindings(page) {
  await page.evaluate(axeSource);
  // Screens that the navigator has hidden stay in the page, and are not what is being looked at.
  const { violations } = await page.evaluate(() =>
    globalThis.axe.run(
      { exclude: ['[aria-hidden=true]'] },
      { iframes: false, resultTypes: ['violations'] },
    ),
  );
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
}

const LOOKS = [
  { colorScheme: 'light', viewport: { width: 390, height: 844 } },
  { colorScheme: 'dark', viewport: { width: 320, height: 640 } },
];

for (const look of LOOKS) {
  const name = `${look.colorScheme}-${look.viewport.width}`;

  async function captureAndScan(page, screenName) {
    await page.screenshot({
      path: scratch('screens', name, `${screenName}.png`),
      animations: 'disabled',
    });
    expect.soft(await seriousFindings(page), screenName).toEqual([]);
  }

  test.describe(name, () => {
    test.use(look);

    test('axe finds nothing serious on any screen', async ({ app, page }) => {
      test.slow();
      await tour(app, (screenName) => captureAndScan(page, screenName));
    });

    test('axe finds nothing serious with an approximate location', async ({ app, page }) => {
      await app.download('OP0001');
      await app.simulate({ access: 'approximate' });
      await app.tab('Caches');
      await expect(app.text('Precise location needed')).toBeVisible();
      await captureAndScan(page, 'caches-approximate');
      await app.open('OP0001');
      await app.tap('Navigate');
      await expect(page).toHaveURL(/compass$/);
      await expect(app.text('Precise location needed')).toBeVisible();
      await captureAndScan(page, 'compass-approximate');
    });

    test('axe finds nothing serious with an unreachable image', async ({ app, page }) => {
      await page.route(/forest-garden/, (route) => route.abort());
      await app.download('OP0004');
      await app.open('OP0004');
      await expect(app.text(/^A picture’s site did not answer/)).toBeVisible();
      await captureAndScan(page, 'cache-unreachable-image');
    });

    test('axe finds nothing serious with a warning on a sent log', async ({ app, page }) => {
      const warning = 'However, your cache rating was ignored.';
      await page.route('**/submitLog', async (route) => {
        const { result } = await (await route.fetch()).json();
        await route.fulfill({ json: { result: { ...result, warning } } });
      });
      await app.signIn(await newUser());
      await app.download('OP0008');
      await app.writeLog('OP0008', { rating: 5 });
      await app.openMyLogs();
      await app.tap('Sync all');
      await expect(app.text(warning)).toBeVisible();
      await captureAndScan(page, 'my-logs-warning');
    });
  });
}

test('axe finds nothing serious on the database error screen', async ({ app }) => {
  const secondTab = await app.page.context().newPage();
  await secondTab.goto('/');
  await expect(secondTab.getByText('Your saved caches could not be opened')).toBeVisible();
  expect(await seriousFindings(secondTab)).toEqual([]);
});
