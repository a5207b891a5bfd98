import type { Point } from '@/contract/listing';

import {
  declinationAt,
  distanceMeters,
  fieldStrengthAt,
  magneticHeading,
  type Vector,
} from '../geo';
import { createHeadingFilter } from './headingFilter';

/** Evens out the jolts of walking. A turn does not move gravity, so this adds no lag to one. */
const GRAVITY_RATE = 0.25;
const DISTURBANCE_RATE = 0.1;
/** How far the field's strength may be from the Earth's, as a share, and when it is right again. */
const DISTURBED = { from: 0.3, until: 0.2 };
const MODEL_HOLDS_METERS = 10_000;

/** Lying face up, an iPhone reports z as −1 and an Android phone as +1. */
function upFrom({ x, y, z }: Vector, platform: string): Vector {
  return platform === 'ios' ? { x: -x, y: -y, z: -z } : { x, y, z };
}

/** Turns raw sensor samples into a steady heading from true north. */
export function createCompassReader(platform: string) {
  const smooth = createHeadingFilter();
  let up: Vector | undefined;
  let earth: { at: Point; declination: number; strength: number } | undefined;
  let disturbance: number | undefined;
  let needsCalibration = false;

  function earthAt(at: Point) {
    if (!earth || distanceMeters(earth.at, at) > MODEL_HOLDS_METERS) {
      const now = new Date();
      earth = { at, declination: declinationAt(at, now), strength: fieldStrengthAt(at, now) };
    }
    return earth;
  }

  return {
    feelGravity(acceleration: Vector) {
      const sample = upFrom(acceleration, platform);
      const before = up ?? sample;
      const eased = (axis: keyof Vector) =>
        before[axis] + (sample[axis] - before[axis]) * GRAVITY_RATE;
      up = { x: eased('x'), y: eased('y'), z: eased('z') };
    },

    /** Nothing until gravity is known, or while the field reads zero, as it does on iOS at first. */
    read(field: Vector, here: Point) {
      const measured = Math.hypot(field.x, field.y, field.z);
      if (!up || !(measured > 0)) return undefined;
      const { declination, strength } = earthAt(here);
      const error = Math.min(1, Math.abs(measured / strength - 1));
      disturbance = (disturbance ?? error) * (1 - DISTURBANCE_RATE) + error * DISTURBANCE_RATE;
      needsCalibration = disturbance > (needsCalibration ? DISTURBED.until : DISTURBED.from);
      return { heading: smooth(magneticHeading(field, up)) + declination, needsCalibration };
    },
  };
}
