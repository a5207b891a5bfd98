import { initializeApp } from 'firebase-admin/app';

import { asAnyone, asMember } from './accounts/portalAccess';
import { renewPortalToken } from './accounts/portalTokens';
import * as signIn from './accounts/signIn';
import { callable } from './calls/callable';
import { findPlace } from './geocoder/nominatim';
import { fetchListings } from './okapi/listings';
import { postLog } from './okapi/logs';
import { fetchAccount } from './okapi/oauth';
import { findByName, findNearby, firstBatch } from './okapi/search';
import { findWatched } from './okapi/watchlist';

initializeApp();

export const getCachesByCodes = callable('getCachesByCodes', (input, caller) =>
  asAnyone(caller, (access) => fetchListings(access, input.codes, input)),
);

export const searchByName = callable('searchByName', (input, caller) =>
  asAnyone(caller, async (access) =>
    firstBatch(access, await findByName(access, input.pattern), input),
  ),
);

export const searchNearby = callable('searchNearby', (input, caller) =>
  asAnyone(caller, async (access) => firstBatch(access, await findNearby(access, input), input)),
);

export const getWatchlist = callable('getWatchlist', (input, caller) =>
  asMember(caller, async (access) => firstBatch(access, await findWatched(access), input)),
);

export const geocodeAddress = callable(
  'geocodeAddress',
  async ({ text }, { signal }) => ({ place: await findPlace(text, signal) }),
  { signsRequests: false },
);

export const submitLog = callable('submitLog', (log, caller) =>
  asMember(caller, (access, accountId) => postLog(access, accountId, log)),
);

export const getAccount = callable('getAccount', (_, caller) =>
  asMember(caller, async (access) => {
    await renewPortalToken(caller.uid);
    return fetchAccount(access);
  }),
);

export const beginSignIn = callable('beginSignIn', signIn.begin);

export const finishSignIn = callable('finishSignIn', signIn.finish);

export const signOut = callable('signOut', (_, caller) => signIn.end(caller), {
  signsRequests: false,
});
