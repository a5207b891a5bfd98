import { isManual } from './cache';
import { readPrivateNote } from './marks';
import type { Reader } from '../db/database';
import { isUnsent } from '../logs/ownLog';
import { readOwnLogs } from '../logs/ownLogs';
import type { Runtime } from '../runtime';
import { plural } from '../text/format';

/** What deleting the cache would take away, and what it would leave. */
export async function deletionWarning(db: Reader, code: string): Promise<string> {
  const [note, logs] = await Promise.all([readPrivateNote(db, code), readOwnLogs(db)]);
  const unsent = logs.filter((log) => log.cacheCode === code && isUnsent(log)).length;
  return [
    isManual({ code })
      ? 'It exists only on this phone, so it cannot be brought back.'
      : 'Its description, images and portal logs will be removed from this phone.',
    note.trim() && 'Your private note will be deleted with it.',
    unsent > 0 &&
      `Your ${plural(unsent, 'unsent log')} will stay in My logs, and can still be sent.`,
  ]
    .filter(Boolean)
    .join(' ');
}

export async function deleteCache({ db, images }: Runtime, code: string): Promise<void> {
  await db.write(['caches', 'notes', 'images'], (tx) =>
    tx.run('DELETE FROM caches WHERE code = ?', code),
  );
  await images.update();
}
