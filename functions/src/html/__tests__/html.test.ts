import fc from 'fast-check';
import { Parser } from 'htmlparser2';

import { escapeHtml } from '@/contract/html';

import { plainText } from '../plainText';
import { safeDescription, safeNote } from '../safeHtml';

const SITE = 'https://portal.example/';
const clean = (html) => safeDescription(html, SITE).html;

test('field report: pictures with &amp; or with no scheme are found, under the address in the HTML', () => {
  const { html, images } = safeDescription(
    '<img alt=" plan " src="a.jpg?x=1&amp;y=2"><IMG SRC="//host.example/b ż.png">',
    SITE,
  );
  expect(images).toEqual([
    { url: 'https://portal.example/a.jpg?x=1&y=2', caption: 'plan' },
    { url: 'https://host.example/b%20%C5%BC.png', caption: '' },
  ]);
  for (const { url } of images) expect(html).toContain(`<img src="${escapeHtml(url)}"`);
});

test.each([
  ['<p onclick="x()">a<script>x()</script><style>@import "x"</style></p>', '<p>a</p>'],
  ['<a href="javascript:x()">a</a><img src="javascript:x()"><img>', '<a>a</a>'],
  [
    '<a title="t" href="/viewcache.php?wp=OP1">a</a>',
    '<a href="https://portal.example/viewcache.php?wp=OP1" title="t">a</a>',
  ],
  [
    '<p style="color: rgb(1, 2, 3); background: url(x); position: fixed">a</p>',
    '<p style="color:rgb(1, 2, 3)">a</p>',
  ],
  ['<p style="background: \\75rl(x)">a</p>', '<p>a</p>'],
  ['<meta http-equiv="refresh" content="0;url=x"><base href="x"><link href="x">a', 'a'],
  [
    '<iframe src="//video.example/1"></iframe>a',
    '<a href="https://video.example/1">Embedded media (online)</a>a',
  ],
  [
    '<audio controls><source src="a.mp3"></audio>b',
    '<span><a href="https://portal.example/a.mp3">Embedded media (online)</a></span>b',
  ],
  ['<img srcset="a.png 1x, b.png 2x">', '<img src="https://portal.example/a.png" />'],
  [
    '<img src=" data:image/png;charset=utf-8;base64,QUJD">',
    '<img src="data:image/png;charset=utf-8;base64,QUJD" />',
  ],
  [
    '<img src="data:image/gif;base64,R0lG"><img src="data:text/html,x">',
    '<img src="data:image/gif;base64,R0lG" />',
  ],
])('%s is cleaned', (html, expected) => expect(clean(html)).toBe(expected));

test.each([
  '<p style="background-image: url(a.png)">',
  '<p style="background-image:url(&quot;a.png&quot;);">',
  `<p style="color: red; BACKGROUND: #fff URL( 'a.png' ) no-repeat">`,
  '<ul style="list-style-image: url(//portal.example/a.png)">',
  '<table background="a.png">',
])('the background image of %s is listed', (html) => {
  expect(safeDescription(html, SITE).backgroundImages).toEqual([
    { url: 'https://portal.example/a.png', caption: 'Background image' },
  ]);
});

test.each([
  ['url(a.png), url(b.png)', ['a.png', 'b.png']],
  ["url('mapa (1).png')", ['mapa%20(1).png']],
  ['url(a.png?x=1&amp;y=2)', ['a.png?x=1&y=2']],
  ["url(), url(''), url(#gradient), url('javascript:x()'), url(file:///a.png)", []],
])('the CSS value %s lists %j', (value, expectedPaths) => {
  const { backgroundImages } = safeDescription(`<p style="background: ${value}">`, SITE);
  expect(backgroundImages.map(({ url }) => url)).toEqual(expectedPaths.map((path) => SITE + path));
});

test('the background image of a log is listed', () => {
  const { images } = plainText('<p style="background: url(a.png)">a</p>', SITE);
  expect(images).toEqual([{ url: 'https://portal.example/a.png', caption: 'Background image' }]);
});

test.each([
  '<embed src="a.php" type="image/svg+xml" width="210" />',
  '<object data="a.php" type="image/svg+xml" width="210"><param name="x" value="y" /></object>',
])('%s becomes a listed image', (source) => {
  expect(safeDescription(source, SITE)).toMatchObject({
    html: '<img src="https://portal.example/a.php" width="210" />',
    images: [{ url: 'https://portal.example/a.php' }],
  });
});

test('the fallback text of an image object with no source is kept', () => {
  expect(clean('<object type="image/svg+xml">A = 7</object>')).toContain('A = 7');
});

test('no soup of tags leaves anything that can run, or load what is not a listed image', () => {
  const piece = fc.constantFrom(
    ...'< > </ " \' = <!-- --> <![CDATA[ &lt; &#x3c; / x'.split(' '),
    ...'img a p svg math script style iframe table noscript textarea video embed object'
      .split(' ')
      .flatMap((tag) => [`<${tag} `, `<${tag}>`, `</${tag}>`]),
    ...[
      ' src=//h.example/a',
      ' srcset=//h.example/b',
      ' href=javascript:x',
      ' onerror=x',
      ' background=x',
      ' type=image/svg+xml',
      ' data=//h.example/c',
      ' style="background:url(x)"',
    ],
  );
  fc.assert(
    fc.property(fc.string({ unit: piece, maxLength: 25, size: 'max' }), (soup) => {
      const { html, images } = safeDescription(soup, SITE);
      new Parser({
        onopentag(name, { src, href = SITE, ...others }) {
          expect(['img', 'a', 'p', 'table', 'span']).toContain(name);
          expect([undefined, ...images.map((image) => image.url)]).toContain(src);
          expect([href.slice(0, 8), others]).toEqual(['https://', {}]);
        },
      }).end(html);
    }),
    { numRuns: 2000 },
  );
});

test('a description over the limit is kept up to it, and says so', () => {
  const { html, isCut } = safeDescription(`<p>${'ż'.repeat(1_100_000)}</p>`, SITE);
  expect([isCut, html.slice(-5), Buffer.byteLength(html)]).toEqual([true, 'ż</p>', 2_000_003]);
  expect(safeDescription('a'.repeat(2_000_000), SITE).isCut).toBe(false);
});

test('an attribution keeps its links and nothing else', () => {
  expect(safeNote("<p>From <a href='/'>us</a><img src='x'></p>", SITE)).toBe(
    `From <a href="${SITE}">us</a>`,
  );
});

test.each([
  ['Linia 1<br />\nLinia 2', 'Linia 1\nLinia 2'],
  ['<p>a &lt; b &amp;&nbsp;c</p>\n<p>d<script>x()</script></p>', 'a < b & c\nd'],
  ['a<br><br><br><br>b', 'a\n\nb'],
  ['<a href="https://a.example/x">tu</a>', 'tu (https://a.example/x)'],
  ['<a href="https://a.example">https://a.example</a>', 'https://a.example'],
])('the log %j reads %j', (html, text) => expect(plainText(html, SITE).text).toBe(text));
