import type { Reader } from '../db/database';
import { formatBytes, formatCount, plural } from '../text/format';

/** What a cache lacks for use with no signal. */
export interface Gap {
  waiting: number;
  unreachable: number;
  dead: number;
  tooLarge: number;
  cut: number;
}

export interface Readiness {
  /** By cache code. A cache that is not here is ready. */
  gaps: Record<string, Gap>;
  caches: number;
  /** Images and database together. */
  bytes: number;
}

export async function readReadiness(db: Reader): Promise<Readiness> {
  const [row] = await db.all<Omit<Readiness, 'gaps'> & { gaps: string }>(`
    WITH lacks (code, url, kind) AS (
      SELECT code, url, coalesce(problem, 'waiting')
      FROM image_files JOIN cache_images USING (url)
      WHERE state IN ('pending', 'failed') AND NOT is_replaced
      UNION SELECT code, '', 'cut' FROM caches WHERE is_description_cut
    ), gaps AS (
      SELECT code, json_object('waiting', sum(kind = 'waiting'), 'dead', sum(kind = 'dead'),
        'unreachable', sum(kind = 'unreachable'),
        'tooLarge', sum(kind = 'tooLarge'), 'cut', sum(kind = 'cut')) AS gap
      FROM lacks GROUP BY code
    )
    SELECT (SELECT json_group_object(code, json(gap)) FROM gaps) AS gaps,
      (SELECT count(*) FROM caches) AS caches,
      (SELECT total(bytes) FROM image_files) + (page_count - freelist_count) * page_size AS bytes
    FROM pragma_page_count, pragma_freelist_count, pragma_page_size`);
  return { caches: 0, bytes: 0, ...row, gaps: JSON.parse(row?.gaps ?? '{}') as Readiness['gaps'] };
}

export const READY = 'Ready offline';

export function describeGap(gap: Gap | undefined): string {
  if (!gap) return READY;
  const missingCount = gap.waiting + gap.unreachable;
  return [
    missingCount > 0 && `${plural(missingCount, 'image')} missing`,
    gap.dead > 0 && plural(gap.dead, 'dead image link'),
    gap.tooLarge > 0 && `${plural(gap.tooLarge, 'image')} too large`,
    gap.cut > 0 && 'Description cut short',
  ]
    .filter(Boolean)
    .join(' · ');
}

export function summarize({ gaps, caches, bytes }: Readiness) {
  const all = Object.values(gaps);
  const ready = caches - all.length;
  const having = (kind: keyof Gap, what: string) => {
    const count = all.filter((gap) => gap[kind] > 0).length;
    return count > 0 ? [`${plural(count, 'cache')} with ${what}`] : [];
  };
  return {
    ready,
    headline: `${formatCount(ready)} of ${formatCount(caches)} ready, ${formatBytes(bytes)}`,
    lacks: [
      ...having('waiting', 'images not yet fetched'),
      ...having('unreachable', 'an image whose site did not answer'),
      ...having('dead', 'an image link that is dead at its source'),
      ...having('tooLarge', 'an image too large to save'),
      ...having('cut', 'a description too long to save whole'),
    ],
    canGetImages: all.some((gap) => gap.waiting + gap.unreachable + gap.dead > 0),
  };
}
