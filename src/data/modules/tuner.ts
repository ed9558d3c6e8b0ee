import { formatSigned } from '@/src/theory/format';
import { formatHz } from '@/src/theory/pitch/frequency';
import { pitchClassName } from '@/src/theory/pitch/names';
import { integersFrom } from '@/src/theory/range';
import { choiceField, switchField } from '../fields/choiceField';
import { listField } from '../fields/listField';
import { numberField } from '../fields/numberField';
import { a4Field, frequencyField } from '../fields/pitchFields';
import { scaleFields, withOwnName } from '../fields/scaleFields';
import type { Guide } from '../guide';
import { moduleInputs } from '../inputs';
import { INSTRUMENTS, TUNINGS, tuningsOf } from '../instruments';
import { scaleTitle } from '../scaleSetup';
import { temperamentField } from '../temperaments';
import {
  chosenTuning,
  hasOwnTargets,
  STRING_COUNT,
  tunerSetup,
  whereA4Lands,
  type TunerState,
} from '../tunerState';

function bothNames(root: number): string {
  return [...new Set([pitchClassName(root, 'sharps'), pitchClassName(root, 'flats')])].join('/');
}

/** A bass viol's: D2 G2 C3 E3 A3 D4. */
const FIRST_CUSTOM_STRINGS = [38, 43, 48, 52, 57, 62].map((midi) => ({ midi, cents: 0 }));

export const stringField = frequencyField('String', 440);

/** Strings or a scale that a link gives are there to be aimed at. */
function impliedInstrument(change: Partial<TunerState>): Partial<TunerState> {
  if ('degrees' in change) return { instrumentId: 'scale' };
  return 'strings' in change ? { instrumentId: 'custom' } : {};
}

export const tunerViewField = choiceField({
  label: 'View',
  initial: 'meter',
  options: [
    { value: 'meter', label: 'Meter' },
    { value: 'strobe', label: 'Strobe' },
  ],
});

export const tunerInputs = moduleInputs<TunerState>(
  'tuner',
  {
    instrumentId: choiceField({
      label: 'Instrument',
      help: 'Chromatic aims at the nearest note, and an instrument at its nearest string.',
      initial: 'chromatic',
      options: INSTRUMENTS.map(({ id, name, detail }) => ({ value: id, label: name, detail })),
    }),
    tuningId: choiceField({
      label: 'Tuning',
      initial: TUNINGS[0].id,
      options: TUNINGS.map(({ id }) => ({ value: id, label: id })),
    }),
    transpose: numberField({
      label: 'Transpose',
      help: 'Moves every string by this many semitones, as a capo or a lower tuning does.',
      initial: 0,
      min: -12,
      max: 12,
      integer: true,
      presets: [-2, -1, 0, 1, 2],
      format: (semitones) => formatSigned(semitones, 0),
    }),
    temperamentId: { ...temperamentField, follows: 'defaultTemperamentId' },
    temperamentRoot: choiceField({
      label: 'Root',
      help: 'The note that the temperament is built on. It keeps its equal-tempered pitch.',
      initial: 0,
      options: integersFrom(0, 11).map((root) => ({ value: root, label: bothNames(root) })),
    }),
    toleranceCents: numberField({
      label: 'Tolerance',
      help: 'How near its target a note must be to count as in tune.',
      initial: 3,
      min: 1,
      max: 20,
      unit: '¢',
      presets: [1, 2, 3, 5, 10],
      format: (cents) => `±${cents}¢`,
    }),
    view: tunerViewField,
    a4Hz: { ...a4Field, follows: 'a4Hz' },
    holdA4: switchField('Hold A4', false),
    strings: { ...listField(stringField, FIRST_CUSTOM_STRINGS, STRING_COUNT), label: 'Strings' },
    ...scaleFields,
  },
  {
    consequences(change, current) {
      const picked = TUNINGS.find(({ id }) => id === change.tuningId);
      const { id, instrumentId } =
        picked ?? chosenTuning({ ...current, ...impliedInstrument(change), ...change });
      return { instrumentId, tuningId: id };
    },
    rewriteParams: withOwnName,
    linkConflict({ instrumentId, tuningId }) {
      if (!instrumentId || !tuningId) return null;
      const belongs = tuningsOf(instrumentId).some(({ id }) => id === tuningId);
      return belongs ? null : `Tuning: ${tuningId} is not one for ${instrumentId}.`;
    },
    portable({ strings, scaleName, degrees, scaleRoot, ...rest }) {
      const { instrumentId, toleranceCents, view, a4Hz } = rest;
      const common = { instrumentId, toleranceCents, view, a4Hz };
      if (instrumentId === 'scale') return { scaleName, degrees, scaleRoot, ...common };
      return instrumentId === 'custom' ? { strings, ...common } : rest;
    },
    summary(state, shown) {
      if (hasOwnTargets(state)) {
        const isScale = state.instrumentId === 'scale';
        return [
          isScale ? `${scaleTitle(state)} on ${shown('scaleRoot')}` : shown('strings'),
          `A4 = ${shown('a4Hz')}`,
          shown('toleranceCents'),
        ];
      }
      return [
        state.instrumentId === 'chromatic'
          ? shown('instrumentId')
          : `${shown('instrumentId')}, ${chosenTuning(state).name}`,
        state.transpose !== 0 && `transposed ${shown('transpose')}`,
        state.temperamentId !== 'equal' &&
          `${shown('temperamentId')} on ${shown('temperamentRoot')}`,
        `A4 ${state.holdA4 ? 'held at' : '='} ${shown('a4Hz')}`,
        shown('toleranceCents'),
      ];
    },
    result(state, { spelling }) {
      const { intonation, strings, scale } = tunerSetup(state, spelling);
      if (scale) return `${scaleTitle(state)}, from ${formatHz(scale.rootHz)} Hz`;
      if (hasOwnTargets(state)) return `${strings.map(({ hz }) => formatHz(hz)).join(', ')} Hz`;
      return `${strings.map(({ name }) => name).join(' ')}\n${whereA4Lands(intonation)}`.trim();
    },
  },
);

export const tunerGuide: Guide = {
  answers: 'How far is the note that I am playing from where it should be?',
  formula: 'cents = 1200 × log₂(heard ÷ target)',
  tips: [
    'The needle shows the center of a vibrato, and “Recent readings” draws its swing.',
    'If two strings ring, the Tuner reads the louder.',
    'A historical temperament moves A. Turn on “Hold A4” to keep it at the reference.',
    'Choose Custom for strings of your own, or bring a pitch, a chord or a scale with “Open in…”. No temperament moves those.',
    'Tap a string to hear it, and again to stop. The Tuner does not read while its own tone sounds.',
    'The strobe drifts left when flat, right when sharp, and stands still in tune.',
  ],
  example: {
    text: 'A baroque cello in Vallotti, with A4 held at the reference.',
    params: {
      tuningId: 'cello-standard',
      transpose: '0',
      temperamentId: 'vallotti',
      temperamentRoot: '0',
      holdA4: 'on',
    },
  },
};
