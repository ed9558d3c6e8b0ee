import { z } from 'zod';
import { accept, refuse, type Parsed } from '@/src/theory/parse/parsed';

export const MAX_NAME_LENGTH = 40;

/** The name of a preset or an analysis. Apart from its spacing, it stays as the user typed it. */
export function parseName(text: string): Parsed<string> {
  const name = text.replace(/\s+/g, ' ').trim();
  const { length } = Array.from(name.normalize());
  if (length === 0) return refuse('Type a name.');
  if (length > MAX_NAME_LENGTH) {
    return refuse(`Use at most ${MAX_NAME_LENGTH} characters. This has ${length}.`);
  }
  return accept(name);
}

export const nameSchema: z.ZodType<string> = z.string().refine((name) => parseName(name).ok);
