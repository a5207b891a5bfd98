/** OAuth 1.0a signatures, after RFC 5849, section 3.4. */
import { createHmac } from 'node:crypto';
import { unescape } from 'node:querystring';

import type { Incoming } from '../http';

function percentEncode(text: string): string {
  return encodeURIComponent(text).replace(
    /[!'()*]/g,
    (character) => `%${character.charCodeAt(0).toString(16).toUpperCase()}`,
  );
}

/** The query, the form body and the Authorization header's OAuth parameters. */
export function allParams({ params, headers }: Incoming): URLSearchParams {
  const all = new URLSearchParams(params);
  const header = headers.authorization?.startsWith('OAuth ') ? headers.authorization : '';
  for (const [, name = '', value = ''] of header.matchAll(/(oauth_\w+)="([^"]*)"/g)) {
    all.set(name, unescape(value));
  }
  return all;
}

export function expectedSignature(request: Incoming, consumerSecret: string, tokenSecret = '') {
  // A space sorts before every encoded character, so pairs sort by name first and value second.
  const pairs = [...allParams(request)]
    .filter(([name]) => name !== 'oauth_signature')
    .map((pair) => pair.map(percentEncode).join(' '))
    .sort();
  const base = [
    request.method,
    request.origin + request.path,
    pairs.join('&').replaceAll(' ', '='),
  ];
  return createHmac('sha1', [consumerSecret, tokenSecret].map(percentEncode).join('&'))
    .update(base.map(percentEncode).join('&'))
    .digest('base64');
}
