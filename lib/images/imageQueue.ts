import { onlineManager } from '@tanstack/react-query';
import { createStore } from 'zustand/vanilla';

import { createQueue } from '../async';
import type { Database } from '../db/database';
import type { PositionStore } from '../navigation/positionFeed';
import type { Services } from '../services';
import { readBacklog, requestImages, retryUnreachable } from './imageBacklog';
import { createImageFetcher } from './imageFetcher';
import { checkFiles, removeStrays, removeUnused, shelve } from './imageShelf';
import type { SettingsKeeper } from '../settings/settings';

export interface ImageQueueState {
  /** The rows have been checked against the disk since the app started. */
  isVerified: boolean;
  /** Of the present run. */
  done: number;
  remaining: number;
  /** Tapped images. They go first, even while the queue is paused. */
  urgent: number[];
  /** Saving failed, so the queue has stopped until the user asks again. */
  cannotSave: boolean;
}

/** Arrivals are saved together, since each save makes the screens read their readiness again. */
const SAVE_EVERY_MS = 400;
const RETRY_AFTER_MS = [3_000, 30_000, 300_000];

interface Parts {
  services: Pick<Services, 'imageFiles' | 'fetchImage'>;
  db: Database;
  settings: SettingsKeeper;
  position: PositionStore;
}

export function createImageQueue({ services, db, settings, position }: Parts) {
  const files = services.imageFiles;
  const store = createStore<ImageQueueState>(() => ({
    isVerified: false,
    done: 0,
    remaining: 0,
    urgent: [],
    cannotSave: false,
  }));
  const fetcher = createImageFetcher(services.fetchImage, saveSoon);
  const queue = createQueue();
  let saveTimer: ReturnType<typeof setTimeout> | undefined;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let retries = 0;
  let isStopped = false;

  /** All work on files and their rows takes turns, so a check never meets a half-saved image. */
  const inTurn = (...steps: (() => unknown)[]) =>
    queue(async () => {
      try {
        for (const step of steps) if (!isStopped) await step();
      } catch {
        fetcher.aimAt([]);
        fetcher.collect();
        store.setState({ cannotSave: true, urgent: [] });
      }
      const remaining = fetcher.remaining();
      store.setState(({ done }) => ({ remaining, done: remaining > 0 ? done : 0 }));
    });

  async function plan() {
    const { imagesOnDemand: onDemand, imagesPaused } = settings.store.getState();
    const { urgent, cannotSave } = store.getState();
    const mayFetch = onlineManager.isOnline() && !cannotSave;
    const backlog = mayFetch
      ? await readBacklog(db, { onDemand, here: position.getState().fix })
      : [];
    if (isStopped) return;
    const first = backlog.filter((job) => urgent.includes(job.id));
    const others = imagesPaused ? [] : backlog.filter((job) => !urgent.includes(job.id));
    fetcher.aimAt([...first, ...others]);
  }

  function saveSoon() {
    if (fetcher.isResting()) void inTurn(save);
    else saveTimer ??= setTimeout(() => void inTurn(save), SAVE_EVERY_MS);
  }

  async function save() {
    clearTimeout(saveTimer);
    saveTimer = undefined;
    const arrivals = fetcher.collect();
    if (arrivals.length === 0) return;
    await shelve(db, files, arrivals);
    store.setState(({ done, urgent }) => ({
      done: done + arrivals.length,
      urgent: urgent.filter((id) => !arrivals.some((arrival) => arrival.id === id)),
    }));
    if (arrivals.some((arrival) => arrival.problem === 'unreachable')) retryLater();
    if (fetcher.remaining() === 0) await tidy();
  }

  function retryLater() {
    const wait = RETRY_AFTER_MS[retries];
    clearTimeout(retryTimer);
    if (wait === undefined || isStopped) return;
    retryTimer = setTimeout(() => {
      retries += 1;
      void inTurn(retry, plan);
    }, wait);
  }

  function startAfresh() {
    retries = 0;
    store.setState({ cannotSave: false });
  }

  const tidy = () => removeUnused(db, files);
  const retry = () => retryUnreachable(db);

  async function verify() {
    await checkFiles(db, files);
    store.setState({ isVerified: true });
    await tidy();
    await removeStrays(db, files);
  }

  const subscriptions = [
    onlineManager.subscribe(() => void inTurn(startAfresh, retry, plan)),
    // The first fix may arrive after the download, and it determines the nearest-first order.
    position.subscribe((current, previous) => {
      if (current.fix && !previous.fix && fetcher.remaining() > 0) void inTurn(plan);
    }),
    settings.store.subscribe((now, before) => {
      const isChanged = (['imagesOnDemand', 'imagesPaused'] as const).some(
        (name) => now[name] !== before[name],
      );
      if (isChanged) void inTurn(plan);
    }),
  ];

  return {
    store,
    /** Checks every file, then goes on with whatever is missing. */
    start: () => inTurn(startAfresh, verify, retry, plan),
    /** For when caches were stored or deleted. */
    update: () => inTurn(startAfresh, tidy, retry, plan),
    checkCache: (code: string) => inTurn(() => checkFiles(db, files, code), plan),

    async getMissing() {
      await settings.change({ imagesPaused: false });
      await inTurn(startAfresh, verify, () => requestImages(db), plan);
    },

    getNow(fileIds: number[]) {
      store.setState(({ urgent }) => ({ urgent: [...urgent, ...fileIds] }));
      return inTurn(startAfresh, () => requestImages(db, fileIds), plan);
    },

    stop() {
      isStopped = true;
      subscriptions.forEach((unsubscribe) => unsubscribe());
      clearTimeout(saveTimer);
      clearTimeout(retryTimer);
      fetcher.aimAt([]);
      return inTurn();
    },
  };
}
