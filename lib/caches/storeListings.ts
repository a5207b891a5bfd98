import type { Listing } from '@/contract/listing';

import { storePortalMarks } from './marks';
import { insertRows, LIST, upsertRows, type Row, type Transaction } from '../db/database';
import { storeImageLists } from '../images/imageLists';

const summaryRow = (listing: Listing, time: number): Row => ({
  code: listing.code,
  source: 'portal',
  name: listing.name,
  type: listing.type,
  status: listing.status,
  lat: listing.lat,
  lon: listing.lon,
  is_description_cut: Number(listing.isDescriptionCut),
  downloaded_at: time,
  updated_at: time,
});

const detailsRow = (listing: Listing): Row => ({
  code: listing.code,
  size: listing.size,
  difficulty: listing.difficulty,
  terrain: listing.terrain,
  owner_name: listing.ownerName,
  url: listing.url,
  last_found_at: listing.lastFoundAt,
  recommendations: listing.recommendations,
  requires_password: Number(listing.requiresPassword),
  attributes_json: JSON.stringify(listing.attributes),
  waypoints_json: JSON.stringify(listing.waypoints),
  hint: listing.hint,
  short_description: listing.shortDescription,
  attribution_html: listing.attributionHtml,
  description: listing.descriptionHtml,
});

const logRows = ({ code, logs }: Listing): Row[] =>
  logs.map(({ id, type, authorName, date, text }, position) => ({
    code,
    position,
    id,
    type,
    author_name: authorName,
    date,
    text,
  }));

export interface StoreOptions {
  /** When the portal was first asked. */
  askedAt: number;
  /** A refresh does not bring back a cache that was deleted while it ran. */
  isRefresh: boolean;
}

/** Writes what the portal said, and nothing that is the user's. */
export async function storeListings(tx: Transaction, fetched: Listing[], options: StoreOptions) {
  const existing = await tx.all<{ code: string; source: string }>(
    `SELECT code, source FROM caches WHERE code IN ${LIST}`,
    JSON.stringify(fetched.map((listing) => listing.code)),
  );
  const sources = new Map(existing.map(({ code, source }) => [code, source]));
  const updated = fetched.filter(({ code }) => sources.get(code) === 'portal');
  const added = options.isRefresh ? [] : fetched.filter(({ code }) => !sources.has(code));
  const listings = [...updated, ...added];

  const summaries = listings.map((listing) => summaryRow(listing, options.askedAt));
  await upsertRows(tx, 'caches', summaries, ['code', 'downloaded_at']);
  await upsertRows(tx, 'cache_details', listings.map(detailsRow), ['code']);
  await tx.run(
    `DELETE FROM portal_logs WHERE code IN ${LIST}`,
    JSON.stringify(updated.map((listing) => listing.code)),
  );
  await insertRows(tx, 'portal_logs', listings.flatMap(logRows));
  await storePortalMarks(tx, listings, options.askedAt);
  await storeImageLists(tx, listings);
  return { added: added.length, updated: updated.length };
}
