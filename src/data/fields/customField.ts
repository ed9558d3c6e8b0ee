import type { z } from 'zod';
import { parseJson } from '@/src/theory/parse/json';
import { accept, refuse } from '@/src/theory/parse/parsed';
import type { CustomField } from './field';

/** A link gives its value as JSON. */
export function customField<T>(
  label: string,
  schema: z.ZodType<T>,
  initial: NoInfer<T>,
): CustomField<T> {
  return {
    kind: 'custom',
    label,
    initial,
    schema,
    parse(text) {
      const checked = schema.safeParse(parseJson(text));
      return checked.success ? accept(checked.data) : refuse('That value can’t be read.');
    },
  };
}
