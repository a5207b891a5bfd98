import type { IncomingMessage, ServerResponse } from 'node:http';
import { pipeline } from 'node:stream/promises';

import { LOOPBACK } from './ports';
import { listen } from '../portal/listen';

async function relay(request: IncomingMessage, response: ServerResponse, origin: string) {
  const url = new URL(request.url ?? '', origin).searchParams.get('url') ?? '';
  const left = new AbortController();
  response.on('close', () => left.abort());
  const answer = await fetch(url, { signal: left.signal });
  const length = !answer.headers.has('content-encoding') && answer.headers.get('content-length');
  response.writeHead(answer.status, {
    'Access-Control-Allow-Origin': origin,
    'Cache-Control': 'no-store',
    'Content-Type': 'application/octet-stream',
    ...(length && { 'Content-Length': length }),
  });
  await pipeline(answer.body ?? [], response);
}

/**
 * A phone may read a picture from any host, and a page may not. This fetches pictures for the dev
 * page, and for no other.
 */
export function startRelay(port: number, pageOrigins: string[]) {
  return listen(
    (request, response) => {
      const origin = request.headers.origin ?? '';
      if (!pageOrigins.includes(origin)) response.writeHead(403).end();
      else relay(request, response, origin).catch(() => response.destroy());
    },
    { port, host: LOOPBACK },
  );
}
