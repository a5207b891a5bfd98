import type { Stop } from '../services';

/** Lets many users share one thing, which runs from the first user's start to the last one's end. */
export function shareWhileUsed(start: () => Stop): () => Stop {
  let users = 0;
  let stop: Stop | undefined;
  return () => {
    if (users++ === 0) stop = start();
    return () => {
      if (--users === 0) stop?.();
    };
  };
}
