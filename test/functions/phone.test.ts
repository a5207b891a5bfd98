import assert from 'node:assert/strict';
import { test } from 'node:test';

import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';

import { Failure } from '../../contract/failure';
import { Random } from '../../dev/portal/random';
import { isUnsent } from '../../lib/logs/ownLog';
import { addLog, readOwnLogs } from '../../lib/logs/ownLogs';
import { dayOf, formatDay } from '../../lib/text/days';
import { connectedPhone } from '../support/connectedPhone';
import { draft } from '../support/listings';
import { newUser, portal } from '../support/portal';

async function start(context, user) {
  const phone = await connectedPhone(user);
  context.after(phone.discard);
  const logs = () => readOwnLogs(phone.app.db);
  const sync = async () => phone.app.sendLogs((await logs()).filter(isUnsent).map((log) => log.id));
  return { phone, logs, sync };
}

test('an anonymous user that Firebase has removed is replaced unnoticed', async (context) => {
  const { phone } = await start(context);
  await phone.download(['OP0001']);
  await getAuth(initializeApp()).deleteUser(phone.auth.currentUser.uid);
  assert.equal((await phone.download(['OP0002'])).added, 1);
});

test('the Firebase app is replaced after 1,000 listings and keeps its user', async (context) => {
  const { phone } = await start(context, await newUser());
  const firstAuth = phone.auth;
  const expectedUid = firstAuth.currentUser.uid;
  await phone.download(
    await portal.generate({ prefix: 'FR', count: 1_000, center: { lat: -30, lon: -30 } }),
  );
  await phone.download(['OP0001']);
  assert.notEqual(phone.auth, firstAuth);
  assert.equal(phone.auth.currentUser.uid, expectedUid);
});

test('field report: a draft from 00:30 in Warsaw keeps its day when it is sent from New York', async (context) => {
  const user = await newUser();
  const { phone, logs, sync } = await start(context, user);
  process.env.TZ = 'Europe/Warsaw';
  await addLog(
    phone.app.db,
    draft('OP0008', { date: dayOf(new Date('2026-06-13T22:30:00Z')) }),
    null,
  );
  process.env.TZ = 'America/New_York';
  await sync();
  assert.equal(formatDay((await logs())[0].date), '14 Jun 2026');
  assert.equal((await portal.logsBy(user.name))[0].date, '2026-06-14');
});

test('through 200 seeded faults, each log reaches the portal exactly once, on its day', async (context) => {
  const user = await newUser();
  const { phone, logs, sync } = await start(context, user);
  const random = new Random('faults');
  const drafts = (await portal.generate({ prefix: 'FJ', count: 80 })).map((code, index) =>
    draft(code, {
      type: random.pick(['found', 'dnf', 'comment']),
      date: `2026-03-${random.whole(10, 31)}`,
      text: `Wpis ${index}`,
    }),
  );
  for (const each of drafts) await addLog(phone.app.db, each, null);

  let onKilled;
  const kill = () => onKilled(phone.kill() ?? 'killed');
  const atPortal = (kind) => async (send) => {
    await portal.addFault({ match: ['logs/submit', `user=${user.name}`], kind });
    return send();
  };
  const late = [];
  const FAULTS = [
    atPortal('lostReply'),
    atPortal('cut'),
    atPortal('error500'),
    atPortal('htmlPage'),
    () => Promise.reject(new Failure('connectionLost')),
    (send) => send().then(() => Promise.reject(new Failure('connectionLost'))),
    // The app has given up, and the call reaches the portal while the next try is on its way.
    (send) => (late.push(send()), Promise.reject(new Failure('timeout'))),
    kill,
    (send) => send().then(kill),
    (send) => (sync().catch(() => {}), send()),
  ];

  let faultsLeft = 200;
  const { call } = phone.portal;
  phone.portal.call = async (name, ...rest) => {
    const send = () => call(name, ...rest);
    if (name !== 'submitLog' || faultsLeft === 0 || random.chance(0.1)) return send();
    await Promise.all(late);
    faultsLeft -= 1;
    return random.pick(FAULTS)(send);
  };

  for (let round = 0; round < 300 && (await logs()).some(isUnsent); round++) {
    const killed = new Promise((resolve) => (onKilled = resolve));
    if ((await Promise.race([killed, sync().catch(() => {})])) === 'killed') await phone.start();
    assert.ok((await logs()).every((log) => log.state !== 'sending'));
  }

  assert.equal(faultsLeft, 0);
  assert.deepEqual((await logs()).filter(isUnsent), []);
  assert.deepEqual(
    (await portal.logsBy(user.name)).map((log) => [log.cacheCode, log.date, log.comment]).sort(),
    drafts.map((log) => [log.cacheCode, log.date, log.text]).sort(),
  );
});
