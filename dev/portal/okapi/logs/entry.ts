import { parseSiteTime } from '../../siteTime';
import { isFind, type Cache } from '../../state/cache';
import { markLineBreaks, textToHtml } from '../../text';
import type { Call } from '../call';
import { badRequest, invalidParameter } from '../errors';
import type { Params } from '../params';

export const SEARCH_TYPES = ['Found it', "Didn't find it"];
export const EVENT_TYPES = ['Will attend', 'Attended'];
export const LOG_TYPES = [...SEARCH_TYPES, 'Comment', ...EVENT_TYPES];

/** A log that is well formed, and may yet be refused. */
export type Entry = ReturnType<typeof readEntry>;

export function requestedCache({ site, params }: Call): Cache {
  const code = params.required('cache_code');
  const cache = site.caches.get(code);
  if (cache) return cache;
  const isMiscased = site.caches.has(code.toUpperCase());
  const problem = isMiscased ? 'is not accessible via OKAPI' : 'does not exist';
  throw invalidParameter('cache_code', `This cache ${problem}.`);
}

function readType(params: Params): string {
  const type = params.required('logtype');
  if (LOG_TYPES.includes(type)) return type;
  throw invalidParameter('logtype', `'${type}' in not a valid logtype code.`);
}

function readRating(params: Params): number | null {
  const rating = params.raw('rating');
  if (rating === undefined) return null;
  if (/^[1-5]$/.test(rating)) return Number(rating);
  throw invalidParameter('rating', 'If present, it must be an integer in the 1..5 scale.');
}

function readTime(params: Params): number {
  const when = params.optional('when') ?? new Date().toISOString();
  const time = parseSiteTime(when);
  if (time > 0) return time;
  throw invalidParameter('when', `'${when}' is not in a valid format or is not a valid date.`);
}

function commentHtml(comment: string, params: Params): string {
  const format = params.choice('comment_format', ['auto', 'html', 'plaintext']);
  if (format === 'plaintext') return textToHtml(comment).replace(/ (?= )/g, '&nbsp;');
  const html = comment
    .replaceAll('\r\n', '\n')
    .replace(/&(?!#?\w+;)/g, '&amp;')
    .replace(/<(?![a-z/])/gi, '&lt;');
  return format === 'auto' ? markLineBreaks(html) : html;
}

export function readEntry(call: Call) {
  const { params } = call;
  const type = readType(params);
  const rating = readRating(params);
  if (rating && !isFind(type)) {
    throw badRequest("Rating is allowed only for 'Found it' and 'Attended' logtypes.");
  }
  const recommend = params.flag('recommend');
  if (recommend && !isFind(type)) {
    throw badRequest("Recommending is allowed only for 'Found it' and 'Attended' logs.");
  }
  const comment = params.optional('comment') ?? '';
  return {
    type,
    rating,
    recommended: recommend && type === 'Found it',
    isRecommendationIgnored: recommend && type === 'Attended',
    comment,
    html: commentHtml(comment, params),
    onDuplicate: params.choice('on_duplicate', ['silent_success', 'user_error', 'continue']),
    password: params.optional('password'),
    cache: requestedCache(call),
    time: readTime(params),
  };
}
