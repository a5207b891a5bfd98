export const toRadians = (degrees: number) => (degrees * Math.PI) / 180;
export const toDegrees = (radians: number) => (radians * 180) / Math.PI;

/** From 0 up to, and not including, 360. */
export const normalizeDegrees = (degrees: number) => ((degrees % 360) + 360) % 360;

/** The shorter turn from one direction to another: clockwise is positive. */
export const turnBetween = (from: number, to: number) => normalizeDegrees(to - from + 180) - 180;
