/** Text as people type and paste it. */

/** Drops the soft hyphens, zero-width spaces and direction marks that come along from web pages. */
export function withoutInvisibles(text: string): string {
  return text.replace(/[\u00AD\u200B-\u200F\u202A-\u202E\u2060-\u2069\uFEFF]/g, '');
}

/** One line with single spaces. */
export function tidyLine(text: string): string {
  return withoutInvisibles(text).normalize('NFC').replace(/\s+/g, ' ').trim();
}

/** A plain decimal number, with a point or a comma; NaN for anything else. */
export function typedNumber(text: string): number {
  const plain = tidyLine(text)
    .normalize('NFKC')
    .replace(/ ?[.,] ?/, '.');
  return /^(\d+\.?\d*|\.\d+)$/.test(plain) ? Number(plain) : NaN;
}

/** Returns NaN unless `text` has digits only, because "1,000" may mean 1 or 1000. */
export function parseInteger(text: string): number {
  return /[.,]/.test(text.normalize('NFKC')) ? NaN : typedNumber(text);
}

/** Letters that Unicode does not take apart into a base letter and an accent. */
const BASE_LETTERS: Record<string, string> = { ł: 'l', ø: 'o', đ: 'd', ı: 'i', ß: 'ss', æ: 'ae' };

/** For matching without regard to case or diacritics. */
export function fold(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036Fłøđıßæ]/g, (letter) => BASE_LETTERS[letter] ?? '');
}
