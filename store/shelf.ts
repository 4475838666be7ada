import { nanoid } from '@reduxjs/toolkit';
import * as v from 'valibot';
import { fieldOf } from '../model/salvage';
import type { KeyValueStorage } from '../services/interfaces/KeyValueStorage';

export const KEY_PREFIX = 'scam-planner/';
const FORMAT = 1;

/** One stored value: where it is, its shape, and what can be made of it when it is damaged or missing. */
export interface Shelf<Value> {
  key: string;
  schema: v.GenericSchema<Value>;
  salvage(input: unknown): Value | Promise<Value>;
  whenAbsent(): Value | Promise<Value>;
}

export interface Reading<Value> {
  value: Value;
  /** The stored text, if only part of it could be used. */
  damagedText: string | null;
}

export class NewerFormatError extends Error {}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

export const keysUnder = async (storage: KeyValueStorage, prefix: string): Promise<string[]> =>
  (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));

export async function readShelf<Value>(storage: KeyValueStorage, shelf: Shelf<Value>): Promise<Reading<Value>> {
  const text = await storage.getItem(shelf.key);
  if (text === null) return { value: await shelf.whenAbsent(), damagedText: null };
  const stored = parseJson(text);
  const format = fieldOf(stored, 'format');
  if (typeof format === 'number' && format > FORMAT) throw new NewerFormatError(`${shelf.key} is in format ${format}`);
  const checked = v.safeParse(shelf.schema, stored);
  if (checked.success && format === FORMAT) return { value: checked.output, damagedText: null };
  return { value: await shelf.salvage(stored), damagedText: text };
}

/** Keeps a damaged original, once, however many times it is met. */
export async function setAside(storage: KeyValueStorage, damagedText: string): Promise<void> {
  const folder = `${KEY_PREFIX}set-aside/`;
  const copies = await Promise.all((await keysUnder(storage, folder)).map((key) => storage.getItem(key)));
  if (!copies.includes(damagedText)) await storage.setItem(folder + nanoid(), damagedText);
}

/**
 * Reads, changes and writes one value; call it from that value's queue.
 * Reading first means that nothing unreadable, newer or written by another tab is ever overwritten.
 */
export async function changeShelf<Value extends object>(
  storage: KeyValueStorage,
  shelf: Shelf<Value>,
  change: (value: Value) => Value | Promise<Value>
): Promise<Reading<Value>> {
  const { value: before, damagedText } = await readShelf(storage, shelf);
  if (damagedText !== null) await setAside(storage, damagedText);
  const value = await change(before);
  if (value !== before || damagedText !== null)
    await storage.setItem(shelf.key, JSON.stringify({ format: FORMAT, ...v.parse(shelf.schema, value) }));
  return { value, damagedText };
}
