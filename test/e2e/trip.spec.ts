import { expect, newUser, portal, test } from './fixtures';

const FOREST = { lat: 53.7, lon: 21.6 };
const north = (meters) => ({ ...FOREST, lat: FOREST.lat + meters / 111_195 });

test('a whole trip: 300 caches at home, three finds with no signal, logs sent afterwards', async ({
  app,
}) => {
  test.slow();
  await portal.generate({ prefix: 'ET', count: 340, center: FOREST, radiusKm: 9, images: 1 });
  const stage = { type: 'physical-stage', description: 'Policz deski', point: north(450) };
  await portal.putCache({ code: 'EU0001', ...north(100) });
  await portal.putCache({ code: 'EU0002', ...north(200) });
  await portal.putCache({ code: 'EU0003', ...north(300), type: 'Multi', waypoints: [stage] });
  const user = await newUser({ findCount: 99 });

  await app.simulate({ position: FOREST });
  await app.signIn(user);
  await app.field('Log template').fill('Znalezienie nr {count}');
  await app.tab('Download');
  await app.choose('Nearby');
  await app.field('Radius (km)').fill('10');
  await app.field('Limit').fill('300');
  await app.tap('Download');
  await expect(app.text('300 new, 0 updated')).toBeVisible();
  await app.untilAllReady();

  async function walkTo(position) {
    await expect(app.page.getByRole('img', { name: /^Arrow to the target/ })).toBeVisible();
    await app.simulate({ position });
    await expect(app.text('Start searching')).toBeVisible();
  }

  await app.restartOffline();
  await app.addManualCache('Car');
  for (const number of [1, 2, 3]) {
    await app.open(`EU000${number}`);
    await app.tap('Navigate');
    await walkTo(north(number * 100));
    if (number === 3) {
      await app.tap('Choose target');
      await app.tap(/Policz deski/);
      await walkTo(stage.point);
    }
    await app.tap('Log');
    await app.tap('Save draft');
    await expect(app.byId('compass-distance')).toBeVisible();
  }
  await app.open('MY0001');
  await expect(app.byId('distance')).toHaveText('450 m');

  await app.simulate({ isAirplaneMode: false });
  await app.openMyLogs();
  await app.tap('Sync all');
  await expect(app.text('3 logs sent')).toBeVisible();
  expect(await portal.logsBy(user.name)).toMatchObject(
    [100, 101, 102].map((count, index) => ({
      cacheCode: `EU000${index + 1}`,
      comment: `Znalezienie nr ${count}`,
    })),
  );
});
