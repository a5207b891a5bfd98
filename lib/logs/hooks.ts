import { useMemo } from 'react';

import { isUnsentFind } from './ownLog';
import { readOwnLogs } from './ownLogs';
import { useStored } from '../db/useStored';

export const useOwnLogs = () =>
  useStored({ key: ['ownLogs'], topics: ['logs'], read: readOwnLogs });

export function useCodesWithUnsentFind(): Set<string> {
  const logs = useOwnLogs();
  return useMemo(() => new Set(logs?.filter(isUnsentFind).map((log) => log.cacheCode)), [logs]);
}
