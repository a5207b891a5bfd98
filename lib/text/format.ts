/** Figures as the screens show them. */
import { normalizeDegrees } from '../geo/angles';

export function formatCount(count: number): string {
  return String(count).replace(/\B(?=(\d{3})+$)/g, ',');
}

export function plural(count: number, noun: string): string {
  return `${formatCount(count)} ${noun}${count === 1 ? '' : 's'}`;
}

export function formatBytes(bytes: number): string {
  if (bytes < 999_500) return `${Math.round(bytes / 1e3)} KB`;
  if (bytes < 999_500_000) return `${(bytes / 1e6).toFixed(bytes < 9_950_000 ? 1 : 0)} MB`;
  return `${(bytes / 1e9).toFixed(1)} GB`;
}

export function formatDistance(meters: number): string {
  if (meters < 999.5) return `${Math.round(meters)} m`;
  const km = meters / 1000;
  return `${km < 99.95 ? km.toPrecision(3) : formatCount(Math.round(km))} km`;
}

const COMPASS_POINTS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'];

function getCompassPoint(bearing: number): string {
  return COMPASS_POINTS[Math.round(normalizeDegrees(bearing) / 45)] ?? 'N';
}

export function formatBearing(bearing: number): string {
  return `${normalizeDegrees(Math.round(bearing))}° ${getCompassPoint(bearing)}`;
}
