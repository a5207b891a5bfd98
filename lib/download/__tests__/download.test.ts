import { Failure } from '@/contract/failure';
import { Cancelled } from '@/lib/async';
import { deleteCache } from '@/lib/caches/deleteCache';
import { saveManualCache } from '@/lib/caches/manualCaches';
import { markFound, readPrivateNote, savePrivateNote } from '@/lib/caches/marks';
import { readCache } from '@/lib/caches/readCaches';
import { addLog, readOwnLogs } from '@/lib/logs/ownLogs';
import { reasonOf } from '@/lib/text/errors';
import { draft, HOME, listing, manyListings, personal } from '@/test/support/listings';
import { never } from '@/test/support/phone';
import { waitUntil, gate, setup } from '@/test/support/setup';

import { readRefreshBacklog, refreshAll } from '../refreshAll';

const codesOf = (listings) => listings.map(({ code }) => code);

/** Runs `trouble` before the portal's usual answer. */
function beforeEachAnswer(phone, trouble) {
  const answer = phone.portal.answers.getCachesByCodes;
  phone.portal.answers.getCachesByCodes = async (input, caller) => {
    await trouble(input);
    return answer(input, caller);
  };
}

test('every field of a listing is stored', async () => {
  const full = listing('OP0001', {
    name: 'Kot & pies <3 "*" \'); DROP TABLE caches; --',
    status: 'disabled',
    shortDescription: 'Krótko',
    hint: 'a\nb',
    attributes: ['Magnes', 'Zabytek'],
    lastFoundAt: '2026-05-03',
    requiresPassword: true,
    waypoints: [{ type: 'final', label: 'Final', description: '', point: null }],
  });
  const phone = await setup(full);
  const { descriptionHtml, images, personal: marks, ...fields } = full;
  expect(await readCache(phone.app.db, 'OP0001')).toMatchObject({
    ...fields,
    description: descriptionHtml,
  });
});

test('a download counts its progress, and codes that the portal lacks hold back no other', async () => {
  const listings = manyListings(250);
  const phone = await setup(listings[0]);
  phone.portal.offer(...listings);
  const progress = [];
  const result = await phone.download([...codesOf(listings), 'OPZZZZ'], {
    onProgress: ({ done, total }) => progress.push(`${done}/${total}`),
  });
  expect(result).toEqual({ added: 249, updated: 1, missing: ['OPZZZZ'], more: false });
  expect([progress[0], progress.at(-1), progress.length]).toEqual(['0/251', '251/251', 4]);
});

test('a search gets its remaining codes through the same pipeline', async () => {
  const phone = await setup();
  const [first, ...rest] = manyListings(230);
  phone.portal.offer(...rest);
  phone.portal.answers.searchByName = () => ({
    caches: [first],
    missing: [],
    remaining: codesOf(rest),
    more: true,
  });
  await phone.app.settings.change({ recentLogCount: 12 });
  expect(await phone.download({ mode: 'name', pattern: '*nka*' })).toMatchObject({
    added: 230,
    more: true,
  });
  expect(phone.portal.callsTo('getCachesByCodes')).toMatchObject(
    Array(3).fill({ logCount: 12, languages: ['pl'] }),
  );
});

test('a refresh keeps all that is the user’s, and signed out it keeps what it cannot know', async () => {
  const phone = await setup();
  const { db, session } = phone.app;
  await session.signIn();
  const marks = personal({ notes: 'A=5', solved: HOME, isFound: true, isWatched: true });
  await phone.save(
    listing('OP0001', { personal: marks }),
    listing('OP0002', { personal: personal() }),
  );
  await savePrivateNote(db, 'OP0001', 'moja');
  await markFound(db, 'OP0002', true);
  await phone.download(['OP0002']);
  await session.signOut();

  await phone.save(listing('OP0001', { name: 'Nowa nazwa', logs: [] }));
  expect(await readCache(db, 'OP0001')).toMatchObject({
    name: 'Nowa nazwa',
    logs: [],
    portalNotes: 'A=5',
    solved: HOME,
    isFound: true,
    isWatched: true,
  });
  expect(await readPrivateNote(db, 'OP0001')).toBe('moja');
  expect(await readCache(db, 'OP0002')).toMatchObject({ isFound: true, isFoundOnPortal: false });
});

test('no download overwrites a manual cache', async () => {
  const phone = await setup();
  await saveManualCache(phone.app.db, { name: 'Car', type: 'Other', description: '', ...HOME });
  expect(await phone.save(listing('MY0001'))).toMatchObject({ added: 0, updated: 0 });
  expect(await readCache(phone.app.db, 'MY0001')).toMatchObject({ name: 'Car' });
});

