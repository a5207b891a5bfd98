import { invalidParameter } from './errors';

export type FieldReaders<Item> = Record<string, (item: Item) => unknown>;

/** Checks the field names at once, and gives a function that describes an item by them. */
export function selectFields<Item>(readers: FieldReaders<Item>, names: string[]) {
  const selected = names.map((name) => {
    const read = Object.hasOwn(readers, name) && readers[name];
    if (!read) throw invalidParameter('fields', `'${name}' is not a valid field code.`);
    return { name, read };
  });
  return (item: Item) => Object.fromEntries(selected.map(({ name, read }) => [name, read(item)]));
}
