import { readPrivateNote } from './marks';
import { readCache, readSummaries } from './readCaches';
import { useStored } from '../db/useStored';

export const useCacheSummaries = () =>
  useStored({ key: ['summaries'], topics: ['caches'], read: readSummaries });

/** Null when no such cache is saved. */
export const useCache = (code: string) =>
  useStored({ key: ['cache', code], topics: ['caches'], read: (db) => readCache(db, code) });

export const usePrivateNote = (code: string) =>
  useStored({ key: ['note', code], topics: ['notes'], read: (db) => readPrivateNote(db, code) });
