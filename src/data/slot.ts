import type { z } from 'zod';

/** One stored key: its name, its value before anything is saved, and how it is kept. */
export interface Slot<T> {
  key: string;
  initial: T;
  /** Never throws: whatever is corrupt falls back to its default, and `onDamage` is told. */
  fromStored(data: unknown, onDamage?: () => void): T;
  toStored(value: T): unknown;
}

/** A list of saved records, in which a corrupt one costs that one alone. */
export function recordsSlot<T>(key: string, schema: z.ZodType<T>): Slot<T[]> {
  return {
    key,
    initial: [],
    fromStored(data, onDamage) {
      const stored: unknown[] = Array.isArray(data) ? data : [data];
      const records = stored.flatMap((record) => schema.safeParse(record).data ?? []);
      if (records.length < stored.length) onDamage?.();
      return records;
    },
    toStored: (records) => records,
  };
}
