import { decodeHTMLStrict } from 'entities';

import type { CacheStatus, Listing, ListingImage, Point } from '@/contract/listing';

import type { Geocache } from './geocache';
import { plainText } from '../html/plainText';
import { safeDescription, safeNote } from '../html/safeHtml';
import { webUrl, type InlineImage } from '../html/urls';

const SOLVED_WAYPOINT = 'user-coords';

function statusOf(name: string): CacheStatus {
  if (name === 'Available') return 'available';
  return name === 'Archived' ? 'archived' : 'disabled';
}

const unlessHidden = (point: Point) => (point.lat === 0 && point.lon === 0 ? null : point);

export function toListing(cache: Geocache, site: string, isSignedIn: boolean): Listing {
  const description = safeDescription(cache.description, site);
  const logs = cache.latest_logs.map((log) => ({ ...log, body: plainText(log.comment, site) }));

  const attached = (images: Geocache['images']) =>
    images.flatMap(({ url: source, caption, is_spoiler: isSpoiler }) => {
      const url = webUrl(source, site);
      return url ? [{ url, caption, isSpoiler }] : [];
    });
  // A spoiler stays one wherever else its picture is used.
  const spoilers = new Set(
    attached([...cache.images, ...logs.flatMap((log) => log.images)])
      .filter((image) => image.isSpoiler)
      .map((image) => image.url),
  );
  const placed = (images: InlineImage[], place: ListingImage['place'], logId: string | null) => {
    const byUrl = new Map<string, ListingImage>();
    for (const { url, caption } of images) {
      if (byUrl.has(url)) continue;
      byUrl.set(url, { url, caption, isSpoiler: spoilers.has(url), place, logId });
    }
    return [...byUrl.values()];
  };
  const solved = cache.alt_wpts.find((waypoint) => waypoint.type === SOLVED_WAYPOINT);

  return {
    code: cache.code,
    name: cache.name,
    ...cache.location,
    type: cache.type,
    status: statusOf(cache.status),
    size: cache.size2 || null,
    difficulty: cache.difficulty ?? null,
    terrain: cache.terrain ?? null,
    ownerName: cache.owner?.username || null,
    url: webUrl(cache.url, site),
    shortDescription: cache.short_description || null,
    descriptionHtml: description.html,
    isDescriptionCut: description.isCut,
    attributionHtml: safeNote(cache.attribution_note, site),
    hint: cache.hint2 || null,
    attributes: cache.attrnames.filter(Boolean),
    lastFoundAt: cache.last_found ?? null,
    recommendations: cache.recommendations ?? null,
    requiresPassword: cache.req_passwd,
    waypoints: cache.alt_wpts
      .filter((waypoint) => waypoint.type !== SOLVED_WAYPOINT)
      .map((waypoint) => ({
        type: waypoint.type,
        label: waypoint.type_name,
        description: waypoint.description,
        point: unlessHidden(waypoint.location),
      })),
    images: [
      ...placed([...attached(cache.images), ...description.backgroundImages], 'gallery', null),
      ...placed(description.images, 'description', null),
      ...logs.flatMap((log) =>
        placed([...attached(log.images), ...log.body.images], 'log', log.uuid),
      ),
    ],
    logs: logs.map((log) => ({
      id: log.uuid,
      type: log.type,
      authorName: log.user.username,
      date: log.date,
      text: log.body.text,
    })),
    personal: isSignedIn
      ? {
          notes: decodeHTMLStrict(cache.my_notes) || null,
          solved: solved ? unlessHidden(solved.location) : null,
          isFound: cache.is_found,
          isWatched: cache.is_watched,
        }
      : null,
  };
}
