import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';

import { bodyOf, failureOf, type Values, startTestPortal, type TestPortal } from './portalClient';
import type { UserFields } from '../../dev/portal/control';

let portal: TestPortal;
before(async () => {
  portal = await startTestPortal();
});
after(() => portal.close());

interface Verdict {
  success: boolean;
  message: string;
  log_uuid: string | null;
}

const FIND = {
  cache_code: 'OP0001',
  logtype: 'Found it',
  comment: 'Dzięki!',
  comment_format: 'plaintext',
  when: '2025-10-01',
};

async function cacher(fields: UserFields) {
  const token = await portal.signIn(await portal.control.addUser(fields));
  const post = (values: Values) => portal.call('logs/submit', { ...FIND, ...values }, token);
  const submit = (values: Values = {}) => bodyOf<Verdict>(post(values));
  return { token, post, submit, stored: () => portal.control.logsBy(fields.name) };
}

test('stores an identical retry once, and refuses any other second find', async () => {
  const { submit, stored } = await cacher({ name: 'retrying' });
  const { log_uuid: id } = await submit({ rating: '4' });
  assert.equal((await submit({ rating: '1' })).log_uuid, id);
  assert.match((await submit({ comment: 'Znowu' })).message, /already submitted a "Found it"/);
  assert.match((await submit({ on_duplicate: 'user_error' })).message, /same contents/);
  assert.deepEqual(await stored(), [
    {
      id,
      cacheCode: 'OP0001',
      type: 'Found it',
      date: '2025-10-01',
      comment: 'Dzięki!',
      rating: 4,
      recommended: false,
    },
  ]);
});

test('refuses with a message, and stores nothing', async () => {
  const { submit, stored } = await cacher({ name: 'refused', ratings: { OP0001: 3 } });
  await portal.control.putCache({ code: 'OW0001', owner: 'refused' });
  const refusals: [Values, RegExp][] = [
    [{ when: '2999-01-01' }, /date in future/],
    [{ logtype: 'Comment', comment: ' \n' }, /supply some text/],
    [{ logtype: 'Comment', comment: '0' }, /supply some text/],
    [{ logtype: 'Attended' }, /NOT an Event/],
    [{ cache_code: 'OP0007' }, /is an Event/],
    [{ cache_code: 'OP0007', logtype: 'Attended' }, /requires a password/],
    [{ cache_code: 'OP0007', logtype: 'Attended', when: '2025-06-21' }, /before it takes place/],
    [{ cache_code: 'OP0003', password: 'syrenka ' }, /Invalid password/],
    [{ cache_code: 'OP0005', password: 'żółw123', langpref: 'pl' }, /Niepoprawne hasło/],
    [{ cache_code: 'OW0001' }, /owner of this cache/],
    [{ rating: '5' }, /already rated/],
    [{ recommend: 'true' }, /Find 9 more caches/],
  ];
  for (const [values, message] of refusals) {
    const verdict = await submit(values);
    assert.match(verdict.message, message);
    assert.equal(verdict.success, false);
  }
  assert.deepEqual(await stored(), []);
});

test('answers 400 to a malformed or unsigned log', async () => {
  const { post } = await cacher({ name: 'careless' });
  const failures: [Values, string][] = [
    [{ logtype: "Didn't find" }, 'invalid_parameter logtype'],
    [{ rating: '' }, 'invalid_parameter rating'],
    [{ rating: '0' }, 'invalid_parameter rating'],
    [{ when: '1756720800000' }, 'invalid_parameter when'],
    [{ cache_code: 'op0001' }, 'invalid_parameter cache_code'],
    [{ logtype: 'Comment', rating: '4' }, 'bad_request'],
    [{ logtype: 'Comment', recommend: 'true' }, 'bad_request'],
  ];
  for (const [values, reason] of failures)
    assert.equal(await failureOf(post(values)), `400 ${reason}`);
  assert.equal(await failureOf(portal.call('logs/submit', FIND)), '400 bad_request');
});

test('lets the tenth find carry a recommendation, and no event', async () => {
  const { token, submit, stored } = await cacher({ name: 'ninth', findCount: 9 });
  await submit({ cache_code: 'OP0003', password: 'SYRENKA', recommend: 'true' });
  const event = { cache_code: 'OP0007', logtype: 'Attended', password: 'pierogi' };
  assert.match((await submit({ ...event, recommend: 'true' })).message, /was ignored/);
  assert.deepEqual(
    (await stored()).map((log) => log.recommended),
    [true, false],
  );
  const next = await bodyOf<Values>(
    portal.call('logs/capabilities', { cache_code: 'OP0001' }, token),
  );
  assert.equal(next.can_recommend, 'need_more_founds');
});

test('shows logs in Warsaw time, with their text escaped', async () => {
  const { token, submit } = await cacher({ name: 'traveller' });
  const dates = {
    '2025-08-31T22:30:15.678Z': '2025-09-01T00:30:15+02:00',
    '2025-03-30T01:00:00Z': '2025-03-30T03:00:00+02:00',
    '2025-03-30': '2025-03-30T00:00:00+01:00',
  };
  for (const when of Object.keys(dates))
    await submit({ logtype: 'Comment', comment: '1 < 2\n!', when });
  const own = { fields: 'latest_logs', log_fields: 'date|comment', user_logs_only: 'true' };
  assert.deepEqual(await portal.cache('OP0001', own, token), {
    latest_logs: Object.values(dates).map((date) => ({ date, comment: '1 &lt; 2<br />\n!' })),
  });
});
