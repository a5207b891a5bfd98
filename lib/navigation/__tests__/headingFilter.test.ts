import { Random } from '@/dev/portal/random';
import { normalizeDegrees, turnBetween } from '@/lib/geo';

import { createHeadingFilter } from '../headingFilter';

const RATE = 20;
const hold = (heading, seconds) => Array(seconds * RATE).fill(heading);

/** How far the filter is from the truth at each sample, with 5° of Gaussian noise on the sensor. */
function errorsOn(truth, seed) {
  const random = new Random(`${seed}`);
  const noise = () =>
    5 *
    Math.sqrt(-2 * Math.log(1 - random.between(0, 1))) *
    Math.cos(2 * Math.PI * random.between(0, 1));
  const smooth = createHeadingFilter();
  return truth.map((heading) =>
    Math.abs(turnBetween(heading, smooth(normalizeDegrees(heading + noise())))),
  );
}

describe.each([1, 2, 3, 4, 5, 6, 7, 8])('seed %d', (seed) => {
  test('held still, it jitters by at most 1.5° RMS, across north too', () => {
    const errors = errorsOn(hold(359, 20), seed).slice(RATE);
    expect(Math.hypot(...errors) / Math.sqrt(errors.length)).toBeLessThanOrEqual(1.5);
  });

  test('it is within 5° of a 90° turn after 400 ms', () => {
    expect(errorsOn([...hold(320, 3), ...hold(50, 0.4)], seed).at(-1)).toBeLessThanOrEqual(5);
  });

  test('a slow 10° turn ends within 2°', () => {
    const turn = hold(0, 4).map((_, index, all) => 100 + (10 * index) / all.length);
    expect(errorsOn([...hold(100, 3), ...turn, ...hold(110, 2)], seed).at(-1)).toBeLessThanOrEqual(
      2,
    );
  });
});

test('field report: from 359° to 1° and back, it never goes the long way', () => {
  const smooth = createHeadingFilter();
  const shown = [...hold(359, 5), ...hold(1, 5), ...hold(359, 5)].map(smooth);
  expect([shown[99], shown[199], shown[299]].map(Math.round)).toEqual([359, 361, 359]);
  expect(Math.max(...shown) - Math.min(...shown)).toBeLessThanOrEqual(2);
});
