/** Which images each cache has. */
import type { Listing } from '@/contract/listing';

import type { CacheImage } from './image';
import { insertRows, LIST, type Reader, type Transaction } from '../db/database';

const IS_ON_DISK = `(SELECT state FROM image_files WHERE url = cache_images.url) = 'downloaded'`;

/** A saved gallery or description image that the new listing lacks is kept, marked as replaced. */
export async function storeImageLists(tx: Transaction, listings: Listing[]): Promise<void> {
  const codes = JSON.stringify(listings.map((listing) => listing.code));
  const rows = listings.flatMap(({ code, images }) =>
    images.map(({ url, caption, isSpoiler, place, logId }) => ({
      code,
      url,
      caption,
      is_spoiler: Number(isSpoiler),
      place,
      log_id: logId,
    })),
  );
  const files = rows.map(({ url }) => ({ url }));

  await tx.run(`UPDATE cache_images SET is_replaced = 1 WHERE code IN ${LIST}`, codes);
  // A dead link is retried, because its HTTP error may have been temporary.
  const retryDeadLinks =
    "ON CONFLICT DO UPDATE SET state = 'pending', problem = NULL WHERE problem = 'dead'";
  await insertRows(tx, 'image_files', files, retryDeadLinks);
  await insertRows(tx, 'cache_images', rows);
  await tx.run(
    `DELETE FROM cache_images WHERE code IN ${LIST} AND is_replaced AND (
       place = 'log' OR NOT ${IS_ON_DISK} OR url IN (
         SELECT url FROM cache_images now WHERE now.code = cache_images.code AND NOT now.is_replaced))`,
    codes,
  );
}

/** Lets go of replaced images wherever the listing's new ones have all arrived. */
export async function dropReplacedImages(tx: Transaction): Promise<void> {
  await tx.run(
    `DELETE FROM cache_images WHERE is_replaced AND (NOT ${IS_ON_DISK} OR NOT EXISTS (
       SELECT 1 FROM cache_images now JOIN image_files USING (url)
       WHERE now.code = cache_images.code AND now.place != 'log' AND state != 'downloaded'))`,
  );
}

type ImageRow = Omit<CacheImage, 'isSpoiler' | 'isReplaced'> &
  Record<'isSpoiler' | 'isReplaced', number>;

export async function readCacheImages(db: Reader, code: string): Promise<CacheImage[]> {
  const rows = await db.all<ImageRow>(
    `SELECT url, caption, place, log_id AS logId, is_spoiler AS isSpoiler, bytes, problem,
       is_replaced AS isReplaced, image_files.id AS fileId, file_name AS fileName
     FROM cache_images JOIN image_files USING (url)
     WHERE code = ? ORDER BY is_replaced, cache_images.id`,
    code,
  );
  return rows.map((row) => ({
    ...row,
    isSpoiler: Boolean(row.isSpoiler),
    isReplaced: Boolean(row.isReplaced),
  }));
}
