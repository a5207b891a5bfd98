import type { Services } from '../services';
import { fetchImage } from './fetchImage';
import type { Arrival } from './imageShelf';
import { createLanes, type ImageJob } from './lanes';

/** Fetching waits while this much is in memory and not yet on disk. */
const MOST_HELD_BYTES = 32_000_000;

/** Fetches a list of images in parallel, and holds each until it is collected. */
export function createImageFetcher(fetch: Services['fetchImage'], onArrival: () => void) {
  const lanes = createLanes();
  const running = new Map<number, { job: ImageJob; stop: AbortController }>();
  let held: Arrival[] = [];

  const isFull = () =>
    held.reduce((sum, { bytes }) => sum + (bytes?.length ?? 0), 0) > MOST_HELD_BYTES;

  function finish(job: ImageJob) {
    running.delete(job.id);
    lanes.release(job);
  }

  async function run(job: ImageJob) {
    const stop = new AbortController();
    running.set(job.id, { job, stop });
    const fetched = await fetchImage(fetch, job.url, stop.signal);
    if (stop.signal.aborted) return;
    finish(job);
    held.push({ ...fetched, id: job.id });
    fill();
    onArrival();
  }

  function fill() {
    if (isFull()) return;
    for (let job = lanes.take(); job; job = lanes.take()) void run(job);
  }

  return {
    /** Images waiting, on their way, or held. */
    remaining: () => lanes.waiting() + running.size + held.length,
    isResting: () => running.size === 0,

    /** Makes these the images to fetch, and breaks off any other. */
    aimAt(jobs: ImageJob[]) {
      const wanted = new Set(jobs.map((job) => job.id));
      for (const { job, stop } of running.values()) {
        if (wanted.has(job.id)) continue;
        stop.abort();
        finish(job);
      }
      const arrived = new Set(held.map((arrival) => arrival.id));
      lanes.plan(jobs.filter(({ id }) => !running.has(id) && !arrived.has(id)));
      fill();
    },

    collect(): Arrival[] {
      const arrivals = held;
      held = [];
      fill();
      return arrivals;
    },
  };
}
