import { z } from 'zod';
import { accept, refuse, type Parsed } from '@/src/theory/parse/parsed';

const MAX_NAME_LENGTH = 40;

/** A saved item's name. Apart from its spacing, it stays as the user typed it. */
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

/** Cut short, if need be, to leave room for `ending`. */
export function fittedName(text: string, ending = ''): string {
  const letters = Array.from(text.normalize());
  const room = MAX_NAME_LENGTH - ending.length;
  return (letters.length > room ? [...letters.slice(0, room - 1), '…'] : letters).join('') + ending;
}

/** @example unusedName('Etude', [{ name: 'Etude' }]) // 'Etude 2' */
export function unusedName(text: string, items: { name: string }[], ending = ''): string {
  const taken = new Set(items.map(({ name }) => name));
  let name = fittedName(text, ending);
  for (let number = 2; taken.has(name); number += 1) name = fittedName(text, `${ending} ${number}`);
  return name;
}
