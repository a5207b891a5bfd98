import { expect, test } from './fixtures';

/** Clockwise from the top of the screen, with every transform above the element counted in. */
const angleOnScreen = (locator) =>
  locator.evaluate((svg) => {
    const { a, b } = svg.getScreenCTM();
    return (Math.round((Math.atan2(b, a) * 180) / Math.PI) + 360) % 360;
  });

test('the arrows stand at the bearing minus the heading, on the compass and in the list', async ({
  app,
  page,
}) => {
  await app.addManualCache('East', '52.245, 21.02');
  await app.tap('Navigate');
  for (const [heading, angle] of [
    [0, 90],
    [90, 0],
    [350, 100],
  ]) {
    await app.simulate({ heading });
    await expect.poll(() => angleOnScreen(page.getByTestId('compass-arrow'))).toBe(angle);
  }
  await app.home();
  await app.simulate({ heading: 135 });
  await expect.poll(() => angleOnScreen(app.row('MY0001').locator('svg'))).toBe(315);
});

test('a long press on a row offers to delete it', async ({ app }) => {
  await app.download(['OP0001', 'OP0002']);
  await app.tab('Caches');
  await app.row('OP0001').hover();
  await app.page.mouse.down();
  await expect(app.text('Delete Zamek Królewski?')).toBeVisible();
  await app.page.mouse.up();
  await app.tap('Delete cache');
  await expect(app.rows()).toHaveText([/OP0002/]);
});

test('the grid pans and zooms, with its scale bar', async ({ app, page }) => {
  await app.download('OP0001');
  await app.tab('Map');
  const marker = app.button('Marker: Zamek Królewski');
  const before = await marker.boundingBox();
  await page.mouse.move(200, 650);
  await page.mouse.down();
  await page.mouse.move(80, 650, { steps: 12 });
  await page.mouse.up();
  await expect.poll(async () => before.x - (await marker.boundingBox()).x).toBeGreaterThan(80);
  await expect(page.getByRole('img', { name: 'Scale: 200 m' })).toBeVisible();
  await app.tap('Zoom out');
  await expect(page.getByRole('img', { name: 'Scale: 500 m' })).toBeVisible();
});

test('an unsaved log is restored when the editor closes without confirmation', async ({ app }) => {
  await app.download('OP0001');
  await app.open('OP0001');
  await app.tap('Logs');
  await app.tap('Add log');
  await app.field('Log text').fill('Długa opowieść');
  await app.page.goBack();
  await app.tap('Add log');
  await expect(app.field('Log text')).toHaveValue('Długa opowieść');
});
