import fc from 'fast-check';

import { addLog, readOwnLogs } from '@/lib/logs/ownLogs';
import { clearAllData } from '@/lib/settings/clearAllData';
import { draft, HOME, listing } from '@/test/support/listings';
import { setup } from '@/test/support/setup';

import { deleteCache, deletionWarning } from '../deleteCache';
import { rot13 } from '../hint';
import { saveManualCache } from '../manualCaches';
import { savePrivateNote } from '../marks';
import { byName, matching } from '../ordering';

test('field report: ROT13 spares bracketed text', () => {
  expect(rot13('haqre gur fgbar [stage 2]')).toBe('under the stone [stage 2]');
  expect(rot13('Cbq xbemravrz, żółj')).toBe('Pod korzeniem, żółw');
  fc.assert(fc.property(fc.string(), (hint) => void expect(rot13(rot13(hint))).toBe(hint)));
});

const named = (...names) => names.map((name, index) => ({ name, code: `OP000${index}` }));
const namesOf = (caches) => caches.map((cache) => cache.name);

test('names sort as the phone’s language sorts them', () => {
  const caches = named('Żuraw', 'Łąka', 'zamek', 'Szlak 10', 'Lwy', 'Szlak 2', 'Most');
  expect(namesOf(byName(caches, ['pl']))).toEqual([
    'Lwy',
    'Łąka',
    'Most',
    'Szlak 2',
    'Szlak 10',
    'zamek',
    'Żuraw',
  ]);
});

test.each([
  ['laka', ['Biała Łąka']],
  [' ŁĄKA  biala ', ['Biała Łąka']],
  ['op0001', ['100% las']],
  ['%', ['100% las']],
  ['', ['Biała Łąka', '100% las']],
])('the filter %j finds %j', (filter, names) => {
  expect(namesOf(matching(named('Biała Łąka', '100% las'), filter))).toEqual(names);
});

test('a MY code is never used twice', async () => {
  const { app } = await setup();
  const create = () =>
    saveManualCache(app.db, { name: 'Car', type: 'Other', description: '', ...HOME });
  await deleteCache(app, await create());
  expect(await create()).toBe('MY0002');
  await clearAllData(app);
  expect(await create()).toBe('MY0003');
});

test('deleting names the note that goes and the unsent logs, which stay', async () => {
  const { app } = await setup(listing('OP0001'));
  expect(await deletionWarning(app.db, 'OP0001')).not.toMatch(/note|unsent/);
  await savePrivateNote(app.db, 'OP0001', 'A=5');
  await addLog(app.db, draft('OP0001'), null);
  expect(await deletionWarning(app.db, 'OP0001')).toMatch(
    /private note will be deleted.*1 unsent log will stay/,
  );
  await deleteCache(app, 'OP0001');
  expect(await readOwnLogs(app.db)).toMatchObject([
    { cacheName: 'Skrzynka OP0001', state: 'draft' },
  ]);
});
