/** Reduces coordinates as people type and paste them to a few plain words. */
import { withoutInvisibles } from '../text/typed';

/** Thrown with the words to show when text cannot be read without guessing. */
export class Unreadable extends Error {}

/** Words that name an axis or a hemisphere change the result, so they are never part of a label. */
const LABEL_WORD = String.raw`(?!(?:[NSEW]|LAT|LON|LONG?LAT|LNGLAT|XY)(?!\p{L}))\p{L}+`;

/** Matches the prefix of "Final: 52…", "Stage 2: 52…" and "Parking N 52…", but not "GPS 52:13…". */
const LEADING_LABEL = new RegExp(
  String.raw`^(?=\p{L}{2})${LABEL_WORD}(?: ${LABEL_WORD})*(?: *:| *\d{1,2} *:(?!\d)| (?=[NS] ?\d))`,
  'u',
);

const SPELLINGS: [RegExp, string][] = [
  // In `geo:0,0?q=lat,lon(label)` the position is in the query.
  [/^GEO:0,0\?Q=([^(&]*).*$/, '$1'],
  [/^GEO:([^;?]*).*$/, '$1'],
  // Quoted names and values, as in JSON and GPX.
  [/"([A-Z]+)"|(?<=[=:] ?)"([-\d.]+)"/g, '$1$2'],
  [/[([]?WGS ?-?84[)\]]?/g, ' '],
  [/(?<![A-Z])(?:LATITUDE|LAT)(?![A-Z])\.? ?[:=]?/g, ' LAT '],
  [/(?<![A-Z])(?:LONGITUDE|LONG|LON|LNG)(?![A-Z])\.? ?[:=]?/g, ' LON '],
  [/(?<![A-Z])(?:(N)ORTH|(S)OUTH|(E)AST|(W)EST)(?![A-Z])/g, '$1$2$3$4'],
  [LEADING_LABEL, ''],
  // Nautical notation puts the minute mark before the decimals: 13'.917.
  [/(\d)'(\.\d+)/g, "$1$2'"],
  [/(\d) ?D ?(\d+) ?M ?([\d.,]+) ?S/g, '$1°$2\'$3"'],
  [/(\d) ?(?:DEGREES|DEG|\*)/g, '$1°'],
  [/(\d) ?MIN(?:UTES)?/g, "$1'"],
  [/(\d) ?SEC(?:ONDS)?/g, '$1"'],
  [/^[ ([{<"'„«]+|[ )\]}>».,;]+$/g, ''],
  [/([NSEW°'"]) ?["']$/, '$1'],
  [/([NSEW])[.:=]/g, '$1 '],
  [/(\d):(?=\d)/g, '$1 '],
  // Keyboards put a space after a full stop.
  [/(\d) ?\. (?=\d)/g, '$1.'],
];

/** These are safe only where hemisphere letters say which way each half goes and where it ends. */
const LETTERED_SPELLINGS: [RegExp, string][] = [
  [/(?<![\d.,])(\d{1,3})-(?=\d)/g, '$1 '],
  [/-(?= |[NSEW])/g, ';'],
  [/(\d[° ]+\d{1,2}), (?=\d{3}'? ?(?:[NSEW,]|$))/g, '$1.'],
];

const AXIS_WORD = /^(?:[NSEW]|LAT|LON)$/;
const WORD = /[+-]?\d+(?:[.,]\d+)* ?[°'"]?|\p{L}+|\S/gu;

function withPlainMarks(text: string): string {
  return withoutInvisibles(text)
    .replace(/[º˚⁰ᵒ∘]/g, '°')
    .replace(/[′’‘´`ʹʼ]/g, "'")
    .replace(/[″”“˝ʺ]|''/g, '"')
    .replace(/[−‐‑‒–—]/g, '-')
    .replace(/(?<![\d.,])(\d{1,3})o(?= ?\d)/g, '$1°')
    .normalize('NFKC')
    .toUpperCase()
    .replace(/\s+/g, ' ')
    .trim()
    .replace(/^["'„](.*)["']$/, '$1');
}

const respell = (text: string, spellings: [RegExp, string][]) =>
  spellings.reduce((result, [pattern, plain]) => result.replace(pattern, plain), text);

/** A comma between digits is a decimal comma, unless a decimal point beside it shows otherwise. */
function numberWords(word: string): string[] {
  const parts = word.replace(' ', '').split(',');
  if (parts.length > 2) {
    throw new Unreadable(
      'The commas are ambiguous. Use points for decimals, or put a space between latitude and longitude.',
    );
  }
  if (parts.some((part) => /\..*\./.test(part))) {
    throw new Unreadable(`“${word.trim()}” has more than one decimal point.`);
  }
  return word.includes('.') ? parts.join(' ; ').split(' ') : [parts.join('.')];
}

function plainWords(word: string): string[] {
  if (/\d/.test(word)) return numberWords(word);
  if (AXIS_WORD.test(word)) return [word];
  if (/^[,;/|]$/.test(word)) return [';'];
  if (word === '-') throw ambiguousDash();
  throw new Unreadable(`“${word}” does not belong in coordinates.`);
}

const ambiguousDash = () =>
  new Unreadable(
    'The dash is ambiguous. Put a comma between the two, and a minus against its number.',
  );

export const lettersLeft = (letters: string) =>
  new Unreadable(
    `Letters are left in the coordinates: “${letters}”. Remove them, or solve the formula first.`,
  );

/** Gives hemisphere letters, `LAT`, `LON`, `;` for any separator, and numbers with their marks. */
export function coordinateWords(typed: string): string[] {
  let text = respell(withPlainMarks(typed), SPELLINGS);
  if (/[NS].*[EW]|[EW].*[NS]/.test(text.replace('LON', ''))) {
    text = respell(text, LETTERED_SPELLINGS);
  }
  const words = text.match(WORD) ?? [];
  const letters = words.find((word) => /[\p{L}?_]/u.test(word) && !AXIS_WORD.test(word));
  if (letters === 'O')
    throw new Unreadable('The letter O is ambiguous. Use E for east, W for west.');
  if (letters) throw lettersLeft(letters);
  if (/\d-\d/.test(text)) throw ambiguousDash();
  return words.flatMap(plainWords);
}
