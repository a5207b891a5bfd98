/** The steps of a log's way to the portal: draft, sending, then sent or error. */
import type { Account, LogOutcome } from '@/contract/calls';

import { isUnsent, type OwnLog } from './ownLog';
import { readOwnLog } from './ownLogs';
import { markFindSent } from '../caches/marks';
import type { Database } from '../db/database';

/**
 * Moves log `id` to the `sending` state and returns its previous value, or undefined if it was
 * deleted or already sent. An unconfirmed log keeps the account of its first submission.
 */
export function beginSending(
  db: Database,
  id: string,
  sender: Account,
): Promise<OwnLog | undefined> {
  return db.write(['logs'], async (tx) => {
    const log = await readOwnLog(tx, id);
    if (!log || !isUnsent(log)) return undefined;
    if (!log.isUnconfirmed) {
      const sql = 'UPDATE own_logs SET account_id = ?, account_name = ? WHERE id = ?';
      await tx.run(sql, sender.id, sender.name, id);
    }
    await tx.run(
      `UPDATE own_logs SET state = 'sending', is_unconfirmed = 1, error_message = NULL,
         recommendation_refused = 0 WHERE id = ?`,
      id,
    );
    return log;
  });
}

const TO_ERROR = `UPDATE own_logs
  SET state = 'error', error_message = ?, is_unconfirmed = ?, recommendation_refused = ?`;

export function recordOutcome(db: Database, log: OwnLog, outcome: LogOutcome): Promise<void> {
  return db.write(['logs', 'caches'], async (tx) => {
    if (!outcome.accepted) {
      const isRecommendationRefused = log.recommend && outcome.rejectedField === 'recommend';
      await tx.run(
        `${TO_ERROR} WHERE id = ?`,
        outcome.message,
        0,
        Number(isRecommendationRefused),
        log.id,
      );
      // The owner may have added the password after the cache was downloaded.
      if (outcome.rejectedField === 'password') {
        await tx.run('UPDATE own_logs SET requires_password = 1 WHERE id = ?', log.id);
      }
      return;
    }
    await tx.run(
      `UPDATE own_logs SET state = 'sent', is_unconfirmed = 0, password = NULL, portal_log_id = ?,
         portal_warning = ? WHERE id = ?`,
      outcome.portalLogId,
      outcome.warning ?? null,
      log.id,
    );
    if (log.type === 'found') await markFindSent(tx, log.cacheCode);
  });
}

export async function recordFailure(db: Database, id: string, reason: string, mayBeSent: boolean) {
  await db.write(['logs'], (tx) =>
    tx.run(`${TO_ERROR} WHERE id = ?`, reason, Number(mayBeSent), 0, id),
  );
}

/** A log that is still "sending" when the app starts was cut off by the app's end. */
export async function recoverInterruptedLogs(db: Database): Promise<void> {
  await db.write(['logs'], (tx) =>
    tx.run(`${TO_ERROR} WHERE state = 'sending'`, 'The app closed while sending this log.', 1, 0),
  );
}
