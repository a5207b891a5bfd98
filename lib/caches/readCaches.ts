import type { CacheStatus, PortalLog, Waypoint } from '@/contract/listing';

import type { CacheSummary, SavedCache } from './cache';
import type { Reader } from '../db/database';

const FOUND_CODES = `
  SELECT code FROM own_marks WHERE is_found UNION SELECT code FROM portal_marks WHERE is_found`;

type SummaryRow = [string, string, string, CacheStatus, number, number];

/** All rows come back as one JSON text, which crosses from SQLite far faster than row by row. */
export async function readSummaries(db: Reader): Promise<CacheSummary[]> {
  const [result] = await db.all<{ caches: string; found: string }>(`
    SELECT json_group_array(json_array(code, name, type, status, lat, lon)) AS caches,
      (SELECT json_group_array(code) FROM (${FOUND_CODES})) AS found
    FROM caches`);
  if (!result) return [];
  const found = new Set(JSON.parse(result.found) as string[]);
  return (JSON.parse(result.caches) as SummaryRow[]).map(
    ([code, name, type, status, lat, lon]) => ({
      code,
      name,
      type,
      status,
      lat,
      lon,
      isFound: found.has(code),
    }),
  );
}

type Flag = 'isDescriptionCut' | 'requiresPassword' | 'isFound' | 'isFoundOnPortal' | 'isWatched';
type CacheRow = Omit<SavedCache, Flag | 'attributes' | 'waypoints' | 'solved' | 'logs'> &
  Record<Flag | 'solvedLat' | 'solvedLon', number | null> &
  Record<'attributes' | 'waypoints', string>;

export async function readCache(db: Reader, code: string): Promise<SavedCache | null> {
  const [[row], logs] = await Promise.all([
    db.all<CacheRow>(
      `SELECT code, name, type, status, lat, lon, size, difficulty, terrain, url, hint, description,
         recommendations, owner_name AS ownerName, last_found_at AS lastFoundAt,
         short_description AS shortDescription, attribution_html AS attributionHtml,
         attributes_json AS attributes, waypoints_json AS waypoints, updated_at AS updatedAt,
         is_description_cut AS isDescriptionCut, requires_password AS requiresPassword,
         portal.is_found OR own.is_found AS isFound, portal.is_found AS isFoundOnPortal,
         is_watched AS isWatched, notes AS portalNotes,
         solved_lat AS solvedLat, solved_lon AS solvedLon
       FROM caches JOIN cache_details USING (code)
         LEFT JOIN portal_marks portal USING (code) LEFT JOIN own_marks own USING (code)
       WHERE code = ?`,
      code,
    ),
    db.all<PortalLog>(
      `SELECT id, type, author_name AS authorName, date, text
       FROM portal_logs WHERE code = ? ORDER BY position`,
      code,
    ),
  ]);
  if (!row) return null;
  const { solvedLat: lat, solvedLon: lon, ...fields } = row;
  return {
    ...fields,
    isDescriptionCut: Boolean(row.isDescriptionCut),
    requiresPassword: Boolean(row.requiresPassword),
    isFound: Boolean(row.isFound),
    isFoundOnPortal: Boolean(row.isFoundOnPortal),
    isWatched: Boolean(row.isWatched),
    attributes: JSON.parse(row.attributes) as string[],
    waypoints: JSON.parse(row.waypoints) as Waypoint[],
    solved: lat === null || lon === null ? null : { lat, lon },
    logs,
  };
}
