import { formatDecimal, formatSigned } from '@/src/theory/format';
import { formatHz, hzToMidi } from '@/src/theory/pitch/frequency';
import { nameAndCents, spelledName } from '@/src/theory/pitch/names';
import { isWrittenAsNearest, type SpelledNote } from '@/src/theory/pitch/spelledNote';
import { midiOf } from '@/src/theory/pitch/spelledPitch';

export function frequencyPitchText(note: SpelledNote, a4Hz: number): string {
  const { hz, nearest, written } = note;
  return [
    'Frequency & Pitch',
    `${formatHz(hz)} Hz is ${spelledName(nearest)} ${formatSigned(nearest.cents, 1)}¢ (MIDI ${midiOf(nearest)}) at A4 = ${a4Hz} Hz`,
    ...(isWrittenAsNearest(note) ? [] : [`Written ${nameAndCents(written, 1)}`]),
    `69 + 12 × log₂(${formatHz(hz)} ÷ ${a4Hz}) = ${formatDecimal(hzToMidi(hz, a4Hz), 3)}`,
  ].join('\n');
}
