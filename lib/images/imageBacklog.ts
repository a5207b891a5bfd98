/** The images still to be fetched. They are rows, so the queue survives a restart. */
import type { Point } from '@/contract/listing';

import { LIST, type Database, type Reader } from '../db/database';
import { sortByDistance } from '../geo';
import type { ImageJob } from './lanes';

export async function readBacklog(
  db: Reader,
  { onDemand, here }: { onDemand: boolean; here: Point | null },
): Promise<ImageJob[]> {
  const uses = await db.all<ImageJob & Point>(
    `SELECT image_files.id, url, lat, lon
     FROM image_files JOIN cache_images USING (url) JOIN caches USING (code)
     WHERE state = 'pending' AND (is_wanted OR NOT ?) ORDER BY cache_images.id`,
    Number(onDemand),
  );
  const ordered = here ? sortByDistance(uses, here) : uses;
  return [...new Map(ordered.map((use) => [use.id, use])).values()];
}

const PUT_BACK = "UPDATE image_files SET state = 'pending', problem = NULL";

/** Asks for these missing images, or for all of them, whatever went wrong before. */
export async function requestImages(db: Database, ids?: number[]): Promise<void> {
  const sql = `${PUT_BACK}, is_wanted = 1 WHERE state != 'downloaded'`;
  await db.write(['images'], (tx) =>
    ids ? tx.run(`${sql} AND id IN ${LIST}`, JSON.stringify(ids)) : tx.run(sql),
  );
}

export async function retryUnreachable(db: Database): Promise<void> {
  await db.write(['images'], (tx) =>
    tx.run(`${PUT_BACK} WHERE state = 'failed' AND problem = 'unreachable'`),
  );
}
