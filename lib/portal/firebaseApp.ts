import { deleteApp, initializeApp, type FirebaseOptions } from 'firebase/app';
import { initializeAuth, type Auth, type Persistence } from 'firebase/auth';
import { getFunctions, type Functions } from 'firebase/functions';

import { FUNCTIONS_REGION } from '@/contract/calls';

export interface Firebase {
  auth: Auth;
  functions: Functions;
}

/** About 12 MB of typical listings. */
const MAX_RETAINED_LISTINGS = 1_000;

export function startFirebase(options: FirebaseOptions, persistence: Persistence): Firebase {
  const app = initializeApp(options);
  return {
    auth: initializeAuth(app, { persistence }),
    functions: getFunctions(app, FUNCTIONS_REGION),
  };
}

/**
 * Starts Firebase on first use, so app start-up never waits for it.
 *
 * The Functions SDK races each request against a promise that settles only on `deleteApp`, which
 * keeps every response in memory. So the Firebase app is deleted between calls once it retains
 * MAX_RETAINED_LISTINGS. The next call starts a new one, which restores the persisted user.
 */
export function createFirebaseLifecycle(start: () => Firebase) {
  let firebase: Firebase | undefined;
  let activeOperationCount = 0;
  let retainedListingCount = 0;

  function releaseResponsesIfIdle() {
    if (!firebase || activeOperationCount > 0 || retainedListingCount < MAX_RETAINED_LISTINGS)
      return;
    void deleteApp(firebase.auth.app);
    firebase = undefined;
    retainedListingCount = 0;
  }

  return {
    async withFirebase<Result>(
      operation: (instance: Firebase) => Promise<Result>,
    ): Promise<Result> {
      firebase ??= start();
      activeOperationCount += 1;
      try {
        return await operation(firebase);
      } finally {
        activeOperationCount -= 1;
        releaseResponsesIfIdle();
      }
    },

    addRetainedListings(listingCount: number) {
      retainedListingCount += listingCount;
    },
  };
}
