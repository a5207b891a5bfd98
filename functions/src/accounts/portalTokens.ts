import { z } from 'zod';

import { expiringIn, ownDocument } from './documents';

/** A phone that was wiped never signs out, so a token that goes unused this long is dropped. */
const UNUSED_MS = 365 * 24 * 60 * 60_000;

const portalToken = z.object({ key: z.string(), secret: z.string(), accountId: z.string() });
export type PortalToken = z.infer<typeof portalToken>;

const documentOf = (uid: string) => ownDocument(uid, 'portalTokens');

export async function loadPortalToken(uid: string): Promise<PortalToken | undefined> {
  return portalToken.optional().parse((await documentOf(uid).get()).data());
}

export async function savePortalToken(uid: string, token: PortalToken): Promise<void> {
  await documentOf(uid).set({ ...token, ...expiringIn(UNUSED_MS) });
}

export async function renewPortalToken(uid: string): Promise<void> {
  await documentOf(uid).update(expiringIn(UNUSED_MS));
}

export async function removePortalToken(uid: string): Promise<void> {
  await documentOf(uid).delete();
}
