import { source as axeSource } from 'axe-core';

import { expect, test } from './fixtures';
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
  test.describe(name, () => {
    test.use(look);
    test('axe finds nothing serious on any screen', async ({ app, page }) => {
      test.slow();
      await tour(app, async (stop) => {
        await page.screenshot({
          path: scratch('screens', name, `${stop}.png`),
          animations: 'disabled',
        });
        expect.soft(await seriousFindings(page), stop).toEqual([]);
      });
    });
  });
}

test('axe finds nothing serious on the database error screen', async ({ app }) => {
  const secondTab = await app.page.context().newPage();
  await secondTab.goto('/');
  await expect(secondTab.getByText('Your saved caches could not be opened')).toBeVisible();
  expect(await seriousFindings(secondTab)).toEqual([]);
});
