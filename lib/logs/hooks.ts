import { useMemo } from 'react';

import { useStored } from '../db/useStored';
import { isUnsentFind } from './ownLog';
import { readOwnLogs } from './ownLogs';

export const useOwnLogs = () =>
  useStored({ key: ['ownLogs'], topics: ['logs'], read: readOwnLogs });

export function useCodesWithUnsentFind(): Set<string> {
  const logs = useOwnLogs();
  return useMemo(() => new Set(logs?.filter(isUnsentFind).map((log) => log.cacheCode)), [logs]);
}
