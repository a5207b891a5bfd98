import { formatBearing, formatBytes, formatDistance } from '../format';
import { fold, parseInteger, typedNumber } from '../typed';

test.each([
  [0.4, '0 m'],
  [999.4, '999 m'],
  [999.5, '1.00 km'],
  [1830.6, '1.83 km'],
  [9996, '10.0 km'],
  [99_960, '100 km'],
  [12_345_678, '12,346 km'],
])('%d metres read %s', (meters, text) => expect(formatDistance(meters)).toBe(text));

test.each([
  [359.6, '0° N'],
  [22.4, '22° N'],
  [196.07, '196° S'],
  [315, '315° NW'],
])('a bearing of %d reads %s', (bearing, text) => expect(formatBearing(bearing)).toBe(text));

test.each([
  [329_000, '329 KB'],
  [999_400, '999 KB'],
  [2_000_000, '2.0 MB'],
  [86_200_000, '86 MB'],
  [1_250_000_000, '1.3 GB'],
])('%d bytes read %s', (bytes, text) => expect(formatBytes(bytes)).toBe(text));

test.each([
  ['2,5', 2.5],
  [' 2. 5 ', 2.5],
  [',5', 0.5],
  ['２０', 20],
  ['', NaN],
  ['1e3', NaN],
  ['0x10', NaN],
  ['2 5', NaN],
  ['1,2,3', NaN],
])('typed %j is %d', (text, number) => expect(typedNumber(text)).toBe(number));

test.each([
  [' 20 ', 20],
  ['1,000', NaN],
  ['1.000', NaN],
])('parseInteger(%j) returns %d', (text, expected) => expect(parseInteger(text)).toBe(expected));

test('folding drops case and diacritics, the stroke of ł too', () => {
  expect(fold('ŻÓŁĆ Łąka Straße')).toBe('zolc laka strasse');
});
