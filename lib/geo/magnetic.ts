import { magneticField } from 'magvar';

import type { Point } from '@/contract/listing';

import { normalizeDegrees, toDegrees } from './angles';

/** In the phone's axes: x to the right of the screen, y to its top, z out of it. */
export interface Vector {
  x: number;
  y: number;
  z: number;
}

const cross = (a: Vector, b: Vector): Vector => ({
  x: a.y * b.z - a.z * b.y,
  y: a.z * b.x - a.x * b.z,
  z: a.x * b.y - a.y * b.x,
});

/** Between these tilts, the phone goes from pointing with its top edge to pointing with its back. */
const RAISED = { from: 65, to: 82 };

/**
 * Where the phone points, in degrees from magnetic north, however it is tilted.
 * `up` points away from the ground, and may have any length.
 */
export function magneticHeading(field: Vector, up: Vector): number {
  const gravity = Math.hypot(up.x, up.y, up.z);
  const east = cross(field, up);
  const north = cross(up, east);

  const tilt = toDegrees(Math.atan2(Math.hypot(up.x, up.y), up.z));
  const back = Math.min(1, Math.max(0, (tilt - RAISED.from) / (RAISED.to - RAISED.from)));
  const forward = (axis: Vector) => axis.y * (1 - back) - axis.z * back;
  return normalizeDegrees(toDegrees(Math.atan2(forward(east) * gravity, forward(north))));
}

/** Degrees to add to a magnetic heading to make it a true one. */
export function declinationAt(point: Point, date: Date): number {
  return magneticField(point.lat, point.lon, 0, date).declination;
}

/** The strength of the Earth's field, in microtesla. */
export function fieldStrengthAt(point: Point, date: Date): number {
  return magneticField(point.lat, point.lon, 0, date).f / 1000;
}
