import fc from 'fast-check';

import { COORDINATE_FORMATS, formatCoordinates, parseCoordinates } from '..';
import { SPELLINGS } from './cases';

const PALACE = [52.23195, 21.0067167];
const KRAKOW = [50.0616667, 19.9372222];

const MORE_SPELLINGS = [
  ['N\u00A052°\u00A013.917\u00A0E\u00A0021°\u00A000.403', ...PALACE],
  ['\uFEFF\u200EN 52° 13.917\r\n\tE 021° 00.403\u200B\r\n', ...PALACE],
  ['Final: N 52° 13.917 E 021° 00.403.', ...PALACE],
  ['Etap 2: N52 13.917, E21 0.403', ...PALACE],
  ['Parking N 52° 13.917 E 021° 00.403', ...PALACE],
  ['Współrzędne finału (WGS84): N 52° 13.917 E 021° 00.403', ...PALACE],
  ["N52°13'.917 E021°00'.403", ...PALACE],
  ['N: 52° 13.917′ E: 21° 00.403′', ...PALACE],
  ['North 52° 13.917 East 21° 00.403', ...PALACE],
  ['(N 52˚ 13.917´ / E 21˚ 00.403´)', ...PALACE],
  ['"N 52* 13.917 E 21* 00.403"', ...PALACE],
  ['N 52o 13.917 E 21o 00.403', ...PALACE],
  ['N 52 deg 13.917 min E 21 deg 00.403 min', ...PALACE],
  ['N 52 ° 13.917 E 21 ° 00.403 (WGS84)', ...PALACE],
  ['N 52° 13.917 - E 21° 00.403', ...PALACE],
  ['N52 13, 917 E21 00, 403', ...PALACE],
  ['N52°13,917,E21°00,403', ...PALACE],
  ['N52°13.917E021°00.403', ...PALACE],
  ['52 13.917N 21 00.403E', ...PALACE],
  ['52 13.917 21 00.403', ...PALACE],
  ['52 13.917, 21 00.403', ...PALACE],
  ['52°13.917′N, 21°0.403′E', ...PALACE],
  ['Ｎ５２°１３.９１７ Ｅ２１°００.４０３', ...PALACE],
  ["50°03'42''N 19°56'14''E", ...KRAKOW],
  ['50:03:42N 19:56:14E', ...KRAKOW],
  ['50-03-42N 19-56-14E', ...KRAKOW],
  ['50d03m42s N 19d56m14s E', ...KRAKOW],
  ['50 03 42 19 56 14', ...KRAKOW],
  ['50°03\'42" 19°56\'14"', ...KRAKOW],
  ['50°03\'42,0"N, 19°56\'14,0"E', ...KRAKOW],
  ['52.5,21.25', 52.5, 21.25],
  ['52,5 21,25', 52.5, 21.25],
  ['52.5|21.25', 52.5, 21.25],
  ['52.5\t21.25', 52.5, 21.25],
  ['[52.5, 21.25]', 52.5, 21.25],
  ['+52.5 +21.25', 52.5, 21.25],
  ['52.5°, 21.25°', 52.5, 21.25],
  ['52.5° N, 21.25° W', 52.5, -21.25],
  ['geo:52.5,21.25?z=17', 52.5, 21.25],
  ['geo:0,0?q=52.5,21.25(Cache)', 52.5, 21.25],
  ['LatLng: 52.5, 21.25', 52.5, 21.25],
  ['lat: 52.5, lon: 21.25', 52.5, 21.25],
  ['Longitude = 21.25 Latitude = -52.5', -52.5, 21.25],
  ['{"lat": 52.5, "lng": 21.25}', 52.5, 21.25],
  ['lat="52.5" lon="21.25"', 52.5, 21.25],
  ['51.5,–0.125', 51.5, -0.125],
  ['-0° 13.200, -78° 30.000', -0.22, -78.5],
  ['52, 21', 52, 21],
  ['0 0', 0, 0],
];

test.each([...SPELLINGS, ...MORE_SPELLINGS])('reads %j', (text, lat, lon) => {
  expect(parseCoordinates(text)).toEqual({
    ok: true,
    point: { lat: expect.closeTo(lat, 6), lon: expect.closeTo(lon, 6) },
  });
});

