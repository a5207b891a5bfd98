import type { IncomingHttpHeaders, IncomingMessage, ServerResponse } from 'node:http';
import { text as readText } from 'node:stream/consumers';

export interface Incoming {
  method: string;
  /** As the client addressed the server, which is what it signs. */
  origin: string;
  path: string;
  /** The query and the form body together. */
  params: URLSearchParams;
  headers: IncomingHttpHeaders;
  body: string;
}

export interface Reply {
  status: number;
  headers: Record<string, string>;
  body: Buffer;
}

export async function readIncoming(request: IncomingMessage): Promise<Incoming> {
  const { headers, method = 'GET' } = request;
  const url = new URL(`http://${headers.host}${request.url}`);
  const body = await readText(request);
  const isForm = headers['content-type']?.startsWith('application/x-www-form-urlencoded');
  const params = new URLSearchParams(isForm ? `${url.search}&${body}` : url.search);
  return { method, origin: url.origin, path: url.pathname, params, headers, body };
}

export function bytesReply(type: string, body: Buffer, status = 200): Reply {
  return { status, headers: { 'Content-Type': type, 'Content-Length': `${body.length}` }, body };
}

const utf8Reply = (type: string, body: string, status?: number) =>
  bytesReply(`${type}; charset=utf-8`, Buffer.from(body), status);

export const textReply = (text: string, status?: number) => utf8Reply('text/plain', text, status);

export const htmlReply = (html: string, status?: number) => utf8Reply('text/html', html, status);

export const jsonReply = (value: unknown, status?: number) =>
  utf8Reply('application/json', JSON.stringify(value), status);

export const notFound = () => textReply('Not found', 404);

export function withHeader(reply: Reply, name: string, value: string): Reply {
  return { ...reply, headers: { ...reply.headers, [name]: value } };
}

export const redirect = (location: string) => withHeader(htmlReply('', 303), 'Location', location);

/** Adds the parameters that have a value, after any that the address has already. */
export function withQuery(address: string, params: Record<string, string | null>): string {
  const query = new URLSearchParams();
  for (const [name, value] of Object.entries(params)) if (value !== null) query.set(name, value);
  return `${address}${address.includes('?') ? '&' : '?'}${query.toString()}`;
}

export function send(response: ServerResponse, { status, headers, body }: Reply): void {
  response.writeHead(status, headers).end(body);
}
