import { turnBetween } from '../geo';

/** While the phone is still, the heading is the mean of up to this many samples. */
const LONGEST_MEAN = 20;
const LEAN_RATE = 0.15;
const NOISE_RATE = 0.02;
const NOISE = { least: 0.7, assumed: 5 };
/** A lean of this many times the noise may be chance, and one of that many is surely a turn. */
const TURN = { maybe: 0.9, surely: 1.6 };

/**
 * Smooths compass samples. It averages ever more of them while they scatter around the heading,
 * and forgets them as soon as they lean to one side by more than the sensor's noise explains.
 * The result is not wrapped: from 359, a turn to 1 gives 361.
 */
export function createHeadingFilter(): (sample: number) => number {
  let heading: number | undefined;
  let samples = 1;
  let lean = 0;
  let noise = NOISE.assumed;
  let last = { sample: 0, step: 0 };

  return (sample) => {
    if (heading === undefined) {
      last.sample = sample;
      return (heading = sample);
    }

    // A steady turn has even steps, so the change between steps measures noise alone.
    const step = turnBetween(last.sample, sample);
    const wobble = Math.min(Math.abs(step - last.step) / 2, 3 * noise);
    noise = Math.max(NOISE.least, noise + (wobble - noise) * NOISE_RATE);
    last = { sample, step };

    const gap = turnBetween(heading, sample);
    lean += (gap - lean) * LEAN_RATE;
    const turning = (Math.abs(lean) / noise - TURN.maybe) / (TURN.surely - TURN.maybe);
    const gain = Math.min(1, Math.max(1 / Math.min(samples + 1, LONGEST_MEAN), turning));
    samples = 1 / gain;
    lean *= 1 - gain / 2;
    return (heading += gap * gain);
  };
}
