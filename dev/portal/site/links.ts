export const CACHE_PAGE_PATH = '/viewcache.php';

/** Stands for the site's host and port in stored HTML, which is written before they are known. */
export const SITE_HOST = '{site-host}';

const SCHEME_OR_HOST = /^([a-z][a-z0-9+.-]*:|\/\/)/i;

export const cacheUrl = (siteUrl: string, code: string) =>
  `${siteUrl}${CACHE_PAGE_PATH}?wp=${code}`;

export const absoluteUrl = (siteUrl: string, url: string) =>
  SCHEME_OR_HOST.test(url) ? url : `${siteUrl}/${url}`;

/** As on the portal, `/path` ends up with two slashes and `//host/path` is left alone. */
export function absoluteLinks(siteUrl: string, html: string): string {
  return html
    .replaceAll(SITE_HOST, () => new URL(siteUrl).host)
    .replace(
      /( (?:src|href)=["'])([^"']*)/g,
      (_, opening: string, url: string) => opening + absoluteUrl(siteUrl, url),
    );
}
