import { getAuth } from 'firebase-admin/auth';
import { Timestamp } from 'firebase-admin/firestore';
import { z } from 'zod';

import type { CallInput, CallOutput } from '@/contract/calls';
import { failedWith, Failure } from '@/contract/failure';

import type { Caller } from '../calls/callable';
import { signInCallbacks } from '../config';
import { expiringIn, ownDocument } from './documents';
import { removePortalToken, savePortalToken } from './portalTokens';
import { authorizeUrl, fetchAccessToken, fetchAccount, fetchRequestToken } from '../okapi/oauth';

const SIGN_IN_MS = 10 * 60_000;

const begun = z.object({
  key: z.string(),
  secret: z.string(),
  expiresAt: z.custom<Timestamp>((value) => value instanceof Timestamp),
});

const startAgain = () =>
  new Failure('invalidInput', 'This sign-in is no longer valid. Start it again.');

export async function begin(
  { callbackUrl }: CallInput<'beginSignIn'>,
  { uid, signal }: Caller,
): Promise<CallOutput<'beginSignIn'>> {
  if (
    !signInCallbacks
      .value()
      .trim()
      .split(/\s*,\s*/)
      .includes(callbackUrl)
  ) {
    throw new Failure('invalidInput', 'This server does not allow a sign-in to return there.');
  }
  const requestToken = await fetchRequestToken(callbackUrl, signal);
  await ownDocument(uid, 'signIns').set({ ...requestToken, ...expiringIn(SIGN_IN_MS) });
  return { authorizeUrl: authorizeUrl(requestToken) };
}

/** Hands out the caller's request token once. */
function claimRequestToken(uid: string, key: string) {
  const document = ownDocument(uid, 'signIns');
  return document.firestore.runTransaction(async (transaction) => {
    const token = begun.optional().parse((await transaction.get(document)).data());
    if (token?.key !== key || token.expiresAt.toMillis() < Date.now()) throw startAgain();
    transaction.delete(document);
    return token;
  });
}

export async function finish(
  { requestToken, verifier }: CallInput<'finishSignIn'>,
  { uid, signal }: Caller,
): Promise<CallOutput<'finishSignIn'>> {
  const claimed = await claimRequestToken(uid, requestToken);
  const token = await fetchAccessToken({ token: claimed, signal }, verifier).catch((error) => {
    throw failedWith(error, 'signInExpired', 'portalRefused') ? startAgain() : error;
  });
  const account = await fetchAccount({ token, signal });
  // The caller keeps its Firebase id, so each phone has a token document and a sign-out of its own.
  const customToken = await getAuth().createCustomToken(uid, { portalAccount: account.id });
  await savePortalToken(uid, { ...token, accountId: account.id });
  return { customToken, portalToken: token.key, account };
}

export async function end({ uid }: Caller): Promise<CallOutput<'signOut'>> {
  await removePortalToken(uid);
  await getAuth().deleteUser(uid);
  return {};
}
