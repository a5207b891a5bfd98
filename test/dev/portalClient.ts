/** For the portal's own tests. A published library signs, so the portal is not its own judge. */
import { createHmac } from 'node:crypto';

import OAuth from 'oauth-1.0a';

import { answerConsent } from '../../dev/portal/consent';
import { portalControl } from '../../dev/portal/control';
import { withQuery } from '../../dev/portal/http';
import { CONSUMER, type Login } from '../../dev/portal/logins';
import { startPortal } from '../../dev/portal/server';

export type Values = Record<string, string>;

export interface Signing {
  token?: OAuth.Token;
  /** Where the OAuth parameters travel. */
  via?: 'query' | 'header' | 'body';
  /** Replaces parts of the signer, to make it go wrong. */
  tamper?: Partial<OAuth>;
}

export async function tokenIn(response: Response): Promise<OAuth.Token> {
  const form = new URLSearchParams(await response.text());
  return { key: form.get('oauth_token') ?? '', secret: form.get('oauth_token_secret') ?? '' };
}

/** The status, the most specific reason and any blamed parameter, as in `401 invalid_token`. */
export async function failureOf(pending: Promise<Response>): Promise<string> {
  const response = await pending;
  const { error } = (await response.json()) as {
    error?: { reason_stack: string[]; parameter?: string };
  };
  return [response.status, error?.reason_stack.at(-1), error?.parameter].join(' ').trim();
}

export async function bodyOf<Body>(pending: Promise<Response>): Promise<Body> {
  return (await (await pending).json()) as Body;
}

function okapiClient(siteUrl: string) {
  const address = (method: string) => `${siteUrl}/okapi/services/${method}`;

  function signed(method: string, values: Values, { token, via = 'query', tamper }: Signing = {}) {
    const signer = new OAuth({
      consumer: CONSUMER,
      signature_method: 'HMAC-SHA1',
      hash_function: (text, key) => createHmac('sha1', key).update(text).digest('base64'),
    });
    const url = address(method);
    const request = { url, method: via === 'body' ? 'POST' : 'GET', data: { ...values } };
    const oauth = Object.assign(signer, tamper).authorize(request, token);
    if (via === 'header')
      return fetch(withQuery(url, values), { headers: { ...signer.toHeader(oauth) } });
    const all = { ...values, ...oauth, oauth_timestamp: `${oauth.oauth_timestamp}` };
    if (via === 'query') return fetch(withQuery(url, all));
    return fetch(url, { method: 'POST', body: new URLSearchParams(all) });
  }

  function call(method: string, values: Values, token?: OAuth.Token) {
    if (token) return signed(method, values, { token, via: 'body' });
    return fetch(withQuery(address(method), { consumer_key: CONSUMER.key, ...values }));
  }

  async function beginSignIn(callback = 'hollowlog://oauth') {
    const token = await tokenIn(await signed('oauth/request_token', { oauth_callback: callback }));
    return {
      token,
      authorizeUrl: withQuery(address('oauth/authorize'), { oauth_token: token.key }),
    };
  }

  const exchange = (token: OAuth.Token, verifier: string | null) =>
    signed('oauth/access_token', { oauth_verifier: verifier ?? '' }, { token });

  async function signIn(login: Login) {
    const { token, authorizeUrl } = await beginSignIn();
    const callback = await answerConsent(authorizeUrl, login);
    return tokenIn(await exchange(token, callback.searchParams.get('oauth_verifier')));
  }

  async function cache<Fields>(code: string, values: Values, token?: OAuth.Token) {
    const pending = call('caches/geocaches', { cache_codes: code, ...values }, token);
    return (await bodyOf<Record<string, unknown>>(pending))[code] as Fields;
  }

  return { call, signed, beginSignIn, exchange, signIn, cache };
}

export type TestPortal = Awaited<ReturnType<typeof startTestPortal>>;

export async function startTestPortal() {
  const portal = await startPortal({ port: 0, controllable: true });
  return { ...portal, ...okapiClient(portal.url), control: portalControl(portal.url) };
}
