import { z } from 'zod';

import type { Point } from '@/contract/listing';

/** The portal writes a position as `lat|lon`. */
export const location: z.ZodType<Point> = z
  .string()
  .transform((text) => {
    const [lat, lon] = text.split('|').map(Number);
    return { lat, lon };
  })
  .pipe(z.object({ lat: z.number(), lon: z.number() }));

/** The portal refuses exponents, which is how JavaScript prints very small numbers. */
export function decimals(...values: number[]): string {
  return values.map((value) => value.toFixed(7)).join('|');
}
