import type { Choices } from '../random';
import { invalidParameter, missingParameter } from './errors';

const DECIMAL = /^-?\d+(\.\d*)?$/;

/** A method's parameters, read with the portal's rules and refused in its words. */
export class Params {
  constructor(private readonly values: URLSearchParams) {}

  raw(name: string): string | undefined {
    const [value, ...repeats] = this.values.getAll(name);
    if (repeats.length > 0) throw invalidParameter(name, 'It may be given only once.');
    return value;
  }

  /** The portal is written in PHP, to which "" and "0" are as good as absent. */
  optional(name: string): string | undefined {
    const value = this.raw(name);
    return value === '' || value === '0' ? undefined : value;
  }

  required(name: string): string {
    const value = this.optional(name);
    if (value === undefined) throw missingParameter(name);
    return value;
  }

  /** Required, unless it has a fallback. */
  list(name: string, fallback?: string): string[] {
    return (this.optional(name) ?? fallback ?? this.required(name)).split('|');
  }

  /** The first option is the default. */
  choice<const Option extends string>(name: string, options: Choices<Option>): Option {
    const value = this.optional(name) ?? options[0];
    const option = options.find((candidate) => candidate === value);
    if (!option) throw invalidParameter(name, `Unknown option: '${value}'.`);
    return option;
  }

  flag(name: string): boolean {
    return this.choice(name, ['false', 'true']) === 'true';
  }

  count(name: string, fallback: number): number {
    const value = this.raw(name) ?? `${fallback}`;
    if (!/^\d+$/.test(value)) throw invalidParameter(name, `Invalid number: '${value}'`);
    return Number(value);
  }

  decimals<const Part extends string>(name: string, parts: Part[]): Record<Part, number> {
    const values = this.list(name);
    if (values.length !== parts.length) {
      const problem = `Expecting ${parts.length} pipe-separated parts, got ${values.length}.`;
      throw invalidParameter(name, problem);
    }
    const wrong = values.find((value) => !DECIMAL.test(value));
    if (wrong !== undefined) {
      throw invalidParameter(name, `'${wrong}' is not a valid float number.`);
    }
    const entries = parts.map((part, index) => [part, Number(values[index])]);
    return Object.fromEntries(entries) as Record<Part, number>;
  }

  languages(): string[] {
    return this.list('langpref', 'en');
  }
}
