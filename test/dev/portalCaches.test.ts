import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';

import { bodyOf, failureOf, type Values, startTestPortal, type TestPortal } from './portalClient';
import { loginOf } from '../../dev/portal/logins';
import { START_POINT } from '../../dev/portal/samples/guide';

let portal: TestPortal;
before(async () => {
  portal = await startTestPortal();
});
after(() => portal.close());

interface Found {
  results: string[];
  more?: boolean;
}

const ANY_STATUS = 'Available|Temporarily unavailable|Archived';

const geocaches = (values: Values) => portal.call('caches/geocaches', values);
const search = (kind: string, values: Values) => portal.call(`caches/search/${kind}`, values);
const codesOf = async (pending: Promise<Response>) => (await bodyOf<Found>(pending)).results;

test('gives the fields asked for, and null for unknown or lower-case codes', async () => {
  assert.deepEqual(
    await bodyOf(geocaches({ cache_codes: 'OP0001|op0002|OPZZZZ', fields: 'name' })),
    { OP0001: { name: 'Zamek Królewski' }, op0002: null, OPZZZZ: null },
  );
});

test('fails the whole call for a repeated code, too many codes or an unknown field', async () => {
  const tooMany = Array.from({ length: 501 }, (_, index) => `OP${index}`).join('|');
  for (const cache_codes of ['OP0001|OP0001', tooMany]) {
    assert.equal(await failureOf(geocaches({ cache_codes })), '400 invalid_parameter cache_codes');
  }
  assert.equal(
    await failureOf(geocaches({ cache_codes: '', fields: 'colour' })),
    '400 invalid_parameter fields',
  );
});

test('keeps personal fields and solved coordinates for the signed-in user', async () => {
  for (const fields of ['my_notes', 'is_found', 'is_watched']) {
    assert.equal(await failureOf(geocaches({ cache_codes: 'OP0003', fields })), '400 bad_request');
  }
  assert.deepEqual(await portal.cache('OP0003', { fields: 'alt_wpts' }), { alt_wpts: [] });

  type Quiz = { my_notes: string; alt_wpts: Values[] };
  const token = await portal.signIn(loginOf('ala'));
  const quiz = await portal.cache<Quiz>('OP0003', { fields: 'my_notes|alt_wpts' }, token);
  assert.match(quiz.my_notes, /B&lt;5 &amp;/);
  assert.equal(quiz.alt_wpts[0]?.type, 'user-coords');
});

test('prefers English, field by field, and appends the attribution', async () => {
  await portal.control.putCache({
    code: 'LA0001',
    description: { pl: 'Opis', en: 'Text' },
    hint: 'Pień',
  });
  const read = (values: Values) =>
    portal.cache<Values>('LA0001', { fields: 'description|hint2', ...values });
  const bare = { attribution_append: 'none' };
  assert.deepEqual(await read(bare), { description: 'Text', hint2: 'Pień' });
  assert.equal((await read({ ...bare, langpref: 'de|pl' })).description, 'Opis');
  assert.match((await read({})).description ?? '', /^Text\n<p><em>This /);
});

test('matches names as SQL does', async () => {
  const names = { NA0001: '100% łąk_a', NA0002: '100 łąkXa', NA0003: 'Łódź (a\\b)' };
  for (const [code, name] of Object.entries(names)) await portal.control.putCache({ code, name });
  const expected = {
    '100': [],
    '100% łąk_a': ['NA0001', 'NA0002'],
    '100\\%': ['NA0001'],
    '*k\\_a': ['NA0001'],
    'łODZ*': ['NA0003'],
    'lodz*': [],
    '*(a\\\\b)': ['NA0003'],
  };
  for (const [name, codes] of Object.entries(expected)) {
    assert.deepEqual(await codesOf(search('all', { name })), codes, name);
  }
  assert.equal(
    await failureOf(search('all', { name: 'ż'.repeat(51) })),
    '400 invalid_parameter name',
  );
});

test('pages no further than 500 results, from either end', async () => {
  const codes = await portal.control.generate({ prefix: 'PA', count: 520, name: 'Szlak' });
  const page = (values: Values) => search('all', { name: 'Szlak*', order_by: 'code', ...values });
  assert.deepEqual(await codesOf(page({})), codes.slice(0, 100));
  assert.deepEqual(await bodyOf(page({ offset: '499', limit: '1' })), {
    results: ['PA0500'],
    more: true,
  });
  assert.deepEqual(await codesOf(page({ order_by: '-code', limit: '1' })), ['PA0520']);
  assert.equal(await failureOf(page({ offset: '401' })), '400 bad_request');
  assert.equal(await failureOf(page({ limit: '501' })), '400 invalid_parameter limit');
});

test('searches outwards from a centre given in plain decimals', async () => {
  const around = { center: `${START_POINT.lat}|${START_POINT.lon}`, name: '*zamek*' };
  assert.deepEqual(await bodyOf(search('nearest', { ...around, radius: '0.35' })), {
    results: ['OP0001'],
    more: false,
  });
  assert.deepEqual(await bodyOf(search('nearest', { ...around, limit: '2' })), {
    results: ['OP0001', 'OP000F'],
  });
  assert.equal(
    await failureOf(search('nearest', { center: '51.5|1e-7' })),
    '400 invalid_parameter center',
  );
});

test('puts a cache on the border of two boxes in one of them', async () => {
  await portal.control.putCache({ code: 'BB0001', lat: 10, lon: 10 });
  assert.deepEqual(await codesOf(search('bbox', { bbox: '9|9|10|11' })), []);
  assert.deepEqual(await codesOf(search('bbox', { bbox: '10|9|11|11' })), ['BB0001']);
});

test('drops archived and disabled caches from a watchlist by default', async () => {
  const watched = { watched_only: 'true' };
  const token = await portal.signIn(loginOf('ala'));
  const list = (values: Values) => codesOf(portal.call('caches/search/all', values, token));
  assert.deepEqual(await list({ ...watched, status: ANY_STATUS }), [
    ...(await list(watched)),
    'OP000C',
    'OP000D',
  ]);
  assert.equal(await failureOf(search('all', watched)), '400 invalid_parameter watched_only');
});

test('searches and retrieves in one call, blaming the inner call that fails', async () => {
  const shortcut = (query: object, fields: string, wrap = 'true') =>
    portal.call('caches/shortcuts/search_and_retrieve', {
      search_method: 'services/caches/search/all',
      search_params: JSON.stringify(query),
      retr_method: 'services/caches/geocaches',
      retr_params: JSON.stringify({ fields }),
      wrap,
    });
  const query = { name: 'Zamek Królewski' };
  const results = { OP0001: { type: 'Traditional' } };
  assert.deepEqual(await bodyOf(shortcut(query, 'type')), { results, more: false });
  assert.deepEqual(await bodyOf(shortcut(query, 'type', 'false')), results);
  assert.equal(await failureOf(shortcut(query, 'my_notes')), '400 invalid_parameter retr_params');
  assert.equal(await failureOf(shortcut({ watched_only: true }, 'type')), '400 bad_request');
});

test('escapes a name on its page', async () => {
  const page = await (await fetch(`${portal.url}/viewcache.php?wp=OP000F`)).text();
  assert.match(page, /&lt;Enigma&gt; &amp;/);
  assert.doesNotMatch(page, /<Enigma>/);
});
