import { encodePng } from './png';

export const WIDTH = 640;
export const HEIGHT = 427;

/** Shapes are drawn this many times larger and then averaged down, which smooths their edges. */
const DETAIL = 3;
const COLUMNS = WIDTH * DETAIL;
const ROWS = HEIGHT * DETAIL;
const ELLIPSE_SIDES = 48;
const RED_AND_BLUE = 0xff00ff;
const GREEN = 0x00ff00;

/** 0xRRGGBB. */
export type Colour = number;
export type Corner = readonly [x: number, y: number];

export function mix(from: Colour, to: Colour, share: number): Colour {
  const channel = (shift: number) =>
    Math.round(((from >> shift) & 0xff) * (1 - share) + ((to >> shift) & 0xff) * share) << shift;
  return channel(16) | channel(8) | channel(0);
}

/** Ends where it began, so that two outlines in a row make a ring. */
function outline([x, y]: Corner, radius: number, verticalRadius = radius): Corner[] {
  return Array.from({ length: ELLIPSE_SIDES + 1 }, (_, side) => {
    const angle = (2 * Math.PI * side) / ELLIPSE_SIDES;
    return [x + radius * Math.cos(angle), y + verticalRadius * Math.sin(angle)];
  });
}

export class Canvas {
  private readonly samples = new Uint32Array(COLUMNS * ROWS);

  polygon(colour: Colour, corners: Corner[]): void {
    const edges = corners.map((to, index) => [corners.at(index - 1) ?? to, to] as const);
    const heights = corners.map(([, y]) => y * DETAIL);
    const bottom = Math.min(ROWS, Math.max(...heights));
    for (let row = Math.max(0, Math.floor(Math.min(...heights))); row < bottom; row += 1) {
      const y = (row + 0.5) / DETAIL;
      const crossings = edges
        .filter((edge) => edge[0][1] <= y !== edge[1][1] <= y)
        .map(([[x1, y1], [x2, y2]]) => x1 + ((y - y1) / (y2 - y1)) * (x2 - x1))
        .map((x) => row * COLUMNS + Math.min(COLUMNS, Math.max(0, Math.round(x * DETAIL))))
        .sort((a, b) => a - b);
      for (let index = 0; index < crossings.length; index += 2) {
        this.samples.fill(colour, crossings[index], crossings[index + 1]);
      }
    }
  }

  /** A trapezium that stands on `base` around `x`. */
  taper(colour: Colour, [x, base]: Corner, height: number, width: number, topWidth = 0): void {
    this.polygon(colour, [
      [x - width / 2, base],
      [x - topWidth / 2, base - height],
      [x + topWidth / 2, base - height],
      [x + width / 2, base],
    ]);
  }

  rectangle(colour: Colour, left: number, top: number, width: number, height: number): void {
    this.taper(colour, [left + width / 2, top + height], height, width, width);
  }

  /** Covers everything from `top` down. */
  ground(colour: Colour, top: number): void {
    this.rectangle(colour, 0, top, WIDTH, HEIGHT);
  }

  ellipse(colour: Colour, centre: Corner, radius: number, verticalRadius = radius): void {
    this.polygon(colour, outline(centre, radius, verticalRadius));
  }

  ring(colour: Colour, centre: Corner, radius: number, thickness: number): void {
    this.polygon(colour, [...outline(centre, radius), ...outline(centre, radius - thickness)]);
  }

  /** A round-topped opening that stands on `base` around `x`. */
  arch(colour: Colour, [x, base]: Corner, height: number, width: number): void {
    const radius = width / 2;
    const spring = base - height + radius;
    const curve = outline([x, spring], radius).slice(ELLIPSE_SIDES / 2);
    this.polygon(colour, [[x - radius, base], ...curve, [x + radius, base]]);
  }

  toPng(): Buffer {
    return encodePng(WIDTH, HEIGHT, (x, y) => this.averageAt(x, y));
  }

  private averageAt(x: number, y: number): Colour {
    let redAndBlue = 0;
    let green = 0;
    for (let row = y * DETAIL; row < (y + 1) * DETAIL; row += 1) {
      for (let column = x * DETAIL; column < (x + 1) * DETAIL; column += 1) {
        const sample = this.samples[row * COLUMNS + column] ?? 0;
        redAndBlue += sample & RED_AND_BLUE;
        green += sample & GREEN;
      }
    }
    const count = DETAIL ** 2;
    return (
      (((redAndBlue >> 16) / count) << 16) |
      ((green / count) & GREEN) |
      ((redAndBlue & 0xffff) / count)
    );
  }
}
