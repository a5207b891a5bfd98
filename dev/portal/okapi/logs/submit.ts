import { randomUUID } from 'node:crypto';

import { formatSiteDay } from '../../siteTime';
import { isFind, newestFirst, type Localized } from '../../state/cache';
import type { User } from '../../state/user';
import type { UserCall } from '../call';
import { translate } from '../language';
import { readEntry, type Entry } from './entry';
import { MESSAGES } from './messages';
import { authorRefusal, contentRefusal, opinionRefusal } from './refusals';

type Outcome = { id: string } | { refusal: Localized };

function store(entry: Entry, user: User): string {
  const { cache, type, time, comment, html, rating, recommended } = entry;
  const common = { id: randomUUID(), type, recommended };
  const log = { ...common, author: user.name, time, comment: html, images: [] };
  cache.logs = newestFirst([log, ...cache.logs]);
  const date = formatSiteDay(time);
  user.submitted.push({ ...common, cacheCode: cache.code, date, comment, rating });
  if (isFind(type)) {
    user.found.add(cache.code);
    user.findCount += 1;
  }
  if (rating) user.ratings[cache.code] = rating;
  if (recommended) {
    user.recommendationsGiven += 1;
    cache.recommendations += 1;
  }
  return log.id;
}

function earlierCopy({ cache, type, time, html }: Entry, { name }: User) {
  return cache.logs.find(
    (log) => log.author === name && log.type === type && log.time === time && log.comment === html,
  );
}

/** The order matters: a retry needs its password again, but is not refused as a second find. */
function publish(entry: Entry, user: User): Outcome {
  const flaw = contentRefusal(entry);
  if (flaw) return { refusal: flaw };

  const copy = earlierCopy(entry, user);
  if (copy && entry.onDuplicate === 'silent_success') return { id: copy.id };
  if (copy && entry.onDuplicate === 'user_error') return { refusal: MESSAGES.duplicate };

  const refusal = authorRefusal(entry.cache, entry.type, user) ?? opinionRefusal(entry, user);
  return refusal ? { refusal } : { id: store(entry, user) };
}

export function submit(call: UserCall) {
  const say = (message: Localized) => translate(message, call.params.languages());
  const entry = readEntry(call);
  const outcome = publish(entry, call.user);
  if ('refusal' in outcome) {
    return { success: false, message: say(outcome.refusal), log_uuid: null, log_uuids: [] };
  }
  const remarks = entry.isRecommendationIgnored ? [MESSAGES.recommendationIgnored] : [];
  const message = [MESSAGES.posted, ...remarks].map(say).join(' ');
  return { success: true, message, log_uuid: outcome.id, log_uuids: [outcome.id] };
}
