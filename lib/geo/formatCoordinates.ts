import type { Point } from '@/contract/listing';

export const COORDINATE_FORMATS = ['ddm', 'dd', 'dms'] as const;
export type CoordinateFormat = (typeof COORDINATE_FORMATS)[number];

/** The smallest step that each format shows, counted per degree. */
const STEPS = { dd: 1_000_000, ddm: 60_000, dms: 360_000 };

const padded = (value: number, digits: number, decimals = 0) =>
  value.toFixed(decimals).padStart(decimals ? digits + 1 + decimals : digits, '0');

/** Rounds once, to whole steps, so that no field can read 60. */
function formatAxis(value: number, format: CoordinateFormat, letters: 'NS' | 'EW'): string {
  const steps = Math.round(Math.abs(value) * STEPS[format]);
  const isNegative = value < 0 && steps > 0;
  if (format === 'dd') return `${isNegative ? '-' : ''}${(steps / STEPS.dd).toFixed(6)}`;

  const degrees = padded(Math.floor(steps / STEPS[format]), letters === 'NS' ? 2 : 3);
  const rest = steps % STEPS[format];
  const fraction =
    format === 'ddm'
      ? padded(rest / 1000, 2, 3)
      : `${padded(Math.floor(rest / 6000), 2)}' ${padded((rest % 6000) / 100, 2, 2)}"`;
  return `${letters.charAt(isNegative ? 1 : 0)} ${degrees}° ${fraction}`;
}

export function formatCoordinates(point: Point, format: CoordinateFormat): string {
  const axes = [formatAxis(point.lat, format, 'NS'), formatAxis(point.lon, format, 'EW')];
  return axes.join(format === 'dd' ? ', ' : ' ');
}
