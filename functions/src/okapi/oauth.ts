import { z } from 'zod';

import type { Account } from '@/contract/calls';
import { Failure } from '@/contract/failure';

import { ask, askForText, methodUrl, type Access, type Params, type Token } from './client';

async function askForToken(access: Access, method: string, params: Params): Promise<Token> {
  const answer = new URLSearchParams(await askForText(access, method, params));
  const key = answer.get('oauth_token');
  const secret = answer.get('oauth_token_secret');
  if (!key || !secret) throw new Failure('badReply');
  return { key, secret };
}

export function fetchRequestToken(callbackUrl: string, signal: AbortSignal): Promise<Token> {
  const access = { token: undefined, signal };
  return askForToken(access, 'oauth/request_token', { oauth_callback: callbackUrl });
}

export function authorizeUrl(requestToken: Token): string {
  const url = methodUrl('oauth/authorize');
  url.searchParams.set('oauth_token', requestToken.key);
  // Without this the portal silently reuses its last login, and nobody could change accounts.
  url.searchParams.set('interactivity', 'confirm_user');
  return url.href;
}

export function fetchAccessToken(access: Access, verifier: string): Promise<Token> {
  return askForToken(access, 'oauth/access_token', { oauth_verifier: verifier });
}

const user = z.object({ uuid: z.string(), username: z.string(), caches_found: z.number() });

export async function fetchAccount(access: Access): Promise<Account> {
  const fields = Object.keys(user.shape).join('|');
  const found = await ask(access, 'users/user', { fields }, user);
  return { id: found.uuid, name: found.username, findCount: found.caches_found };
}
