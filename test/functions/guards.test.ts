import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { callerWith, newGuest } from './client';
import { LIMITS } from '../../contract/limits';
import * as functions from '../../functions/src';
import { ownDocument } from '../../functions/src/accounts/documents';
import { findPlace } from '../../functions/src/geocoder/nominatim';
import { siteUrl } from '../../functions/src/okapi/client';
import { codeOf, draft } from '../support/listings';

const NEARBY = { lat: 52, lon: 21, radiusKm: 1, limit: 10 };
const BAD_INPUTS = {
  getCachesByCodes: [
    {},
    { codes: ['OP0001|OP0002'] },
    { codes: ['MY0001'] },
    { codes: Array.from({ length: 501 }, (_, index) => codeOf(index)) },
    { codes: ['OP0001'], logCount: 21 },
    { codes: ['OP0001'], languages: ['pl|de'] },
  ],
  searchByName: [
    { pattern: '***' },
    { pattern: '*ab*' },
    { pattern: 'ż'.repeat(51) },
    { pattern: '%'.repeat(51) },
  ],
  searchNearby: [
    { lat: 91 },
    { lon: '21' },
    { radiusKm: 0.09 },
    { radiusKm: 50.1 },
    { limit: 501 },
    { limit: 1.5 },
  ].map((wrong) => ({ ...NEARBY, ...wrong })),
  getWatchlist: [{ logCount: 0 }],
  geocodeAddress: [{ text: ' ' }, { text: 'a'.repeat(201) }],
  submitLog: [
    { date: '2026-02-30' },
    { rating: 0 },
    { type: 'dnf', rating: 3 },
    { type: 'comment', text: ' ' },
    { text: 'a'.repeat(20_001) },
  ].map((wrong) => draft('OP0001', wrong)),
  beginSignIn: [{}, { callbackUrl: 'https://elsewhere.example/oauth' }],
  finishSignIn: [{ requestToken: 'a' }],
};

const base64 = (json) => Buffer.from(JSON.stringify(json)).toString('base64url');

for (const [name, { __endpoint: endpoint }] of Object.entries(functions).filter(
  ([, each]) => each.__endpoint,
)) {
  describe(name, () => {
    test('refuses a missing or forged ID token', async () => {
      const { claims } = await newGuest();
      const forged = [{ sub: 'nobody' }, { aud: 'another-project' }, { exp: 1 }].map(
        (changes) => `${base64({ alg: 'none' })}.${base64({ ...claims, ...changes })}.`,
      );
      for (const idToken of [undefined, 'nonsense', ...forged]) {
        assert.equal((await callerWith(idToken)(name)).verdict[0], 401);
      }
    });

    test('has an instance cap, and the consumer secret only if it signs', () => {
      assert.equal(endpoint.maxInstances, 10);
      const secrets = endpoint.secretEnvironmentVariables?.map(({ key }) => key) ?? [];
      assert.deepEqual(
        secrets,
        ['geocodeAddress', 'signOut'].includes(name) ? [] : ['OKAPI_CONSUMER_SECRET'],
      );
    });

    if (name in BAD_INPUTS) {
      test('refuses bad input', async () => {
        const { call } = await newGuest();
        for (const input of BAD_INPUTS[name]) {
          assert.deepEqual((await call(name, input)).verdict, [400, 'invalidInput']);
        }
      });
    }
  });
}

test('the call after the 600th in ten minutes is refused, for that user alone', async () => {
  const { count, windowMs } = LIMITS.callsPerUser;
  const [busy, other] = [await newGuest(), await newGuest()];
  const geocode = async ({ call }) =>
    (await call('geocodeAddress', { text: 'Plac Zamkowy' })).verdict;
  const windowNow = () => String(Math.floor(Date.now() / windowMs));
  let verdicts, window;
  do {
    window = windowNow();
    await ownDocument(busy.uid, 'callCounts', window).set({ count: count - 1 });
    verdicts = [
      await geocode(busy),
      await geocode(busy),
      (await busy.call('getCachesByCodes', { codes: ['OP0001'] })).verdict,
    ];
  } while (window !== windowNow());
  assert.deepEqual(verdicts, [
    [200, undefined],
    [429, 'rateLimited'],
    [429, 'rateLimited'],
  ]);
  assert.deepEqual(await geocode(other), [200, undefined]);
});

test('OKAPI_URL may name the site or its OKAPI', () => {
  for (const ending of ['', '/', '/okapi', '/okapi/', '/okapi/services/']) {
    process.env.OKAPI_URL = `https://portal.example${ending}`;
    assert.equal(siteUrl(), 'https://portal.example/');
  }
});

test('with no GEOCODER_URL, address search says that it is not set up', async () => {
  process.env.GEOCODER_URL = '';
  await assert.rejects(findPlace('Rynek'), { kind: 'notConfigured', message: /Type coordinates/ });
});
