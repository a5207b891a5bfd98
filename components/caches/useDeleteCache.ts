import { useCallback } from 'react';

import { useAttempt, useConfirm } from '@/components/ui';
import type { CacheSummary } from '@/lib/caches/cache';
import { deleteCache, deletionWarning } from '@/lib/caches/deleteCache';
import { useRuntime } from '@/lib/runtimeContext';

export function useDeleteCache() {
  const runtime = useRuntime();
  const confirm = useConfirm();
  const attempt = useAttempt();
  return useCallback(
    ({ code, name }: CacheSummary, onConfirmed?: () => void) =>
      attempt(async () => {
        const body = await deletionWarning(runtime.db, code);
        if (!(await confirm({ title: `Delete ${name}?`, body, yes: 'Delete cache' }))) return;
        onConfirmed?.();
        await deleteCache(runtime, code);
      }),
    [runtime, confirm, attempt],
  );
}
