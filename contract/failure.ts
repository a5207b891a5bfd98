import { LIMITS } from './limits';

const { count, windowMs } = LIMITS.callsPerUser;

/** Each way that a call can fail: its usual words, and whether trying again at once may help. */
const FAILURES = {
  offline: { passing: false, message: 'You are offline. Connect and try again.' },
  connectionLost: { passing: true, message: 'The connection was lost before the answer arrived.' },
  timeout: {
    passing: false,
    message: `The portal did not answer within ${LIMITS.callTimeoutMs / 1000} seconds.`,
  },
  portalUnavailable: { passing: true, message: 'The portal is not available. Try again later.' },
  portalFault: {
    passing: true,
    message: 'The portal reported an error of its own. Try again later.',
  },
  badReply: { passing: false, message: 'The portal sent an answer that could not be read.' },
  portalRefused: { passing: false, message: 'The portal refused the request.' },
  cacheGone: { passing: false, message: 'This cache is no longer on the portal.' },
  geocoderUnavailable: {
    passing: false,
    message: 'Address search is not answering. Try again later, or type coordinates.',
  },
  invalidInput: { passing: false, message: 'The request was not valid.' },
  signInNeeded: { passing: false, message: 'Sign in to the portal first.' },
  signInExpired: { passing: false, message: 'Your portal sign-in has expired. Sign in again.' },
  rateLimited: {
    passing: false,
    message: `Too many requests: the limit is ${count} in ${windowMs / 60_000} minutes. Try again later.`,
  },
  notConfigured: { passing: false, message: 'The Hollowlog server is not set up for this.' },
  serverFault: { passing: false, message: 'The Hollowlog server had a problem. Try again later.' },
} as const;

export type FailureKind = keyof typeof FAILURES;

export function isFailureKind(value: unknown): value is FailureKind {
  return typeof value === 'string' && Object.hasOwn(FAILURES, value);
}

/**
 * A failed call, with a message that is fit to show. It crosses the wire as a callable
 * function's error, with `{ kind, message }` as the details.
 */
export class Failure extends Error {
  constructor(
    readonly kind: FailureKind,
    message: string = FAILURES[kind].message,
  ) {
    super(message);
    this.name = 'Failure';
  }
}

export function failedWith(error: unknown, ...kinds: FailureKind[]): error is Failure {
  return error instanceof Failure && kinds.includes(error.kind);
}

export function isPassing(error: unknown): boolean {
  return error instanceof Failure && FAILURES[error.kind].passing;
}
