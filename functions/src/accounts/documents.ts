import { getFirestore, Timestamp } from 'firebase-admin/firestore';

/** Each has a time-to-live policy on `expiresAt` in firestore.indexes.json. */
export const COLLECTIONS = ['callCounts', 'portalTokens', 'signIns'] as const;

/** The only way to a document, and it always leads through the user's own id. */
export function ownDocument(uid: string, collection: (typeof COLLECTIONS)[number], id = 'current') {
  return getFirestore().collection('users').doc(uid).collection(collection).doc(id);
}

export function expiringIn(ms: number) {
  return { expiresAt: Timestamp.fromMillis(Date.now() + ms) };
}
