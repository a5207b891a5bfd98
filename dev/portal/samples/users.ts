import { SAMPLE_CACHES } from './caches';
import { isFind } from '../state/cache';
import type { UserFields } from '../state/user';

const foundBy = (name: string) =>
  SAMPLE_CACHES.filter(({ logs }) =>
    logs?.some((log) => log.author === name && isFind(log.type)),
  ).map(({ code }) => code);

export const SAMPLE_USERS: UserFields[] = [
  {
    name: 'ala',
    findCount: 40,
    recommendationsLeft: 0,
    found: foundBy('ala'),
    watched: ['OP0001', 'OP0002', 'OP0003', 'OP000C', 'OP000D'],
    notes: { OP0003: 'A=7, B<5 & C="dwa miecze"\r\nFinał sprawdzić za dnia.' },
    solved: { OP0003: { lat: 52.2461, lon: 21.0222 } },
  },
  {
    name: 'bartek',
    findCount: 132,
    recommendationsLeft: 5,
    found: foundBy('bartek'),
    watched: ['OP0002', 'OP0004'],
  },
];
