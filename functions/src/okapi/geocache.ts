/** One cache as the portal sends it. */
import { z } from 'zod';

import { location } from './location';

const text = z
  .string()
  .nullish()
  .transform((value) => (value ?? '').replace(/\r\n?/g, '\n').trim());

/** The portal writes times in its own zone, so their first ten characters are its day. */
export const day = z.string().transform((time) => time.slice(0, 10));

const image = z.object({ url: z.string(), caption: text, is_spoiler: z.boolean() });

const log = z.object({
  uuid: z.string(),
  date: day,
  type: z.string(),
  user: z.object({ username: text }),
  comment: text,
  images: z.array(image).default([]),
});

const publicFields = {
  code: z.string(),
  name: text,
  location,
  type: z.string(),
  status: z.string(),
  owner: z.object({ username: text }).nullish(),
  size2: text,
  difficulty: z.number().nullish(),
  terrain: z.number().nullish(),
  url: text,
  short_description: text,
  description: text,
  attribution_note: text,
  hint2: text,
  attrnames: z.array(text),
  last_found: day.nullish(),
  recommendations: z.number().nullish(),
  req_passwd: z.boolean(),
  alt_wpts: z.array(z.object({ location, type: z.string(), type_name: text, description: text })),
  images: z.array(image),
  latest_logs: z.array(log),
};

export const geocache = z.object({
  ...publicFields,
  my_notes: text,
  is_found: z.boolean().default(false),
  is_watched: z.boolean().default(false),
});

export type Geocache = z.infer<typeof geocache>;

export const LOG_FIELDS = Object.keys(log.shape).join('|');

/** Asking for a personal field while signed out fails the whole call. */
export function geocacheFields(isSignedIn: boolean): string {
  return Object.keys(isSignedIn ? geocache.shape : publicFields).join('|');
}
