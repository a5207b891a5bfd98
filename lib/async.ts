export class Cancelled extends Error {}

export const delay = (ms: number) => new Promise<void>((resolve) => setTimeout(resolve, ms));

/** React Native's AbortSignal has no `throwIfAborted`. */
export function stopIfCancelled(signal: AbortSignal): void {
  if (signal.aborted) throw new Cancelled();
}

/** Stops waiting for work that cannot itself be stopped. */
export function unlessCancelled<Result>(work: Promise<Result>, signal: AbortSignal) {
  return new Promise<Result>((resolve, reject) => {
    const cancel = () => reject(new Cancelled());
    if (signal.aborted) cancel();
    signal.addEventListener('abort', cancel);
    void work.then(resolve, reject).finally(() => signal.removeEventListener('abort', cancel));
  });
}

/** Runs each piece of work after the one before it has ended, however that ended. */
export function createQueue() {
  let last: Promise<unknown> = Promise.resolve();
  return <Result>(work: () => Promise<Result>): Promise<Result> => {
    const result = last.then(work);
    last = result.catch(() => {});
    return result;
  };
}

export function chunks<Item>(items: Item[], size: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / size) }, (_, index) =>
    items.slice(index * size, (index + 1) * size),
  );
}

/** Keeps track of long work, so that all of it can be stopped before its data is taken away. */
export function createJobs() {
  const running = new Map<AbortController, Promise<unknown>>();
  return {
    run<Result>(work: (signal: AbortSignal) => Promise<Result>, stop = new AbortController()) {
      const result = work(stop.signal).finally(() => running.delete(stop));
      running.set(stop, result);
      return result;
    },
    async cancelAll() {
      running.forEach((_, stop) => stop.abort());
      await Promise.allSettled([...running.values()]);
    },
  };
}

export type Jobs = ReturnType<typeof createJobs>;
