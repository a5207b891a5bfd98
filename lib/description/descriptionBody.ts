import { escapeHtml } from '@/contract/html';

import type { CacheImage } from '../images/image';
import { mediaTypeOf } from '../images/imageFormat';
import type { FileStore } from '../services';

/** A web view takes its page as one string. Pictures beyond this much open in the viewer. */
const MOST_EMBEDDED_BYTES = 12_000_000;

const IMAGE_LINK = '#image-';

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

/** Safe HTML with each remote picture swapped for its saved copy, or for words that can be tapped. */
export function descriptionBody(
  html: string,
  images: CacheImage[],
  embedded: Record<number, string>,
  missingText: (image: CacheImage) => string,
): string {
  const bySource = new Map(images.map((image) => [sourceOf(image), image]));
  let openLink = '';

  return html.replace(
    /<a(?: [^>]*)?>|<\/a>|(<img src="[^"]*")([^>]*>)/g,
    (tag, source?: string, rest?: string) => {
      if (!source) {
        openLink = tag.startsWith('<a href') ? tag : '';
        return tag;
      }
      const image = bySource.get(source);
      if (!image) return source.startsWith('<img src="data:') ? tag : '';

      const href = `${IMAGE_LINK}${image.fileId}`;
      const data = embedded[image.fileId];
      if (data) {
        const picture = `<img src="${data}"${rest}`;
        return openLink ? picture : `<a href="${href}" aria-label="Open image">${picture}</a>`;
      }
      const savedText = image.isSpoiler ? 'Spoiler. Tap to show' : 'Large image. Tap to open';
      const text = escapeHtml(image.fileName ? savedText : missingText(image));
      const placeholder = `<a class="placeholder" href="${href}">${text}</a>`;
      // Links cannot nest, so the owner's link is closed around the placeholder.
      return openLink ? `link</a>${placeholder}${openLink}` : placeholder;
    },
  );
}
