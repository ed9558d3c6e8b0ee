import { z } from 'zod';
import { formatRange } from '@/src/theory/format';
import { accept, refuse } from '@/src/theory/parse/parsed';
import { inRange, type Range } from '@/src/theory/range';
import type { ListField, TypedField } from './field';

/** The edit sheet edits one item at a time. A link gives them all, with commas between. */
export function listField<T>(item: TypedField<T>, initial: T[], length: Range): ListField<T[]> {
  return {
    kind: 'list',
    label: item.label,
    item,
    initial,
    schema: z.array(item.schema).min(length.min).max(length.max),
    parse(text, reference) {
      const parts = text.split(',').filter((part) => !/^(none)?$/i.test(part.trim()));
      if (!inRange(parts.length, length)) {
        return refuse(`Give ${formatRange(length)} values, with commas between them.`);
      }
      const values: T[] = [];
      for (const part of parts) {
        const parsed = item.parse(part, reference);
        if (!parsed.ok) return parsed;
        values.push(parsed.value);
      }
      return accept(values);
    },
    toLink: (values, reference) =>
      values.map((value) => item.toLink(value, reference)).join(',') || 'none',
  };
}
