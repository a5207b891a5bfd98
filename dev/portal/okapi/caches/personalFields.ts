import { escapeHtml } from '../../../../contract/html';
import type { Cache } from '../../state/cache';
import type { User } from '../../state/user';
import { badRequest } from '../errors';
import type { FieldReaders } from '../fields';

const READERS: Record<string, (user: User, code: string) => unknown> = {
  is_found: (user, code) => user.found.has(code),
  is_watched: (user, code) => user.watched.has(code),
  is_recommended: (user, code) =>
    user.submitted.some((log) => log.cacheCode === code && log.recommended),
  my_rating: (user, code) => user.ratings[code] ?? null,
  my_notes: (user, code) => escapeHtml(user.notes[code] ?? '') || null,
};

export function personalFields(user: User): FieldReaders<Cache> {
  return Object.fromEntries(
    Object.entries(READERS).map(([name, read]) => [name, ({ code }: Cache) => read(user, code)]),
  );
}

export function refusePersonalFields(names: string[]): void {
  const name = names.find((candidate) => Object.hasOwn(READERS, candidate));
  if (!name) return;
  const alternative = name === 'is_found' ? "Either 'user_uuid' parameter OR " : '';
  throw badRequest(`${alternative}Level 3 Authentication is required to access '${name}' field.`);
}
