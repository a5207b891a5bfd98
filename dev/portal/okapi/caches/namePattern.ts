import { fold } from '../../text';
import { invalidParameter } from '../errors';

const MAX_BYTES = 100;
const LIKE_TOKEN = /(%+)|(_)|\\?(.)/gsu;

/**
 * The portal hands the pattern to SQL's LIKE, after doubling each `%` and turning `*` into `%`.
 * That is why an escaped percent sign is followed by a wildcard.
 */
export function nameMatcher(pattern: string): (name: string) => boolean {
  if (Buffer.byteLength(pattern) > MAX_BYTES) {
    throw invalidParameter('name', `Maximum length of 'name' parameter is ${MAX_BYTES} characters`);
  }
  const like = fold(pattern).replaceAll('%', '%%').replaceAll('*', '%');
  const parts = [...like.matchAll(LIKE_TOKEN)].map(([, anyRun, anyOne, literal = '']) => {
    if (anyRun) return '.*';
    return anyOne ? '.' : literal.replace(/[\\^$.+?()[\]{}|]/, '\\$&');
  });
  const expression = new RegExp(`^${parts.join('')}$`, 'su');
  return (name) => expression.test(fold(name));
}
