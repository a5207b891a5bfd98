import { useMemo } from 'react';

import { readLogAutosave } from './logAutosave';
import { isUnsentFind } from './ownLog';
import { readOwnLogs } from './ownLogs';
import { useStored } from '../db/useStored';

export const useOwnLogs = () =>
  useStored({ key: ['ownLogs'], topics: ['logs'], read: readOwnLogs });

/** Returns undefined while loading, and null when `cacheCode` has no autosave. */
export const useLogAutosave = (cacheCode: string) =>
  useStored({
    key: ['logAutosave', cacheCode],
    topics: [],
    read: (db) => readLogAutosave(db, cacheCode),
  });

export function useCodesWithUnsentFind(): Set<string> {
  const logs = useOwnLogs();
  return useMemo(() => new Set(logs?.filter(isUnsentFind).map((log) => log.cacheCode)), [logs]);
}
