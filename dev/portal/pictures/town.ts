import { HEIGHT, mix, WIDTH, type Colour, type Corner } from './canvas';
import {
  BARK,
  BRICK,
  CREAM,
  GOLD,
  hills,
  shaded,
  sky,
  SLATE,
  steps,
  STONE,
  tree,
  type Easel,
} from './scenery';

const STREET = 350;
const TILES = 0x9c4634;
const COPPER = 0x4f9484;
const FACADES = [0xe8b86d, 0xd98768, 0x9dbba4, 0xf0dcb4, 0xcf9a9a, 0x93aec4];

function framedWindow({ canvas, random }: Easel, [x, y]: Corner): void {
  canvas.rectangle(CREAM, x - 9, y - 2, 18, 26);
  canvas.rectangle(random.chance(0.15) ? GOLD : SLATE, x - 7, y, 14, 22);
  canvas.rectangle(CREAM, x - 0.7, y, 1.4, 22);
  canvas.rectangle(CREAM, x - 7, y + 8, 14, 1.4);
}

function tower(easel: Easel, wall: Colour, [x, top]: Corner, width: number): void {
  const { canvas } = easel;
  canvas.taper(shaded(COPPER), [x, top], width * 1.6, width * 0.36);
  canvas.ellipse(COPPER, [x, top - width * 0.2], width * 0.48, width * 0.36);
  canvas.ellipse(COPPER, [x, top - width * 0.82], width * 0.22, width * 0.16);
  canvas.ellipse(GOLD, [x, top - width * 1.55], 3);
  canvas.rectangle(mix(wall, CREAM, 0.14), x - width / 2, top, width, STREET - top);
  canvas.rectangle(CREAM, x - width / 2 - 3, top - 2, width + 6, 6);
  for (const y of [228, 268]) framedWindow(easel, [x, y]);
}

function clock({ canvas }: Easel, [x, y]: Corner): void {
  canvas.ellipse(GOLD, [x, y], 19);
  canvas.ellipse(CREAM, [x, y], 15);
  canvas.rectangle(SLATE, x - 1, y - 9, 2, 10);
  canvas.rectangle(SLATE, x, y - 1, 12, 2);
}

export function castle(easel: Easel): void {
  const { canvas, random, light } = easel;
  const x = random.between(290, 350);
  const wall = mix(BRICK, GOLD, random.between(0, 0.3));
  sky(easel);
  hills(easel, mix(light.leaves, light.haze, 0.55), 295, 16);
  canvas.taper(TILES, [x, 216], 40, 400, 350);
  canvas.rectangle(wall, x - 200, 214, 400, STREET - 214);
  canvas.rectangle(CREAM, x - 200, 213, 400, 4);
  for (const across of steps(54, 160, 34).flatMap((gap) => [-gap, gap])) {
    for (const y of steps(228, 308, 40)) framedWindow(easel, [x + across, y]);
  }
  for (const across of [-200, 200]) tower(easel, wall, [x + across, 192], 40);
  tower(easel, wall, [x, 132], 60);
  clock(easel, [x, 172]);
  canvas.arch(CREAM, [x, STREET], 48, 38);
  canvas.arch(BARK, [x, STREET], 44, 30);
  canvas.ground(mix(light.leaves, light.haze, 0.15), STREET);
  canvas.taper(STONE, [x, HEIGHT], HEIGHT - STREET, 220, 38);
  for (const left of [20, 580]) tree(easel, [left + random.between(0, 40), 395], 135);
}

function house(easel: Easel, wall: Colour, x: number): void {
  const { canvas, random } = easel;
  const top = random.whole(3, 5) * -40 + STREET - 24;
  canvas.rectangle(shaded(BRICK), x + 18, top - 50, 11, 40);
  canvas.taper(shaded(TILES, random.between(0, 0.25)), [x, top], 48, 98, random.pick([0, 56]));
  canvas.arch(CREAM, [x, top - 10], 20, 13);
  canvas.rectangle(wall, x - 46, top, 92, STREET - top);
  canvas.rectangle(CREAM, x - 46, top, 92, 4);
  canvas.rectangle(shaded(wall, 0.12), x - 46, STREET - 52, 92, 52);
  for (const y of steps(top + 16, STREET - 80, 40)) {
    for (const across of [-27, 0, 27]) framedWindow(easel, [x + across, y]);
  }
  const side = random.pick([-20, 20]);
  canvas.arch(BARK, [x + side, STREET], 42, 24);
  framedWindow(easel, [x - side, STREET - 38]);
}

export function houses(easel: Easel): void {
  const { canvas, random } = easel;
  const first = random.whole(0, FACADES.length);
  sky(easel);
  steps(random.between(0, 40), WIDTH + 46, 92).forEach((x, index) => {
    house(easel, FACADES[(first + index) % FACADES.length] ?? CREAM, x);
  });
  canvas.ground(STONE, STREET);
  for (const y of steps(STREET + 10, HEIGHT, 14)) {
    for (const x of steps(random.between(-30, 0), WIDTH + 14, 34)) {
      canvas.ellipse(shaded(STONE, random.between(0.02, 0.12)), [x, y], 14, 4.5);
    }
  }
  tree(easel, [random.pick([70, 570]), 400], 140);
}
