import { LIMITS } from '@/contract/limits';

import { chunks, delay, unlessCancelled } from '../async';
import type { Reader } from '../db/database';
import { readFact, writeFact } from '../db/facts';
import type { Runtime } from '../runtime';
import { CALLS_AT_ONCE, download, type DownloadControl, type DownloadResult } from './download';

const { count: CALLS_ALLOWED, windowMs } = LIMITS.callsPerUser;

async function codesOlderThan(db: Reader, time: string): Promise<string[]> {
  const rows = await db.all<{ code: string }>(
    "SELECT code FROM caches WHERE source = 'portal' AND updated_at < ? ORDER BY updated_at",
    Number(time),
  );
  return rows.map((row) => row.code);
}

/** How many caches an interrupted "Refresh all" has yet to reach. */
export async function readRefreshBacklog(db: Reader): Promise<number> {
  const startedAt = await readFact(db, 'refreshStartedAt');
  return startedAt ? (await codesOlderThan(db, startedAt)).length : 0;
}

/** A series of downloads, oldest caches first. After an interruption it goes on where it stopped. */
export async function refreshAll(
  runtime: Runtime,
  { signal, onProgress }: DownloadControl,
): Promise<DownloadResult> {
  const { db } = runtime;
  const mark = (time: string | null) =>
    db.write(['refresh'], (tx) => writeFact(tx, 'refreshStartedAt', time));
  const interruptedAt = (await readRefreshBacklog(db)) && (await readFact(db, 'refreshStartedAt'));
  const startedAt = interruptedAt || String(Date.now());
  await mark(startedAt);

  const due = await codesOlderThan(db, startedAt);
  const steps = chunks(due, CALLS_AT_ONCE * LIMITS.cachesPerBatch);
  // A refresh that would use over half of the rate limit keeps to the limit's own pace.
  const isLong = steps.length * CALLS_AT_ONCE > CALLS_ALLOWED / 2;
  const pauseMs = isLong ? (CALLS_AT_ONCE * windowMs) / CALLS_ALLOWED : 0;

  const result: DownloadResult = { added: 0, updated: 0, missing: [], more: false };
  let before = 0;
  for (const codes of steps) {
    if (before > 0) await unlessCancelled(delay(pauseMs), signal);
    const step = await download(
      runtime,
      { mode: 'refresh', codes },
      { signal, onProgress: ({ done }) => onProgress({ done: before + done, total: due.length }) },
    );
    result.updated += step.updated;
    result.missing.push(...step.missing);
    before += codes.length;
  }
  await mark(null);
  return result;
}
