import * as v from 'valibot';

export const fieldOf = (input: unknown, key: string): unknown =>
  typeof input === 'object' && input !== null ? (input as Record<string, unknown>)[key] : undefined;

export const itemsOf = (input: unknown): unknown[] => (Array.isArray(input) ? input : []);

export const keepValid = <Item>(schema: v.GenericSchema<Item>, input: unknown): Item[] =>
  itemsOf(input).filter((item) => v.is(schema, item));

/** Keeps every field that still reads, and takes the rest from `fallback`. */
export function salvageFields<Value extends object>(schema: { entries: v.ObjectEntries }, input: unknown, fallback: Value): Value {
  const readable = Object.entries(schema.entries).filter(([key, entry]) => v.is(entry, fieldOf(input, key)));
  return { ...fallback, ...Object.fromEntries(readable.map(([key]) => [key, fieldOf(input, key)])) };
}
