import { z } from 'zod';

import type { Place } from '@/contract/calls';
import { Failure } from '@/contract/failure';

import { geocoderUrl } from '../config';
import { exchange, readJson } from '../http';

const places = z.array(
  z.object({ lat: z.coerce.number(), lon: z.coerce.number(), display_name: z.string() }),
);

export async function findPlace(text: string, signal: AbortSignal): Promise<Place | null> {
  const server = geocoderUrl.value().trim();
  if (!server) {
    throw new Failure(
      'notConfigured',
      'Address search is not set up on this server. Type coordinates instead.',
    );
  }
  // The operator's address may hold a query of its own, such as a key.
  const url = new URL(server);
  url.pathname = url.pathname.replace(/(\/search)?\/*$/, '/search');
  url.searchParams.set('q', text);
  url.searchParams.set('format', 'jsonv2');
  url.searchParams.set('limit', '1');

  const reply = await exchange(url, { signal }).catch(() => undefined);
  const found = reply?.status === 200 ? readJson(reply.body, places) : undefined;
  if (!found) throw new Failure('geocoderUnavailable');
  const [place] = found;
  return place ? { lat: place.lat, lon: place.lon, name: place.display_name } : null;
}
