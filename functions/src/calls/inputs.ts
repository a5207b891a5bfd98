import { z } from 'zod';

import { LOG_TYPES, type CallInput, type CallName, type LogSubmission } from '@/contract/calls';
import { LIMITS, type Range } from '@/contract/limits';
import {
  addressProblem,
  codeProblem,
  logTextProblem,
  namePatternProblem,
  rangeProblem,
  wholeRangeProblem,
} from '@/contract/rules';

/** A schema that also applies one of the contract's rules. */
function ruled<Value>(schema: z.ZodType<Value>, problemOf: (value: Value) => string | undefined) {
  return schema.superRefine((value, context) => {
    const problem = problemOf(value);
    if (problem) context.addIssue(problem);
  });
}

function logProblem(log: LogSubmission): string | undefined {
  if (log.type !== 'found' && (log.rating !== null || log.recommend)) {
    return 'Only a find can carry a rating or a recommendation.';
  }
  return logTextProblem(log);
}

const whole = (range: Range) => ruled(z.number(), (value) => wholeRangeProblem(value, range));
const code = ruled(z.string().trim().toUpperCase(), codeProblem);
const line = z.string().min(1).max(LIMITS.lineCharacters);
const nothing = z.unknown().transform(() => ({}));

const listingOptions = z.object({
  logCount: whole(LIMITS.recentLogs).default(LIMITS.recentLogs.usual),
  languages: z
    .array(z.string().regex(/^[a-z]{2,3}$/))
    .max(LIMITS.languages)
    .default([]),
});

export const INPUTS: { [Name in CallName]: z.ZodType<CallInput<Name>> } = {
  getCachesByCodes: listingOptions.extend({
    codes: z.array(code).min(1).max(LIMITS.codesPerCall),
  }),
  searchByName: listingOptions.extend({ pattern: ruled(z.string().trim(), namePatternProblem) }),
  searchNearby: listingOptions.extend({
    lat: z.number().min(-90).max(90),
    lon: z.number().min(-180).max(180),
    radiusKm: ruled(z.number(), (value) => rangeProblem(value, LIMITS.radiusKm)),
    limit: whole(LIMITS.nearbyCaches),
  }),
  getWatchlist: listingOptions,
  geocodeAddress: z.object({ text: ruled(z.string(), addressProblem) }),
  submitLog: ruled(
    z.object({
      cacheCode: code,
      cacheType: line,
      type: z.enum(LOG_TYPES),
      date: z.iso.date(),
      text: z.string(),
      rating: whole(LIMITS.rating).nullable(),
      recommend: z.boolean(),
      password: line.nullable(),
    }),
    logProblem,
  ),
  beginSignIn: z.object({ callbackUrl: line }),
  finishSignIn: z.object({ requestToken: line, verifier: line }),
  getAccount: nothing,
  signOut: nothing,
};
