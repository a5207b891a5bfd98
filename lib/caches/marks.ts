/** What a cache means to this user: on the portal, and on this phone. */
import type { Listing } from '@/contract/listing';

import { upsertRows, type Database, type Reader, type Transaction } from '../db/database';
import { readFact, writeFact } from '../db/facts';

export async function storePortalMarks(tx: Transaction, listings: Listing[], askedAt: number) {
  const rows = listings.flatMap(({ code, personal }) =>
    personal
      ? {
          code,
          is_found: Number(personal.isFound),
          is_watched: Number(personal.isWatched),
          solved_lat: personal.solved?.lat ?? null,
          solved_lon: personal.solved?.lon ?? null,
          notes: personal.notes,
        }
      : [],
  );
  await upsertRows(tx, 'portal_marks', rows, ['code']);
  // These listings may be older than a find that was sent while they were on their way.
  await tx.run('UPDATE portal_marks SET is_found = 1 WHERE find_sent_at >= ?', askedAt);
}

export async function markFindSent(tx: Transaction, code: string) {
  await tx.run(
    `INSERT INTO portal_marks (code, is_found, find_sent_at)
     SELECT code, 1, ? FROM caches WHERE code = ?
     ON CONFLICT DO UPDATE SET is_found = 1, find_sent_at = excluded.find_sent_at`,
    Date.now(),
    code,
  );
}

/** One account never sees the portal notes, solved coordinates or finds of another. */
export function handMarksTo(db: Database, accountId: string) {
  return db.write(['caches'], async (tx) => {
    if ((await readFact(tx, 'marksAccountId')) === accountId) return;
    await tx.run('DELETE FROM portal_marks');
    await writeFact(tx, 'marksAccountId', accountId);
  });
}

const setOwnMark = (column: 'is_found' | 'private_note') => `
  INSERT INTO own_marks (code, ${column}) SELECT code, ? FROM caches WHERE code = ?
  ON CONFLICT DO UPDATE SET ${column} = excluded.${column}`;

export async function markFound(db: Database, code: string, isFound: boolean) {
  await db.write(['caches'], (tx) => tx.run(setOwnMark('is_found'), Number(isFound), code));
}

export async function savePrivateNote(db: Database, code: string, note: string) {
  await db.write(['notes'], (tx) => tx.run(setOwnMark('private_note'), note, code));
}

export async function readPrivateNote(db: Reader, code: string): Promise<string> {
  const sql = 'SELECT private_note AS note FROM own_marks WHERE code = ?';
  const [row] = await db.all<{ note: string }>(sql, code);
  return row?.note ?? '';
}
