import { Redirect } from 'expo-router';
import { useCallback, useState } from 'react';

import type { CacheProps } from '@/components/caches/withCache';
import { isManual } from '@/lib/caches/cache';
import { useLogAutosave, useOwnLogs } from '@/lib/logs/hooks';
import { writeLogAutosave } from '@/lib/logs/logAutosave';
import { addsToFindCount, isUnsentFind, type LogEntry } from '@/lib/logs/ownLog';
import { addLog } from '@/lib/logs/ownLogs';
import { fillTemplate, findsSoFar } from '@/lib/logs/template';
import { useRuntime } from '@/lib/runtimeContext';
import { useSession } from '@/lib/session/useSession';
import { useSetting } from '@/lib/settings/useSetting';
import { dayOf } from '@/lib/text/days';

import { LogEditor } from './LogEditor';

export function NewLogScreen({ cache }: CacheProps) {
  const { db } = useRuntime();
  const { account } = useSession();
  const template = useSetting('logTemplate');
  const logs = useOwnLogs();
  const [now] = useState(() => new Date());
  const restoredEntry = useLogAutosave(cache.code);
  const autosaveEntry = useCallback(
    (entry: LogEntry | null) => {
      // A failed autosave leaves the form intact, and "Save draft" reports the same storage error.
      writeLogAutosave(db, cache.code, entry).catch(() => {});
    },
    [db, cache.code],
  );
  if (isManual(cache)) return <Redirect href={`/cache/${cache.code}`} />;
  if (!logs || restoredEntry === undefined) return null;

  const { code: cacheCode, name: cacheName, type: cacheType, requiresPassword } = cache;
  const subject = { cacheCode, cacheName, cacheType, requiresPassword };
  const prefill = ({ type, date }: Pick<LogEntry, 'type' | 'date'>) => {
    const count = findsSoFar(account, logs) + Number(addsToFindCount({ type, cacheType }));
    return fillTemplate(template, { day: date, now, count });
  };
  const isLogged =
    cache.isFoundOnPortal || logs.some((log) => log.cacheCode === cacheCode && isUnsentFind(log));
  const start = { type: isLogged ? 'comment' : 'found', date: dayOf(now) } as const;

  return (
    <LogEditor
      title="New log"
      subject={subject}
      initial={{ ...start, text: prefill(start), rating: null, recommend: false, password: null }}
      prefill={prefill}
      restoredEntry={restoredEntry}
      onUnsavedChange={autosaveEntry}
      save={(entry) => addLog(db, { ...subject, ...entry }, account)}
    />
  );
}
