import fc from 'fast-check';

import { codeOf } from '@/test/support/listings';

import { codeListProblem, readCodeList } from '../codeList';

test.each([
  'OP0001,OP8A2BC',
  ' op0001 ;\top8a2bc, OP0001,,',
  '\uFEFFOP0001\r\n\r\nOP8A2BC\u200B\r\n',
  '"OP0001";"OP8A2BC"',
  '1. OP0001\n2) OP8A2BC.',
  '- OP0001\n• (OP8A2BC)',
  'ＯＰ０００１，OP8A2BC',
  'OP0001/OP8A2BC',
  'OP0001.OP8A2BC',
  'https://opencaching.pl/OP0001: https://opencaching.pl/OP8A2BC…',
  'OP0001:https://opencaching.pl/viewcache.php?wp=OP8A2BC',
  'https://opencaching.pl/viewcache.php?wp=OP0001 https://opencaching.pl/OP8A2BC',
  '<opencaching.pl/op0001/>, m.opencaching.pl/viewcache.php?lang=en&amp;wp=OP8A2BC#log1.',
  'http://127.0.0.1:8082/viewcache.php?wp=OP0001|OP8A2BC',
])('finds both codes in %j', (text) => {
  expect(readCodeList(text)).toEqual({ codes: ['OP0001', 'OP8A2BC'], skipped: [] });
});

test('names each thing that it leaves out, with why', () => {
  const { codes, skipped } = readCodeList(
    'OP1 OP0001 my0002 https://opencaching.pl/viewcache.php?cacheid=7',
  );
  expect(codes).toEqual(['OP0001']);
  expect(skipped).toEqual([
    { text: 'OP1', reason: expect.stringContaining('two letters, then four or five') },
    { text: 'my0002', reason: expect.stringContaining('manual cache') },
    { text: expect.stringContaining('cacheid=7'), reason: 'is a link with no cache code in it' },
  ]);
});

test('any codes come back once and in order, however they are separated', () => {
  const entry = fc.tuple(
    fc.nat(2_000_000).map(codeOf),
    fc.constantFrom('', 'https://opencaching.de/', 'www.opencaching.nl/viewcache.php?wp='),
    fc.constantFrom(',', ', ', ' ', ';', '\n', '\r\n', '\t', '\u00A0'),
  );
  fc.assert(
    fc.property(fc.array(entry), (entries) => {
      const text = entries.map(([code, link, gap]) => link + code.toLowerCase() + gap).join('');
      expect(readCodeList(text)).toEqual({
        codes: [...new Set(entries.map(([code]) => code))],
        skipped: [],
      });
    }),
  );
});

test('refuses text with no code, or with more than the limit', () => {
  const codes = (count) => Array.from({ length: count }, (_, index) => codeOf(index)).join();
  expect(codeListProblem(' , ')).toBe('Enter at least one cache code.');
  expect(codeListProblem('OP1')).toMatch(/^“OP1” is not a cache code/);
  expect(codeListProblem(codes(5000))).toBeUndefined();
  expect(codeListProblem(codes(5001))).toBe(
    'One download takes up to 5,000 codes, and these are 5,001.',
  );
  expect(codeListProblem('.'.repeat(900_000) + 'x')).toMatch(/is not a cache code/);
});
