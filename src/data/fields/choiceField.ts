import { z } from 'zod';
import { accept, refuse } from '@/src/theory/parse/parsed';
import { tidy } from '@/src/theory/parse/tidy';
import type { ChoiceField, Option } from './field';

interface ChoiceOptions<T> {
  label: string;
  help?: string;
  initial: NoInfer<T>;
  options: Option<T>[];
}

export function choiceField<const T extends string | number | boolean>(
  choice: ChoiceOptions<T>,
): ChoiceField<T> {
  const values = choice.options.map((option) => option.value);
  return {
    ...choice,
    kind: 'choice',
    schema: z.literal(values),
    parse(text) {
      const typed = tidy(text).toLowerCase();
      const match = choice.options.find(({ value, label }) =>
        [String(value), label].some((name) => name.toLowerCase() === typed),
      );
      return match ? accept(match.value) : refuse(`Use one of: ${values.join(', ')}.`);
    },
    toLink: String,
  };
}

export function switchField(label: string, initial: boolean): ChoiceField<boolean> {
  const options = [
    { value: true, label: 'On' },
    { value: false, label: 'Off' },
  ];
  return { ...choiceField({ label, initial, options }), toLink: (on) => (on ? 'on' : 'off') };
}
