import type { Match, SeenRequest } from './protocol';

export const holdsAll = (text: string, match: Match) => match.every((part) => text.includes(part));

export function matches({ path, params, user }: SeenRequest, match: Match): boolean {
  const pairs = Object.entries({ ...params, ...(user && { user }) }).map((pair) => pair.join('='));
  return holdsAll(`${path}?${pairs.join('&')}`, match);
}
