import type { Point } from '../../../contract/listing';
import { seededUuid } from '../random';
import { START_POINT } from '../samples/guide';
import { parseSiteTime } from '../siteTime';
import type { AttributeName } from './attributes';

export const STATUSES = ['Available', 'Temporarily unavailable', 'Archived'] as const;

/** Texts by language code. A bare string is Polish. */
export type Localized = string | Record<string, string>;

export interface Picture {
  /** Absolute, or relative to the site, which draws any `images/uploads/<name>.png`. */
  url: string;
  caption?: string;
  isSpoiler?: boolean;
}

export interface Waypoint {
  type: string;
  description: string;
  /** Null when the owner hides the coordinates. */
  point: Point | null;
}

export interface LogFields {
  id?: string;
  type: string;
  author: string;
  /** A day or an ISO 8601 time. */
  date: string;
  /** HTML. */
  comment: string;
  images?: Picture[];
  recommended?: boolean;
}

export interface Log extends Required<Omit<LogFields, 'date'>> {
  time: number;
}

export interface Cache extends Point {
  code: string;
  name: string;
  type: string;
  status: (typeof STATUSES)[number];
  size: string;
  difficulty: number;
  terrain: number;
  owner: string;
  /** When it was hidden, or when an event begins: a day or an ISO 8601 time. */
  hiddenOn: string;
  shortDescription: Localized;
  /** HTML. */
  description: Localized;
  /** HTML. */
  teamAnnotation: string | null;
  hint: Localized;
  password: string | null;
  attributes: AttributeName[];
  recommendations: number;
  images: Picture[];
  waypoints: Waypoint[];
  /** Newest first. */
  logs: Log[];
}

export type CacheFields = Partial<Omit<Cache, 'logs'>> & { code: string; logs?: LogFields[] };

export const isFind = (logType: string) => logType === 'Found it' || logType === 'Attended';

export const newestFirst = (logs: Log[]) => logs.sort((a, b) => b.time - a.time);

export function blankCache(code: string): Cache {
  return {
    ...START_POINT,
    code,
    name: `Skrzynka ${code}`,
    type: 'Traditional',
    status: 'Available',
    size: 'small',
    difficulty: 2,
    terrain: 1.5,
    owner: 'Wars',
    hiddenOn: '2021-04-17',
    shortDescription: '',
    description: '',
    teamAnnotation: null,
    hint: '',
    password: null,
    attributes: [],
    recommendations: 0,
    images: [],
    waypoints: [],
    logs: [],
  };
}

function completeLog(code: string, { date, ...fields }: LogFields): Log {
  const time = parseSiteTime(date);
  if (Number.isNaN(time)) throw new Error(`A log of ${code} has the unreadable date "${date}".`);
  const id = fields.id ?? seededUuid([code, date, fields.author, fields.comment].join());
  return { images: [], recommended: false, ...fields, id, time };
}

export function patchCache(cache: Cache, { logs, ...fields }: CacheFields): Cache {
  const newLogs = logs && newestFirst(logs.map((log) => completeLog(cache.code, log)));
  return { ...cache, ...fields, logs: newLogs ?? cache.logs };
}
