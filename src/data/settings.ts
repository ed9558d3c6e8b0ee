import type { Accidentals } from '@/src/theory/pitch/spelledNote';
import { choiceField, switchField } from './fields/choiceField';
import { numberField } from './fields/numberField';
import { a4Field } from './fields/pitchFields';
import { defineInputs } from './inputs';
import { temperamentField } from './temperaments';

export const spellingField = choiceField({
  label: 'Spelling',
  help: 'How a value in Hz is named. A typed pitch keeps its own spelling.',
  initial: 'sharps',
  options: [
    { value: 'sharps', label: 'Sharps' },
    { value: 'flats', label: 'Flats' },
  ],
});

export const accidentalsField = choiceField<Accidentals>({
  label: 'Accidentals',
  help: 'How every staff writes the pitches between the piano’s keys. The cents beside a note are what its sign leaves over; in Helmholtz–Ellis they count from equal temperament.',
  initial: 'semitone',
  options: [
    { value: 'semitone', label: 'Semitones', detail: 'Sharps and flats' },
    { value: 'quarter', label: 'Quarter tones', detail: 'Steps of 50 cents' },
    { value: 'sixth', label: 'Sixth tones', detail: 'An arrow is 33⅓ cents' },
    { value: 'eighth', label: 'Eighth tones', detail: 'An arrow is 25 cents' },
    {
      value: 'just',
      label: 'Helmholtz–Ellis',
      detail: 'Exact ratios from the root, up to prime 31',
    },
  ],
});

export const appSettings = defineInputs('settings', {
  a4Hz: { ...a4Field, label: 'Default A4' },
  defaultTemperamentId: { ...temperamentField, label: 'Default temperament' },
  spelling: spellingField,
  accidentals: accidentalsField,
  haptics: switchField('Haptics', true),
  volume: numberField({ label: 'Sound level', initial: 0.8, min: 0, max: 1, stepSize: 0.05 }),
});
