import { FirebaseError, initializeApp, type FirebaseOptions } from 'firebase/app';
import {
  initializeAuth,
  signInAnonymously,
  signInWithCustomToken,
  type Auth,
  type Persistence,
} from 'firebase/auth';
import { getFunctions, httpsCallable, type Functions } from 'firebase/functions';

import { FUNCTIONS_REGION, type CallInput, type CallName, type CallOutput } from '@/contract/calls';
import { failedWith, Failure, isFailureKind, type FailureKind } from '@/contract/failure';
import { LIMITS } from '@/contract/limits';

import { createQueue } from '../async';
import type { Portal } from './portal';

export interface Firebase {
  auth: Auth;
  functions: Functions;
}

export function startFirebase(options: FirebaseOptions, persistence: Persistence): Firebase {
  const app = initializeApp(options);
  return {
    auth: initializeAuth(app, { persistence }),
    functions: getFunctions(app, FUNCTIONS_REGION),
  };
}

const SDK_FAILURES: Record<string, FailureKind> = {
  'auth/network-request-failed': 'connectionLost',
  'auth/too-many-requests': 'rateLimited',
  'auth/invalid-refresh-token': 'signInExpired',
  'auth/invalid-user-token': 'signInExpired',
  'auth/user-disabled': 'signInExpired',
  'auth/user-token-expired': 'signInExpired',
  'functions/unauthenticated': 'signInExpired',
  'functions/deadline-exceeded': 'timeout',
  // The SDK's name for a request that failed or an answer that broke off.
  'functions/internal': 'connectionLost',
};

function throwAsFailure(error: unknown): never {
  if (!(error instanceof FirebaseError)) throw error;
  const { details } = error as { details?: { kind?: unknown; message?: string } };
  if (isFailureKind(details?.kind)) throw new Failure(details.kind, details.message);
  throw new Failure(SDK_FAILURES[error.code] ?? 'serverFault');
}

/** The SDK's own time-out leaves out the time that getting an ID token takes. */
function withinTimeLimit<Result>(work: Promise<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Failure('timeout')), LIMITS.callTimeoutMs);
    void work.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

/** Firebase starts at the first call, so that starting the app never waits for it. */
export function createCloudPortal(start: () => Firebase): Portal {
  let started: Firebase | undefined;
  const firebase = () => (started ??= start());
  // Parallel calls must end up with one anonymous user between them.
  const inTurn = createQueue();

  async function identify(isSignedIn: boolean, refusedUid?: string) {
    const { auth } = firebase();
    await auth.authStateReady();
    const user = auth.currentUser;
    if (user && user.isAnonymous !== isSignedIn && user.uid !== refusedUid) return user;
    if (isSignedIn) throw new Failure('signInExpired');
    await auth.signOut();
    return (await signInAnonymously(auth)).user;
  }

  async function send<Name extends CallName>(
    name: Name,
    input: CallInput<Name>,
    isSignedIn: boolean,
    refusedUid?: string,
  ): Promise<CallOutput<Name>> {
    const user = await inTurn(() => identify(isSignedIn, refusedUid)).catch(throwAsFailure);
    try {
      // Left to itself, the SDK sends a call with no token when it cannot renew one.
      await user.getIdToken().catch(throwAsFailure);
      const callable = httpsCallable<unknown, CallOutput<Name>>(firebase().functions, name);
      return (await callable(input).catch(throwAsFailure)).data;
    } catch (error) {
      // Firebase may remove an anonymous user, and a new one serves as well.
      if (isSignedIn || refusedUid || !failedWith(error, 'signInExpired')) throw error;
      return send(name, input, isSignedIn, user.uid);
    }
  }

  return {
    call: (name, input, { isSignedIn }) => withinTimeLimit(send(name, input, isSignedIn)),
    async assumeIdentity(customToken) {
      await inTurn(() => signInWithCustomToken(firebase().auth, customToken)).catch(throwAsFailure);
    },
    dropIdentity: () => inTurn(() => firebase().auth.signOut()),
  };
}
