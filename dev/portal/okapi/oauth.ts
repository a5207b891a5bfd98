import { redirect, textReply, withQuery, type Reply } from '../http';
import type { Call } from './call';
import { badRequest } from './errors';
import { CONSENT_PATH } from '../site/signIn';
import type { RequestToken, Token } from '../state/grants';

const tokenForm = ({ key, secret }: Token) => `oauth_token=${key}&oauth_token_secret=${secret}`;

export function requestToken({ site, params }: Call): Reply {
  const callback = params.required('oauth_callback');
  if (!/^[a-z][a-z0-9_.-]*:\/\//.test(callback)) {
    throw badRequest(
      "oauth_callback should begin with lower case <scheme>://, or should equal 'oob'.",
    );
  }
  const token = site.grants.issueRequestToken(callback);
  return textReply(`${tokenForm(token)}&oauth_callback_confirmed=true`);
}

export function authorize({ site, params }: Call): Reply {
  return redirect(
    withQuery(site.url + CONSENT_PATH, {
      oauth_token: params.required('oauth_token'),
      langpref: params.optional('langpref') ?? null,
      interactivity: params.choice('interactivity', ['minimal', 'confirm_user']),
    }),
  );
}

export function accessToken({ site, params }: Call, token: RequestToken): Reply {
  const verifier = params.required('oauth_verifier');
  if (!token.approval) throw badRequest('Request Token given has not been authorized.');
  if (token.approval.verifier !== verifier) throw badRequest('Invalid verifier.');
  return textReply(tokenForm(site.grants.exchange(token, token.approval.user)));
}
