import type { Point } from '../../../contract/listing';
import type { Login } from '../logins';
import type { CacheFields } from '../state/cache';
import type { SubmittedLog, UserFields } from '../state/user';

export const CONTROL_PATH = '/control/';

export interface GenerateOptions {
  /** Two capital letters. Codes count from `<prefix>0001`, and replace caches that have them. */
  prefix: string;
  count: number;
  center?: Point;
  radiusKm?: number;
  seed?: number | string;
  /** Each cache is named this, followed by its number. */
  name?: string;
  descriptionBytes?: number;
  /** Logs on each cache. */
  logs?: number;
  /** Gallery pictures on each cache. */
  images?: number;
  imageBytes?: number;
  /** How many of those pictures are spoilers. */
  spoilers?: number;
}

/** Strings that must all occur in `<path>?<name>=<decoded value>&…&user=<signed-in user>`. */
export type Match = string[];

export interface Fault {
  match: Match;
  kind: 'hang' | 'slow' | 'error500' | 'plain500' | 'htmlPage' | 'cut' | 'lostReply';
  /** How many requests it strikes: one by default, and `Infinity` for all. */
  times?: number;
  /** How many matching requests pass first. */
  skip?: number;
  /** The wait before the fault's answer. */
  delayMs?: number;
}

export interface SeenRequest {
  path: string;
  /** The query and the form body. */
  params: Record<string, string>;
  /** The name of the user whose access token it carried. */
  user: string | null;
}

export interface Stats {
  apiRequests: number;
  imageRequests: number;
  /** The most picture requests that were open at once. */
  peakImageRequests: number;
}

export interface TestUser extends Login {
  id: string;
}

export interface Commands {
  generate(options: GenerateOptions): string[];
  /** Creates the cache with defaults, or changes the given fields of one that exists. */
  putCache(fields: CacheFields): void;
  removeCache(code: string): void;
  addUser(fields: UserFields): TestUser;
  /** Withdraws the user's consent too, as revoking an app on the portal does. */
  revokeTokens(name: string): void;
  /** The logs that `logs/submit` stored, in the order they came. */
  logsBy(name: string): SubmittedLog[];
  setDelay(ms: number): void;
  addFault(fault: Fault): void;
  /** Removes the faults whose own `match` holds all of these strings. */
  clearFaults(match?: Match): void;
  requests(match?: Match): SeenRequest[];
  stats(): Stats;
  resetStats(): void;
  /** Goes back to the samples, with no faults, delay or history. */
  reset(): void;
}
