import { bytesReply, notFound, type Reply } from '../http';
import { Random } from '../random';
import { parsePicturePath } from './addresses';
import { encodePng, padPng } from './png';
import { drawPicture, LANDSCAPES } from './scenes';

const SWATCH = encodePng(3, 2, () => 0x6f9a6a);

const made = new Map<string, Buffer>();

function remembered(key: string, make: () => Buffer): Buffer {
  const png = made.get(key) ?? make();
  made.set(key, png);
  return png;
}

const picture = (name: string) => remembered(name, () => drawPicture(name));

/** Thousands of names share a few drawings, so that serving them costs next to nothing. */
function paddedPicture(name: string, bytes: number): Buffer {
  const scene = new Random(name).pick(LANDSCAPES);
  return remembered(
    `${scene}/${bytes}`,
    () => padPng(picture(scene), bytes) ?? padPng(SWATCH, bytes) ?? SWATCH,
  );
}

export function servePicture(path: string): Reply {
  const wanted = parsePicturePath(path);
  if (!wanted) return notFound();
  const { name, bytes } = wanted;
  return bytesReply('image/png', bytes === null ? picture(name) : paddedPicture(name, bytes));
}
