import { failedWith, Failure } from '@/contract/failure';

import { loadPortalToken, removePortalToken } from './portalTokens';
import type { Caller } from '../calls/callable';
import type { Access } from '../okapi/client';

/** Runs work with the caller's portal token, and forgets the token if the portal refuses it. */
export async function asMember<Result>(
  { uid, isSignedIn, signal }: Caller,
  work: (access: Access, accountId: string) => Promise<Result>,
): Promise<Result> {
  if (!isSignedIn) throw new Failure('signInNeeded');
  const token = await loadPortalToken(uid);
  if (!token) throw new Failure('signInExpired');
  try {
    return await work({ token, signal }, token.accountId);
  } catch (error) {
    if (failedWith(error, 'signInExpired')) await removePortalToken(uid);
    throw error;
  }
}

export function asAnyone<Result>(
  caller: Caller,
  work: (access: Access) => Promise<Result>,
): Promise<Result> {
  return caller.isSignedIn
    ? asMember(caller, work)
    : work({ token: undefined, signal: caller.signal });
}
