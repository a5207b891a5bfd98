import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';

import { failureOf, startTestPortal, type TestPortal } from './portalClient';
import { startPortal } from '../../dev/portal/server';

let portal: TestPortal;
before(async () => {
  portal = await startTestPortal();
});
after(() => portal.close());

interface Illustrated {
  description: string;
  images: { url: string; is_spoiler: boolean }[];
}

const ask = (cache_codes: string) => portal.call('caches/geocaches', { cache_codes });
const picture = (name: string) => fetch(`${portal.url}/images/uploads/${name}.png`);

test('takes no commands unless it is controllable', async (context) => {
  const plain = await startPortal({ port: 0 });
  context.after(() => plain.close());
  const response = await fetch(`${plain.url}/control/reset`, { method: 'POST', body: '{}' });
  assert.equal(response.status, 404);
});

test('generates descriptions and pictures of the sizes asked for', async () => {
  await portal.control.generate({
    prefix: 'GE',
    count: 1,
    descriptionBytes: 3000,
    images: 2,
    spoilers: 1,
    imageBytes: 50_000,
  });
  const { description, images } = await portal.cache<Illustrated>('GE0001', {
    fields: 'description|images',
    attribution_append: 'none',
  });
  assert.equal(Buffer.byteLength(description), 3000);
  assert.deepEqual(
    images.map((image) => image.is_spoiler),
    [false, true],
  );
  for (const { url } of images) {
    const png = Buffer.from(await (await fetch(url)).arrayBuffer());
    assert.equal(png.toString('latin1', 1, 4), 'PNG');
    assert.equal(png.length, 50_000);
  }
});

test('patches, removes and restores caches', async () => {
  const read = () => portal.cache('OP0002', { fields: 'type|status' });
  await portal.control.putCache({ code: 'OP0002', status: 'Archived' });
  assert.deepEqual(await read(), { type: 'Multi', status: 'Archived' });
  await portal.control.removeCache('OP0002');
  assert.equal(await read(), null);
  await portal.control.reset();
  assert.deepEqual(await read(), { type: 'Multi', status: 'Available' });
});

test('strikes only matching requests, after those to skip and as often as told', async () => {
  await portal.control.addFault({
    match: ['geocaches', 'FA1|FA2'],
    kind: 'plain500',
    skip: 1,
    times: 2,
  });
  const statuses = [];
  for (const codes of ['FA1|FA2', 'FA1', 'FA1|FA2', 'FA1|FA2', 'FA1|FA2'])
    statuses.push((await ask(codes)).status);
  assert.deepEqual(statuses, [200, 200, 500, 500, 200]);
});

test('clears the faults that match and leaves the others', async () => {
  for (const code of ['FB1', 'FC1'])
    await portal.control.addFault({ match: [code], kind: 'error500', times: Infinity });
  await portal.control.clearFaults(['FB']);
  assert.equal(await failureOf(ask('FB1')), '200');
  assert.equal(await failureOf(ask('FC1')), '500 internal_server_error');
});

test('cuts a picture short, and counts picture requests', async () => {
  await portal.control.resetStats();
  await portal.control.addFault({ match: ['puzzle-cut'], kind: 'cut' });
  await assert.rejects((await picture('puzzle-cut')).arrayBuffer());
  assert.equal((await picture('missing')).status, 404);
  assert.deepEqual(await portal.control.stats(), {
    apiRequests: 0,
    imageRequests: 2,
    peakImageRequests: 1,
  });
});

test('stores a log whose reply is lost, and remembers who sent it', async () => {
  const token = await portal.signIn(await portal.control.addUser({ name: 'unlucky' }));
  const match = ['logs/submit', 'user=unlucky'];
  await portal.control.addFault({ match, kind: 'lostReply' });
  await assert.rejects(
    portal.call('logs/submit', { cache_code: 'OP0001', logtype: 'Found it' }, token),
  );
  assert.equal((await portal.control.logsBy('unlucky')).length, 1);
  const [seen] = await portal.control.requests(match);
  assert.equal(seen?.user, 'unlucky');
  assert.equal(seen?.params.logtype, 'Found it');
});

test('ends a hanging request when it closes', async () => {
  const other = await startTestPortal();
  await other.control.addFault({ match: [], kind: 'hang' });
  const ended = assert.rejects(fetch(other.url));
  while ((await other.control.requests()).length === 0);
  await other.close();
  await ended;
});
