import type { Day, Listing, Point } from './listing';

export const FUNCTIONS_REGION = 'europe-west1';

export interface ListingOptions {
  /** Recent logs to bring with each cache. */
  logCount: number;
  /** The phone's language codes, most wanted first. */
  languages: string[];
}

/** What every download call answers. */
export interface ListingBatch {
  caches: Listing[];
  /** Codes that were asked for and that the portal does not have. */
  missing: string[];
  /** Codes that did not fit in this answer. The app asks `getCachesByCodes` for them. */
  remaining: string[];
  /** The portal had more matches than `caches` and `remaining` hold. */
  more: boolean;
}

export interface Place extends Point {
  name: string;
}

export interface Account {
  /** The portal's id for the user. */
  id: string;
  name: string;
  findCount: number;
}

export const LOG_TYPES = ['found', 'dnf', 'comment'] as const;
export type LogType = (typeof LOG_TYPES)[number];

/** Sending an identical submission again stores nothing new, and answers with the first id. */
export interface LogSubmission {
  cacheCode: string;
  /** A find on an `Event` reaches the portal as `Attended`. */
  cacheType: string;
  type: LogType;
  date: Day;
  text: string;
  rating: number | null;
  recommend: boolean;
  password: string | null;
}

export type LogOutcome =
  /** `warning` names a part of the submission that the portal ignored, such as the rating. */
  | { accepted: true; portalLogId: string; warning?: string }
  | { accepted: false; message: string; rejectedField?: 'password' | 'recommend' };

type Nothing = Record<string, never>;

/** Every Cloud Function by name, with what it takes and what it answers. */
export interface Calls {
  getCachesByCodes: { input: ListingOptions & { codes: string[] }; output: ListingBatch };
  searchByName: { input: ListingOptions & { pattern: string }; output: ListingBatch };
  searchNearby: {
    input: ListingOptions & Point & { radiusKm: number; limit: number };
    output: ListingBatch;
  };
  getWatchlist: { input: ListingOptions; output: ListingBatch };
  geocodeAddress: { input: { text: string }; output: { place: Place | null } };
  submitLog: { input: LogSubmission; output: LogOutcome };
  beginSignIn: { input: { callbackUrl: string }; output: { authorizeUrl: string } };
  finishSignIn: {
    input: { requestToken: string; verifier: string };
    output: { customToken: string; portalToken: string; account: Account };
  };
  getAccount: { input: Nothing; output: Account };
  signOut: { input: Nothing; output: Nothing };
}

export type CallName = keyof Calls;
export type CallInput<Name extends CallName> = Calls[Name]['input'];
export type CallOutput<Name extends CallName> = Calls[Name]['output'];
