import sanitizeHtml, { type Attributes, type Tag, type Transformer } from 'sanitize-html';

import { LIMITS } from '@/contract/limits';

import { findBackgroundImages, inlineImage, webUrl, type InlineImage } from './urls';

const words = (list: string) => list.trim().split(/\s+/);

const TAGS = words(`
  a abbr b big blockquote br caption center cite code col colgroup dd del details div dl dt em
  figcaption figure font h1 h2 h3 h4 h5 h6 hr i img ins kbd li mark ol p pre q s small span strike
  strong sub summary sup table tbody td tfoot th thead tr tt u ul`);

const MEDIA_TAGS = words('audio embed iframe object source video');

const ATTRIBUTES = {
  '*': words('style align title dir bgcolor'),
  a: ['href'],
  font: words('color size'),
  img: words('src alt width height'),
  ol: words('start type'),
  table: ['border'],
  td: words('colspan rowspan'),
  th: words('colspan rowspan'),
};

/** Words, numbers and colours. With no other function and no escapes, a value can load nothing. */
const INERT_VALUE = [/^(?:(?:rgb|hsl)a?\([\d\s.,%/]*\)|[\w\s#%.,'"-])+$/i];

const STYLES = Object.fromEntries(
  words(`
    color background background-color font-family font-size font-style font-weight text-align
    text-decoration vertical-align white-space border border-color border-style border-width`).map(
    (property) => [property, INERT_VALUE],
  ),
);

const EMBEDDED_IMAGE = /^data:image\/[\w+.-]+[;,]/i;
const NOTHING: Tag = { tagName: 'span', attribs: {} };

function link({ href, ...others }: Attributes, site: string): Tag {
  const url = webUrl(href, site);
  return { tagName: 'a', attribs: url ? { href: url, ...others } : others };
}

function withinLimit(html: string): string {
  if (Buffer.byteLength(html) <= LIMITS.listingHtmlBytes) return html;
  const { read } = new TextEncoder().encodeInto(html, new Uint8Array(LIMITS.listingHtmlBytes));
  return html.slice(0, read);
}

/**
 * Returns an owner's HTML with nothing left that can run, and nothing that loads but `images`.
 * `backgroundImages` are removed from the HTML and listed separately, because they can hold a puzzle.
 */
export function safeDescription(source: string, site: string) {
  const images: InlineImage[] = [];
  const backgroundImages: InlineImage[] = [];

  function createImageTag(attributes: Attributes): Tag {
    const { src = '', ...others } = attributes;
    const image = inlineImage(attributes, site);
    if (image) images.push(image);
    const safeSource = image?.url ?? (EMBEDDED_IMAGE.test(src.trim()) ? src.trim() : '');
    return { tagName: 'img', attribs: { src: safeSource, ...others } };
  }

  const transformMedia: Transformer = (_, attributes) => {
    const url = webUrl(attributes.src ?? attributes.data, site);
    if (!url) return NOTHING;
    if (attributes.type?.startsWith('image/')) return createImageTag({ ...attributes, src: url });
    // Other media cannot be saved for offline use, so the tag becomes a link to its source.
    return { tagName: 'a', attribs: { href: url }, text: 'Embedded media (online)' };
  };

  const kept = withinLimit(source);
  const html = sanitizeHtml(kept, {
    allowedTags: TAGS,
    allowedAttributes: ATTRIBUTES,
    allowedStyles: { '*': STYLES },
    allowedSchemesByTag: { img: ['http', 'https', 'data'] },
    nonTextTags: words('script style textarea option title xmp'),
    exclusiveFilter: ({ tag, attribs }) => tag === 'img' && !attribs.src,
    onOpenTag: (_, attributes) => {
      for (const image of findBackgroundImages(attributes, site)) backgroundImages.push(image);
    },
    transformTags: {
      a: (_, attributes) => link(attributes, site),
      img: (_, attributes) => createImageTag(attributes),
      ...Object.fromEntries(MEDIA_TAGS.map((tagName) => [tagName, transformMedia])),
    },
  });
  return { html, images, backgroundImages, isCut: kept.length < source.length };
}

/** Text and links alone. */
export function safeNote(source: string, site: string): string {
  return sanitizeHtml(source, {
    allowedTags: ['a', 'br'],
    allowedAttributes: { a: ['href'] },
    transformTags: { a: (_, attributes) => link(attributes, site) },
  });
}
