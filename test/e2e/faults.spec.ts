import { expect, portal, test } from './fixtures';

const FAULTS = [
  ['EA0001', 'error500', /portal reported an error/],
  ['EA0002', 'htmlPage', /answer that could not be read/],
  ['EA0003', 'cut', /connection to the portal was lost/],
];

for (const [code, kind, reason] of FAULTS) {
  test(`${kind} at the portal shows its reason, and the stored cache is unchanged`, async ({
    app,
  }) => {
    await portal.putCache({ code, name: 'Stara nazwa', lat: 10, lon: 10 });
    await app.download(code);
    await portal.putCache({ code, name: 'Nowa nazwa' });
    await portal.addFault({ match: [code], kind, times: 3 });
    await app.startDownload(code);
    await expect(app.page.getByRole('alert')).toContainText(reason);
    await app.tab('Caches');
    await expect(app.row(code)).toContainText('Stara nazwa');
  });
}

test('a call with no answer times out after 30 seconds', async ({ app, page }) => {
  await page.clock.install();
  await page.route('**/getCachesByCodes', () => page.clock.fastForward(30_000));
  await app.startDownload('OP0001');
  await expect(page.getByRole('alert')).toContainText('did not answer within 30 seconds');
});

test('a connection that drops once is tried again unasked', async ({ app, page }) => {
  await page.route('**/getCachesByCodes', (route) => route.abort(), { times: 1 });
  await app.download('OP0001');
  await expect(app.text('1 new, 0 updated')).toBeVisible();
});
