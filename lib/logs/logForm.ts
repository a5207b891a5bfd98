import type { LogEntry } from './ownLog';

/** A log entry as the editor holds it: no rating is 0, and no password is empty. */
export interface LogForm extends LogEntry {
  rating: number;
  password: string;
}

export function formOf({ type, date, text, rating, recommend, password }: LogEntry): LogForm {
  return { type, date, text, recommend, rating: rating ?? 0, password: password ?? '' };
}

export function entryOf(form: LogForm): LogEntry {
  return {
    ...form,
    rating: form.rating || null,
    password: form.password.trim() ? form.password : null,
  };
}
