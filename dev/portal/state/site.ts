import { blankCache, patchCache, type Cache, type CacheFields } from './cache';
import { Grants } from './grants';
import { createUser, type User, type UserFields } from './user';
import { SAMPLE_CACHES } from '../samples/caches';
import { SAMPLE_USERS } from '../samples/users';

export const SITE_NAME = 'Opencaching Stand-in';

/** Everything that one portal knows. It starts out holding the samples. */
export class Site {
  /** Known once the server has its port. */
  url = '';
  grants = new Grants();
  readonly caches = new Map<string, Cache>();
  readonly users = new Map<string, User>();

  constructor() {
    this.reset();
  }

  reset(): void {
    this.grants = new Grants();
    this.caches.clear();
    this.users.clear();
    for (const cache of SAMPLE_CACHES) this.putCache(cache);
    for (const user of SAMPLE_USERS) this.addUser(user);
  }

  putCache(fields: CacheFields): void {
    const { code } = fields;
    this.caches.set(code, patchCache(this.caches.get(code) ?? blankCache(code), fields));
  }

  addUser(fields: UserFields): User {
    const user = createUser(fields);
    this.users.set(user.name, user);
    return user;
  }
}
