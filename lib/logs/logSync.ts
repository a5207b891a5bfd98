import type { QueryClient } from '@tanstack/react-query';

import type { LogOutcome, LogSubmission } from '@/contract/calls';
import { failedWith, Failure, type FailureKind } from '@/contract/failure';

import { Cancelled, stopIfCancelled, type Jobs } from '../async';
import { addsToFindCount, isByAnother, type OwnLog } from './ownLog';
import { beginSending, recordFailure, recordOutcome } from './sendStates';
import type { Database } from '../db/database';
import { callWithRetry } from '../portal/callWithRetry';
import type { Session } from '../session/session';
import { reasonOf } from '../text/errors';

export interface SyncResult {
  sent: number;
  failed: number;
}

/** After these, it is certain that the portal stored nothing. */
const NEVER_ARRIVED: FailureKind[] = [
  'offline',
  'invalidInput',
  'signInNeeded',
  'signInExpired',
  'rateLimited',
  'notConfigured',
  'portalRefused',
];

/** These would befall every other log too, so they end the sync. */
const BLOCKS_ALL: FailureKind[] = [
  'offline',
  'connectionLost',
  'timeout',
  'portalUnavailable',
  'signInNeeded',
  'signInExpired',
  'rateLimited',
  'notConfigured',
];

/**
 * Any other failure may be specific to one log, but it makes that log read-only until confirmed.
 * The sync stops after this many such failures in a row, so an outage does not lock every draft.
 */
const MAX_CONSECUTIVE_FAILURES = 2;

function submissionOf(log: OwnLog): LogSubmission {
  const { cacheCode, cacheType, type, date, text, rating, recommend, password } = log;
  return { cacheCode, cacheType, type, date, text, rating, recommend, password };
}

interface Parts {
  db: Database;
  session: Session;
  queryClient: QueryClient;
  jobs: Jobs;
}

export function createLogSync({ db, session, queryClient, jobs }: Parts) {
  let running: Promise<SyncResult> | undefined;

  /** Submits `log` and stores the outcome. A failure is stored on the log and then rethrown. */
  async function submitLog(log: OwnLog, signal: AbortSignal): Promise<LogOutcome> {
    let unansweredCount = Number(log.isUnconfirmed);
    const callPortal = () => {
      unansweredCount += 1;
      return session.call('submitLog', submissionOf(log)).catch((error: unknown) => {
        if (failedWith(error, ...NEVER_ARRIVED)) unansweredCount -= 1;
        throw error;
      });
    };
    try {
      const outcome = await callWithRetry(queryClient, signal, callPortal);
      await recordOutcome(db, log, outcome);
      return outcome;
    } catch (error) {
      const reason = error instanceof Cancelled ? 'Sending was stopped.' : reasonOf(error);
      await recordFailure(db, log.id, reason, unansweredCount > 0);
      throw error;
    }
  }

  async function incrementFindCount() {
    const { account } = session.store.getState();
    if (account) await session.updateAccount({ ...account, findCount: account.findCount + 1 });
  }

  async function submitLogsInOrder(ids: string[], signal: AbortSignal): Promise<SyncResult> {
    const result = { sent: 0, failed: 0 };
    let consecutiveFailureCount = 0;
    for (const id of ids) {
      stopIfCancelled(signal);
      const { account } = session.store.getState();
      if (!account) throw new Failure('signInNeeded');
      const log = await beginSending(db, id, account);
      if (!log) continue;

      // The portal detects a duplicate only within one account.
      if (log.isUnconfirmed && isByAnother(log, account.id)) {
        await recordFailure(
          db,
          id,
          `Sign in as ${log.accountName} to finish sending this log.`,
          true,
        );
        result.failed += 1;
        continue;
      }

      try {
        const { accepted } = await submitLog(log, signal);
        consecutiveFailureCount = 0;
        result[accepted ? 'sent' : 'failed'] += 1;
        if (accepted && addsToFindCount(log)) await incrementFindCount();
      } catch (error) {
        if (!log.isUnconfirmed) consecutiveFailureCount += 1;
        const isOutage = consecutiveFailureCount >= MAX_CONSECUTIVE_FAILURES;
        if (isOutage || failedWith(error, ...BLOCKS_ALL)) throw error;
        result.failed += 1;
      }
    }
    if (result.sent > 0) void session.refreshAccount();
    return result;
  }

  /** Sends the logs one by one. Asked again while it runs, it joins the sync that is under way. */
  return (ids: string[]): Promise<SyncResult> =>
    (running ??= jobs
      .run((signal) => submitLogsInOrder(ids, signal))
      .finally(() => (running = undefined)));
}
