import type { Localized } from '../state/cache';

/** The first wanted language that the text has, or else English, or else whichever it has. */
export function bestVersion(localized: Localized, wanted: string[]) {
  const versions = new Map(
    typeof localized === 'string' ? [['pl', localized]] : Object.entries(localized),
  );
  const language = [...wanted, 'en', ...versions.keys()].find((code) => versions.get(code)) ?? 'pl';
  return { language, text: versions.get(language) ?? '' };
}

export const translate = (localized: Localized, wanted: string[]) =>
  bestVersion(localized, wanted).text;
