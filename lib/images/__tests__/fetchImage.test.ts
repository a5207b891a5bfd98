import { listen } from '@/dev/portal/listen';
import { pictureAt } from '@/test/support/listings';

import { fetchImage } from '../fetchImage';
import { formatOf } from '../imageFormat';

const PICTURE = pictureAt('x'.repeat(500));
const HALF = PICTURE.subarray(0, 2000);
const MEGABYTE = Buffer.alloc(1_000_000);

const HOSTS = {
  whole: (response) => response.end(PICTURE),
  'whole, with no length': (response) => response.write(PICTURE, () => response.end()),
  'not found': (response) => response.writeHead(404).end(),
  busy: (response) => response.writeHead(429).end(),
  'an error page sent as 200': (response) =>
    response.writeHead(200, { 'Content-Type': 'image/png' }).end('<html><svg></svg>Gone</html>'),
  empty: (response) => response.end(),
  'cut short of its length': (response) =>
    response
      .writeHead(200, { 'Content-Length': PICTURE.length })
      .write(HALF, () => response.destroy()),
  'cut short, with no length': (response) =>
    response.socket.end(Buffer.concat([Buffer.from('HTTP/1.0 200 OK\r\n\r\n'), HALF])),
  'said to be oversized': (response) =>
    response.writeHead(200, { 'Content-Length': 25_000_001 }).write(HALF),
  'oversized without saying': (response) => {
    [PICTURE, ...Array(26).fill(MEGABYTE)].forEach((part) => response.write(part));
    response.end();
  },
};

let server;
beforeAll(async () => {
  const serve = (request, response) => HOSTS[decodeURIComponent(request.url.slice(1))](response);
  server = await listen(serve, { port: 0, host: '127.0.0.1' });
});
afterAll(() => server.close());

const get = (url, from = (address, signal) => fetch(address, { signal })) =>
  fetchImage(from, url, new AbortController().signal);

test.each([
  ['whole', undefined],
  ['whole, with no length', undefined],
  ['not found', 'dead'],
  ['an error page sent as 200', 'dead'],
  ['empty', 'dead'],
  ['busy', 'unreachable'],
  ['cut short of its length', 'unreachable'],
  ['cut short, with no length', 'unreachable'],
  ['said to be oversized', 'tooLarge'],
  ['oversized without saying', 'tooLarge'],
])('a picture that is %s has the problem %s', async (host, expected) => {
  const { bytes, problem } = await get(`http://127.0.0.1:${server.port}/${host}`);
  expect([problem, bytes?.length]).toEqual([expected, expected ? undefined : PICTURE.length]);
});

test.each([
  ['has it', 200, ['https'], undefined],
  ['says that it is gone', 404, ['https', 'http'], 'dead'],
  ['is down', 503, ['https', 'http'], 'unreachable'],
])('on a phone that refuses http, where https %s', async (_, status, schemes, expected) => {
  const tried = [];
  const { problem } = await get('http://old.example/a.png', async (url) => {
    tried.push(url.split(':')[0]);
    if (url.startsWith('http:')) throw new Error('Cleartext is not permitted');
    return new Response(PICTURE, { status });
  });
  expect([tried, problem]).toEqual([schemes, expected]);
});

test.each([
  ['jpg', '\xff\xd8\xff\xe1\0\x06\xff\xd9..\xff\xda\0\x02pixels\xff\xd9'],
  ['gif', 'GIF89a pixels\0;'],
  ['webp', 'RIFF\x0a\0\0\0WEBPpixels'],
  ['bmp', 'BM\x10\0\0\0\0\0\0\0pixels'],
  ['svg', '<?xml version="1.0"?>\n<!-- drawn -->\n<svg xmlns="x"><g/></svg>'],
])('knows a whole %s from one that lacks its end', (extension, content) => {
  const bytes = Buffer.from(content, 'latin1');
  const format = formatOf(bytes);
  expect([format.extension, format.isWhole(bytes), format.isWhole(bytes.subarray(0, -2))]).toEqual([
    extension,
    true,
    false,
  ]);
});
