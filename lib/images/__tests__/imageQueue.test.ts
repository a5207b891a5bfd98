import { renameSync } from 'node:fs';

import { deleteCache } from '@/lib/caches/deleteCache';
import { image, listing, manyListings, northOfHome, pictureAt } from '@/test/support/listings';
import { never, until } from '@/test/support/phone';
import { waitUntil, gate, setup } from '@/test/support/setup';

import { readCacheImages } from '../imageLists';
import { describeGap, readReadiness, summarize } from '../readiness';

const at = (name) => `https://pictures.example/${name}.png`;
const pictured = (code, ...names) =>
  listing(code, { images: names.map((name) => image(at(name))) });
const stateOf = async (phone, code) => describeGap((await readReadiness(phone.app.db)).gaps[code]);

/** Lets `trouble` answer in place of the host, where it gives anything. */
function troubleHost(phone, trouble) {
  const serve = phone.fetchImage;
  phone.fetchImage = async (url, signal) => (await trouble(url, signal)) || serve(url);
  return () => (phone.fetchImage = serve);
}

test('field report: 20 spoilers downloaded twice are 20 files, fetched once', async () => {
  const listings = manyListings(20, (index) => ({
    images: [image(at(index), { isSpoiler: true })],
  }));
  const phone = await setup(...listings);
  await phone.save(...listings);
  expect(await phone.files.names()).toHaveLength(20);
  expect(phone.imagesFetched).toHaveLength(20);
  expect(phone.rows('cache_images')).toMatchObject(Array(20).fill({ is_spoiler: 1 }));
});

test('field report: a deleted cache leaves no row, and no file but those that others use', async () => {
  const phone = await setup(pictured('OP0001', 'own', 'shared'), pictured('OP0002', 'shared'));
  expect(await phone.files.names()).toHaveLength(2);
  await deleteCache(phone.app, 'OP0001');
  expect(await phone.files.names()).toHaveLength(1);
  expect(await stateOf(phone, 'OP0002')).toBe('Ready offline');
  await deleteCache(phone.app, 'OP0002');
  expect(await phone.files.names()).toEqual([]);
  expect(Object.values(phone.dump()).flat()).toEqual([]);
});

test('field report: images survive a move of the documents folder', async () => {
  const phone = await setup(pictured('OP0001', 'a'));
  phone.kill();
  renameSync(phone.documentsDirectory, (phone.documentsDirectory += '-moved'));
  phone.setOnline(false);
  await phone.start();
  const [{ fileName }] = await readCacheImages(phone.app.db, 'OP0001');
  expect(await phone.files.base64(fileName)).toBe(pictureAt(at('a')).toString('base64'));
});

test('a file that has gone or shrunk is missing, and is fetched again', async () => {
  const phone = await setup(pictured('OP0001', 'a', 'b', 'c'));
  const [gone, shrunk] = await phone.files.names();
  await phone.files.remove(gone);
  await phone.files.write(shrunk, new Uint8Array(3));
  phone.setOnline(false);
  await phone.app.images.checkCache('OP0001');
  expect(await stateOf(phone, 'OP0001')).toBe('2 images missing');
  phone.setOnline(true);
  await phone.imagesSettled();
  expect(await stateOf(phone, 'OP0001')).toBe('Ready offline');
});

test('a dead link is told apart from an image that has not arrived', async () => {
  const phone = await setup(listing('OP0003'), listing('OP0004', { isDescriptionCut: true }));
  const heal = troubleHost(phone, (url) => ({ status: url.includes('dead') ? 404 : 503 }));
  await phone.save(pictured('OP0001', 'dead'), pictured('OP0002', 'late'));
  expect(await stateOf(phone, 'OP0001')).toBe('1 dead image link');
  expect(await stateOf(phone, 'OP0002')).toBe('1 image missing');
  expect(await stateOf(phone, 'OP0004')).toBe('Description cut short');
  expect(summarize(await readReadiness(phone.app.db)).headline).toMatch(/^1 of 4 ready, \d+ KB$/);

  heal();
  await phone.start();
  await phone.imagesSettled();
  expect(await stateOf(phone, 'OP0001')).toBe('1 dead image link');
  expect(await stateOf(phone, 'OP0002')).toBe('Ready offline');
  await phone.app.images.getMissing();
  await phone.imagesSettled();
  expect(await stateOf(phone, 'OP0001')).toBe('Ready offline');
});

test('the summary distinguishes an unreachable host from an image that was not requested', async () => {
  const phone = await setup();
  troubleHost(phone, () => Promise.reject(new Error('ENOTFOUND')));
  await phone.save(pictured('OP0001', 'a'));
  const { lacks } = summarize(await readReadiness(phone.app.db));
  expect(lacks).toEqual(['1 cache with an image whose site did not answer']);
});

