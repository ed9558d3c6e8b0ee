import { parseDetunedPitch, parseFrequency } from '@/src/theory/parse/frequency';
import type { Parsed } from '@/src/theory/parse/parsed';
import { formatHz, frequencyToHz, type Frequency } from '@/src/theory/pitch/frequency';
import { detunedName, type PitchReference } from '@/src/theory/pitch/names';
import { a4Field, frequencyField } from '../fields/pitchFields';
import type { Guide } from '../guide';
import { moduleInputs } from '../inputs';

/** The Pitch and MIDI boxes take notes too low to hear, so a link must too. */
function fromLink(text: string, { a4Hz }: PitchReference): Parsed<Frequency> {
  const pitch = parseDetunedPitch(text);
  return pitch.ok ? pitch : parseFrequency(text, a4Hz);
}

export const frequencyPitchInputs = moduleInputs(
  'frequency-pitch',
  {
    frequency: { ...frequencyField('Frequency', { midi: 69, cents: 0, alteration: 0 }), fromLink },
    a4Hz: { ...a4Field, follows: 'a4Hz' },
  },
  {
    summary: (_, shown) => [shown('frequency'), `A4 = ${shown('a4Hz')}`],
    result({ frequency, a4Hz }, { spelling }) {
      const hz = frequencyToHz(frequency, a4Hz);
      return `${formatHz(hz)} Hz is ${detunedName(frequency, { a4Hz, spelling }, 1)}`;
    },
  },
);

export const frequencyPitchGuide: Guide = {
  answers: 'Which note is this frequency, and which frequency is this note?',
  formula: 'MIDI = 69 + 12 × log₂(Hz ÷ A4)',
  tips: [
    'Middle C is C4. Type a sharp as # and a flat as b, and add cents if you like: D4 -31.',
    'A typed pitch keeps its spelling. The button over the staff chooses microtonal accidentals.',
    'When you change A4, a typed frequency stays put and a typed pitch moves with it.',
  ],
  example: {
    text: 'With A4 at 440 Hz, a baroque A of 415 Hz is a G♯, 1.3 cents flat.',
    params: { frequency: '415' },
  },
};
