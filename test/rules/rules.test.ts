import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';

import { assertFails, initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';

import { PROJECT_ID } from '../../dev/stack/ports';
import { fieldOverrides } from '../../firestore.indexes.json';
import { COLLECTIONS } from '../../functions/src/accounts/documents';

const STORED = COLLECTIONS.map((collection) => `users/owner/${collection}/current`);
const signedIn = (provider, claims) => ({ firebase: { sign_in_provider: provider }, ...claims });

let firebase;
before(async () => {
  setLogLevel('silent');
  firebase = await initializeTestEnvironment({ projectId: PROJECT_ID });
  await firebase.withSecurityRulesDisabled(async (server) => {
    const db = server.firestore();
    for (const path of STORED) await db.doc(path).set({ secret: 'token secret' });
  });
});
after(() => firebase.cleanup());

const CLIENTS = {
  'signed out': () => firebase.unauthenticatedContext(),
  anonymous: () => firebase.authenticatedContext('guest', signedIn('anonymous')),
  'another user': () =>
    firebase.authenticatedContext('other', signedIn('custom', { portalAccount: 'b' })),
  'the owner': () =>
    firebase.authenticatedContext('owner', signedIn('custom', { portalAccount: 'a' })),
};

for (const [who, connect] of Object.entries(CLIENTS)) {
  describe(who, () => {
    for (const [index, collection] of COLLECTIONS.entries()) {
      test(`can neither read nor write ${collection}`, async () => {
        const db = connect().firestore();
        const document = db.doc(STORED[index]);
        await assertFails(document.get());
        await assertFails(document.parent.get());
        await assertFails(db.collectionGroup(collection).get());
        await assertFails(document.parent.add({ count: 0 }));
        await assertFails(document.update({ secret: 'mine' }));
        await assertFails(document.delete());
      });
    }

    test('can write no role and no paid feature', async () => {
      const db = connect().firestore();
      for (const path of ['users/owner', 'users/other', 'users/guest', 'roles/owner', ...STORED]) {
        await assertFails(db.doc(path).set({ role: 'admin' }, { merge: true }));
        await assertFails(db.doc(path).set({ isPremium: true }, { merge: true }));
      }
    });
  });
}

test('every collection’s documents expire', () => {
  const expiring = fieldOverrides.filter(({ ttl, fieldPath }) => ttl && fieldPath === 'expiresAt');
  assert.deepEqual(
    expiring.map((override) => override.collectionGroup),
    COLLECTIONS,
  );
});
