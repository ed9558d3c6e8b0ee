import { z } from 'zod';
import { noteName, type NoteValue } from '@/src/theory/time/noteValue';
import { pivotNotes, type Pivot } from '@/src/theory/time/pivot';
import { PLAN_LIMITS } from '@/src/theory/time/planner/plan';
import { customField } from './customField';
import type { CustomField } from './field';

const noteSchema = z.object({
  division: z.int(),
  dotted: z.boolean().optional(),
  tuplet: z.int().optional(),
});

function writeNote(note: NoteValue): string {
  return noteName(note).replaceAll(' ', '-');
}

function readNote(text: string): NoteValue | undefined {
  const name = text.trim().toLowerCase();
  return pivotNotes(PLAN_LIMITS.maxTuplet).find((note) => writeNote(note) === name);
}

/** A link gives its two values in the order of the marking: `triplet-quarter,quarter`. */
export function pivotField(initial: Pivot): CustomField<Pivot> {
  const schema: z.ZodType<Pivot> = z.object({ row: noteSchema, column: noteSchema });
  return customField('Selected cell', schema, initial, {
    write: ({ column, row }) => [column, row].map(writeNote).join(','),
    read(text) {
      const names = text.split(',');
      return names.length === 2 && { column: readNote(names[0]), row: readNote(names[1]) };
    },
  });
}
