import assert from 'node:assert/strict';
import { test } from 'node:test';

import { signInAs } from './client';
import { draft } from '../support/listings';
import { newUser, portal } from '../support/portal';

async function logger() {
  const user = await newUser({ recommendationsLeft: 0 });
  const { call } = await signInAs(user);
  return {
    submit: async (...log) => (await call('submitLog', draft(...log))).result,
    posted: async () =>
      (await portal.logsBy(user.name)).map(({ type, date, comment }) => [type, date, comment]),
    fail: (kind) => portal.addFault({ match: ['logs/submit', `user=${user.name}`], kind }),
    user,
  };
}

test('text stays text, and sending a log again gives the first id', async () => {
  const { submit, posted } = await logger();
  const text = 'a+b=c & <b>*100%*</b>\n"żółw" 😀';
  const first = await submit('OP0008', { text, rating: 4 });
  assert.equal(first.accepted, true);
  assert.deepEqual(await submit('OP0008', { text, rating: 4 }), first);
  assert.deepEqual(await posted(), [['Found it', '2026-06-14', text]]);
  assert.equal((await submit('OP0008', { type: 'comment', text: 'pół \uD83D' })).accepted, true);
});

test('field report: a find on an event goes as Attended with its password, on the event’s own day', async () => {
  const { submit, posted } = await logger();
  const outcome = await submit('OP0007', {
    cacheType: 'Event',
    date: '2025-06-21',
    password: 'pierogi ',
  });
  assert.equal(outcome.accepted, true);
  assert.deepEqual(await posted(), [['Attended', '2025-06-21', 'Dzięki!']]);
});

test('a refusal carries the portal’s reason, and says if the recommendation was the cause', async () => {
  const { submit, posted } = await logger();
  assert.deepEqual(await submit('OP0003', { password: 'złe', recommend: true }), {
    accepted: false,
    message: 'Invalid password!',
    rejectedField: 'password',
  });
  assert.equal(
    (await submit('OP0003', { password: 'syrenka', recommend: true })).rejectedField,
    'recommend',
  );
  assert.equal((await submit('OPZZZZ')).message, 'This cache is no longer on the portal.');
  assert.deepEqual(await posted(), []);
});

test('a portal that fails on emoji gives a refusal, so that the log can be edited', async () => {
  const { submit, fail } = await logger();
  await fail('plain500');
  assert.match((await submit('OP0008', { text: 'Super 😀' })).message, /emoji/);
});

test('a portal that stored an emoji as question marks does not get the log twice', async () => {
  const { submit, posted, user } = await logger();
  const stored = {
    id: 'first',
    type: 'Comment',
    author: user.name,
    date: '2026-06-14',
    comment: 'Przed ???? po',
  };
  await portal.putCache({ code: 'FH0001', lat: 10, lon: 10, logs: [stored] });
  assert.deepEqual(await submit('FH0001', { type: 'comment', text: 'Przed 😀 po' }), {
    accepted: true,
    portalLogId: 'first',
  });
  assert.deepEqual(await posted(), []);
});

test('a log that differs from a stored log only by an emoji is posted', async () => {
  const { submit, posted } = await logger();
  await submit('OP0008', { type: 'comment', text: 'Jest na miejscu' });
  await submit('OP0008', { type: 'comment', text: 'Jest na miejscu 👍' });
  assert.equal((await posted()).length, 2);
});

test('an accepted log reports a parameter that the portal ignored', async () => {
  const { submit } = await logger();
  const outcome = await submit('OP0007', {
    cacheType: 'Event',
    password: 'pierogi',
    recommend: true,
  });
  assert.match(outcome.warning, /^However, your cache recommendation was ignored/);
});