test.each([
  ['timeout', 1],
  ['badReply', 1],
  ['portalRefused', 1],
  ['rateLimited', 1],
  ['connectionLost', 3],
  ['portalFault', 3],
])('after %s in one batch, tried %d times, nothing has changed', async (kind, attempts) => {
  const phone = await setup(listing('OP0001', { name: 'Stara' }));
  const before = phone.dump();
  const listings = manyListings(250);
  phone.portal.offer(...listings);
  const fail = jest.fn(() => Promise.reject(new Failure(kind)));
  beforeEachAnswer(phone, ({ codes }) => codes.length === 50 && fail());

  await expect(phone.download(codesOf(listings))).rejects.toMatchObject({ kind });
  expect(fail).toHaveBeenCalledTimes(attempts);
  expect(phone.dump()).toEqual(before);
});

test.each(['while fetching', 'while storing'])('cancelled %s, it stores nothing', async (when) => {
  const phone = await setup();
  const stop = new AbortController();
  phone.portal.offer(listing('OP0001'));
  phone.onStep = (kind, what) => {
    if (when === 'while storing') return what.includes('INTO portal_logs') && stop.abort();
    return kind === 'call' && (stop.abort(), never());
  };
  await expect(phone.download(['OP0001'], { stop })).rejects.toBeInstanceOf(Cancelled);
  expect(phone.rows('caches')).toEqual([]);
});

test('field report: a note and a draft saved during a write of 500 caches outlive its failure', async () => {
  const phone = await setup(listing('OPZZZZ'));
  const { db } = phone.app;
  const saves = [];
  phone.onStep = (_, sql) => {
    if (sql.includes('INTO cache_details') && saves.length === 0) {
      saves.push(savePrivateNote(db, 'OPZZZZ', 'ważne'), addLog(db, draft('OPZZZZ'), null));
    }
    if (sql.includes('INTO portal_logs')) throw new Error('disk I/O error');
  };
  await expect(phone.save(...manyListings(500))).rejects.toThrow('disk I/O error');
  await Promise.all(saves);

  await phone.start();
  expect(phone.rows('caches')).toHaveLength(1);
  expect(await readPrivateNote(phone.app.db, 'OPZZZZ')).toBe('ważne');
  expect(await readOwnLogs(phone.app.db)).toHaveLength(1);
});

test('a full disk says so and loses nothing', async () => {
  const phone = await setup(listing('OP0001'));
  const before = phone.dump();
  phone.sqlite.handle.pragma('max_page_count = 30');
  expect(await phone.save(...manyListings(500)).catch(reasonOf)).toMatch(/storage is full/);
  expect(phone.dump()).toEqual(before);
});

test('a refresh under way brings back no deleted cache, and undoes no find just sent', async () => {
  const phone = await setup(listing('OP0001'), listing('OP0002', { personal: personal() }));
  const { db, session, sendLogs } = phone.app;
  await session.signIn();
  const answer = gate();
  beforeEachAnswer(phone, () => answer.opened);
  const refresh = phone.download({ mode: 'refresh', codes: ['OP0001', 'OP0002'] });

  await deleteCache(phone.app, 'OP0001');
  await addLog(db, draft('OP0002'), null);
  await sendLogs((await readOwnLogs(db)).map((log) => log.id));
  answer.open();
  await refresh;
  expect(await readCache(db, 'OP0001')).toBeNull();
  expect(await readCache(db, 'OP0002')).toMatchObject({ isFound: true });
});

test('Refresh all goes on after a restart, and a cache that left the portal stays', async () => {
  const listings = manyListings(1200);
  const phone = await setup(...listings);
  const savedAt = Date.now();
  await waitUntil(() => expect(Date.now()).toBeGreaterThan(savedAt));
  const refresh = () =>
    refreshAll(phone.app, { signal: new AbortController().signal, onProgress() {} });
  let callsLeft = 7;
  beforeEachAnswer(phone, () => callsLeft-- <= 0 && Promise.reject(new Failure('timeout')));
  await expect(refresh()).rejects.toMatchObject({ kind: 'timeout' });

  await phone.start();
  callsLeft = Infinity;
  phone.portal.withdraw(listings.at(-1).code);
  expect(await readRefreshBacklog(phone.app.db)).toBe(700);
  expect(await refresh()).toMatchObject({ updated: 699, missing: [listings.at(-1).code] });
  expect(await readRefreshBacklog(phone.app.db)).toBe(0);
  expect(phone.rows('caches')).toHaveLength(1200);
});

test('responses are released from memory after a download', async () => {
  const phone = await setup(listing('OP0001'));
  const mutationCache = phone.app.queryClient.getMutationCache();
  await waitUntil(() => expect(mutationCache.getAll()).toHaveLength(0));
});
