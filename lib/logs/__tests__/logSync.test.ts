import { Failure } from '@/contract/failure';
import { readCache } from '@/lib/caches/readCaches';
import { draft, listing } from '@/test/support/listings';
import { never } from '@/test/support/phone';
import { gate, setup } from '@/test/support/setup';

import { isEditable } from '../ownLog';
import { addLog, editLog, readOwnLogs } from '../ownLogs';
import { fillTemplate, findsSoFar } from '../template';

async function withDrafts(...drafts) {
  const phone = await setup(listing('OP0001'));
  await phone.app.session.signIn();
  for (const each of drafts) await addLog(phone.app.db, each, phone.portal.account);
  const logs = () => readOwnLogs(phone.app.db);
  const sync = async () => phone.app.sendLogs((await logs()).map((log) => log.id));
  const answer = (submitLog) => Object.assign(phone.portal.answers, { submitLog });
  return { phone, logs, sync, answer };
}

const ACCEPTED = { accepted: true, portalLogId: 'id' };

test('logs go oldest first, once however often Sync is tapped, and a find marks its cache', async () => {
  const { phone, logs, sync } = await withDrafts(
    draft('OP0001', { date: '2026-06-15', password: 'hasło' }),
    draft('OP0002'),
    draft('OP0003', { type: 'dnf', rating: 4, recommend: true }),
  );
  await Promise.all([sync(), sync()]);
  await sync();
  expect(phone.portal.callsTo('submitLog')).toMatchObject([
    { cacheCode: 'OP0002' },
    { cacheCode: 'OP0003', rating: null, recommend: false },
    { cacheCode: 'OP0001', password: 'hasło' },
  ]);
  expect(await logs()).toMatchObject(Array(3).fill({ state: 'sent', password: null }));
  expect(await readCache(phone.app.db, 'OP0001')).toMatchObject({ isFound: true });
});

test('field report: a wrong password stays on its log, which can be edited, and later logs go', async () => {
  const { phone, logs, sync, answer } = await withDrafts(
    draft('OP0001', { password: 'złe' }),
    draft('OP0002'),
  );
  answer(({ password }) =>
    password === 'złe'
      ? { accepted: false, message: 'Invalid password!', rejectedField: 'password' }
      : ACCEPTED,
  );
  expect(await sync()).toEqual({ sent: 1, failed: 1 });
  const [refused] = await logs();
  expect(refused).toMatchObject({ state: 'error', errorMessage: 'Invalid password!' });
  expect(await readCache(phone.app.db, 'OP0001')).toMatchObject({ isFound: false });
  await editLog(phone.app.db, refused.id, { ...refused, password: 'dobre' });
  expect(await sync()).toEqual({ sent: 1, failed: 0 });
});

test('field report: killed before the answer, a log is locked and then sent again unchanged', async () => {
  const { phone, logs, sync, answer } = await withDrafts(draft('OP0001'));
  const arrived = gate();
  answer(() => (arrived.open(), never()));
  sync().catch(() => {});
  await arrived.opened;
  await phone.start();

  const [log] = await logs();
  expect(log).toMatchObject({ state: 'error', isUnconfirmed: true });
  await expect(editLog(phone.app.db, log.id, { ...log, text: 'Inny' })).rejects.toThrow(
    'no longer be changed',
  );
  answer(() => ACCEPTED);
  await sync();
  const [first, second] = phone.portal.callsTo('submitLog');
  expect(second).toEqual(first);
  expect(await logs()).toMatchObject([{ state: 'sent' }]);
});

test.each([
  [['signInExpired'], true],
  [['rateLimited'], true],
  [['timeout'], false],
  [['connectionLost', 'signInExpired'], false],
])('after %j the sync stops, and whether the log can be edited is %s', async (kinds, editable) => {
  const { logs, sync, answer } = await withDrafts(draft('OP0001'), draft('OP0002'));
  const failures = [...kinds];
  answer(() => Promise.reject(new Failure(failures.shift())));
  await expect(sync()).rejects.toMatchObject({ kind: kinds.at(-1) });
  const [first, second] = await logs();
  expect([first.state, isEditable(first), second.state]).toEqual(['error', editable, 'draft']);
});

