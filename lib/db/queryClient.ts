import { QueryClient } from '@tanstack/react-query';

import type { Topic } from './database';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { topics: Topic[] };
  }
}

/** Queries read SQLite: they work offline, and go stale only when a write says so. */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', staleTime: Infinity, gcTime: 0, retry: false },
      mutations: {
        networkMode: 'always',
        gcTime: 0,
        retryDelay: (failures) => 500 * 3 ** failures,
      },
    },
  });
}

export async function rereadTopics(client: QueryClient, changed: Topic[]): Promise<void> {
  const filter: Parameters<QueryClient['cancelQueries']>[0] = {
    predicate: (query) => query.meta?.topics.some((topic) => changed.includes(topic)) ?? false,
  };
  // Invalidating alone would let a first read that began before the write pass for fresh.
  await client.cancelQueries(filter);
  await client.invalidateQueries(filter);
}
