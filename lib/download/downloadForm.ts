/** Turns what the Download screen's form holds into a download. */
import type { Point } from '@/contract/listing';
import { namePatternProblem } from '@/contract/rules';

import { readCache } from '../caches/readCaches';
import { requirePoint } from '../geo';
import { readCodeList, type Skipped } from './codeList';
import { download, type DownloadControl, type DownloadResult } from './download';
import { locate } from '../navigation/locate';
import { callWithRetry } from '../portal/callWithRetry';
import type { Runtime } from '../runtime';
import { parseInteger, tidyLine, typedNumber } from '../text/typed';

export interface DownloadForm {
  mode: 'codes' | 'name' | 'nearby' | 'watchlist';
  codes: string;
  pattern: string;
  center: 'gps' | 'coordinates' | 'address' | 'cache';
  coordinates: string;
  address: string;
  cacheCode: string;
  radius: string;
  limit: string;
}

export const EMPTY_FORM: DownloadForm = {
  mode: 'codes',
  codes: '',
  pattern: '',
  center: 'gps',
  coordinates: '',
  address: '',
  cacheCode: '',
  radius: '5',
  limit: '100',
};

export interface DownloadReport extends DownloadResult {
  /** Input that was left out before the portal was asked. */
  skipped?: Skipped[];
  /** The place that an address was matched to. */
  place?: string;
  /** What to do about the matches that were not stored. */
  moreAdvice?: string;
  /** A name pattern that may find what an exact name did not. */
  widerPattern?: string;
}

export const readPattern = (text: string) =>
  tidyLine(text)
    .replace(/[＊∗]/g, '*')
    // A keyboard puts a space after a word that it completes.
    .replace(/^\* | \*$/g, '*');

export const readRadiusKm = (text: string) => typedNumber(text.replace(/km\s*$/i, ''));

async function resolveCenter(
  runtime: Runtime,
  form: DownloadForm,
  signal: AbortSignal,
): Promise<{ center: Point; place?: string }> {
  if (form.center === 'gps') return { center: await locate(runtime.position, signal) };
  if (form.center === 'coordinates') return { center: requirePoint(form.coordinates) };
  if (form.center === 'cache') {
    const cache = await readCache(runtime.db, form.cacheCode);
    if (!cache) throw new Error(`${form.cacheCode} is no longer saved. Choose another cache.`);
    return { center: cache };
  }

  const text = tidyLine(form.address);
  const { place } = await callWithRetry(runtime.queryClient, signal, () =>
    runtime.session.call('geocodeAddress', { text }),
  );
  if (!place) throw new Error(`No place matches “${text}”. Add the town, or type coordinates.`);
  return { center: place, place: place.name };
}

export async function downloadFromForm(
  runtime: Runtime,
  form: DownloadForm,
  control: DownloadControl,
): Promise<DownloadReport> {
  const { mode } = form;
  switch (mode) {
    case 'codes': {
      const { codes, skipped } = readCodeList(form.codes);
      return { ...(await download(runtime, { mode, codes }, control)), skipped };
    }
    case 'name': {
      const pattern = readPattern(form.pattern);
      const result = await download(runtime, { mode, pattern }, control);
      const wider = `*${pattern}*`;
      const canWiden = !pattern.includes('*') && !namePatternProblem(wider);
      return {
        ...result,
        moreAdvice: 'Use a longer pattern to reach them.',
        widerPattern: canWiden && result.added + result.updated === 0 ? wider : undefined,
      };
    }
    case 'nearby': {
      const { center, place } = await resolveCenter(runtime, form, control.signal);
      const searchArea = { radiusKm: readRadiusKm(form.radius), limit: parseInteger(form.limit) };
      const result = await download(runtime, { mode, center, ...searchArea }, control);
      return { ...result, place, moreAdvice: 'These are the nearest.' };
    }
    case 'watchlist':
      return download(runtime, { mode }, control);
  }
}
