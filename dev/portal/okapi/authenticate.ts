import type { Incoming } from '../http';
import { CONSUMER } from '../logins';
import { badRequest, invalidParameter, missingParameter, OkapiError } from './errors';
import { allParams, expectedSignature } from './signature';
import type { Grants, RequestToken, Token } from '../state/grants';
import type { User } from '../state/user';

const OAUTH_FAMILY = 'invalid_oauth_request';
const CLOCK_SKEW_SECONDS = 300;

const refusal = (status: number, reason: string, message: string, details?: object) =>
  new OkapiError(status, [OAUTH_FAMILY, reason], message, details);

/** Checks one request's credentials, with a method for each level that OKAPI may demand. */
export class Credentials {
  private readonly params: URLSearchParams;

  constructor(
    private readonly request: Incoming,
    private readonly grants: Grants,
  ) {
    this.params = allParams(request);
  }

  /** Level 1: the consumer key is enough, but a signature that is sent has to be right. */
  optionalUser(): User | null {
    if (!this.params.has('oauth_signature')) this.checkConsumerKey();
    else if (this.params.get('oauth_token')) return this.requireUser();
    else this.requireConsumer();
    return null;
  }

  /** Level 2: signed by the consumer alone. */
  requireConsumer(): void {
    this.checkSigner(2);
    this.checkSignature();
  }

  /** Level 3: signed with an access token. */
  requireUser(): User {
    return this.requireToken(this.grants.accessTokens, 'access').user;
  }

  requireRequestToken(): RequestToken {
    return this.requireToken(this.grants.requestTokens, 'request');
  }

  private requireToken<Kind extends Token>(tokens: Map<string, Kind>, kind: string): Kind {
    this.checkSigner(3);
    const key = this.required('oauth_token');
    const token = tokens.get(key);
    if (!token) throw refusal(401, 'invalid_token', `Invalid ${kind} token: ${key}.`);
    this.checkSignature(token);
    return token;
  }

  private checkConsumerKey(): void {
    const key = this.params.get('consumer_key');
    if (!key) {
      throw badRequest(
        "This method requires the 'consumer_key' argument (Level 1 Authentication). You didn't provide one.",
      );
    }
    if (key !== CONSUMER.key) throw invalidParameter('consumer_key', 'Consumer does not exist.');
  }

  private checkSigner(level: number): void {
    if (!this.params.has('oauth_signature')) {
      throw badRequest(
        `This method requires OAuth signature (Level ${level} Authentication). You didn't sign your request.`,
      );
    }
    if ((this.params.get('oauth_version') ?? '1.0') !== '1.0') {
      throw refusal(400, 'unsupported_oauth_version', 'The OAuth version has to be 1.0.');
    }
    if (this.required('oauth_consumer_key') !== CONSUMER.key) {
      throw refusal(401, 'invalid_consumer', 'Invalid consumer');
    }
  }

  private checkSignature(token?: Token): void {
    this.checkFreshness(token);
    if (this.required('oauth_signature_method') !== 'HMAC-SHA1') {
      throw refusal(400, 'unsupported_signature_method', 'Sign with HMAC-SHA1.');
    }
    const expected = expectedSignature(this.request, CONSUMER.secret, token?.secret);
    if (this.required('oauth_signature') !== expected) {
      throw refusal(401, 'invalid_signature', 'Invalid signature.');
    }
  }

  private checkFreshness(token?: Token): void {
    const yours = Number(this.required('oauth_timestamp'));
    const ours = Math.floor(Date.now() / 1000);
    const difference = Math.abs(ours - yours);
    const threshold = CLOCK_SKEW_SECONDS;
    if (!(difference <= threshold)) {
      const message = `Expired timestamp, yours ${yours}, ours ${ours} (threshold ${threshold}).`;
      throw refusal(400, 'invalid_timestamp', message, { yours, ours, difference, threshold });
    }

    const nonce = this.required('oauth_nonce');
    const use = [token?.key, yours, nonce].join();
    if (this.grants.usedNonces.has(use)) {
      throw refusal(400, 'nonce_already_used', `Nonce already used: ${nonce}.`);
    }
    this.grants.usedNonces.add(use);
  }

  private required(name: string): string {
    const value = this.params.get(name);
    if (!value) throw missingParameter(name, OAUTH_FAMILY);
    return value;
  }
}
