import { Random } from '../random';
import { logbook } from './logbook';
import { paragraphs, photo, spoiler } from './parts';
import type { CacheFields } from '../state/cache';

/** What is particular to an ordinary cache. The rest of its listing follows from its code. */
export interface Sketch {
  name: string;
  at: [lat: number, lon: number];
  scene: 'castle' | 'river' | 'forest' | 'houses';
  story: string;
  hint: string;
  type?: 'Multi' | 'Quiz';
  foundBy?: string;
}

const TASKS = {
  Traditional: 'Skrzynka leży dokładnie na współrzędnych.',
  Multi:
    'Na miejscu znajdziesz tablicę. Zsumuj cyfry ostatniej daty i odlicz tyle kroków na północ.',
  Quiz: 'Policz litery w nazwie skrzynki. Tyle metrów na wschód od współrzędnych leży finał.',
};

const ADVICE = [
  'Weź coś do pisania i <b>zamaskuj pojemnik</b> tak, jak był.',
  'W weekendy kręci się tu sporo ludzi, więc szukaj <i>dyskretnie</i>.',
  'Domknij dobrze wieczko, bo logbook nie lubi wilgoci. Powodzenia!',
] as const;

export function ordinaryCache(code: string, sketch: Sketch): CacheFields {
  const { name, at, scene, story, hint, type = 'Traditional', foundBy } = sketch;
  const random = new Random(name);
  const isWild = scene === 'forest' || scene === 'river';
  const hidingPlace = spoiler(`${isWild ? 'stump' : 'wall'}-${code}`, 'Kryjówka');
  const logs = logbook(code);
  if (foundBy) {
    logs.push({
      type: 'Found it',
      author: foundBy,
      date: '2025-05-03T12:00',
      comment: 'Majówka z keszami. Dzięki!',
    });
  }
  return {
    code,
    name,
    type,
    hint,
    logs,
    lat: at[0],
    lon: at[1],
    size: random.pick(isWild ? ['small', 'regular', 'large'] : ['nano', 'micro', 'small']),
    difficulty: random.whole(2, 7) / 2,
    terrain: random.whole(2, isWild ? 8 : 4) / 2,
    owner: random.pick(['Wars', 'Sawa', 'Stary Gajowy', 'varsavianistka']),
    recommendations: random.whole(0, 15),
    attributes: isWild
      ? ['nature', random.pick(['bike', 'children', 'torch'])]
      : ['historic', random.pick(['quick', 'pen'])],
    description: paragraphs(story, `${TASKS[type]} ${random.pick(ADVICE)}`),
    images: [photo(`${scene}-${code}`, 'Okolica skrzynki'), hidingPlace].slice(
      0,
      random.whole(0, 2),
    ),
  };
}
