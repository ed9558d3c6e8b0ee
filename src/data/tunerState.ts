import { formatFixed } from '@/src/theory/format';
import { A4_MIDI } from '@/src/theory/pitch/frequency';
import type { Spelling } from '@/src/theory/pitch/names';
import { temperedNote, type Intonation } from '@/src/theory/pitch/temperament';
import type { TunerSetup } from '@/src/theory/pitch/tunerReading';
import { tuningsOf, type InstrumentTuning } from './instruments';
import { TEMPERAMENTS } from './temperaments';

export type TunerState = {
  instrumentId: string;
  tuningId: string;
  transpose: number;
  temperamentId: string;
  temperamentRoot: number;
  toleranceCents: number;
  view: 'meter' | 'strobe';
  a4Hz: number;
  holdA4: boolean;
};

export function chosenTuning({ instrumentId, tuningId }: TunerState): InstrumentTuning {
  const tunings = tuningsOf(instrumentId);
  return tunings.find(({ id }) => id === tuningId) ?? tunings[0];
}

/** Looks up what the saved ids stand for. */
export function tunerSetup(state: TunerState, spelling: Spelling): TunerSetup {
  const { temperamentId, temperamentRoot: root, a4Hz, holdA4, transpose, toleranceCents } = state;
  const temperament = TEMPERAMENTS.find(({ id }) => id === temperamentId) ?? TEMPERAMENTS[0];
  const intonation = { temperament, root, a4Hz, holdA4, spelling };
  const strings = chosenTuning(state).strings.map((midi) =>
    temperedNote(midi + transpose, intonation),
  );
  return { intonation, strings, toleranceCents };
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
