import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';

import { initializeApp } from 'firebase-admin/app';

import { callbackUrl, consent, LOG_FILE, newGuest, signInAs } from './client';
import { CONSUMER } from '../../dev/portal/logins';
import { expiringIn, ownDocument } from '../../functions/src/accounts/documents';
import { draft } from '../support/listings';
import { newUser, portal } from '../support/portal';

initializeApp();

const storedToken = async ({ uid }) => (await ownDocument(uid, 'portalTokens').get()).data();
const REFUSED = [400, 'invalidInput'];

test('a sign-in gives the app the account and the token, and never the token’s secret', async () => {
  const user = await newUser({ findCount: 7 });
  const member = await signInAs(user);
  const { key, secret } = await storedToken(member);
  assert.deepEqual(member.signIn.account, { id: user.id, name: user.name, findCount: 7 });
  assert.equal(member.signIn.portalToken, key);
  assert.ok(!JSON.stringify([member.signIn, member.claims]).includes(secret));
});

test('a sign-in can be finished once, and only by the caller who began it', async () => {
  const guest = await newGuest();
  const answer = await consent(guest, await newUser());
  assert.deepEqual((await (await newGuest()).call('finishSignIn', answer)).verdict, REFUSED);
  assert.equal((await guest.call('finishSignIn', answer)).verdict[0], 200);
  assert.deepEqual((await guest.call('finishSignIn', answer)).verdict, REFUSED);
});

test('a sign-in cannot be finished after ten minutes', async () => {
  const guest = await newGuest();
  const answer = await consent(guest, await newUser());
  const document = ownDocument(guest.uid, 'signIns');
  assert.ok((await document.get()).get('expiresAt').toMillis() <= Date.now() + 600_000);
  await document.update(expiringIn(-1));
  assert.deepEqual((await guest.call('finishSignIn', answer)).verdict, REFUSED);
});

test('a sign-in returns only to exactly our own addresses', async () => {
  const { call } = await newGuest();
  for (const url of [`${callbackUrl}/x`, `${callbackUrl}?next=x`, callbackUrl.slice(0, -1)]) {
    assert.deepEqual((await call('beginSignIn', { callbackUrl: url })).verdict, REFUSED);
  }
});

test('one user’s calls never use another’s token', async () => {
  const solved = { lat: 52.1, lon: 21.1 };
  const withNote = async (note) =>
    signInAs(await newUser({ notes: { OP0003: note }, solved: { OP0003: solved } }));
  const [first, second] = [await withNote('A<5 & B'), await withNote('drugi')];
  const answers = await Promise.all(
    [first, second, first.guest].map(({ call }) => call('getCachesByCodes', { codes: ['OP0003'] })),
  );
  const marks = { solved, isFound: false, isWatched: false };
  assert.deepEqual(
    answers.map(({ result }) => result.caches[0].personal),
    [{ ...marks, notes: 'A<5 & B' }, { ...marks, notes: 'drugi' }, null],
  );
});

test('a refused token gives 401 and is dropped, and no secret reaches an error or a log line', async () => {
  const user = await newUser();
  const member = await signInAs(user);
  const { key, secret } = await storedToken(member);
  await portal.revokeTokens(user.name);
  const { verdict, error } = await member.call(
    'submitLog',
    draft('OP0003', { password: 'tajne-haslo' }),
  );
  assert.deepEqual(verdict, [401, 'signInExpired']);
  assert.equal(await storedToken(member), undefined);
  assert.deepEqual((await member.call('getAccount')).verdict, [401, 'signInExpired']);

  const said = JSON.stringify(error) + readFileSync(LOG_FILE, 'utf8');
  assert.match(said, /invalid_token/);
  assert.deepEqual(
    [key, secret, CONSUMER.secret, 'tajne-haslo'].filter((text) => said.includes(text)),
    [],
  );
});

test('signing out removes the token from the server, and leaves another phone signed in', async () => {
  const user = await newUser();
  const [phone, tablet] = [await signInAs(user), await signInAs(user)];
  await phone.call('signOut');
  assert.equal(await storedToken(phone), undefined);
  assert.equal((await phone.call('getAccount')).verdict[0], 401);
  assert.equal((await tablet.call('getAccount')).result.name, user.name);
});