test('a password rejection enables the password field of the log', async () => {
  const { logs, sync, answer } = await withDrafts(draft('OP0001', { requiresPassword: false }));
  answer(() => ({ accepted: false, message: 'Password required.', rejectedField: 'password' }));
  await sync();
  expect(await logs()).toMatchObject([{ requiresPassword: true }]);
});

test('the warning of an accepted log is stored', async () => {
  const { logs, sync, answer } = await withDrafts(draft('OP0001', { rating: 4 }));
  answer(() => ({ ...ACCEPTED, warning: 'However, your cache rating was ignored.' }));
  await sync();
  expect(await logs()).toMatchObject([
    { state: 'sent', portalWarning: 'However, your cache rating was ignored.' },
  ]);
});

test('an unconfirmed log is never submitted under a second account', async () => {
  const { phone, logs, sync, answer } = await withDrafts();
  await addLog(phone.app.db, draft('OP0001'), null);
  answer(() => Promise.reject(new Failure('timeout')));
  await expect(sync()).rejects.toMatchObject({ kind: 'timeout' });

  phone.portal.account = { id: 'id-bartek', name: 'bartek', findCount: 0 };
  await phone.app.session.signOut();
  await phone.app.session.signIn();
  await sync();
  expect(phone.portal.callsTo('submitLog')).toHaveLength(1);
  expect(await logs()).toMatchObject([
    { state: 'error', errorMessage: 'Sign in as ala to finish sending this log.' },
  ]);
});

test('a portal error on one log does not stop the next log', async () => {
  const { sync, answer } = await withDrafts(draft('OP0001'), draft('OP0002'));
  answer(({ cacheCode }) =>
    cacheCode === 'OP0001' ? Promise.reject(new Failure('portalFault')) : ACCEPTED,
  );
  expect(await sync()).toEqual({ sent: 1, failed: 1 });
});

test.each(['portalFault', 'badReply', 'serverFault'])(
  'two consecutive %s failures stop the sync and leave later drafts editable',
  async (kind) => {
    const { logs, sync, answer } = await withDrafts(
      draft('OP0001'),
      draft('OP0002'),
      draft('OP0003'),
    );
    answer(() => Promise.reject(new Failure(kind)));
    await expect(sync()).rejects.toMatchObject({ kind });
    expect((await logs()).map(isEditable)).toEqual([false, false, true]);
  },
);

test('an unconfirmed find that the portal stored is counted once', async () => {
  const { phone, logs, sync, answer } = await withDrafts(draft('OP0001'));
  answer(() => Promise.reject(new Failure('timeout')));
  await expect(sync()).rejects.toMatchObject({ kind: 'timeout' });
  phone.portal.account = { ...phone.portal.account, findCount: 42 };
  await phone.app.session.refreshAccount();
  expect(findsSoFar(phone.app.session.store.getState().account, await logs())).toBe(42);
});

test('the find count adds this account’s unsent finds, and no events', () => {
  const log = (traits) => ({ ...draft('OP0001'), state: 'draft', accountId: 'me', ...traits });
  const counted = [log(), log({ state: 'error' }), log({ accountId: null })];
  const others = [
    log({ state: 'sent' }),
    log({ type: 'dnf' }),
    log({ cacheType: 'Event' }),
    log({ accountId: 'you' }),
  ];
  expect(findsSoFar({ id: 'me', findCount: 40 }, [...counted, ...others])).toBe(43);
});

test('the template’s placeholders are filled however they are typed', () => {
  const facts = { day: '2026-06-14', now: new Date(2026, 5, 14, 0, 30), count: 42 };
  expect(fillTemplate('#{count} {Date}, { time } {count} {other} $&', facts)).toBe(
    '#42 14 Jun 2026, 00:30 42 {other} $&',
  );
});
