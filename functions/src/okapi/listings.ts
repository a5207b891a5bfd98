import { z } from 'zod';

import type { ListingBatch, ListingOptions } from '@/contract/calls';
import { Failure } from '@/contract/failure';

import { ask, siteUrl, type Access } from './client';
import { geocache, geocacheFields, LOG_FIELDS } from './geocache';
import { toListing } from './toListing';

/** Keeps an answer of outsized listings well under the platform's 32 MB. */
const HTML_PER_ANSWER = 8_000_000;

const geocaches = z.record(z.string(), geocache.nullable());

export async function fetchListings(
  access: Access,
  wanted: string[],
  { logCount, languages }: ListingOptions,
): Promise<ListingBatch> {
  const batch: ListingBatch = { caches: [], missing: [], remaining: [], more: false };
  const codes = [...new Set(wanted)];
  if (codes.length === 0) return batch;

  const isSignedIn = access.token !== undefined;
  const params = {
    cache_codes: codes.join('|'),
    fields: geocacheFields(isSignedIn),
    log_fields: LOG_FIELDS,
    lpc: String(logCount),
    langpref: [...new Set([...languages, 'en'])].join('|'),
    attribution_append: 'none',
  };
  const found = await ask(access, 'caches/geocaches', params, geocaches);

  const site = siteUrl();
  let room = HTML_PER_ANSWER;
  for (const code of codes) {
    const cache = found[code];
    if (cache === undefined) throw new Failure('badReply');
    if (cache === null) {
      batch.missing.push(code);
    } else if (room > 0) {
      const listing = toListing(cache, site, isSignedIn);
      room -= Buffer.byteLength(listing.descriptionHtml);
      batch.caches.push(listing);
    } else {
      batch.remaining.push(code);
    }
  }
  return batch;
}
