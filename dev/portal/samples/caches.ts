import { AWKWARD } from './awkward';
import { CENTRAL } from './central';
import { FEATURED } from './featured';
import { logbook } from './logbook';
import { ordinaryCache } from './ordinary';
import { OUTLYING } from './outlying';
import { TYPES_AND_STATUSES } from './typesAndStatuses';
import type { CacheFields } from '../state/cache';

const codeOf = (number: number) => `OP${number.toString(16).toUpperCase().padStart(4, '0')}`;

const visitorsLogs = ({ code, owner }: CacheFields) =>
  logbook(code).filter(({ author }) => author !== owner);

const written = [...FEATURED, ...TYPES_AND_STATUSES, ...AWKWARD]
  .map((cache) => ({ logs: visitorsLogs(cache), ...cache }))
  .sort((a, b) => a.code.localeCompare(b.code, 'en'));

const sketched = [...CENTRAL, ...OUTLYING].map((sketch, index) =>
  ordinaryCache(codeOf(written.length + index + 1), sketch),
);

export const SAMPLE_CACHES: CacheFields[] = [...written, ...sketched];
