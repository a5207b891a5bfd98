import { FieldValue } from 'firebase-admin/firestore';

import { Failure } from '@/contract/failure';
import { LIMITS } from '@/contract/limits';

import { expiringIn, ownDocument } from './documents';

/** Increments and then reads: a transaction would make a download's parallel calls queue up. */
export async function countCall(uid: string): Promise<void> {
  const { count, windowMs } = LIMITS.callsPerUser;
  const counter = ownDocument(uid, 'callCounts', String(Math.floor(Date.now() / windowMs)));
  await counter.set({ count: FieldValue.increment(1), ...expiringIn(windowMs) }, { merge: true });
  if ((await counter.get()).get('count') > count) throw new Failure('rateLimited');
}
