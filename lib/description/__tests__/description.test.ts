import { PALETTES } from '@/lib/theme/tokens';
import { image } from '@/test/support/listings';

import { embedImages, linkedImageId, renderDescriptionBody } from '../descriptionBody';
import { descriptionPage } from '../descriptionPage';

const files = { base64: async () => 'QUJD' };
const saved = (fileId, url, traits) =>
  image(url, { fileId, fileName: `${fileId}.png`, bytes: 3, ...traits });

async function bodyOf(html, images) {
  return renderDescriptionBody(
    html,
    images,
    await embedImages(files, html, images),
    () => 'Not <here>',
  );
}

const IMAGE_TAG = '<img src="https://a.example/a.jpg?x=1&amp;y=$2" alt="plan" />';
const SAVED_IMAGE = saved(7, 'https://a.example/a.jpg?x=1&y=$2');
const VIEWER_LINK =
  '<a href="#image-7" aria-label="Open image"><img src="data:image/png;base64,QUJD" alt="plan" /></a>';

test('a saved image is embedded as a link to the viewer', async () => {
  expect(await bodyOf(IMAGE_TAG, [SAVED_IMAGE])).toBe(VIEWER_LINK);
});

test('a linked image opens the viewer, and the original link follows it', async () => {
  const body = await bodyOf(`<a href="https://b.example/">${IMAGE_TAG}</a>`, [SAVED_IMAGE]);
  expect(body).toContain(`</a>${VIEWER_LINK} <a href="https://b.example/">Open link </a>`);
});

test.each([
  ['#image-7', 7],
  ['https://b.example/#image-7', undefined],
])('linkedImageId(%j) returns %s', (href, expected) => {
  expect(linkedImageId(href)).toBe(expected);
});

test.each([
  [{ fileName: null }, 'Not &lt;here&gt;'],
  [{ isSpoiler: true }, 'Spoiler. Tap to show'],
  [{ bytes: 20_000_000 }, 'Large image. Tap to open'],
])('an image with %j becomes words to tap', async (traits, words) => {
  const body = await bodyOf('<img src="https://a.example/a" />', [
    saved(1, 'https://a.example/a', traits),
  ]);
  expect(body).toBe(`<a class="placeholder" href="#image-1">${words}</a>`);
});

test('no remote address is left, even of an image that the cache does not list', async () => {
  const inline = '<img src="data:image/gif;base64,R0lG" />';
  expect(await bodyOf(`<img src="https://a.example/a" />${inline}`, [])).toBe(inline);
});

test.each([
  ['<p>color: red</p>', 'dark'],
  ['<p style="text-align:center">a</p>', 'dark'],
  ['<p style="font-weight:bold;color:#000">a</p>', 'light'],
  ['<p style="background:#fff">a</p>', 'light'],
  ['<font color="navy">a</font>', 'light'],
  ['<td bgcolor="#eee">a</td>', 'light'],
])('in dark mode, %s is set in the %s palette', (body, palette) => {
  expect(descriptionPage(body, PALETTES.dark, 1)).toContain(
    `anywhere; color: ${PALETTES[palette].ink}`,
  );
});
