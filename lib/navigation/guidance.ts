import type { Point } from '@/contract/listing';

import { bearingDegrees, distanceMeters } from '../geo';
import type { Fix } from '../services';

/** No phone is better than this, whatever it claims. */
const BEST_ACCURACY_METERS = 3;
/** An area wider than this is a poor fix, and no place to start searching. */
const WIDEST_SEARCH_METERS = 100;

export interface Guidance {
  meters: number;
  bearing: number;
  /** Within the fix's accuracy the bearing is noise, so no arrow is shown. */
  advice: 'follow' | 'search' | 'waitForFix';
}

export function guide(fix: Fix, target: Point): Guidance {
  const meters = distanceMeters(fix, target);
  const doubt = Math.max(fix.accuracy ?? 0, BEST_ACCURACY_METERS);
  const nearAdvice = doubt > WIDEST_SEARCH_METERS ? 'waitForFix' : 'search';
  return {
    meters,
    bearing: bearingDegrees(fix, target),
    advice: meters > doubt ? 'follow' : nearAdvice,
  };
}
