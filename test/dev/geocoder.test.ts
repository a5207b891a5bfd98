import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';

import { bodyOf, type Values } from './portalClient';
import { startGeocoder } from '../../dev/geocoder/server';
import type { RunningServer } from '../../dev/portal/listen';

let geocoder: RunningServer;
before(async () => {
  geocoder = await startGeocoder({ port: 0 });
});
after(() => geocoder.close());

function search(q: string, headers: Values = { 'User-Agent': 'Hollowlog/1.0' }) {
  const query = new URLSearchParams({ q, format: 'jsonv2', limit: '1' });
  return fetch(`${geocoder.url}/search?${query}`, { headers });
}

const namesFor = async (q: string) => (await bodyOf<Values[]>(search(q))).map(({ name }) => name);

test('gives coordinates as strings', async () => {
  const [place] = await bodyOf<Values[]>(search('Plac Zamkowy, Warszawa'));
  assert.deepEqual([place?.lat, place?.lon], ['52.2473000', '21.0136000']);
  assert.match(place?.display_name ?? '', /^Plac Zamkowy, .*Polska$/);
});

test('ignores case and diacritics, and keeps to the limit', async () => {
  assert.deepEqual(await namesFor('LAZIENKI krolewskie'), ['Łazienki Królewskie']);
  assert.deepEqual(await namesFor('warszawa'), ['Warszawa']);
  assert.deepEqual(await namesFor('Atlantyda'), []);
});

test('refuses a client that does not name itself', async () => {
  assert.equal((await search('Warszawa', {})).status, 403);
});
