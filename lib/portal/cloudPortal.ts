import { FirebaseError } from 'firebase/app';
import { signInAnonymously, signInWithCustomToken, type Auth } from 'firebase/auth';
import { httpsCallable } from 'firebase/functions';

import type { CallInput, CallName, CallOutput } from '@/contract/calls';
import { failedWith, Failure, isFailureKind, type FailureKind } from '@/contract/failure';
import { LIMITS } from '@/contract/limits';

import { createQueue } from '../async';
import { createFirebaseLifecycle, type Firebase } from './firebaseApp';
import type { Portal } from './portal';

interface CallRequest<Name extends CallName> {
  name: Name;
  input: CallInput<Name>;
  isSignedIn: boolean;
  /** An anonymous user that the server rejected on the first attempt. */
  rejectedUid?: string;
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
function enforceTimeout<Result>(work: Promise<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Failure('timeout')), LIMITS.callTimeoutMs);
    void work.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

async function resolveUser(auth: Auth, isSignedIn: boolean, rejectedUid?: string) {
  await auth.authStateReady();
  const user = auth.currentUser;
  if (user && user.isAnonymous !== isSignedIn && user.uid !== rejectedUid) return user;
  if (isSignedIn) throw new Failure('signInExpired');
  await auth.signOut();
  return (await signInAnonymously(auth)).user;
}

export function createCloudPortal(startFirebase: () => Firebase): Portal {
  const { withFirebase, addRetainedListings } = createFirebaseLifecycle(startFirebase);
  // Auth operations are serialized, so concurrent calls share one anonymous user.
  const enqueueAuthOperation = createQueue();

  async function callFunction<Name extends CallName>(
    firebase: Firebase,
    request: CallRequest<Name>,
  ): Promise<CallOutput<Name>> {
    const { name, input, isSignedIn, rejectedUid } = request;
    const user = await enqueueAuthOperation(() =>
      resolveUser(firebase.auth, isSignedIn, rejectedUid),
    ).catch(throwAsFailure);
    try {
      // The SDK would otherwise send the call without a token when it cannot refresh one.
      await user.getIdToken().catch(throwAsFailure);
      const callable = httpsCallable<unknown, CallOutput<Name>>(firebase.functions, name);
      const { data } = await callable(input).catch(throwAsFailure);
      if ('caches' in data) addRetainedListings(data.caches.length);
      return data;
    } catch (error) {
      // Firebase may delete an anonymous user, in which case the call is retried with a new one.
      if (isSignedIn || rejectedUid || !failedWith(error, 'signInExpired')) throw error;
      return callFunction(firebase, { ...request, rejectedUid: user.uid });
    }
  }

  async function runAuthOperation(operation: (auth: Auth) => Promise<unknown>): Promise<void> {
    await withFirebase(({ auth }) => enqueueAuthOperation(() => operation(auth))).catch(
      throwAsFailure,
    );
  }

  return {
    call: (name, input, { isSignedIn }) =>
      enforceTimeout(
        withFirebase((firebase) => callFunction(firebase, { name, input, isSignedIn })),
      ),
    assumeIdentity: (customToken) =>
      runAuthOperation((auth) => signInWithCustomToken(auth, customToken)),
    dropIdentity: () => runAuthOperation((auth) => auth.signOut()),
  };
}
