import type { Account } from '@/contract/calls';

import { insertRows, type Database, type Reader } from '../db/database';
import type { SqlValue } from '../services';
import { deleteLogAutosave } from './logAutosave';
import type { LogEntry, LogSubject, OwnLog } from './ownLog';

type Flag = 'requiresPassword' | 'recommend' | 'isUnconfirmed' | 'recommendationRefused';

async function select(db: Reader, clause: string, ...params: SqlValue[]): Promise<OwnLog[]> {
  const rows = await db.all<Omit<OwnLog, Flag> & Record<Flag, number>>(
    `SELECT id, type, date, text, rating, recommend, password, state, cache_code AS cacheCode,
       cache_name AS cacheName, cache_type AS cacheType, requires_password AS requiresPassword,
       account_id AS accountId, account_name AS accountName, is_unconfirmed AS isUnconfirmed,
       recommendation_refused AS recommendationRefused, error_message AS errorMessage,
       portal_warning AS portalWarning
     FROM own_logs ${clause}`,
    ...params,
  );
  return rows.map((row) => ({
    ...row,
    requiresPassword: Boolean(row.requiresPassword),
    recommend: Boolean(row.recommend),
    isUnconfirmed: Boolean(row.isUnconfirmed),
    recommendationRefused: Boolean(row.recommendationRefused),
  }));
}

/** Oldest first. */
export const readOwnLogs = (db: Reader) => select(db, 'ORDER BY date, created_at, rowid');

export async function readOwnLog(db: Reader, id: string): Promise<OwnLog | undefined> {
  return (await select(db, 'WHERE id = ?', id))[0];
}

function entryRow({ type, date, text, rating, recommend, password }: LogEntry) {
  const isFind = type === 'found';
  return {
    type,
    date,
    text,
    rating: isFind ? rating : null,
    recommend: Number(isFind && recommend),
    password: isFind ? password : null,
  };
}

export function addLog(db: Database, log: LogSubject & LogEntry, author: Account | null) {
  const row = {
    ...entryRow(log),
    cache_code: log.cacheCode,
    cache_name: log.cacheName,
    cache_type: log.cacheType,
    requires_password: Number(log.requiresPassword),
    account_id: author?.id ?? null,
    account_name: author?.name ?? null,
    created_at: Date.now(),
  };
  return db.write(['logs'], async (tx) => {
    await insertRows(tx, 'own_logs', [row]);
    await deleteLogAutosave(tx, log.cacheCode);
  });
}

export async function editLog(db: Database, id: string, entry: LogEntry): Promise<void> {
  const row = entryRow(entry);
  const columns = Object.keys(row).map((column) => `${column} = ?`);
  const { changes } = await db.write(['logs'], (tx) =>
    tx.run(
      `UPDATE own_logs SET ${columns.join()},
         state = 'draft', error_message = NULL, recommendation_refused = 0
       WHERE id = ? AND state != 'sent' AND NOT is_unconfirmed`,
      ...Object.values(row),
      id,
    ),
  );
  if (changes === 0)
    throw new Error('This log has been sent, so it can no longer be changed here.');
}

export async function deleteLog(db: Database, id: string): Promise<void> {
  await db.write(['logs'], (tx) => tx.run('DELETE FROM own_logs WHERE id = ?', id));
}
