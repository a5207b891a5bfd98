import { escapeHtml } from '../../../contract/html';
import type { Incoming, Reply } from '../http';
import { cacheUrl } from './links';
import { page } from './page';
import { translate } from '../okapi/language';
import { SAMPLE_CODES } from '../samples/guide';
import type { Site } from '../state/site';

export function cachePage(site: Site, { params }: Incoming): Reply {
  const cache = site.caches.get(params.get('wp') ?? '');
  if (!cache) return page('No such cache', '<p>Check the code and try again.</p>', 404);
  const lines = [
    `${cache.code} · ${cache.type} · ${cache.status}`,
    `Hidden by ${cache.owner} at ${cache.lat.toFixed(5)}, ${cache.lon.toFixed(5)}`,
    translate(cache.shortDescription, []),
  ];
  return page(cache.name, lines.map((line) => `<p>${escapeHtml(line)}</p>`).join(''));
}

/** Every attribution note links here. */
export function homePage(site: Site): Reply {
  const items = SAMPLE_CODES.map(
    ({ code, about }) =>
      `<li><a href="${cacheUrl(site.url, code)}">${code}</a>: ${escapeHtml(about)}</li>`,
  );
  return page('Caches worth trying', `<ul>${items.join('')}</ul>`);
}
