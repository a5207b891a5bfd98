import type { CacheFields } from '../state/cache';
import { FEATURED } from './featured';

export const SAMPLE_CACHES: CacheFields[] = FEATURED;
