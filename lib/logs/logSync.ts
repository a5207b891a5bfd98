import type { QueryClient } from '@tanstack/react-query';

import type { LogOutcome, LogSubmission } from '@/contract/calls';
import { failedWith, type FailureKind } from '@/contract/failure';

import { Cancelled, stopIfCancelled, type Jobs } from '../async';
import { addsToFindCount, type OwnLog } from './ownLog';
import { beginSending, recordFailure, recordOutcome } from './sendStates';
import type { Database } from '../db/database';
import { retrying } from '../portal/retrying';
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

  async function send(log: OwnLog, signal: AbortSignal): Promise<LogOutcome | undefined> {
    let openAttempts = Number(log.isUnconfirmed);
    const attempt = () => {
      openAttempts += 1;
      return session.call('submitLog', submissionOf(log)).catch((error: unknown) => {
        if (failedWith(error, ...NEVER_ARRIVED)) openAttempts -= 1;
        throw error;
      });
    };
    try {
      const outcome = await retrying(queryClient, signal, attempt);
      await recordOutcome(db, log, outcome);
      return outcome;
    } catch (error) {
      const reason = error instanceof Cancelled ? 'Sending was stopped.' : reasonOf(error);
      await recordFailure(db, log.id, reason, openAttempts > 0);
      if (failedWith(error, ...BLOCKS_ALL)) throw error;
    }
  }

  async function sendInOrder(ids: string[], signal: AbortSignal): Promise<SyncResult> {
    const result = { sent: 0, failed: 0 };
    for (const id of ids) {
      stopIfCancelled(signal);
      const log = await beginSending(db, id);
      if (!log) continue;
      const isSent = (await send(log, signal))?.accepted;
      result[isSent ? 'sent' : 'failed'] += 1;

      const { account } = session.store.getState();
      if (isSent && account && addsToFindCount(log)) {
        await session.updateAccount({ ...account, findCount: account.findCount + 1 });
      }
    }
    if (result.sent > 0) void session.refreshAccount();
    return result;
  }

  /** Sends the logs one by one. Asked again while it runs, it joins the sync that is under way. */
  return (ids: string[]): Promise<SyncResult> =>
    (running ??= jobs
      .run((signal) => sendInOrder(ids, signal))
      .finally(() => (running = undefined)));
}
