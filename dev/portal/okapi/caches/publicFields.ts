import { locationText } from '../../geo';
import { seededUuid } from '../../random';
import { absoluteLinks, absoluteUrl, cacheUrl } from '../../site/links';
import { formatSiteTime, parseSiteTime } from '../../siteTime';
import { ATTRIBUTES } from '../../state/attributes';
import { isFind, type Cache, type Log, type Picture } from '../../state/cache';
import { textToHtml } from '../../text';
import type { Call } from '../call';
import { badRequest } from '../errors';
import { selectFields, type FieldReaders } from '../fields';
import { translate } from '../language';
import { profile } from '../users';
import { attributionNote, fullDescription } from './description';
import { describeWaypoints } from './waypoints';

function describePicture(siteUrl: string, { url, caption = '', isSpoiler = false }: Picture) {
  const uuid = seededUuid(url);
  return {
    uuid,
    url: absoluteUrl(siteUrl, url),
    thumb_url: `${siteUrl}/thumbs.php?uuid=${uuid}`,
    caption,
    is_spoiler: isSpoiler,
  };
}

const logFields = (siteUrl: string): FieldReaders<Log> => ({
  uuid: (log) => log.id,
  date: (log) => formatSiteTime(log.time),
  user: (log) => profile(siteUrl, log.author),
  type: (log) => log.type,
  comment: (log) => absoluteLinks(siteUrl, log.comment),
  was_recommended: (log) => log.recommended,
  images: (log) => log.images.map((picture) => describePicture(siteUrl, picture)),
});

function latestLogsReader({ site, params, user }: Call) {
  const count = params.raw('lpc') === 'all' ? Infinity : params.count('lpc', 10);
  const names = params.list('log_fields', 'uuid|date|user|type|comment');
  const describe = selectFields(logFields(site.url), names);
  const isOwnOnly = params.flag('user_logs_only');
  if (isOwnOnly && !user)
    throw badRequest("Level 3 Authentication is required for 'user_logs_only'.");
  const isWanted = (log: Log) => !isOwnOnly || log.author === user?.name;
  return ({ logs }: Cache) => logs.filter(isWanted).slice(0, count).map(describe);
}

function lastFound({ logs }: Cache): string | null {
  const find = logs.find((log) => isFind(log.type));
  return find ? formatSiteTime(find.time) : null;
}

const dateHidden = (cache: Cache) => formatSiteTime(parseSiteTime(cache.hiddenOn));

export function publicFields(call: Call): FieldReaders<Cache> {
  const { site, params, user } = call;
  const languages = params.languages();
  const audience = { siteUrl: site.url, languages };
  const isAttributed = params.choice('attribution_append', ['full', 'static', 'none']) !== 'none';

  return {
    code: (cache) => cache.code,
    name: (cache) => cache.name,
    location: locationText,
    type: (cache) => cache.type,
    status: (cache) => cache.status,
    url: (cache) => cacheUrl(site.url, cache.code),
    owner: (cache) => profile(site.url, cache.owner),
    size2: (cache) => cache.size,
    difficulty: (cache) => cache.difficulty,
    terrain: (cache) => cache.terrain,
    recommendations: (cache) => cache.recommendations,
    req_passwd: (cache) => Boolean(cache.password),
    short_description: (cache) => translate(cache.shortDescription, languages),
    description: (cache) => fullDescription(cache, audience, isAttributed),
    attribution_note: (cache) => attributionNote(cache, audience),
    hint: (cache) => textToHtml(translate(cache.hint, languages)),
    hint2: (cache) => translate(cache.hint, languages),
    images: (cache) =>
      cache.images.map((picture, index) => ({
        ...describePicture(site.url, picture),
        unique_caption: `${index + 1}`,
      })),
    attr_acodes: (cache) => cache.attributes.map((name) => ATTRIBUTES[name].code),
    attrnames: (cache) =>
      cache.attributes.map((name) => translate(ATTRIBUTES[name].label, languages)),
    latest_logs: latestLogsReader(call),
    alt_wpts: (cache) => describeWaypoints(cache, languages, user?.solved[cache.code]),
    last_found: lastFound,
    date_hidden: dateHidden,
    last_modified: dateHidden,
  };
}
