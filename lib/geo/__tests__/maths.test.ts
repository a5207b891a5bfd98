import fc from 'fast-check';

import { pose } from '@/test/support/sensors';

import {
  bearingDegrees,
  declinationAt,
  distanceMeters,
  magneticHeading,
  sortByDistance,
  turnBetween,
} from '..';
import { POSES, WAYS } from './cases';

const between = (min, max) => fc.double({ min, max, noNaN: true });
const anyPoint = fc.record({ lat: between(-90, 90), lon: between(-180, 180) });

test.each(WAYS)('distance and bearing: %s', (_, from, to, meters, bearing) => {
  const ends = [from, to].map(([lat, lon]) => ({ lat, lon }));
  expect(distanceMeters(...ends)).toBeCloseTo(meters, 2);
  expect(bearingDegrees(...ends)).toBeCloseTo(bearing, 2);
});

test('distance is the same both ways and no detour is shorter, and a bearing is under 360', () => {
  fc.assert(
    fc.property(anyPoint, anyPoint, anyPoint, (a, b, c) => {
      expect(distanceMeters(a, b)).toBeCloseTo(distanceMeters(b, a), 0);
      expect(distanceMeters(a, b)).toBeLessThan(distanceMeters(a, c) + distanceMeters(c, b) + 1);
      expect(bearingDegrees(a, b)).toBeGreaterThanOrEqual(0);
      expect(bearingDegrees(a, b)).toBeLessThan(360);
    }),
  );
});

test('sortByDistance keeps every point, in order of distance', () => {
  fc.assert(
    fc.property(fc.array(anyPoint, { maxLength: 30 }), anyPoint, (points, from) => {
      const sorted = sortByDistance(points, from);
      expect(new Set(sorted).size).toBe(points.length);
      const decimetres = sorted.map((point) => Math.round(distanceMeters(from, point) * 10));
      expect(decimetres).toEqual([...decimetres].sort((a, b) => a - b));
    }),
  );
});

test.each(POSES)('pose %#: the magnetic heading is within 1°', (field, up, heading) => {
  expect(Math.abs(turnBetween(magneticHeading(field, up), heading))).toBeLessThan(1);
});

test('field report: tilted or upright, the heading is the same as when flat', () => {
  const hold = fc.oneof(
    fc.tuple(fc.integer({ min: -60, max: 120 }), fc.constant(0)),
    fc.tuple(fc.integer({ min: -30, max: 60 }), fc.integer({ min: -30, max: 30 })),
  );
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 359 }), hold, (heading, [pitch, roll]) => {
      const { field, up } = pose(heading, pitch, roll);
      expect(turnBetween(magneticHeading(field, up), heading)).toBeCloseTo(0, 5);
    }),
  );
});

test('declination is known offline, also after the model’s five years', () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  const warsaw = { lat: 52.23, lon: 21.01 };
  expect(declinationAt(warsaw, new Date('2027-01-07'))).toBeCloseTo(7.2, 0);
  expect(declinationAt({ lat: 40.71, lon: -74.01 }, new Date('2027-01-07'))).toBeCloseTo(-12.5, 0);
  expect(declinationAt(warsaw, new Date('2032-01-01'))).toBeCloseTo(7.9, 0);
});
