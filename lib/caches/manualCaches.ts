import type { Point } from '@/contract/listing';
import { MANUAL_CODE_PREFIX } from '@/contract/rules';

import { PARKING_TYPE } from './cache';
import { upsertRows, type Database, type Transaction } from '../db/database';

export const MANUAL_TYPES = [PARKING_TYPE, 'Traditional', 'Multi', 'Quiz', 'Virtual', 'Other'];

export interface ManualCache extends Point {
  name: string;
  type: string;
  description: string;
}

async function newCode(tx: Transaction): Promise<string> {
  const { lastInsertRowId } = await tx.run('INSERT INTO manual_numbers DEFAULT VALUES');
  await tx.run('DELETE FROM manual_numbers');
  return MANUAL_CODE_PREFIX + String(lastInsertRowId).padStart(4, '0');
}

/** Gives the cache's code, which is a new one unless `existingCode` is passed. */
export function saveManualCache(db: Database, cache: ManualCache, existingCode?: string) {
  return db.write(['caches'], async (tx) => {
    const code = existingCode ?? (await newCode(tx));
    const { name, type, lat, lon, description } = cache;
    const times = { downloaded_at: Date.now(), updated_at: Date.now() };
    const summary = { code, source: 'manual', name, type, lat, lon, ...times };
    await upsertRows(tx, 'caches', [summary], ['code', 'downloaded_at']);
    await upsertRows(tx, 'cache_details', [{ code, description }], ['code']);
    return code;
  });
}
