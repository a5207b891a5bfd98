import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';

import {
  bodyOf,
  failureOf,
  tokenIn,
  type Signing,
  startTestPortal,
  type TestPortal,
} from './portalClient';
import { answerConsent } from '../../dev/portal/consent';
import { CONSUMER, loginOf } from '../../dev/portal/logins';

let portal: TestPortal;
before(async () => {
  portal = await startTestPortal();
});
after(() => portal.close());

const search = (signing: Signing) =>
  portal.signed('caches/search/all', { name: '*zamek król*' }, signing);
const tampered = (tamper: Signing['tamper']) => failureOf(search({ tamper }));

test('takes a signature in the query, the header or the form body', async () => {
  const token = await portal.signIn(loginOf('ala'));
  for (const via of ['query', 'header', 'body'] as const) {
    assert.deepEqual(await bodyOf(search({ token, via })), { results: ['OP0001'], more: false });
  }
});

test('wants a known consumer key even for public data', async () => {
  const withKey = (consumer_key: string) =>
    failureOf(portal.call('caches/search/all', { consumer_key }));
  assert.equal(await withKey(''), '400 bad_request');
  assert.equal(await withKey('other'), '400 invalid_parameter consumer_key');
  assert.equal(await tampered({ consumer: { ...CONSUMER, key: 'other' } }), '401 invalid_consumer');
});

test('refuses a wrong secret and an unescaped asterisk', async () => {
  assert.equal(await tampered({ consumer: { ...CONSUMER, secret: 'x' } }), '401 invalid_signature');
  assert.equal(await tampered({ percentEncode: encodeURIComponent }), '401 invalid_signature');
});

test('refuses a stale timestamp and a reused nonce', async () => {
  const now = Math.floor(Date.now() / 1000);
  assert.equal(await tampered({ getTimeStamp: () => now - 600 }), '400 invalid_timestamp');
  const replayed = { getTimeStamp: () => now, getNonce: () => 'once' };
  assert.equal(await tampered(replayed), '200');
  assert.equal(await tampered(replayed), '400 nonce_already_used');
});

test('refuses callbacks that are not a plain scheme and two slashes', async () => {
  for (const oauth_callback of ['exp+hollowlog://oauth', 'hollowlog:/oauth']) {
    assert.equal(
      await failureOf(portal.signed('oauth/request_token', { oauth_callback })),
      '400 bad_request',
    );
  }
});

test('exchanges a request token once, after consent and with its verifier', async () => {
  const user = await portal.control.addUser({ name: 'celina', findCount: 25 });
  const { token, authorizeUrl } = await portal.beginSignIn('hollowlog://oauth?state=abc');
  assert.equal(await failureOf(portal.exchange(token, '12345678')), '400 bad_request');

  const { searchParams } = await answerConsent(authorizeUrl, user);
  const verifier = searchParams.get('oauth_verifier');
  assert.equal(searchParams.get('state'), 'abc');
  assert.equal(await failureOf(portal.exchange(token, 'wrong')), '400 bad_request');

  const access = await tokenIn(await portal.exchange(token, verifier));
  const account = await bodyOf(portal.call('users/user', { fields: 'uuid|rcmds_left' }, access));
  assert.deepEqual(account, { uuid: user.id, rcmds_left: 2 });
  assert.equal(await failureOf(portal.exchange(token, verifier)), '401 invalid_token');
  assert.deepEqual(await portal.signIn(user), access);
});

test('lets in no wrong password, and reports a declined consent', async () => {
  const user = await portal.control.addUser({ name: 'darek' });
  const { authorizeUrl } = await portal.beginSignIn();
  await assert.rejects(answerConsent(authorizeUrl, { ...user, password: 'wrong' }), /login/);
  const { searchParams } = await answerConsent(authorizeUrl, user, false);
  assert.equal(searchParams.get('error'), 'access_denied');
  assert.equal(searchParams.get('oauth_verifier'), null);
});

test('sends a known user straight back, unless asked to confirm who it is', async () => {
  const login = loginOf('bartek');
  await portal.signIn(login);
  const form = { method: 'POST', body: new URLSearchParams({ ...login }) };
  const session = await fetch(`${portal.url}/login.php`, { ...form, redirect: 'manual' });
  const headers = { cookie: session.headers.get('set-cookie') ?? '' };
  const { token } = await portal.beginSignIn();
  async function nextStop(interactivity: string) {
    const url = `${portal.url}/okapi/apps/authorize?oauth_token=${token.key}&interactivity=${interactivity}`;
    return (await fetch(url, { headers, redirect: 'manual' })).headers.get('location') ?? '';
  }
  assert.match(await nextStop('confirm_user'), /login\.php/);
  assert.match(await nextStop('minimal'), /^hollowlog:.*oauth_verifier=\d{8}$/);
});

test('fails public calls too with a revoked token', async () => {
  const token = await portal.signIn(await portal.control.addUser({ name: 'ewa' }));
  await portal.control.revokeTokens('ewa');
  assert.equal(await failureOf(search({ token })), '401 invalid_token');
});
