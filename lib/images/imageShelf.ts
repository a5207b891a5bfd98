/**
 * Keeps the image files and their rows in step. A file is written before its row says so, and a row
 * goes before its file does. So a crash can leave a stray file, and never a row without one.
 */
import { chunks, delay } from '../async';
import { LIST, type Database } from '../db/database';
import type { FileStore } from '../services';
import type { Fetched } from './fetchImage';
import { dropReplacedImages } from './imageLists';

export type Arrival = Fetched & { id: number };

export async function shelve(db: Database, files: FileStore, arrivals: Arrival[]): Promise<void> {
  const rows: { id: number; name?: string; bytes: number; problem?: string }[] = [];
  const writes = await Promise.allSettled(
    arrivals.map(async (arrival) => {
      const { id, problem } = arrival;
      if (!arrival.bytes) return rows.push({ id, bytes: 0, problem });
      const name = `${id}.${arrival.extension}`;
      await files.write(name, arrival.bytes).catch(async (error: unknown) => {
        await files.remove(name);
        throw error;
      });
      return rows.push({ id, name, bytes: arrival.bytes.length });
    }),
  );

  const recorded = await db.write(['images'], (tx) =>
    tx.all<{ id: number }>(
      `UPDATE image_files SET state = iif(value ->> 'name' IS NULL, 'failed', 'downloaded'),
         file_name = value ->> 'name', bytes = value ->> 'bytes', problem = value ->> 'problem'
       FROM ${LIST} WHERE id = value ->> 'id' RETURNING id`,
      JSON.stringify(rows),
    ),
  );
  // An image whose cache was deleted while it was on its way has no row left.
  const known = new Set(recorded.map((row) => row.id));
  for (const { id, name } of rows) if (name && !known.has(id)) await files.remove(name);

  const failed = writes.find((write) => write.status === 'rejected');
  if (failed) throw failed.reason;
}

export async function removeUnused(db: Database, files: FileStore): Promise<void> {
  const unused = await db.write(['images'], async (tx) => {
    await dropReplacedImages(tx);
    return tx.all<{ name: string | null }>(
      `DELETE FROM image_files WHERE url NOT IN (SELECT url FROM cache_images)
       RETURNING file_name AS name`,
    );
  });
  for (const { name } of unused) if (name) await files.remove(name);
}

/** File calls are synchronous on the phone, so a long run of them makes way for the screen. */
async function gently<Item>(items: Item[], visit: (item: Item) => Promise<unknown>) {
  for (const [index, some] of chunks(items, 100).entries()) {
    if (index > 0) await delay(0);
    await Promise.all(some.map(visit));
  }
}

/** Puts back in the backlog every image, of one cache or of all, that is not whole on disk. */
export async function checkFiles(db: Database, files: FileStore, code?: string): Promise<void> {
  const sql = 'SELECT id, file_name AS name, bytes FROM image_files WHERE file_name IS NOT NULL';
  const ofCache = `${sql} AND url IN (SELECT url FROM cache_images WHERE code = ?)`;
  type Saved = { id: number; name: string; bytes: number };
  const saved = await (code ? db.all<Saved>(ofCache, code) : db.all<Saved>(sql));

  const broken: Saved[] = [];
  await gently(saved, async (file) => {
    if ((await files.size(file.name)) !== file.bytes) broken.push(file);
  });
  if (broken.length === 0) return;
  await db.write(['images'], (tx) =>
    tx.run(
      `UPDATE image_files SET state = 'pending', file_name = NULL, bytes = 0 WHERE id IN ${LIST}`,
      JSON.stringify(broken.map((file) => file.id)),
    ),
  );
  await gently(broken, (file) => files.remove(file.name));
}

export async function removeStrays(db: Database, files: FileStore): Promise<void> {
  const rows = await db.all<{ name: string | null }>('SELECT file_name AS name FROM image_files');
  const known = new Set(rows.map((row) => row.name));
  const strays = (await files.names()).filter((name) => !known.has(name));
  await gently(strays, (name) => files.remove(name));
}
