import { useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';

import { Cancelled } from '../async';
import { useStored } from '../db/useStored';
import type { Runtime } from '../runtime';
import { useRuntime } from '../runtimeContext';
import type { DownloadControl, Progress } from './download';
import type { DownloadReport } from './downloadForm';
import { readRefreshBacklog } from './refreshAll';

type DownloadTask = (runtime: Runtime, control: DownloadControl) => Promise<DownloadReport>;

/** Runs one download at a time, with its progress, its outcome and a way to cancel it. */
export function useDownload() {
  const runtime = useRuntime();
  const [progress, setProgress] = useState<Progress>();
  const running = useRef<AbortController>(undefined);
  const { mutate, reset, isPending, data, error } = useMutation({
    mutationFn: (task: DownloadTask) =>
      runtime.jobs.run(
        (signal) => task(runtime, { signal, onProgress: setProgress }),
        running.current,
      ),
    // Downloading comes before a trip, so it is the moment to learn the latest find count.
    onSuccess: () => void runtime.session.refreshAccount(),
    onSettled: () => {
      running.current?.abort();
      running.current = undefined;
    },
  });

  return {
    start(task: DownloadTask) {
      if (running.current) return;
      running.current = new AbortController();
      setProgress(undefined);
      mutate(task);
    },
    cancel: () => running.current?.abort(),
    dismiss: reset,
    isRunning: isPending,
    progress,
    report: data,
    wasCancelled: error instanceof Cancelled,
    error: error instanceof Cancelled ? null : error,
  };
}

export type Download = ReturnType<typeof useDownload>;

export const useRefreshBacklog = () =>
  useStored({ key: ['refreshBacklog'], topics: ['caches', 'refresh'], read: readRefreshBacklog });
