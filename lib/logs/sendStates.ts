/** The steps of a log's way to the portal: draft, sending, then sent or error. */
import type { LogOutcome } from '@/contract/calls';

import { isUnsent, type OwnLog } from './ownLog';
import { readOwnLog } from './ownLogs';
import { markFindSent } from '../caches/marks';
import type { Database } from '../db/database';

/** Locks the log before it leaves, and gives it as it was. Nothing if it is gone or sent. */
export function beginSending(db: Database, id: string): Promise<OwnLog | undefined> {
  return db.write(['logs'], async (tx) => {
    const log = await readOwnLog(tx, id);
    if (!log || !isUnsent(log)) return undefined;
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
      const refusal = [outcome.message, 0, Number(outcome.recommendationRefused)];
      await tx.run(`${TO_ERROR} WHERE id = ?`, ...refusal, log.id);
      return;
    }
    await tx.run(
      `UPDATE own_logs SET state = 'sent', is_unconfirmed = 0, password = NULL, portal_log_id = ?
       WHERE id = ?`,
      outcome.portalLogId,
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
