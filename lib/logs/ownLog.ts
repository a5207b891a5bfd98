import type { LogSubmission, LogType } from '@/contract/calls';
import { EVENT_TYPE } from '@/contract/listing';

/** What a log keeps of its cache, so that it can be edited and sent after the cache is deleted. */
export interface LogSubject {
  cacheCode: string;
  cacheName: string;
  cacheType: string;
  requiresPassword: boolean;
}

/** What the user writes. */
export type LogEntry = Omit<LogSubmission, keyof LogSubject>;

export interface OwnLog extends LogSubject, LogEntry {
  id: string;
  /** The account that wrote or last submitted the log. Null for a draft written while signed out. */
  accountId: string | null;
  accountName: string | null;
  state: 'draft' | 'sending' | 'sent' | 'error';
  /** It was sent and no answer came. Only sending exactly the same again can tell the outcome. */
  isUnconfirmed: boolean;
  recommendationRefused: boolean;
  errorMessage: string | null;
  portalWarning: string | null;
}

export const isUnsent = (log: OwnLog) => log.state !== 'sent';
export const isUnsentFind = (log: OwnLog) => log.type === 'found' && isUnsent(log);
export const isEditable = (log: OwnLog) => isUnsent(log) && !log.isUnconfirmed;

export const isByAnother = (log: OwnLog, accountId: string | undefined) =>
  log.accountId !== null && accountId !== undefined && log.accountId !== accountId;

/** The portal does not count events among finds. */
export const addsToFindCount = (log: Pick<OwnLog, 'type' | 'cacheType'>) =>
  log.type === 'found' && log.cacheType !== EVENT_TYPE;

const LABELS = { found: 'Found it', dnf: "Didn't find", comment: 'Comment' };

export function logTypeLabel(type: LogType, cacheType: string): string {
  return type === 'found' && cacheType === EVENT_TYPE ? 'Attended' : LABELS[type];
}

export function logTypesFor(cacheType: string): LogType[] {
  return cacheType === EVENT_TYPE ? ['found', 'comment'] : ['found', 'dnf', 'comment'];
}
