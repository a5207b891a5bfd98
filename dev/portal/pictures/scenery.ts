import type { Choices, Random } from '../random';
import { HEIGHT, mix, WIDTH, type Canvas, type Colour, type Corner } from './canvas';

interface Light {
  sky: Colour;
  haze: Colour;
  sun: Colour;
  leaves: Colour;
}

export interface Easel {
  canvas: Canvas;
  random: Random;
  light: Light;
}

export const LIGHTS: Choices<Light> = [
  { sky: 0x7db7dd, haze: 0xe6f1ee, sun: 0xfff4c9, leaves: 0x5b9560 },
  { sky: 0x9cc4d4, haze: 0xfbe8c8, sun: 0xffd98a, leaves: 0x77a05a },
  { sky: 0x8e9ccb, haze: 0xfcd2ad, sun: 0xfff0d0, leaves: 0x4f8265 },
  { sky: 0x86c2c6, haze: 0xf5efd9, sun: 0xfffbe8, leaves: 0x969e48 },
];

export const CREAM = 0xf7eedc;
export const SLATE = 0x37475a;
export const BRICK = 0xc4694a;
export const BARK = 0x6b4a35;
export const STONE = 0xcfc3ad;
export const GOLD = 0xe9b95c;

export const shaded = (colour: Colour, share = 0.2) => mix(colour, 0x1d2433, share);

/** Evenly spaced positions from `first` up to `last`. */
export const steps = (first: number, last: number, step: number) =>
  Array.from({ length: Math.floor((last - first) / step) + 1 }, (_, index) => first + index * step);

export function sky({ canvas, random, light }: Easel): void {
  for (const y of steps(0, HEIGHT, 2)) {
    canvas.rectangle(mix(light.sky, light.haze, Math.min(1, y / 280)), 0, y, WIDTH, 2);
  }
  canvas.ellipse(light.sun, [random.pick([90, 170, 480, 550]), random.between(55, 100)], 30);
  for (const left of steps(20, WIDTH, 230)) {
    const [x, base] = [left + random.between(0, 120), random.between(55, 140)];
    const white = mix(light.haze, 0xffffff, 0.7);
    canvas.arch(white, [x - 34, base], 18, 36);
    canvas.arch(white, [x, base], 32, 58);
    canvas.arch(white, [x + 36, base], 22, 44);
  }
}

export function hills(
  { canvas, random }: Easel,
  colour: Colour,
  level: number,
  swell: number,
): void {
  const [phase, length] = [random.between(0, 7), random.between(80, 140)];
  const ridge = steps(0, WIDTH, 8).map((x): Corner => [
    x,
    level + swell * Math.sin(phase + x / length),
  ]);
  canvas.polygon(colour, [[0, HEIGHT], ...ridge, [WIDTH, HEIGHT]]);
}

export function tree({ canvas, random, light }: Easel, [x, base]: Corner, height: number): void {
  const leaves = shaded(light.leaves, random.between(0.05, 0.3));
  const radius = height / 4;
  canvas.taper(BARK, [x, base], height / 2, height / 12, height / 20);
  canvas.ellipse(shaded(leaves, 0.12), [x + radius * 0.7, base - height / 2], radius * 0.9);
  canvas.ellipse(leaves, [x - radius * 0.7, base - height / 2], radius * 0.9);
  canvas.ellipse(leaves, [x, base - height + radius * 1.1], radius * 1.1);
}

export function spruce({ canvas }: Easel, colour: Colour, [x, base]: Corner, height: number): void {
  canvas.taper(shaded(colour, 0.3), [x, base], height / 2, height / 14);
  for (const tier of [0, 1, 2, 3]) {
    const width = height * (0.5 - tier * 0.09);
    canvas.taper(colour, [x, base - height * (0.1 + tier * 0.18)], height * 0.36, width);
  }
}

export function treeLine(easel: Easel, colour: Colour, level: number, height: number): void {
  const { random } = easel;
  for (const x of steps(0, WIDTH + 20, height / 2.6)) {
    spruce(
      easel,
      colour,
      [x + random.between(-10, 10), level + 24],
      height * random.between(0.8, 1.25),
    );
  }
  hills(easel, colour, level, 6);
}
