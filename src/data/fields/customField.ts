import type { z } from 'zod';
import { parseJson } from '@/src/theory/parse/json';
import { accept, refuse } from '@/src/theory/parse/parsed';
import type { CustomField } from './field';

interface ShortForm<T> {
  write(value: T): string;
  /** The schema checks what this returns. */
  read(text: string): unknown;
}

/** A link gives its value as JSON, or in its short form if it has one. */
export function customField<T>(
  label: string,
  schema: z.ZodType<T>,
  initial: NoInfer<T>,
  shortForm?: ShortForm<NoInfer<T>>,
): CustomField<T> {
  return {
    kind: 'custom',
    label,
    initial,
    schema,
    parse(text) {
      const json = schema.safeParse(parseJson(text));
      const checked = json.success || !shortForm ? json : schema.safeParse(shortForm.read(text));
      return checked.success ? accept(checked.data) : refuse('That value can’t be read.');
    },
    toLink: shortForm?.write ?? ((value) => JSON.stringify(value)),
  };
}
