import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { savePrivateNote } from '@/lib/caches/marks';
import { addLog } from '@/lib/logs/ownLogs';
import { draft, image, listing, manyListings } from '@/test/support/listings';
import { gate, setup } from '@/test/support/setup';
import { memoryStore } from '@/test/support/storage';

import { clearAllData } from '../clearAllData';
import { DEFAULT_SETTINGS, loadSettings } from '../settings';

test.each([
  ['{"recentLogCount":21,"coordFormat":"utm","hideFound":true}', { hideFound: true }],
  ['null', {}],
  ['{"broken', {}],
])('of the stored settings %s, what is sound is kept', async (json, kept) => {
  const storage = memoryStore();
  await storage.setItem('settings', json);
  expect((await loadSettings(storage)).store.getState()).toEqual({ ...DEFAULT_SETTINGS, ...kept });
});

test.each([
  ['listings are on their way', 'call', ''],
  ['listings are being stored', 'sql', 'INTO cache_details'],
  ['images are on their way', 'image', ''],
  ['an image is being written', 'write', ''],
])('clearing all data while %s leaves no row, file or token', async (_, kindOfStep, sign) => {
  const phone = await setup(listing('OPZZZZ', { images: [image('https://a.example/z')] }));
  const { app } = phone;
  await app.session.signIn();
  await app.settings.change({ logTemplate: 'Mój' });
  await savePrivateNote(app.db, 'OPZZZZ', 'tajemnica');
  await addLog(app.db, draft('OPZZZZ'), null);

  const cleared = gate();
  phone.onStep = (kind, what) => {
    if (kind !== kindOfStep || !what.includes(sign)) return;
    phone.onStep = () => {};
    cleared.open(clearAllData(app));
  };
  const listings = manyListings(150, (index) => ({
    images: [image(`https://a.example/${index}`)],
  }));
  await Promise.all([phone.save(...listings).catch(() => {}), cleared.opened]);
  await phone.imagesSettled();

  expect(Object.values(phone.dump()).flat()).toEqual([]);
  expect(await phone.files.names()).toEqual([]);
  expect([phone.secrets.items.size, phone.preferences.items.size, phone.portal.identity]).toEqual([
    0,
    0,
    null,
  ]);
  for (const name of readdirSync(phone.documentsDirectory).filter((each) =>
    each.startsWith('hollowlog.db'),
  )) {
    expect(readFileSync(path.join(phone.documentsDirectory, name)).includes('tajemnica')).toBe(
      false,
    );
  }
});

test('offline, clearing all data still removes the tokens from the phone', async () => {
  const phone = await setup();
  await phone.app.session.signIn();
  phone.setOnline(false);
  await clearAllData(phone.app);
  expect([phone.secrets.items.size, phone.portal.identity]).toEqual([0, null]);
});
