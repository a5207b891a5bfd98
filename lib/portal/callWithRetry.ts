import { MutationObserver, onlineManager, type QueryClient } from '@tanstack/react-query';

import { isPassing } from '@/contract/failure';

import { stopIfCancelled, unlessCancelled } from '../async';

const MAX_RETRIES = 2;

/** Invokes `call`, and retries it after a transient failure until `signal` aborts. */
export function callWithRetry<Result>(
  queryClient: QueryClient,
  signal: AbortSignal,
  call: () => Promise<Result>,
): Promise<Result> {
  const observer = new MutationObserver(queryClient, {
    mutationFn: () => {
      stopIfCancelled(signal);
      return call();
    },
    retry: (failureCount, error) =>
      failureCount < MAX_RETRIES && isPassing(error) && onlineManager.isOnline(),
  });
  // The mutation cache retains the response for as long as the mutation has an observer.
  const response = observer.mutate().finally(() => observer.reset());
  return unlessCancelled(response, signal);
}
