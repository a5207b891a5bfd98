import { HttpsError, type FunctionsErrorCode } from 'firebase-functions/https';
import { error as logError } from 'firebase-functions/logger';

import { Failure, type FailureKind } from '@/contract/failure';

const CODES: Partial<Record<FailureKind, FunctionsErrorCode>> = {
  invalidInput: 'invalid-argument',
  notConfigured: 'failed-precondition',
  rateLimited: 'resource-exhausted',
  serverFault: 'internal',
  signInExpired: 'unauthenticated',
  signInNeeded: 'unauthenticated',
  timeout: 'deadline-exceeded',
};

export function toHttpsError(error: unknown): HttpsError {
  if (!(error instanceof Failure)) logError('A function failed unexpectedly', error);
  const { kind, message } = error instanceof Failure ? error : new Failure('serverFault');
  return new HttpsError(CODES[kind] ?? 'unavailable', message, { kind, message });
}
