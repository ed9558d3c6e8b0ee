import isEqual from 'fast-deep-equal';
import { z } from 'zod';
import { sourcesWithout, toneLetter } from '@/src/theory/pitch/combinationTones';
import { formatHz } from '@/src/theory/pitch/frequency';
import { nameAndCents } from '@/src/theory/pitch/names';
import { inSemitones } from '@/src/theory/pitch/spelledNote';
import { spellSpectrum, type ChordChoice } from '@/src/theory/pitch/spelledSpectrum';
import type { Range } from '@/src/theory/range';
import { choiceField } from '../fields/choiceField';
import { customField } from '../fields/customField';
import { listField } from '../fields/listField';
import { frequencyField, playbackField } from '../fields/pitchFields';
import type { Guide } from '../guide';
import { moduleInputs } from '../inputs';

export const TONE_COUNT: Range = { min: 2, max: 6 };

export const toneField = frequencyField('Tone', 440);

export const chordField = choiceField<ChordChoice>({
  label: 'Chord',
  initial: 'inputs',
  options: [
    { value: 'inputs', label: 'Inputs' },
    { value: 'all', label: 'All tones' },
    { value: 'selected', label: 'Selected' },
  ],
});

const SOURCE = /^2?[a-f]([+−][a-f])?$/;

const selectedField = customField(
  'Selected tones',
  z.array(z.string().regex(SOURCE)),
  ['a', 'b', 'c', 'd', 'e', 'f'],
  {
    write: (sources) => sources.join(',').replace(/−/g, '-') || 'none',
    // A bare + in a link arrives as a space.
    read: (text) =>
      text === 'none' ? [] : text.replace(/-/g, '−').replace(/\b \b/g, '+').split(/, ?/),
  },
);

/** Which item of `before` is missing from `after`, or −1 unless that is their only difference. */
function indexRemoved<T>(before: T[], after: T[]): number {
  const without = (index: number): T[] => before.filter((_, at) => at !== index);
  return before.findIndex((_, index) => isEqual(after, without(index)));
}

export const spectralInputs = moduleInputs(
  'spectral',
  {
    tones: { ...listField(toneField, [440, 550, 660], TONE_COUNT), label: 'Tones' },
    chord: chordField,
    selected: selectedField,
    playback: playbackField,
  },
  {
    // Removing a tone letters the later ones afresh, and the selection must stay on its notes.
    consequences({ tones }, current) {
      const removed = tones ? indexRemoved(current.tones, tones) : -1;
      if (removed < 0) return {};
      // The last letter is free again. It starts selected, so that an added tone joins the chord.
      const lastLetter = toneLetter(TONE_COUNT.max - 1);
      return { selected: [...sourcesWithout(current.selected, removed), lastLetter] };
    },
    summary: (_, shown) => [shown('tones')],
    result({ tones }, reference) {
      const [first] = spellSpectrum(tones, inSemitones(reference)).fundamentals;
      return first
        ? `Fundamental ${formatHz(first.hz)} Hz, ${nameAndCents(first.nearest)}`
        : 'No implied fundamental';
    },
  },
);

export const spectralGuide: Guide = {
  answers: 'Which tones arise when these sound together, and which bass note do they imply?',
  formula: 'sum = a + b\ndifference (Tartini) = b − a\nsecond order = 2a − b, 2b − a',
  tips: [
    'A combination tone is reinforced when another one, or an input, lies within 10 cents of it, and they then share a notehead. Under 20 Hz it is a beat, not a pitch.',
    'The implied fundamental is the highest note from 20 Hz up with a partial within 10 cents of every input.',
    'The staff ends with the inputs as a chord. Under Chord, choose All tones to add what they give rise to, or Selected to pick its notes on the staff.',
    'Tap a note on the staff to hear it. Tap a row to open its frequency in another module.',
    '“Share as MusicXML” takes the chord and every tone to a notation program, with the cents as text.',
  ],
  example: {
    text: 'A tempered C major triad implies C2, but its thirds give difference tones 67 cents above and 82 below it.',
    params: { tones: 'C4,E4,G4' },
  },
};
