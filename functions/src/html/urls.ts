export interface InlineImage {
  url: string;
  caption: string;
}

/** The absolute form of an http or https address, or null for anything else. */
export function webUrl(address: string | undefined, site: string): string | null {
  if (!address?.trim()) return null;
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
