/** Tells a picture by its bytes. Hosts send error pages as images, and images as anything. */

interface Format {
  extension: string;
  mediaType: string;
  /** Matches the first bytes, read as Latin-1. */
  start: RegExp;
  isWhole?: (bytes: Uint8Array) => boolean;
}

const latin1 = (bytes: Uint8Array) => String.fromCharCode(...bytes);
const endsLike = (end: RegExp) => (bytes: Uint8Array) => end.test(latin1(bytes.subarray(-1024)));
const viewOf = (bytes: Uint8Array) => new DataView(bytes.buffer, bytes.byteOffset, bytes.length);

/** Skips the header segments, whose thumbnail has an end marker of its own. */
function hasJpegEnd(bytes: Uint8Array): boolean {
  const view = viewOf(bytes);
  let at = 2;
  while (at + 4 <= bytes.length && view.getUint16(at) !== 0xffda) at += 2 + view.getUint16(at + 2);
  for (let end = bytes.length - 2; end > at; end--) if (view.getUint16(end) === 0xffd9) return true;
  return false;
}

const FORMATS: Format[] = [
  { extension: 'jpg', mediaType: 'image/jpeg', start: /^\xff\xd8\xff/, isWhole: hasJpegEnd },
  { extension: 'png', mediaType: 'image/png', start: /^\x89PNG\r\n/, isWhole: endsLike(/IEND/) },
  { extension: 'gif', mediaType: 'image/gif', start: /^GIF8[79]a/, isWhole: endsLike(/\0;\s*$/) },
  {
    extension: 'webp',
    mediaType: 'image/webp',
    start: /^RIFF[^]{4}WEBP/,
    isWhole: (bytes) => viewOf(bytes).getUint32(4, true) + 8 <= bytes.length,
  },
  {
    extension: 'bmp',
    mediaType: 'image/bmp',
    start: /^BM[^]{4}\0{4}/,
    isWhole: (bytes) => viewOf(bytes).getUint32(2, true) <= bytes.length,
  },
  { extension: 'avif', mediaType: 'image/avif', start: /^[^]{4}ftypavi[fs]/ },
  { extension: 'ico', mediaType: 'image/x-icon', start: /^\0\0\x01\0/ },
  {
    extension: 'svg',
    mediaType: 'image/svg+xml',
    start: /^[^<]{0,8}(?:<[?!][^<]*)*<svg[\s>]/,
    isWhole: endsLike(/<\/svg>/),
  },
];

export function formatOf(bytes: Uint8Array): Format | undefined {
  const start = latin1(bytes.subarray(0, 1024));
  return FORMATS.find((format) => format.start.test(start));
}

export function mediaTypeOf(fileName: string): string | undefined {
  return FORMATS.find((format) => fileName.endsWith(`.${format.extension}`))?.mediaType;
}
