import { offset } from '../geo';
import { descriptionHtml, paragraph, sentence, title } from './prose';
import { paddedPictureUrl } from '../pictures/addresses';
import { Random } from '../random';
import { CACHERS } from '../samples/cachers';
import { DAY_MS, formatSiteTime } from '../siteTime';
import type { GenerateOptions } from './protocol';
import { blankCache, type CacheFields, type LogFields } from '../state/cache';

/** Kraków, so that generated caches stay out of searches around the samples. */
const DEFAULT_CENTER = { lat: 50.0614, lon: 19.9366 };
/** Keeps caches inside the radius in spite of `offset` being approximate. */
const RADIUS_SHARE = 0.98;
const NEWEST_LOG = Date.UTC(2025, 8, 1);

function generateLog(random: Random, weeksAgo: number): LogFields {
  return {
    type: random.chance(0.8) ? 'Found it' : random.pick(["Didn't find it", 'Comment']),
    author: random.pick(CACHERS),
    date: formatSiteTime(NEWEST_LOG - (weeksAgo * 7 + random.between(0, 6)) * DAY_MS),
    comment: paragraph(random, 3),
  };
}

export function generateCaches({
  prefix,
  count,
  center = DEFAULT_CENTER,
  radiusKm = 5,
  seed = 1,
  name,
  descriptionBytes = 1000,
  logs = 3,
  images = 0,
  imageBytes = 30_000,
  spoilers = 0,
}: GenerateOptions): CacheFields[] {
  if (!/^[A-Z]{2}$/.test(prefix)) throw new Error(`"${prefix}" is not two capital letters.`);

  return Array.from({ length: count }, (_, index) => {
    const number = `${index + 1}`.padStart(4, '0');
    const code = prefix + number;
    const random = new Random(`${seed} ${code}`);
    const km = radiusKm * RADIUS_SHARE * Math.sqrt(random.between(0, 1));
    return {
      ...blankCache(code),
      ...offset(center, km, random.between(0, 360)),
      name: `${name ?? title(random)} ${number}`,
      type: random.chance(0.6) ? 'Traditional' : random.pick(['Multi', 'Quiz', 'Virtual', 'Other']),
      size: random.pick(['nano', 'micro', 'small', 'regular', 'large']),
      difficulty: random.whole(2, 10) / 2,
      terrain: random.whole(2, 10) / 2,
      owner: random.pick(CACHERS),
      shortDescription: sentence(random),
      description: descriptionHtml(random, descriptionBytes),
      hint: title(random),
      attributes: [random.pick(['nature', 'historic', 'quick']), random.pick(['pen', 'bike'])],
      recommendations: random.whole(0, 12),
      logs: Array.from({ length: logs }, (_, weeksAgo) => generateLog(random, weeksAgo)),
      images: Array.from({ length: images }, (_, position) => ({
        url: paddedPictureUrl(`${code}-${position + 1}`, imageBytes),
        caption: title(random),
        isSpoiler: position >= images - spoilers,
      })),
    };
  });
}
