import assert from 'node:assert/strict';
import { test } from 'node:test';

import { newGuest, signInAs } from './client';
import { newUser, portal, PORTAL_URL } from '../support/portal';

const codesIn = ({ caches, remaining }) => [...caches.map(({ code }) => code), ...remaining];
const asGuest = async (name, input) => (await newGuest()).call(name, input);

test('field report: a listing arrives clean, with its hint as it was typed', async () => {
  await portal.putCache({
    code: 'FA0001',
    name: 'Kot & pies <3',
    lat: -33.5,
    lon: -0.00005,
    status: 'Temporarily unavailable',
    password: 'x',
    hint: 'height < 1 m & left\r\nof gate',
    description: {
      en: 'English',
      pl: '<p onclick="x()">Po polsku<img src="images/a.png?x=1&amp;y=2"><script>x()</script></p>',
    },
    images: [{ url: 'images/uploads/s.png', caption: 'Tu', isSpoiler: true }],
    waypoints: [{ type: 'final', description: 'Ukryty', point: null }],
    logs: [
      {
        id: 'L1',
        type: 'Found it',
        author: 'ala',
        date: '2025-07-05T00:30:00+02:00',
        comment: 'a &amp; b<br />\r\nc<img src="images/l.png">',
      },
    ],
  });
  const { result } = await asGuest('getCachesByCodes', {
    codes: ['fa0001', 'FA0001', 'FAZZZZ'],
    languages: ['pl'],
  });
  const [cache, ...others] = result.caches;
  assert.deepEqual([others, result.missing], [[], ['FAZZZZ']]);
  assert.deepEqual(cache, {
    ...cache,
    name: 'Kot & pies <3',
    lat: -33.5,
    lon: -0.00005,
    status: 'disabled',
    requiresPassword: true,
    hint: 'height < 1 m & left\nof gate',
    descriptionHtml: `<p>Po polsku<img src="${PORTAL_URL}/images/a.png?x=1&amp;y=2" /></p>`,
    lastFoundAt: '2025-07-05',
    logs: [{ id: 'L1', type: 'Found it', authorName: 'ala', date: '2025-07-05', text: 'a & b\nc' }],
    personal: null,
  });
  assert.equal(cache.waypoints[0].point, null);
  assert.match(cache.attributionHtml, /<a href="http/);
  assert.deepEqual(
    cache.images.map(({ place, isSpoiler, logId }) => [place, isSpoiler, logId]),
    [
      ['gallery', true, null],
      ['description', false, null],
      ['log', false, 'L1'],
    ],
  );
});

test('500 codes take one portal request, and come back compressed', async () => {
  const codes = await portal.generate({ prefix: 'FB', count: 500, logs: 8 });
  const { result, headers } = await asGuest('getCachesByCodes', { codes, logCount: 7 });
  assert.deepEqual(codesIn(result), codes);
  assert.equal(result.caches[499].logs.length, 7);
  assert.match(headers.get('content-encoding'), /^(gzip|br)$/);
  assert.equal((await portal.requests(['geocaches', 'FB0'])).length, 1);
});

test('outsized listings are cut, and those that do not fit are left for the next call', async () => {
  const codes = await portal.generate({ prefix: 'FC', count: 6, descriptionBytes: 2_100_000 });
  const { result } = await asGuest('getCachesByCodes', { codes });
  assert.deepEqual(codesIn(result), codes);
  assert.ok(result.remaining.length > 0);
  assert.ok(result.caches.every((cache) => cache.isDescriptionCut));
});

for (const [index, [fault, kind]] of Object.entries({
  error500: 'portalFault',
  plain500: 'portalFault',
  htmlPage: 'badReply',
  cut: 'connectionLost',
}).entries()) {
  test(`the portal’s ${fault} is reported as ${kind}`, async () => {
    const code = `FD000${index}`;
    await portal.addFault({ match: [code], kind: fault });
    assert.deepEqual((await asGuest('getCachesByCodes', { codes: [code] })).verdict, [503, kind]);
  });
}

test('in a name, only * is a wildcard, signed in or not', async () => {
  const names = { FE0001: "50% qq_u (a\\b)!'", FE0002: "50 i qqxu (a\\b)!'" };
  for (const [code, name] of Object.entries(names))
    await portal.putCache({ code, name, lat: 10, lon: 10 });
  for (const { call } of [await newGuest(), await signInAs(await newUser())]) {
    const find = async (pattern) => codesIn((await call('searchByName', { pattern })).result);
    assert.deepEqual(await find('50%*'), ['FE0001']);
    assert.deepEqual(await find('*qq_u*'), ['FE0001']);
    assert.deepEqual(await find("*(a\\b)!'"), ['FE0001', 'FE0002']);
  }
});

test('field report: Nearby sends plain decimals, and says when the portal had more', async () => {
  const center = { lat: 51.25, lon: -0.0000005 };
  await portal.generate({ prefix: 'FF', count: 300, center, radiusKm: 3 });
  const { result } = await asGuest('searchNearby', { ...center, radiusKm: 5, limit: 250 });
  assert.deepEqual([result.caches.length, result.remaining.length, result.more], [100, 150, true]);
  const [request] = await portal.requests(['nearest', '51.25']);
  assert.equal(request.params.center, '51.2500000|-0.0000005');
});

test('a watchlist comes whole: past the portal’s 500, and with archived and disabled caches', async () => {
  const watched = [...(await portal.generate({ prefix: 'FG', count: 1300 })), 'OP000C', 'OP000D'];
  const { result } = await (await signInAs(await newUser({ watched }))).call('getWatchlist');
  assert.deepEqual([codesIn(result).sort(), result.more], [watched.sort(), false]);
  assert.deepEqual((await asGuest('getWatchlist')).verdict, [401, 'signInNeeded']);
});

test('an address gives the place that it matched, or none', async () => {
  const { place } = (await asGuest('geocodeAddress', { text: 'plac zamkowy' })).result;
  assert.match(place.name, /^Plac Zamkowy/);
  assert.deepEqual([place.lat.toFixed(2), place.lon.toFixed(2)], ['52.25', '21.01']);
  assert.deepEqual((await asGuest('geocodeAddress', { text: 'nigdzie&q=plac' })).result, {
    place: null,
  });
});
