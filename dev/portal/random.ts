import { createHash } from 'node:crypto';

export type Choices<Item> = readonly [Item, ...Item[]];

const digest = (seed: string) => createHash('sha1').update(seed).digest();

export function seededUuid(seed: string): string {
  const hex = digest(seed).toString('hex', 0, 16).toUpperCase();
  return hex.replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
}

/** The same seed always gives the same sequence (xorshift32). */
export class Random {
  private state: number;

  constructor(seed: string) {
    this.state = digest(seed).readUInt32BE() | 1;
  }

  between(min: number, max: number): number {
    this.state ^= this.state << 13;
    this.state ^= this.state >>> 17;
    this.state ^= this.state << 5;
    return min + ((this.state >>> 0) / 2 ** 32) * (max - min);
  }

  /** Includes both ends. */
  whole(min: number, max: number): number {
    return Math.floor(this.between(min, max + 1));
  }

  chance(probability: number): boolean {
    return this.between(0, 1) < probability;
  }

  pick<Item>(choices: Choices<Item>): Item {
    return choices[this.whole(0, choices.length - 1)] ?? choices[0];
  }
}
