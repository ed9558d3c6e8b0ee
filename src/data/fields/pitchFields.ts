import { z } from 'zod';
import { formatDecimal } from '@/src/theory/format';
import {
  DETUNING_CENTS,
  HIGHEST_AUDIBLE_MIDI,
  parseFrequency,
  parseHz,
} from '@/src/theory/parse/frequency';
import { formatHz, readFrequency, type Frequency } from '@/src/theory/pitch/frequency';
import { detunedName, type PitchReference } from '@/src/theory/pitch/names';
import type { Playback } from '@/src/theory/pitch/spelledNote';
import {
  isBlackKey,
  MAX_ALTERATION,
  spellPitch,
  type SpelledPitch,
} from '@/src/theory/pitch/spelledPitch';
import { clamp, HZ_RANGE, MIDI_RANGE, type Range } from '@/src/theory/range';
import { choiceField } from './choiceField';
import type { TypedField } from './field';
import { numberField } from './numberField';

/** The stepper and the slider move by semitones, over the notes that are audible at any A4. */
const STEPPED_MIDI: Range = { min: 18, max: MIDI_RANGE.max };

const A4_RANGE: Range = { min: 400, max: 480 };

export const a4Field: TypedField<number> = {
  ...numberField({
    label: 'Reference A4',
    help: 'The frequency of the A above middle C. Every pitch name is measured from it.',
    initial: 440,
    ...A4_RANGE,
    unit: 'Hz',
    presets: [415, 430, 440, 442, 443],
  }),
  parse: (text) => parseHz(text, A4_RANGE),
};

export const playbackField = choiceField<Playback>({
  label: 'Playback',
  initial: 'exact',
  options: [
    { value: 'exact', label: 'Exact' },
    { value: 'written', label: 'As written' },
  ],
});

function toText(frequency: Frequency, reference: PitchReference): string {
  return typeof frequency === 'number'
    ? formatDecimal(frequency, 3)
    : detunedName(frequency, reference, 1);
}

/** @example 'Bb3', 'F#4+3.91' */
export function pitchLink({ letter, alteration, octave, cents }: SpelledPitch): string {
  const name = letter + (alteration > 0 ? '#' : 'b').repeat(Math.abs(alteration)) + octave;
  return cents === 0 ? name : `${name}${cents > 0 ? '+' : ''}${cents}`;
}

function toLink(frequency: Frequency, { spelling }: PitchReference): string {
  return typeof frequency === 'number'
    ? String(frequency)
    : pitchLink(spellPitch(frequency, spelling));
}

/** Takes Hz or a pitch name. */
export function frequencyField(label: string, initial: Frequency): TypedField<Frequency> {
  return {
    kind: 'typed',
    label,
    initial,
    unit: 'Hz',
    hint: '20 to 20,000 Hz, or a pitch such as A3 or D4 −31.',
    keyboard: 'letters',
    takesPitchNames: true,
    presets: ['E1', 'C2', 'A3', 'C4', 'A4'],
    schema: z.union([
      z.number().min(HZ_RANGE.min).max(HZ_RANGE.max),
      z
        .object({
          midi: z.int().min(MIDI_RANGE.min).max(HIGHEST_AUDIBLE_MIDI),
          cents: z.number().min(DETUNING_CENTS.min).max(DETUNING_CENTS.max),
          alteration: z.int().min(-MAX_ALTERATION).max(MAX_ALTERATION).optional(),
        })
        .refine(
          ({ midi, alteration }) => alteration === undefined || !isBlackKey(midi - alteration),
        ),
    ]),
    parse: (text, { a4Hz }) => parseFrequency(text, a4Hz),
    toLink,
    toText,
    format: (frequency, reference) =>
      typeof frequency === 'number' ? `${formatHz(frequency)} Hz` : toText(frequency, reference),
    step(frequency, direction, reference) {
      const { midi, cents } = readFrequency(frequency, reference.a4Hz);
      const nearestLiesThatWay = cents * direction < 0;
      return { midi: clamp(nearestLiesThatWay ? midi : midi + direction, STEPPED_MIDI), cents: 0 };
    },
    slider: {
      lastPosition: STEPPED_MIDI.max - STEPPED_MIDI.min,
      positionOf: (frequency, reference) =>
        clamp(readFrequency(frequency, reference.a4Hz).midi, STEPPED_MIDI) - STEPPED_MIDI.min,
      valueAt: (position) => ({ midi: STEPPED_MIDI.min + position, cents: 0 }),
    },
  };
}
