import type { Guide } from './guide';

/** No meaning uses a word that is explained further down. */
const GLOSSARY = [
  {
    word: /\bpivot/i,
    meaning:
      'A pivot is a length of time that a change of tempo keeps: one note value before the change, and another after it.',
  },
  {
    word: /\bpartial/i,
    meaning:
      'A partial is one of the pure tones that make up a sound. In most notes they lie at 1, 2, 3… times the lowest, which is the fundamental.',
  },
  {
    word: /\bcents?\b|¢/i,
    meaning: 'A cent is a hundredth of a piano’s semitone, so an octave has 1,200.',
  },
];

/** What a reader must know before reading `guide`. */
export function meaningsFor({ answers, formula, tips, example }: Guide): string[] {
  const text = [answers, formula, ...tips, example.text].join(' ');
  return GLOSSARY.filter(({ word }) => word.test(text)).map(({ meaning }) => meaning);
}
