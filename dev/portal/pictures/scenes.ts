import { seededNumber } from '../random';
import { encodePng } from './png';

export const LANDSCAPES = ['castle', 'river', 'forest', 'houses'] as const;

export function drawPicture(name: string): Buffer {
  const colour = seededNumber(name) >>> 8;
  return encodePng(640, 427, () => colour);
}
