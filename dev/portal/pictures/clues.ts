import { HEIGHT, mix, WIDTH, type Colour, type Corner } from './canvas';
import { glade } from './country';
import { BARK, BRICK, CREAM, GOLD, shaded, SLATE, steps, STONE, type Easel } from './scenery';

const MARKER = 0xe0261c;

function markedBox({ canvas }: Easel, [x, y]: Corner): void {
  canvas.rectangle(0x5f8f57, x - 15, y - 7, 30, 19);
  canvas.rectangle(0x8fbf7f, x - 17, y - 10, 34, 6);
  canvas.ring(0xffffff, [x, y], 60, 12);
  canvas.ring(MARKER, [x, y], 57, 6);
}

export function wall(easel: Easel): void {
  const { canvas, random, light } = easel;
  const [width, height] = [80, 34];
  const brick = (colour: Colour, [x, y]: Corner) =>
    canvas.rectangle(colour, x - 38, y - 15, 76, 30);
  const centre = (column: number, row: number): Corner => [
    (column + (row % 2) / 2) * width,
    row * height,
  ];
  canvas.ground(STONE, 0);
  for (const row of steps(0, 13, 1)) {
    for (const column of steps(0, 8, 1)) {
      brick(mix(BRICK, random.pick([BARK, GOLD]), random.between(0, 0.3)), centre(column, row));
    }
  }
  for (const x of steps(0, WIDTH, 4)) {
    const y = HEIGHT - random.between(0, 30 + (x - WIDTH / 2) ** 2 / 900);
    canvas.ellipse(shaded(light.leaves, random.between(0, 0.35)), [x, y], 17, 13);
  }
  const gap = centre(random.whole(2, 5), random.whole(4, 8));
  brick(shaded(BARK, 0.7), gap);
  markedBox(easel, gap);
}

export function stump(easel: Easel): void {
  const { canvas, random, light } = easel;
  const x = random.between(250, 390);
  const wood = mix(GOLD, CREAM, 0.4);
  glade(easel);
  canvas.ellipse(shaded(light.leaves), [x, 388], 180, 20);
  canvas.taper(BARK, [x, 390], 50, 290, 180);
  canvas.taper(BARK, [x, 390], 180, 200, 170);
  for (const across of steps(-72, 72, 24)) {
    canvas.ellipse(shaded(BARK), [x + across, random.between(275, 330)], 2.5, 44);
  }
  for (const radius of steps(0, 4, 1).map((index) => 85 - index * 18)) {
    canvas.ellipse(shaded(wood), [x, 210], radius, radius * 0.3);
    canvas.ellipse(wood, [x, 210], radius - 4, (radius - 4) * 0.3);
  }
  canvas.arch(shaded(BARK, 0.75), [x + 14, 362], 70, 66);
  markedBox(easel, [x + 14, 346]);
}

function figure({ canvas }: Easel, kind: number, colour: Colour, [x, y]: Corner): void {
  if (kind === 0) canvas.ellipse(colour, [x, y], 34);
  else if (kind === 1) canvas.taper(colour, [x, y + 31], 66, 76);
  else for (const height of [40, -40]) canvas.taper(colour, [x, y], height, 68);
}

export function puzzle(easel: Easel): void {
  const { canvas, random } = easel;
  const colours = [BRICK, GOLD, 0x4f9484];
  const shift = random.whole(0, 2);
  canvas.ground(SLATE, 0);
  for (const cell of steps(0, 8, 1)) {
    const [column, row] = [cell % 3, Math.floor(cell / 3)];
    const [x, y] = [WIDTH / 2 + (column - 1) * 122, HEIGHT / 2 + (row - 1) * 122];
    canvas.rectangle(CREAM, x - 56, y - 56, 112, 112);
    if (cell === 8) for (const across of [-20, 0, 20]) canvas.ellipse(SLATE, [x + across, y], 5);
    else
      figure(easel, (column + row + shift) % 3, colours[(column + 2 * row) % 3] ?? SLATE, [x, y]);
  }
}
