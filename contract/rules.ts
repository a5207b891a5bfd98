/**
 * The rules for what a user may enter. Each `…Problem` gives the words to show, or undefined when
 * the value is fine, so that a form and a function refuse alike.
 */
import type { LogSubmission } from './calls';
import { LIMITS, type Range } from './limits';

const CACHE_CODE = /^[A-Z]{2}[0-9A-Z]{4,5}$/;
export const MANUAL_CODE_PREFIX = 'MY';

export function codeProblem(code: string): string | undefined {
  if (!CACHE_CODE.test(code)) {
    return 'is not a cache code: it takes two letters, then four or five letters or digits';
  }
  if (code.startsWith(MANUAL_CODE_PREFIX)) {
    return 'is a manual cache’s code, and manual caches are not on the portal';
  }
}

/** The pattern as the portal takes it: its other wildcards are escaped, leaving only `*`. */
export function portalNamePattern(pattern: string): string {
  return pattern.replace(/[\\%_]/g, '\\$&');
}

export function namePatternProblem(pattern: string): string | undefined {
  if ([...pattern.replace(/[*\s]/g, '')].length < LIMITS.namePatternMinCharacters) {
    return `Type at least ${LIMITS.namePatternMinCharacters} characters besides *.`;
  }
  if (new TextEncoder().encode(portalNamePattern(pattern)).length > LIMITS.namePatternBytes) {
    return `That name is too long. The portal takes ${LIMITS.namePatternBytes} bytes, and a letter with an accent counts as two.`;
  }
}

export function rangeProblem(value: number, { min, max }: Range): string | undefined {
  if (!(value >= min && value <= max)) return `Enter a number from ${min} to ${max}.`;
}

export function wholeRangeProblem(value: number, range: Range): string | undefined {
  if (!Number.isInteger(value) || rangeProblem(value, range)) {
    return `Enter a whole number from ${range.min} to ${range.max}.`;
  }
}

export function lengthProblem(text: string, limit: number): string | undefined {
  if (text.length > limit) {
    return `This is ${text.length.toLocaleString('en')} characters long, and the limit is ${limit.toLocaleString('en')}.`;
  }
}

export function addressProblem(text: string): string | undefined {
  return text.trim()
    ? lengthProblem(text, LIMITS.addressCharacters)
    : 'Enter an address or a place.';
}

export function logTextProblem(log: Pick<LogSubmission, 'type' | 'text'>): string | undefined {
  if (log.type === 'comment' && !log.text.trim()) return 'A comment needs some text.';
  return lengthProblem(log.text, LIMITS.textCharacters);
}
