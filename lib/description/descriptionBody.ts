import { escapeHtml } from '@/contract/html';

import type { CacheImage } from '../images/image';
import { mediaTypeOf } from '../images/imageFormat';
import type { FileStore } from '../services';

/** A web view takes its page as one string. Pictures beyond this much open in the viewer. */
const MOST_EMBEDDED_BYTES = 12_000_000;

const IMAGE_LINK = '#image-';
const LINK_OR_IMAGE_TAG = /<a(?: [^>]*)?>|<\/a>|(<img src="[^"]*")([^>]*>)/g;

/** The file id that a tapped link stands for, if it stands for an image. */
export function linkedImageId(href: string): number | undefined {
  return href.startsWith(IMAGE_LINK) ? Number(href.slice(IMAGE_LINK.length)) : undefined;
}

const sourceOf = (image: CacheImage) => `<img src="${escapeHtml(image.url)}"`;

/** The saved pictures as `data:` addresses, by file id. Spoilers are left for the viewer. */
export async function embedImages(files: FileStore, html: string, images: CacheImage[]) {
  const embedded: Record<number, string> = {};
  let room = MOST_EMBEDDED_BYTES;
  for (const image of images) {
    const { fileId, fileName, isSpoiler } = image;
    const bytes = image.bytes * (html.split(sourceOf(image)).length - 1);
    if (!fileName || isSpoiler || bytes > room) continue;
    room -= bytes;
    // A file that has gone is about to be noticed by the check that runs when a cache is opened.
    const data = await files.base64(fileName).catch(() => undefined);
    if (data) embedded[fileId] = `data:${mediaTypeOf(fileName)};base64,${data}`;
  }
  return embedded;
}

/** Replaces each remote `<img>` in `html` with a viewer link: the saved copy or a placeholder. */
export function renderDescriptionBody(
  html: string,
  images: CacheImage[],
  dataUrls: Record<number, string>,
  getMissingText: (image: CacheImage) => string,
): string {
  const imagesBySource = new Map(images.map((image) => [sourceOf(image), image]));

  function renderImageLink(image: CacheImage, tagEnd: string): string {
    const href = `${IMAGE_LINK}${image.fileId}`;
    const dataUrl = dataUrls[image.fileId];
    if (dataUrl)
      return `<a href="${href}" aria-label="Open image"><img src="${dataUrl}"${tagEnd}</a>`;
    const savedText = image.isSpoiler ? 'Spoiler. Tap to show' : 'Large image. Tap to open';
    const text = image.fileName ? savedText : getMissingText(image);
    return `<a class="placeholder" href="${href}">${escapeHtml(text)}</a>`;
  }

  let enclosingLinkTag = '';
  return html.replace(LINK_OR_IMAGE_TAG, (tag, source: string | undefined, tagEnd: string) => {
    if (!source) {
      enclosingLinkTag = tag.startsWith('<a href') ? tag : '';
      return tag;
    }
    const image = imagesBySource.get(source);
    if (!image) return source.startsWith('<img src="data:') ? tag : '';
    const imageLink = renderImageLink(image, tagEnd);
    // Links cannot nest, so the owner's link is closed before the image and reopened after it.
    return enclosingLinkTag ? `</a>${imageLink} ${enclosingLinkTag}Open link ` : imageLink;
  });
}
