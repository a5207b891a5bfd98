import { createHmac } from 'node:crypto';

import OAuth from 'oauth-1.0a';
import type { z } from 'zod';

import { Failure } from '@/contract/failure';

import { consumerKey, consumerSecret, okapiUrl } from '../config';
import { exchange, readJson } from '../http';
import { failureFrom } from './errors';

export type Params = Record<string, string>;
export type Token = OAuth.Token;

/** On whose behalf the portal is asked, and for how long. */
export interface Access {
  token: Token | undefined;
  signal: AbortSignal;
}

/** The site's root. The operator may give it with or without the `/okapi/` part. */
export function siteUrl(): string {
  return okapiUrl
    .value()
    .trim()
    .replace(/(\/okapi(\/services)?)?\/*$/, '/');
}

export function methodUrl(method: string): URL {
  return new URL(`okapi/services/${method}`, siteUrl());
}

function signed(url: URL, params: Params, token: Token | undefined): Params {
  const signer = new OAuth({
    consumer: { key: consumerKey.value(), secret: consumerSecret.value() },
    signature_method: 'HMAC-SHA1',
    hash_function: (text, key) => createHmac('sha1', key).update(text).digest('base64'),
  });
  // Sign the text as it will be sent, in which half an emoji has become U+FFFD.
  const data = Object.fromEntries(new URLSearchParams(params));
  const signature = signer.authorize({ url: url.href, method: 'POST', data }, token);
  return { ...data, ...signature, oauth_timestamp: String(signature.oauth_timestamp) };
}

export async function askForText(access: Access, method: string, params: Params): Promise<string> {
  const url = methodUrl(method);
  const form =
    access.token || method.startsWith('oauth/')
      ? signed(url, params, access.token)
      : { ...params, consumer_key: consumerKey.value() };
  const reply = await exchange(url, {
    method: 'POST',
    body: new URLSearchParams(form),
    signal: access.signal,
  });
  if (reply.status !== 200) throw failureFrom(method, reply);
  return reply.body;
}

export async function ask<Answer>(
  access: Access,
  method: string,
  params: Params,
  schema: z.ZodType<Answer>,
): Promise<Answer> {
  const answer = readJson(await askForText(access, method, params), schema);
  if (answer === undefined) throw new Failure('badReply');
  return answer;
}
