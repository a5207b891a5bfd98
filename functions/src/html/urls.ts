export interface InlineImage {
  url: string;
  caption: string;
}

/** Returns `address` as an absolute http or https URL, or null for a fragment or another scheme. */
export function webUrl(address: string | undefined, site: string): string | null {
  if (!address?.trim() || address.startsWith('#')) return null;
  try {
    const url = new URL(address, site);
    return url.protocol === 'http:' || url.protocol === 'https:' ? url.href : null;
  } catch {
    return null;
  }
}

export function inlineImage(attributes: Record<string, string>, site: string): InlineImage | null {
  const firstSrcsetUrl = attributes.srcset?.trim().split(/,?\s/)[0];
  const url = webUrl(attributes.src || firstSrcsetUrl, site);
  return url ? { url, caption: (attributes.alt || attributes.title || '').trim() } : null;
}

/** Matches a CSS `url()`. The groups hold a double-quoted, single-quoted or unquoted address. */
const CSS_URL = /url\(\s*(?:"([^"]*)"|'([^']*)'|([^\s"'()]+))\s*\)/gi;

/** Returns the images that an element loads through its `style` or `background` attribute. */
export function findBackgroundImages(
  { style = '', background }: Record<string, string>,
  site: string,
): InlineImage[] {
  const styleSources = [...style.matchAll(CSS_URL)].map(
    (match) => match[1] ?? match[2] ?? match[3],
  );
  return [background, ...styleSources].flatMap((source) => {
    const url = webUrl(source, site);
    return url ? [{ url, caption: 'Background image' }] : [];
  });
}
