import { warn } from 'firebase-functions/logger';
import { z } from 'zod';

import { Failure } from '@/contract/failure';

import { readJson, type Reply } from '../http';

// `developer_message` can hold the user's token, so it is never read.
const errorReply = z.object({
  error: z.object({ reason_stack: z.array(z.string()), parameter: z.string().optional() }),
});

const BAD_CREDENTIALS = ['invalid_consumer', 'invalid_signature'];

export function failureFrom(method: string, { status, body }: Reply): Failure {
  const { reason_stack: reasons = [], parameter } = readJson(body, errorReply)?.error ?? {};
  warn('The portal answered with an error', { method, status, reasons, parameter });

  if (reasons.includes('invalid_token')) return new Failure('signInExpired');
  if (parameter === 'consumer_key' || reasons.some((reason) => BAD_CREDENTIALS.includes(reason))) {
    return new Failure('notConfigured', 'The portal does not accept this server’s key.');
  }
  if (status === 500) return new Failure('portalFault');
  if (status > 500) return new Failure('portalUnavailable');
  if (status === 429) return new Failure('rateLimited', 'The portal is busy. Try again later.');
  if (parameter === 'cache_code') return new Failure('cacheGone');
  return new Failure('portalRefused', `The portal refused the request (error ${status}).`);
}
