import { onlineManager } from '@tanstack/react-query';
import { createStore } from 'zustand/vanilla';

import type { Account, CallInput, CallName } from '@/contract/calls';
import { failedWith, Failure } from '@/contract/failure';

import type { Jobs } from '../async';
import { handMarksTo } from '../caches/marks';
import type { Database } from '../db/database';
import { addsToFindCount } from '../logs/ownLog';
import { readOwnLogs } from '../logs/ownLogs';
import type { Services } from '../services';

export type SessionState =
  | { status: 'signedOut'; account: null }
  | { status: 'signedIn'; account: Account; portalToken: string }
  /** The portal refused the token. Calls are made signed out until the user signs in again. */
  | { status: 'expired'; account: Account };

const STORAGE_KEY = 'session';
const SIGNED_OUT: SessionState = { status: 'signedOut', account: null };

interface Parts {
  services: Pick<Services, 'portal' | 'secrets' | 'browser'>;
  db: Database;
  jobs: Jobs;
}

export async function loadSession({ services: { portal, secrets, browser }, db, jobs }: Parts) {
  // A keystore that cannot be read costs a sign-in. It must not keep the caches from opening.
  const stored = await secrets
    .getItem(STORAGE_KEY)
    .then((json) => (json ? (JSON.parse(json) as SessionState) : SIGNED_OUT))
    .catch(() => SIGNED_OUT);
  const store = createStore<SessionState>(() => stored);
  const isSignedIn = () => store.getState().status === 'signedIn';

  function become(state: SessionState): Promise<void> {
    store.setState(state, true);
    return state.account
      ? secrets.setItem(STORAGE_KEY, JSON.stringify(state))
      : secrets.removeItem(STORAGE_KEY);
  }

  /** Calls a function as whoever is signed in. */
  async function call<Name extends CallName>(name: Name, input: CallInput<Name>) {
    if (!onlineManager.isOnline()) throw new Failure('offline');
    const { account } = store.getState();
    try {
      return await portal.call(name, input, { isSignedIn: isSignedIn() });
    } catch (error) {
      const isSameAccount = account && account.id === store.getState().account?.id;
      if (failedWith(error, 'signInExpired') && isSameAccount) {
        await become({ status: 'expired', account });
      }
      throw error;
    }
  }

  async function updateAccount(account: Account) {
    const state = store.getState();
    if (state.account && state.account.id === account.id) await become({ ...state, account });
  }

  async function fetchAccount() {
    const state = store.getState();
    if (state.status !== 'signedIn') return;
    // The portal may already count an unconfirmed find, which the app still counts as unsent.
    const hasUnconfirmedFind = (await readOwnLogs(db)).some(
      (log) => log.isUnconfirmed && log.accountId === state.account.id && addsToFindCount(log),
    );
    if (!hasUnconfirmedFind) await updateAccount(await call('getAccount', {}));
  }

  /** Removes the tokens from this phone alone. */
  async function forget() {
    await become(SIGNED_OUT);
    await portal.dropIdentity();
  }

  return {
    store,
    call,
    updateAccount,
    forget,

    /** Declining, or closing the portal's page, changes nothing and is no error. */
    async signIn(): Promise<void> {
      const { authorizeUrl } = await call('beginSignIn', { callbackUrl: browser.callbackUrl() });
      const returnedTo = await browser.authorize(authorizeUrl);
      const answer = returnedTo ? new URL(returnedTo).searchParams : undefined;
      const requestToken = answer?.get('oauth_token');
      const verifier = answer?.get('oauth_verifier');
      if (!requestToken || !verifier) return;

      const { customToken, ...signedIn } = await call('finishSignIn', { requestToken, verifier });
      await portal.assumeIdentity(customToken);
      await handMarksTo(db, signedIn.account.id);
      await become({ status: 'signedIn', ...signedIn });
    },

    /** Fails, and stays signed in, unless the server has let go of the token too. */
    async signOut(): Promise<void> {
      await jobs.cancelAll();
      if (isSignedIn()) {
        await call('signOut', {}).catch((error: unknown) => {
          if (!failedWith(error, 'signInExpired')) throw error;
        });
      }
      await forget();
    },

    /** Never rejects: after a failure the last known find count stays in use. */
    refreshAccount: () => fetchAccount().catch(() => {}),
  };
}

export type Session = Awaited<ReturnType<typeof loadSession>>;
