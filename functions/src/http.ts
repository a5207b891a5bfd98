import type { z } from 'zod';

import { Failure } from '@/contract/failure';

export interface Reply {
  status: number;
  body: string;
}

/** One whole exchange with another server. Redirects are not followed: they would carry a token. */
export async function exchange(url: URL, init: RequestInit): Promise<Reply> {
  try {
    const response = await fetch(url, {
      ...init,
      headers: { 'User-Agent': 'Hollowlog geocaching app' },
      redirect: 'manual',
    });
    return { status: response.status, body: await response.text() };
  } catch {
    throw init.signal?.aborted
      ? new Failure('timeout')
      : new Failure('connectionLost', 'The connection to the portal was lost.');
  }
}

/** The body as the schema describes it, or undefined when it is anything else. */
export function readJson<Shape>(body: string, schema: z.ZodType<Shape>): Shape | undefined {
  try {
    return schema.parse(JSON.parse(body));
  } catch {
    return undefined;
  }
}
