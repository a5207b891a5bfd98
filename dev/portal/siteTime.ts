/** The portal's clock, which shows the time in Europe/Warsaw. Instants are epoch milliseconds. */

export const HOUR_MS = 3_600_000;
export const DAY_MS = 24 * HOUR_MS;

const MARCH = 2;
const OCTOBER = 9;
const ISO_TIME = /^(\d{4}-\d\d-\d\d)(?:[T ](\d\d:\d\d(?::\d\d)?)(?:\.\d+)?(Z|[+-]\d\d:?\d\d)?)?$/;
const MONTH_FIRST = /^(\d\d)\/(\d\d)\/(\d{4})$/;

/** Clocks in the EU change at 01:00 UTC on a month's last Sunday. */
function clockChange(year: number, month: number): number {
  const lastDay = new Date(Date.UTC(year, month + 1, 0, 1));
  return lastDay.getTime() - lastDay.getUTCDay() * DAY_MS;
}

// Intl knows this too, but is slow enough to show in a download of thousands of logs.
function hoursAhead(instant: number): number {
  const year = new Date(instant).getUTCFullYear();
  return instant >= clockChange(year, MARCH) && instant < clockChange(year, OCTOBER) ? 2 : 1;
}

export function formatSiteTime(instant: number): string {
  const hours = hoursAhead(instant);
  return `${new Date(instant + hours * HOUR_MS).toISOString().slice(0, 19)}+0${hours}:00`;
}

export const formatSiteDay = (instant: number) => formatSiteTime(instant).slice(0, 10);

/** Reads to the second, in the site's zone unless the text names one. NaN when unreadable. */
export function parseSiteTime(text: string): number {
  const [, day, time = '00:00', zone] = ISO_TIME.exec(text.replace(MONTH_FIRST, '$3-$1-$2')) ?? [];
  if (!day) return NaN;
  const instant = Date.parse(`${day}T${time}${zone ?? 'Z'}`);
  return zone ? instant : instant - hoursAhead(instant - HOUR_MS) * HOUR_MS;
}
