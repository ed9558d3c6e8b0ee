import { z } from 'zod';

/** One stored key: its name, its value before anything is saved, and how it is kept. */
export interface Slot<T> {
  key: string;
  initial: T;
  /** Never throws: whatever is corrupt falls back to its default. */
  fromStored(data: unknown): T;
  toStored(value: T): unknown;
}

/** A list of saved records, in which a corrupt one costs that one alone. */
export function recordsSlot<T>(key: string, schema: z.ZodType<T>): Slot<T[]> {
  return {
    key,
    initial: [],
    fromStored: (data) =>
      z
        .array(z.unknown())
        .catch([])
        .parse(data)
        .flatMap((record) => schema.safeParse(record).data ?? []),
    toStored: (records) => records,
  };
}
