import { HEIGHT, mix, WIDTH, type Corner } from './canvas';
import {
  BARK,
  BRICK,
  CREAM,
  GOLD,
  hills,
  shaded,
  sky,
  spruce,
  steps,
  STONE,
  tree,
  treeLine,
  type Easel,
} from './scenery';

const WATERLINE = 290;

function sailingBoat({ canvas }: Easel, [x, y]: Corner): void {
  canvas.taper(BARK, [x, y], 12, 48, 72);
  canvas.polygon(CREAM, [
    [x, y - 82],
    [x, y - 16],
    [x + 36, y - 16],
  ]);
  canvas.polygon(BRICK, [
    [x - 4, y - 68],
    [x - 4, y - 16],
    [x - 30, y - 16],
  ]);
}

export function river(easel: Easel): void {
  const { canvas, random, light } = easel;
  const water = mix(0x3f86a8, light.sky, 0.35);
  const masonry = random.pick([STONE, mix(BRICK, STONE, 0.3)]);
  sky(easel);
  hills(easel, mix(light.leaves, light.haze, 0.7), 185, 20);
  treeLine(easel, mix(light.leaves, light.haze, 0.45), 205, 60);
  canvas.ground(masonry, 216);
  canvas.rectangle(shaded(masonry), 0, 202, WIDTH, 4);
  for (const x of steps(4, WIDTH, 12)) canvas.rectangle(shaded(masonry), x, 204, 3, 12);
  for (const x of steps(random.between(-40, 40), WIDTH + 60, 128)) {
    canvas.arch(shaded(masonry), [x, WATERLINE], 62, 108);
    canvas.arch(mix(water, light.haze, 0.4), [x, WATERLINE], 56, 96);
  }
  canvas.ground(water, WATERLINE);
  for (const y of steps(WATERLINE + 8, HEIGHT, 4)) {
    canvas.ellipse(
      mix(water, light.haze, 0.35),
      [random.between(0, WIDTH), y],
      random.between(14, 44),
      1.3,
    );
  }
  sailingBoat(easel, [random.between(200, 440), 362]);
  hills(easel, shaded(light.leaves, 0.1), 402, 12);
  tree(easel, [random.pick([55, 585]), 422], 170);
}

function footpath({ canvas, random }: Easel, top: number): void {
  const phase = random.between(0, 7);
  const verge = (side: number) =>
    steps(top, HEIGHT + 4, 4).map((y): Corner => [
      WIDTH / 2 + 34 * Math.sin(phase + y / 26) + side * (3 + (y - top) * 0.55),
      y,
    ]);
  canvas.polygon(mix(STONE, GOLD, 0.3), [...verge(-1), ...verge(1).reverse()]);
}

export function glade(easel: Easel): void {
  const { canvas, random, light } = easel;
  sky(easel);
  treeLine(easel, mix(light.leaves, light.haze, 0.62), 215, 90);
  treeLine(easel, mix(light.leaves, light.haze, 0.3), 280, 125);
  canvas.ground(light.leaves, 300);
  for (const x of steps(0, WIDTH, 14)) {
    canvas.ellipse(random.pick([CREAM, GOLD]), [x, random.between(315, HEIGHT)], 2);
  }
}

export function forest(easel: Easel): void {
  const { random, light } = easel;
  glade(easel);
  footpath(easel, 300);
  for (const x of [165, 480])
    tree(easel, [x + random.between(-25, 25), 345], random.between(120, 170));
  for (const x of [55, 590])
    spruce(easel, shaded(light.leaves, 0.45), [x, 420], random.between(260, 340));
}
