import { redirect, withHeader, withQuery, type Incoming, type Reply } from '../http';
import { consentPage, expiredPage, loginPage } from './signInPages';
import type { Site } from '../state/site';

export const CONSENT_PATH = '/okapi/apps/authorize';
export const LOGIN_PATH = '/login.php';

const COOKIE = 'portal_session';

const withSession = (reply: Reply, id: string) =>
  withHeader(reply, 'Set-Cookie', `${COOKIE}=${id}; Path=/; HttpOnly; SameSite=Lax`);

function loggedInUser({ grants }: Site, { headers }: Incoming) {
  const [, id = ''] = new RegExp(`\\b${COOKIE}=(\\w+)`).exec(headers.cookie ?? '') ?? [];
  return grants.sessions.get(id);
}

function askToLogIn(site: Site, { params }: Incoming): Reply {
  const target = withQuery(CONSENT_PATH.slice(1), {
    oauth_token: params.get('oauth_token'),
    langpref: params.get('langpref'),
  });
  return withSession(redirect(withQuery(site.url + LOGIN_PATH, { target })), '');
}

export function logIn(site: Site, { method, params }: Incoming): Reply {
  if (method !== 'POST') return loginPage();
  const name = params.get('name') ?? '';
  const user = site.users.get(name);
  if (!user || user.password !== params.get('password')) return loginPage(name);
  const target = new URL(`${site.url}/${params.get('target') ?? ''}`);
  return withSession(redirect(target.href), site.grants.openSession(user));
}

/** `confirm_user` forces a new login. It does not ask again for a consent that still stands. */
export function askConsent(site: Site, request: Incoming): Reply {
  const { params, method } = request;
  const token = site.grants.requestTokens.get(params.get('oauth_token') ?? '');
  if (!token || token.approval) return expiredPage();

  const user = loggedInUser(site, request);
  if (!user || params.get('interactivity') === 'confirm_user') return askToLogIn(site, request);

  const callBack = (result: Record<string, string>) => redirect(withQuery(token.callback, result));
  if (!site.grants.hasConsented(user)) {
    const answer = method === 'POST' && params.get('authorization_result');
    if (!answer) return consentPage(user.name);
    if (answer !== 'granted') return callBack({ error: 'access_denied', oauth_token: token.key });
  }
  return callBack({ oauth_token: token.key, oauth_verifier: site.grants.approve(token, user) });
}