test.each([
  ['', /empty/],
  [' \n', /empty/],
  ['N 52° 13.917', /no longitude/],
  ['52 13.917', /no longitude/],
  ['52,21', /no longitude/],
  ['E 021° 00.403', /no latitude/],
  ['91.2, 21.0', /latitude is beyond 90/],
  ['N 90° 00.001 E 21° 00.403', /latitude is beyond 90/],
  ['52.2, 181', /longitude is beyond 180/],
  ['N 52° 61.000 E 21° 00.403', /minutes must be less than 60/],
  ['N 52° 13.917 E 21° 60.000', /minutes must be less than 60/],
  ['50°03\'60"N 19°56\'14"E', /seconds must be less than 60/],
  ['N 52 13 017 E 21 00 043', /decimal point missing/],
  ['N 52° 13.9AB E 21° 00.403', /Letters.*“AB”.*formula/],
  ['N 52° 13.91E E 21° 00.403', /Letters/],
  ['N 52° 13.(A+B) E 21° 00.403', /Letters/],
  ['N 52° 13.??? E 21° 00.???', /Letters/],
  ['N 52° 13.917 N 21° 00.403', /two latitudes/],
  ['E 52° 13.917 W 21° 00.403', /two longitudes/],
  ['S -52.2 E 21.0', /both a sign and a hemisphere/],
  ['N 52.2 W -21.0', /both a sign and a hemisphere/],
  ['52,23,21,00', /commas are ambiguous/],
  ['52, 2319 21, 0067', /commas are ambiguous/],
  ['GPS 50:03:42N 19:56:14E', /Letters.*“GPS”/],
  ['Final 52:13.917, 21:00.403', /Letters.*“FINAL”/],
  ['Final S: 33.8568, 151.2153', /Letters.*“FINAL”/],
  ['LonLat: 21.0067, 52.2319', /Letters.*“LONLAT”/],
  ['N 51 28.674 W 0 .088', /“.” does not belong/],
  ['52°13′55″N 21°00′24″E / 52.23194°N 21.00667°E', /more than one position/],
  ['52.2 - 21.0', /dash is ambiguous/],
  ['52.2-21.0', /dash is ambiguous/],
  ['N 52° 13.917 O 21° 00.403', /O is ambiguous/],
  ['N 52° 13.917 021° 00.403', /Only one half/],
  ['N 52.13.917 E 21.00.403', /more than one decimal point/],
  ['52 13.917 21', /not a latitude and a longitude/],
  ['52.2, 21.0, 110', /not a latitude and a longitude/],
  ['https://maps.example/@52.2,21.0,17z', /coordinates alone/],
  ['1 '.repeat(100_000), /coordinates alone/],
])('refuses case %#, naming the cause', (text, cause) => {
  expect(parseCoordinates(text)).toEqual({ ok: false, reason: expect.stringMatching(cause) });
});

test('field report: rounding never shows 60 minutes or seconds', () => {
  const point = { lat: 49.9999999, lon: 21.21666 };
  expect(formatCoordinates(point, 'ddm')).toBe('N 50° 00.000 E 021° 13.000');
  expect(formatCoordinates(point, 'dms')).toBe('N 50° 00\' 00.00" E 021° 12\' 59.98"');
  expect(formatCoordinates(point, 'dd')).toBe('50.000000, 21.216660');
});

test('what rounds to zero has no minus, and is north or east', () => {
  const point = { lat: -1e-9, lon: -1e-9 };
  expect(formatCoordinates(point, 'dd')).toBe('0.000000, 0.000000');
  expect(formatCoordinates(point, 'ddm')).toBe('N 00° 00.000 E 000° 00.000');
});

const degreesUpTo = (most) => fc.integer({ min: -most * 1e7, max: most * 1e7 }).map((n) => n / 1e7);
const anyPoint = fc.record({ lat: degreesUpTo(90), lon: degreesUpTo(180) });
const HALF_STEP = { dd: 0.5e-6, ddm: 0.5 / 60_000, dms: 0.5 / 360_000 };

test.each(COORDINATE_FORMATS)('any point survives a round trip through %s', (format) => {
  fc.assert(
    fc.property(anyPoint, (point) => {
      const text = formatCoordinates(point, format);
      const { point: read } = parseCoordinates(text);
      expect(Math.abs(read.lat - point.lat)).toBeLessThan(HALF_STEP[format] * 1.001);
      expect(Math.abs(read.lon - point.lon)).toBeLessThan(HALF_STEP[format] * 1.001);
      expect(formatCoordinates(read, format)).toBe(text);
      expect(parseCoordinates(text.toLowerCase().replaceAll('.', ',')).point).toEqual(read);
    }),
  );
});

test('any text gives a point in range, or a reason', () => {
  const pieces = fc.constantFrom(...'NSEWo°\'".,;:-+ ()', '5', '21', '013', '917', 'lat', 'lon');
  const text = fc.oneof(fc.string({ unit: 'binary' }), fc.string({ unit: pieces, maxLength: 14 }));
  fc.assert(
    fc.property(text, (typed) => {
      const { ok, point, reason } = parseCoordinates(typed);
      expect(
        ok ? Math.abs(point.lat) <= 90 && Math.abs(point.lon) <= 180 : reason.length > 10,
      ).toBe(true);
    }),
    { numRuns: 10_000 },
  );
});
