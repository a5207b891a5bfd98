import type { Call } from '../call';
import { invalidParameter, missingParameter } from '../errors';
import { selectFields } from '../fields';
import type { Params } from '../params';
import { personalFields, refusePersonalFields } from './personalFields';
import { publicFields } from './publicFields';

const MAX_CODES = 500;

function requestedCodes(params: Params): string[] {
  const list = params.raw('cache_codes');
  if (list === undefined) throw missingParameter('cache_codes');
  const codes = list === '' ? [] : list.split('|');
  if (codes.length > MAX_CODES) {
    throw invalidParameter(
      'cache_codes',
      `Maximum allowed number of referenced caches is ${MAX_CODES}. You provided ${codes.length} cache codes.`,
    );
  }
  if (new Set(codes).size < codes.length) {
    throw invalidParameter(
      'cache_codes',
      'Duplicate codes detected (make sure each cache is referenced only once).',
    );
  }
  return codes;
}

export function geocaches(call: Call) {
  const { site, params, user } = call;
  const codes = requestedCodes(params);
  const names = params.list('fields', 'code|name|location|type|status');
  if (!user) refusePersonalFields(names);
  const readers = { ...publicFields(call), ...(user && personalFields(user)) };
  const describe = selectFields(readers, names);
  return Object.fromEntries(
    codes.map((code) => {
      const cache = site.caches.get(code);
      return [code, cache ? describe(cache) : null];
    }),
  );
}
