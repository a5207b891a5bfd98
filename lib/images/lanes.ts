export interface ImageJob {
  id: number;
  url: string;
}

const PER_HOST = 6;
const IN_ALL = 24;
/** A host with nothing running may go past `IN_ALL`, so that slow hosts cannot shut it out. */
const IN_ALL_WITH_NEWCOMERS = 48;

const hostOf = (job: ImageJob) => job.url.split('/', 3)[2] ?? '';

/** Decides which image to fetch next. Each host has a lane of its own. */
export function createLanes() {
  /** Each lane is stored last job first. */
  const lanes = new Map<string, { job: ImageJob; rank: number }[]>();
  const running = new Map<string, number>();
  let runningInAll = 0;
  let waiting = 0;

  function count(host: string, change: number) {
    running.set(host, (running.get(host) ?? 0) + change);
    runningInAll += change;
  }

  function hasRoom(host: string): boolean {
    const busy = running.get(host) ?? 0;
    return busy < PER_HOST && runningInAll < (busy === 0 ? IN_ALL_WITH_NEWCOMERS : IN_ALL);
  }

  return {
    waiting: () => waiting,

    /** Replaces all that waits. The most wanted job comes first. */
    plan(jobs: ImageJob[]) {
      lanes.clear();
      waiting = jobs.length;
      jobs.forEach((job, rank) => {
        const lane = lanes.get(hostOf(job)) ?? [];
        lanes.set(hostOf(job), lane);
        lane.push({ job, rank });
      });
      lanes.forEach((lane) => lane.reverse());
    },

    /** The most wanted job that may start now. It counts as running until it is released. */
    take(): ImageJob | undefined {
      let best: { host: string; rank: number } | undefined;
      for (const [host, lane] of lanes) {
        const rank = lane.at(-1)?.rank ?? Infinity;
        if (rank < (best?.rank ?? Infinity) && hasRoom(host)) best = { host, rank };
      }
      if (!best) return undefined;
      count(best.host, 1);
      waiting -= 1;
      return lanes.get(best.host)?.pop()?.job;
    },

    release: (job: ImageJob) => count(hostOf(job), -1),
  };
}
