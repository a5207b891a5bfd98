/**
 * The unsaved content of the new-log editor, one row per cache. It survives process termination,
 * for example when the OS reclaims memory while the user takes a photo.
 */
import type { LogEntry } from './ownLog';
import type { Database, Reader, Transaction } from '../db/database';

export async function readLogAutosave(db: Reader, cacheCode: string): Promise<LogEntry | null> {
  const [row] = await db.all<{ entryJson: string }>(
    'SELECT entry_json AS entryJson FROM log_autosaves WHERE code = ?',
    cacheCode,
  );
  return row ? (JSON.parse(row.entryJson) as LogEntry) : null;
}

export async function deleteLogAutosave(tx: Transaction, cacheCode: string): Promise<void> {
  await tx.run('DELETE FROM log_autosaves WHERE code = ?', cacheCode);
}

/** Stores `entry` as the autosave of `cacheCode`. A null `entry` deletes the autosave. */
export function writeLogAutosave(db: Database, cacheCode: string, entry: LogEntry | null) {
  // No topic is invalidated: the editor reads its autosave only when it mounts.
  return db.write([], async (tx) => {
    if (entry === null) return deleteLogAutosave(tx, cacheCode);
    await tx.run('REPLACE INTO log_autosaves VALUES (?, ?)', cacheCode, JSON.stringify(entry));
  });
}
