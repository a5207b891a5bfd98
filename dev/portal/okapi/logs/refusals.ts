/** Each rule gives the words of its refusal, or undefined when the log passes. */
import { EVENT_TYPES, SEARCH_TYPES, type Entry } from './entry';
import { MESSAGES } from './messages';
import { parseSiteTime } from '../../siteTime';
import { isFind, type Cache, type Localized } from '../../state/cache';
import { findsToNextRecommendation, type User } from '../../state/user';

type Refusal = Localized | undefined;

const FUTURE_GRACE_MS = 5 * 60_000;

export const isEvent = (cache: Cache) => cache.type === 'Event';

/** The find that carries a recommendation counts towards earning it. */
export const findsLacking = (user: User) => Math.max(0, findsToNextRecommendation(user) - 1);

const lowerAscii = (text: string) => text.replace(/[A-Z]/g, (letter) => letter.toLowerCase());

function dateRefusal({ cache, type, time }: Entry): Refusal {
  if (time > Date.now() + FUTURE_GRACE_MS) return MESSAGES.inFuture;
  if (type === 'Attended' && time < parseSiteTime(cache.hiddenOn)) return MESSAGES.beforeEvent;
}

export function typeRefusal(cache: Cache, type: string): Refusal {
  if (isEvent(cache) && SEARCH_TYPES.includes(type)) return MESSAGES.isEvent;
  if (!isEvent(cache) && EVENT_TYPES.includes(type)) return MESSAGES.isNoEvent;
}

function passwordRefusal({ cache, type, password }: Entry): Refusal {
  if (!cache.password || !isFind(type)) return;
  if (!password) return MESSAGES.noPassword;
  if (lowerAscii(password) !== lowerAscii(cache.password)) return MESSAGES.wrongPassword;
}

function commentRefusal({ type, comment }: Entry): Refusal {
  if (type === 'Comment' && !comment.trim()) return MESSAGES.emptyComment;
}

export function contentRefusal(entry: Entry): Refusal {
  return (
    dateRefusal(entry) ??
    typeRefusal(entry.cache, entry.type) ??
    passwordRefusal(entry) ??
    commentRefusal(entry)
  );
}

export function authorRefusal(cache: Cache, type: string, user: User): Refusal {
  if (type === 'Comment') return;
  if (cache.owner === user.name && !isEvent(cache)) return MESSAGES.ownCache;
  if (user.found.has(cache.code)) return MESSAGES.alreadyFound(isEvent(cache));
}

export function opinionRefusal({ cache, rating, recommended }: Entry, user: User): Refusal {
  if (rating && user.ratings[cache.code]) return MESSAGES.alreadyRated;
  const lacking = findsLacking(user);
  if (recommended && lacking > 0) return MESSAGES.noRecommendations(lacking);
}
