import type { Day } from '@/contract/listing';

const twoDigits = (value: number) => String(value).padStart(2, '0');

/** The day that the phone's clock shows at that moment. */
export function dayOf(moment: Date): Day {
  return `${moment.getFullYear()}-${twoDigits(moment.getMonth() + 1)}-${twoDigits(moment.getDate())}`;
}

/** Noon by the phone's clock, which no change to summer time can move to another day. */
export function noonOf(day: Day): Date {
  return new Date(`${day}T12:00:00`);
}

export function formatDay(day: Day): string {
  return new Date(day).toLocaleDateString('en-GB', {
    day: 'numeric',
    month: 'short',
    year: 'numeric',
    timeZone: 'UTC',
  });
}

export function formatTime(moment: Date): string {
  return `${twoDigits(moment.getHours())}:${twoDigits(moment.getMinutes())}`;
}
