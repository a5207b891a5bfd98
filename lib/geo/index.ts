export { normalizeDegrees, turnBetween } from './angles';
export { COORDINATE_FORMATS, formatCoordinates, type CoordinateFormat } from './formatCoordinates';
export { declinationAt, fieldStrengthAt, magneticHeading, type Vector } from './magnetic';
export { parseCoordinates, requirePoint } from './parseCoordinates';
export { bearingDegrees, distanceMeters, sortByDistance } from './sphere';
