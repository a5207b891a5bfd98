import type { Point } from '@/contract/listing';

import { coordinateWords, lettersLeft, Unreadable } from './coordinateWords';

export type ParsedCoordinates = { ok: true; point: Point } | { ok: false; reason: string };

type Axis = 'latitude' | 'longitude';

/** A latitude or a longitude, as it was written. */
interface Half {
  label: string | undefined;
  hemisphere: string | undefined;
  /** Degrees, then minutes and seconds if they were given. */
  numbers: string[];
}

const LONGEST_TEXT = 200;
const BOUNDS = { latitude: 90, longitude: 180 };
const EXAMPLE = 'such as N 52° 13.917 E 021° 00.403';

/** Only the last number may have decimals. */
const LAST = String.raw`\d+(?:\.\d+)?`;
const NUMBERS = String.raw`[+-]?(?:${LAST}°?|\d+°? ${LAST}'?|\d+°? \d+'? ${LAST}"?)`;
const HALF = new RegExp(`^(?:(LAT|LON) )?(?:([NSEW]) )?(${NUMBERS})(?: ([NSEW]))?$`);

function readHalf(words: string[]): Half | undefined {
  // A separator is harmless after a mark or beside a letter, as in "52°, 13.917, N".
  const text = words.join(' ').replace(/(?<=[°'NSEW]) ;(?= )| ;(?= [NSEW]$)/g, '');
  const [, label, before, numbers, after] = HALF.exec(text) ?? [];
  if (!numbers || (before && after)) return undefined;
  return { label, hemisphere: before ?? after, numbers: numbers.split(' ') };
}

function axisOf({ label, hemisphere }: Half): Axis | undefined {
  const axes = [label, hemisphere].flatMap((word): Axis[] =>
    word ? [/^(LAT|N|S)$/.test(word) ? 'latitude' : 'longitude'] : [],
  );
  if (new Set(axes).size > 1) throw new Unreadable(`A ${axes[0]} cannot be ${hemisphere}.`);
  return axes[0];
}

/** Every way to read the words as two halves. */
function readings(words: string[]): [Half, Half][] {
  return words.flatMap((word, index): [Half, Half][] => {
    const isSeparated = word === ';';
    const first = readHalf(words.slice(0, index));
    const second = readHalf(words.slice(isSeparated ? index + 1 : index));
    if (!first || !second) return [];
    const isMarked = isSeparated || axisOf(second) !== undefined || word.endsWith('°');
    return isMarked || first.numbers.length === second.numbers.length ? [[first, second]] : [];
  });
}

function split(words: string[]): [Half, Half] {
  const letters = words.filter((word) => /^[NSEW]$/.test(word));
  if (/^(?:[NS][EW]){2,}$/.test(letters.join(''))) {
    throw new Unreadable('There is more than one position here. Keep just one.');
  }
  if (letters.length > 2) throw lettersLeft(letters.join(' '));

  // Two bare whole numbers are a pair, but "52 13.917" may well be a latitude alone.
  const alone = /^-?\d+ \d+$/.test(words.join(' ')) ? undefined : readHalf(words);
  if (alone?.numbers.slice(1).every((number) => parseFloat(number) < 60)) {
    const missing = axisOf(alone) === 'longitude' ? 'latitude' : 'longitude';
    throw new Unreadable(`There is no ${missing}. Give both, with a comma and a space between.`);
  }

  if (/^[+-]?\d+ ; \d+ (?:; )?[+-]?\d+ ; \d+$/.test(words.join(' '))) {
    throw new Unreadable('The commas are ambiguous. Use points for decimals.');
  }

  const [reading, another] = readings(words);
  if (!reading) throw new Unreadable(`This is not a latitude and a longitude, ${EXAMPLE}.`);
  if (letters.length === 1) {
    throw new Unreadable('Only one half has a hemisphere letter. Give N or S, and E or W.');
  }
  if (another) {
    throw new Unreadable('It is ambiguous where the latitude ends. Put a comma after it.');
  }
  return reading;
}

function degreesOf({ hemisphere, numbers }: Half, axis: Axis): number {
  const [degrees = '', minutes = '0', seconds = '0'] = numbers;
  if (hemisphere && /^[+-]/.test(degrees)) {
    throw new Unreadable(`The ${axis} has both a sign and a hemisphere letter. Use one of them.`);
  }
  if (parseFloat(minutes) >= 60) throw new Unreadable('The minutes must be less than 60.');
  if (/^\d{3}/.test(seconds) || parseFloat(seconds) >= 60) {
    throw new Unreadable('The seconds must be less than 60. Is a decimal point missing?');
  }
  const size =
    Math.abs(parseFloat(degrees)) + parseFloat(minutes) / 60 + parseFloat(seconds) / 3600;
  if (size > BOUNDS[axis]) throw new Unreadable(`The ${axis} is beyond ${BOUNDS[axis]}°.`);
  const isNegative = degrees.startsWith('-') || hemisphere === 'S' || hemisphere === 'W';
  return isNegative && size > 0 ? -size : size;
}

/** For text that has been checked already. It throws the reason where `parseCoordinates` gives it. */
export function requirePoint(typed: string): Point {
  const text = typed.trim();
  if (text.length > LONGEST_TEXT || /:\/\//.test(text)) {
    throw new Unreadable(`Paste the coordinates alone, ${EXAMPLE}.`);
  }
  const words = coordinateWords(text);
  if (words.length === 0) throw new Unreadable(`This is empty. Enter coordinates ${EXAMPLE}.`);

  const [first, second] = split(words);
  const [firstAxis, secondAxis] = [axisOf(first), axisOf(second)];
  if (firstAxis && firstAxis === secondAxis) {
    throw new Unreadable(`These are two ${firstAxis}s. Give one N or S, and one E or W.`);
  }
  const isSwapped = firstAxis === 'longitude' || secondAxis === 'latitude';
  return {
    lat: degreesOf(isSwapped ? second : first, 'latitude'),
    lon: degreesOf(isSwapped ? first : second, 'longitude'),
  };
}

/** Reads decimal degrees, degrees and minutes, or degrees, minutes and seconds. It never guesses. */
export function parseCoordinates(text: string): ParsedCoordinates {
  try {
    return { ok: true, point: requirePoint(text) };
  } catch (error) {
    if (error instanceof Unreadable) return { ok: false, reason: error.message };
    throw error;
  }
}
