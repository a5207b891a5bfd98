import { cpSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { saveManualCache } from '@/lib/caches/manualCaches';
import { readStoredData } from '@/test/fixtures/readStoredData';
import { HOME } from '@/test/support/listings';
import { newPhone, setup } from '@/test/support/setup';

const RELEASES_DIRECTORY = path.resolve(__dirname, '../../../test/fixtures/releases');

async function startWithFixture(version) {
  const directory = path.join(RELEASES_DIRECTORY, version);
  const fixture = JSON.parse(readFileSync(path.join(directory, 'fixture.json'), 'utf8'));
  const phone = newPhone();
  cpSync(path.join(directory, 'documents'), phone.documentsDirectory, { recursive: true });
  for (const storeName of ['secrets', 'preferences']) {
    for (const [key, value] of Object.entries(fixture[storeName])) {
      await phone[storeName].setItem(key, value);
    }
  }
  phone.setOnline(false);
  await phone.start();
  return { phone, expected: fixture.expected };
}

const readSchema = (phone) => phone.rows('sqlite_master').map(({ name, sql }) => ({ name, sql }));

describe.each(readdirSync(RELEASES_DIRECTORY))('data stored by release %s', (version) => {
  test('opens with every value intact', async () => {
    const { phone, expected } = await startWithFixture(version);
    expect(await readStoredData(phone.app)).toMatchObject(expected);
  });

  test('migrates to the schema of a fresh install', async () => {
    const { phone } = await startWithFixture(version);
    expect(readSchema(phone)).toEqual(readSchema(await setup()));
  });

  test('does not reuse the code of its deleted manual cache', async () => {
    const { phone } = await startWithFixture(version);
    const manualCache = { name: 'Stage 2', type: 'Multi', description: '', ...HOME };
    expect(await saveManualCache(phone.app.db, manualCache)).toBe('MY0003');
  });
});

test('a database with a newer schema version is rejected and left unchanged', async () => {
  const { phone } = await startWithFixture('1.0.0');
  const expectedRows = phone.dump();
  phone.sqlite.handle.pragma('user_version = 999');
  await expect(phone.start()).rejects.toThrow('saved by a newer Hollowlog');
  expect(phone.dump()).toEqual(expectedRows);
});
