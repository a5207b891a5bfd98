import { Random } from '../random';
import { Canvas } from './canvas';
import { puzzle, stump, wall } from './clues';
import { forest, river } from './country';
import { LIGHTS } from './scenery';
import { castle, houses } from './town';

const SCENES = { castle, river, forest, houses, wall, stump, puzzle };

export const LANDSCAPES = ['castle', 'river', 'forest', 'houses'] as const;

const isScene = (word: string): word is keyof typeof SCENES => Object.hasOwn(SCENES, word);

/** The name decides everything. One that does not begin with a scene gets some landscape. */
export function drawPicture(name: string): Buffer {
  const random = new Random(name);
  const [word = ''] = name.split('-');
  const draw = SCENES[isScene(word) ? word : random.pick(LANDSCAPES)];
  const canvas = new Canvas();
  draw({ canvas, random, light: random.pick(LIGHTS) });
  return canvas.toPng();
}
