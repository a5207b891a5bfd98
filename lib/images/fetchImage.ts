import { LIMITS } from '@/contract/limits';

import { unlessCancelled } from '../async';
import type { Services } from '../services';
import type { ImageProblem } from './image';
import { formatOf } from './imageFormat';

export type Fetched =
  | { bytes: Uint8Array<ArrayBuffer>; extension: string; problem?: undefined }
  | { bytes?: undefined; problem: ImageProblem };

/** A slow link may take as long as it needs, as long as bytes keep coming. */
const IDLE_TIMEOUT_MS = 20_000;

const isFinalRefusal = (status: number) => status < 500 && status !== 408 && status !== 429;

async function readBody(response: Response, onBytes: () => void) {
  const reader = response.body?.getReader();
  const parts: Uint8Array[] = [];
  let length = 0;
  for (let part = await reader?.read(); part?.value; part = await reader?.read()) {
    parts.push(part.value);
    length += part.value.length;
    if (length > LIMITS.imageBytes) return undefined;
    onBytes();
  }
  const bytes = new Uint8Array(length);
  parts.reduce((offset, part) => (bytes.set(part, offset), offset + part.length), 0);
  return bytes;
}

async function readImageResponse(response: Response, onBytes: () => void): Promise<Fetched> {
  if (response.status !== 200) {
    return { problem: isFinalRefusal(response.status) ? 'dead' : 'unreachable' };
  }
  const { headers } = response;
  const promised = headers.has('content-encoding') ? 0 : Number(headers.get('content-length'));
  const bytes = promised > LIMITS.imageBytes ? undefined : await readBody(response, onBytes);
  if (!bytes) return { problem: 'tooLarge' };
  if (bytes.length < promised) return { problem: 'unreachable' };

  const format = formatOf(bytes);
  if (!format) return { problem: 'dead' };
  // With no length to go by, a cut connection looks like the end of the file.
  if (!promised && format.isWhole?.(bytes) === false) return { problem: 'unreachable' };
  return { bytes, extension: format.extension };
}

async function requestImage(fetch: Services['fetchImage'], url: string, signal: AbortSignal) {
  const request = new AbortController();
  const abort = () => {
    clearTimeout(idleTimer);
    request.abort();
  };
  let idleTimer = setTimeout(abort, IDLE_TIMEOUT_MS);
  const resetIdleTimer = () => {
    clearTimeout(idleTimer);
    idleTimer = setTimeout(abort, IDLE_TIMEOUT_MS);
  };
  signal.addEventListener('abort', abort);

  const fetched = await fetch(url, request.signal)
    // On iOS, `read()` never settles if the connection fails right after the headers.
    .then((response) =>
      unlessCancelled(readImageResponse(response, resetIdleTimer), request.signal),
    )
    .catch((): Fetched => ({ problem: 'unreachable' }));

  clearTimeout(idleTimer);
  signal.removeEventListener('abort', abort);
  if (fetched.problem) abort();
  return fetched;
}

/** Phones refuse plain http, which old listings are full of, so https is tried first. */
export async function fetchImage(
  fetch: Services['fetchImage'],
  url: string,
  signal: AbortSignal,
): Promise<Fetched> {
  const secureUrl = url.replace(/^http:(?=\/\/[^/:]+\/)/, 'https:');
  const first = await requestImage(fetch, secureUrl, signal);
  if (first.bytes || secureUrl === url || signal.aborted) return first;
  const second = await requestImage(fetch, url, signal);
  return second.problem === 'unreachable' ? first : second;
}
