/** The functions' side of the contract, in memory, for tests that need no emulator. */
export function scriptedPortal() {
  const listings = new Map();
  const portal = {
    calls: [],
    identity: null,
    account: { id: 'id-ala', name: 'ala', findCount: 41 },
    offer: (...offered) => offered.forEach((listing) => listings.set(listing.code, listing)),
    withdraw: (code) => listings.delete(code),
    callsTo: (name) => portal.calls.filter((call) => call.name === name).map((call) => call.input),

    /** A test replaces these to script a refusal or a fault. */
    answers: {
      getCachesByCodes: ({ codes }, { isSignedIn }) => ({
        caches: codes
          .flatMap((code) => listings.get(code) ?? [])
          .map((listing) => (isSignedIn ? listing : { ...listing, personal: null })),
        missing: codes.filter((code) => !listings.has(code)),
        remaining: [],
        more: false,
      }),
      submitLog: ({ cacheCode }) => ({ accepted: true, portalLogId: `log-${cacheCode}` }),
      beginSignIn: () => ({ authorizeUrl: 'https://portal.example/authorize' }),
      finishSignIn: () => ({
        customToken: 'custom',
        portalToken: 'token',
        account: portal.account,
      }),
      getAccount: () => portal.account,
      signOut: () => ({}),
    },

    async call(name, input, caller) {
      portal.calls.push({ name, input, ...caller });
      return portal.answers[name](input, caller);
    },
    assumeIdentity: async (token) => void (portal.identity = token),
    dropIdentity: async () => void (portal.identity = null),
  };
  return portal;
}
