import type { Account } from '@/contract/calls';
import type { Day } from '@/contract/listing';

import { addsToFindCount, isByAnother, isUnsent, type OwnLog } from './ownLog';
import { formatDay, formatTime } from '../text/days';

export function fillTemplate(template: string, facts: { day: Day; now: Date; count: number }) {
  const values: Record<string, string> = {
    date: formatDay(facts.day),
    time: formatTime(facts.now),
    count: String(facts.count),
  };
  return template.replace(
    /\{ *(date|time|count) *\}/gi,
    (whole, name: string) => values[name.toLowerCase()] ?? whole,
  );
}

/** The portal's count as last known, plus the finds that it has yet to hear of. */
export function findsSoFar(account: Account | null, logs: OwnLog[]): number {
  const unsent = logs.filter(
    (log) => isUnsent(log) && addsToFindCount(log) && !isByAnother(log, account?.id),
  );
  return (account?.findCount ?? 0) + unsent.length;
}
