import { formatCount, formatFixed, formatSigned } from '@/src/theory/format';
import { A4_MIDI, frequencyToHz, type Frequency } from '@/src/theory/pitch/frequency';
import {
  describeFrequency,
  detunedName,
  type PitchReference,
  type Spelling,
} from '@/src/theory/pitch/names';
import { temperedNote, type Intonation } from '@/src/theory/pitch/temperament';
import type { Target, TunerSetup } from '@/src/theory/pitch/tunerReading';
import type { Range } from '@/src/theory/range';
import { scaleTargets } from '@/src/theory/scale/scaleTargets';
import { INSTRUMENTS, tuningsOf, type InstrumentTuning } from './instruments';
import { degreesIn, titleAndRoot, type ScaleValues } from './scaleSetup';
import { TEMPERAMENTS } from './temperaments';

export const STRING_COUNT: Range = { min: 1, max: 12 };
/** As many as fit on one line of a phone. */
const MOST_STRINGS_NAMED = 3;

export type TunerState = ScaleValues & {
  instrumentId: string;
  tuningId: string;
  transpose: number;
  temperamentId: string;
  temperamentRoot: number;
  toleranceCents: number;
  view: 'meter' | 'strobe';
  a4Hz: number;
  holdA4: boolean;
  /** The Custom instrument's. */
  strings: Frequency[];
};

/** Custom strings and a scale are at their exact pitches: neither tempered nor transposed. */
export function hasOwnTargets({ instrumentId }: TunerState): boolean {
  return instrumentId === 'custom' || instrumentId === 'scale';
}

export function chosenTuning({ instrumentId, tuningId }: TunerState): InstrumentTuning {
  const tunings = tuningsOf(instrumentId);
  return tunings.find(({ id }) => id === tuningId) ?? tunings[0];
}

function describeStrings(strings: Frequency[], reference: PitchReference): string {
  if (strings.length === 1) return describeFrequency(strings[0], reference);
  return strings.length <= MOST_STRINGS_NAMED
    ? strings.map((string) => detunedName(string, reference, 1)).join(', ')
    : formatCount(strings.length, 'custom string');
}

/** For any instrument but Chromatic. @example 'Guitar, Drop D, transposed −1' */
export function describeTargets(state: TunerState, spelling: Spelling): string {
  const { instrumentId, transpose, strings, a4Hz } = state;
  if (instrumentId === 'scale') return titleAndRoot(state, { a4Hz, spelling });
  if (instrumentId === 'custom') return describeStrings(strings, { a4Hz, spelling });
  const instrument = INSTRUMENTS.find(({ id }) => id === instrumentId);
  const tuning = `${instrument?.name}, ${chosenTuning(state).name}`;
  return transpose === 0 ? tuning : `${tuning}, transposed ${formatSigned(transpose, 0)}`;
}

function stringsOf(state: TunerState, intonation: Intonation): Target[] {
  if (state.instrumentId !== 'custom') {
    return chosenTuning(state).strings.map((midi) =>
      temperedNote(midi + state.transpose, intonation),
    );
  }
  return state.strings.map((string) => ({
    name: detunedName(string, intonation),
    hz: frequencyToHz(string, state.a4Hz),
  }));
}

/** Looks up what the saved ids stand for. */
export function tunerSetup(state: TunerState, spelling: Spelling): TunerSetup {
  const { instrumentId, temperamentRoot: root, a4Hz, holdA4, toleranceCents } = state;
  const temperamentId = hasOwnTargets(state) ? 'equal' : state.temperamentId;
  const temperament = TEMPERAMENTS.find(({ id }) => id === temperamentId) ?? TEMPERAMENTS[0];
  const intonation = { temperament, root, a4Hz, holdA4, spelling };
  const scale =
    instrumentId === 'scale'
      ? scaleTargets(degreesIn(state.degrees), frequencyToHz(state.scaleRoot, a4Hz))
      : null;
  return { intonation, strings: stringsOf(state, intonation), scale, toleranceCents };
}

export function whereA4Lands(intonation: Intonation): string {
  return `A4 lands on ${formatFixed(temperedNote(A4_MIDI, intonation).hz, 2)} Hz`;
}

/** What a player who expects the tuning in Settings must be told beside the needle. */
export function tuningWarnings(
  intonation: Intonation,
  defaults: { a4Hz: number; defaultTemperamentId: string },
): string[] {
  const { a4Hz, temperament } = intonation;
  const differences = [];
  if (a4Hz !== defaults.a4Hz) differences.push(`A4 = ${a4Hz} Hz`);
  if (temperament.id !== defaults.defaultTemperamentId) differences.push(temperament.name);

  const warnings = [];
  if (differences.length > 0) warnings.push(`Differs from Settings: ${differences.join(', ')}`);
  if (temperedNote(A4_MIDI, intonation).hz !== a4Hz) {
    warnings.push(`${whereA4Lands(intonation)}, not ${a4Hz}`);
  }
  return warnings;
}
