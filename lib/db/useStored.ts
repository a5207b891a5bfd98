import { useQuery, type QueryKey } from '@tanstack/react-query';

import { useRuntime } from '../runtimeContext';
import type { Database, Topic } from './database';

export interface StoredQuery<Data> {
  key: QueryKey;
  topics: Topic[];
  read: (db: Database) => Promise<Data>;
}

/** Undefined until the first read ends. A read that fails goes to the error boundary. */
export function useStored<Data>({ key, topics, read }: StoredQuery<Data>, enabled = true) {
  const { db } = useRuntime();
  return useQuery({
    queryKey: key,
    queryFn: () => read(db),
    meta: { topics },
    enabled,
    throwOnError: true,
  }).data;
}
