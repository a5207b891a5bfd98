import type { Params } from './params';
import type { Site } from '../state/site';
import type { User } from '../state/user';

/** One authenticated call of a method. */
export interface Call {
  site: Site;
  params: Params;
  user: User | null;
}

export interface UserCall extends Call {
  user: User;
}
