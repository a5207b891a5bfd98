import { MutationObserver, onlineManager, type QueryClient } from '@tanstack/react-query';

import { isPassing } from '@/contract/failure';

import { stopIfCancelled, unlessCancelled } from '../async';

const RETRIES = 2;

/** Makes a call, and makes it again after a fault that may pass. */
export function retrying<Result>(
  queryClient: QueryClient,
  signal: AbortSignal,
  call: () => Promise<Result>,
): Promise<Result> {
  const attempts = new MutationObserver(queryClient, {
    mutationFn: () => {
      stopIfCancelled(signal);
      return call();
    },
    retry: (failures, error) => failures < RETRIES && isPassing(error) && onlineManager.isOnline(),
  });
  return unlessCancelled(attempts.mutate(), signal);
}