test('downloading a cache again retries its dead image link', async () => {
  const phone = await setup();
  const restoreHost = troubleHost(phone, () => ({ status: 403 }));
  await phone.save(pictured('OP0001', 'a'));
  restoreHost();
  await phone.save(pictured('OP0001', 'a'));
  expect(await stateOf(phone, 'OP0001')).toBe('Ready offline');
});

test('the first GPS fix reorders the queue by distance', async () => {
  const phone = await setup();
  const responseGate = gate();
  troubleHost(phone, () => responseGate.opened);
  const farthestFirst = manyListings(9, (index) => ({
    ...northOfHome(4000 - index * 100),
    images: [image(at(index))],
  }));
  phone.portal.offer(...farthestFirst);
  await phone.download(farthestFirst.map(({ code }) => code));
  await until(phone.app.images.store, (queue) => queue.remaining === 9);

  phone.app.position.store.setState({ fix: northOfHome(0) });
  await new Promise((resolve) => phone.app.images.store.subscribe(resolve));
  responseGate.open();
  await phone.imagesSettled();
  expect(phone.imagesFetched.slice(6)).toEqual([at(8), at(7), at(6)]);
});

test('a replaced image stays until its replacement is whole', async () => {
  const phone = await setup(pictured('OP0001', 'old'));
  const heal = troubleHost(phone, () => ({ status: 503 }));
  await phone.save(pictured('OP0001', 'new'));
  expect(await readCacheImages(phone.app.db, 'OP0001')).toMatchObject([
    { url: at('new'), fileName: null },
    { url: at('old'), fileName: '1.png', isReplaced: true },
  ]);
  heal();
  await phone.app.images.getMissing();
  await phone.imagesSettled();
  expect(await readCacheImages(phone.app.db, 'OP0001')).toMatchObject([{ url: at('new') }]);
  expect(await phone.files.names()).toHaveLength(1);
});

test('the nearest caches come first, six at a time from a host, and a stuck host holds up no other', async () => {
  const phone = await setup();
  phone.app.position.store.setState({ fix: northOfHome(0) });
  troubleHost(phone, (url) => url.includes('stuck') && never());
  const stuck = manyListings(40, (index) => ({
    ...northOfHome(4000 - index * 100),
    images: [image(`https://stuck.example/${index}`)],
  }));
  phone.portal.offer(...stuck, { ...pictured('OPZZZZ', 'far'), ...northOfHome(9000) });
  await phone.download([...stuck.map(({ code }) => code), 'OPZZZZ']);
  await waitUntil(async () => expect(await stateOf(phone, 'OPZZZZ')).toBe('Ready offline'));
  expect(phone.imagesFetched.map((url) => url.split('/').at(-1))).toEqual([
    '39',
    '38',
    '37',
    '36',
    '35',
    '34',
    'far.png',
  ]);
});

test('a pause breaks off what is running, outlasts a restart, and yields to a tap', async () => {
  const phone = await setup();
  const started = gate();
  const heal = troubleHost(phone, (_, signal) => (started.open(signal), never()));
  phone.portal.offer(pictured('OP0001', 'a', 'b'));
  await phone.download(['OP0001']);
  const signal = await started.opened;
  await phone.app.settings.change({ imagesPaused: true });
  await phone.imagesSettled();
  expect(signal.aborted).toBe(true);

  heal();
  await phone.start();
  await phone.app.images.getNow([2]);
  await phone.imagesSettled();
  expect(await phone.files.names()).toEqual(['2.png']);
  await phone.app.settings.change({ imagesPaused: false });
  await phone.imagesSettled();
  expect(await stateOf(phone, 'OP0001')).toBe('Ready offline');
});

test('on demand, nothing is fetched until it is asked for, and the asking outlasts a restart', async () => {
  const phone = await setup();
  await phone.app.settings.change({ imagesOnDemand: true });
  await phone.save(pictured('OP0001', 'a', 'b'));
  expect(phone.imagesFetched).toEqual([]);
  const heal = troubleHost(phone, never);
  await phone.app.images.getMissing();
  heal();
  await phone.start();
  await phone.imagesSettled();
  expect(await stateOf(phone, 'OP0001')).toBe('Ready offline');
});

test('a full disk stops the queue, leaves no half file, and loses nothing', async () => {
  const phone = await setup(pictured('OP0001', 'a'));
  let halves = 0;
  phone.onStep = (kind) => {
    if (kind === 'write' && ++halves > 1) throw new Error('No space left on device');
  };
  await phone.save(pictured('OP0002', 'b'));
  expect(phone.app.images.store.getState().cannotSave).toBe(true);
  expect(await phone.files.names()).toEqual(['1.png']);
  expect(await stateOf(phone, 'OP0002')).toBe('1 image missing');

  phone.onStep = () => {};
  await phone.app.images.getMissing();
  await phone.imagesSettled();
  expect(await stateOf(phone, 'OP0002')).toBe('Ready offline');
});
