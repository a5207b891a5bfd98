import type { Choices, Random } from '../random';

const wordsOf = (first: string, rest: string): Choices<string> => [first, ...rest.split(/\s+/)];

const WORDS = wordsOf(
  'skrzynka',
  `w na z do i się przy pod nad obok przez od za jest był oraz który gdzie tutaj dawniej dziś las
  ścieżka droga most rzeka brzeg dąb sosna kamień mur brama wieża dwór młyn kapliczka staw łąka
  wzgórze wąwóz szlak tablica pojemnik logbook ołówek magnes kryjówka współrzędne stary wysoki
  ceglany drewniany zarośnięty północny południowy cichy dawny leśny prowadzi stoi rośnie szukaj
  odłóż zabierz uważaj zbudowano powstał widać warto trzeba można metrów wieku roku wiosną zimą`,
);

const SYLLABLES = wordsOf(
  'ko',
  `wa rze mi sto bro da le szy no gó ra pol cze ni bie la dzi ska tar ło wi ce mo krzy ża pu sie
  gra by chę to ja wo zna li dą ru sław kow ny ście my tu pia`,
);

const series = (count: number, next: () => string) => Array.from({ length: count }, next);

/** Made-up words among the real ones keep the text from compressing better than real prose. */
function word(random: Random): string {
  if (random.chance(0.6)) return random.pick(WORDS);
  const stem = random.pick(SYLLABLES) + random.pick(SYLLABLES);
  return random.chance(0.6) ? stem + random.pick(SYLLABLES) : stem;
}

function words(random: Random, min: number, max: number): string {
  let text = word(random);
  for (let left = random.whole(min, max) - 1; left > 0; left -= 1) text += ` ${word(random)}`;
  return text;
}

export function title(random: Random): string {
  const text = words(random, 2, 4);
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export const sentence = (random: Random) => `${title(random)} ${words(random, 3, 9)}.`;

function markedSentence(random: Random): string {
  if (random.chance(0.6)) return sentence(random);
  const tag = random.pick(['b', 'i', 'strong', 'em', 'a']);
  const link = tag === 'a' ? ` href="https://example.org/miejsca/${random.whole(1, 99_999)}"` : '';
  return `${title(random)} <${tag}${link}>${words(random, 1, 3)}</${tag}>, ${words(random, 2, 6)}.`;
}

export const paragraph = (random: Random, maxSentences: number) =>
  `<p>${series(random.whole(1, maxSentences), () => markedSentence(random)).join(' ')}</p>`;

function block(random: Random): string {
  if (random.chance(0.8)) return paragraph(random, 6);
  if (random.chance(0.5)) return `<h3>${title(random)}</h3>`;
  return `<ul>${series(random.whole(2, 4), () => `<li>${title(random)}</li>`).join('')}</ul>`;
}

/** Joins pieces for as long as they fit in so many bytes. */
function upTo(bytes: number, next: () => string): string {
  const pieces = [];
  for (let piece = next(), left = bytes; ; piece = next()) {
    left -= Buffer.byteLength(piece);
    if (left < 0) return pieces.join('');
    pieces.push(piece);
  }
}

/** Well-formed HTML of exactly this many bytes, or nothing if no paragraph fits in them. */
export function descriptionHtml(random: Random, bytes: number): string {
  const room = (...taken: string[]) => bytes - Buffer.byteLength(`${taken.join('')}<p></p>`);
  if (room() < 0) return '';
  const blocks = upTo(room(), () => `${block(random)}\n`);
  const ending = upTo(room(blocks), () => `${word(random)} `).trimEnd();
  return `${blocks}<p>${ending}${'.'.repeat(room(blocks, ending))}</p>`;
}
