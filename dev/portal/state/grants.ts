import { randomBytes, randomInt } from 'node:crypto';

import type { User } from './user';

export interface Token {
  key: string;
  secret: string;
}

export interface RequestToken extends Token {
  callback: string;
  approval?: { user: User; verifier: string };
}

interface AccessToken extends Token {
  user: User;
}

const randomKey = (length: number) => randomBytes(length / 2).toString('hex');
const newToken = (): Token => ({ key: randomKey(20), secret: randomKey(40) });

/** Who is logged in to the site, and who has let the app in. */
export class Grants {
  readonly sessions = new Map<string, User>();
  readonly requestTokens = new Map<string, RequestToken>();
  readonly accessTokens = new Map<string, AccessToken>();
  readonly usedNonces = new Set<string>();
  private readonly consenting = new Set<User>();

  openSession(user: User): string {
    const id = randomKey(32);
    this.sessions.set(id, user);
    return id;
  }

  issueRequestToken(callback: string): Token {
    const token = { ...newToken(), callback };
    this.requestTokens.set(token.key, token);
    return token;
  }

  hasConsented(user: User): boolean {
    return this.consenting.has(user);
  }

  /** Gives the verifier. */
  approve(token: RequestToken, user: User): string {
    this.consenting.add(user);
    token.approval = { user, verifier: `${randomInt(10_000_000, 100_000_000)}` };
    return token.approval.verifier;
  }

  /** Every sign-in of one user gets the same access token, until it is revoked. */
  exchange(requestToken: Token, user: User): Token {
    this.requestTokens.delete(requestToken.key);
    const token = this.accessTokenOf(user) ?? { ...newToken(), user };
    this.accessTokens.set(token.key, token);
    return token;
  }

  revoke(user: User): void {
    this.consenting.delete(user);
    const token = this.accessTokenOf(user);
    if (token) this.accessTokens.delete(token.key);
  }

  private accessTokenOf(user: User): AccessToken | undefined {
    return [...this.accessTokens.values()].find((token) => token.user === user);
  }
}
