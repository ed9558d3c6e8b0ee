import { formatDecimal, formatSigned } from '@/src/theory/format';
import { formatHz, hzToMidi, nearestPitch } from '@/src/theory/pitch/frequency';
import { pitchName, type PitchReference } from '@/src/theory/pitch/names';

export function frequencyPitchText(hz: number, { a4Hz, spelling }: PitchReference): string {
  const { midi, cents } = nearestPitch(hz, a4Hz);
  return [
    'Frequency & Pitch',
    `${formatHz(hz)} Hz is ${pitchName(midi, spelling)} ${formatSigned(cents, 1)}¢ (MIDI ${midi}) at A4 = ${a4Hz} Hz`,
    `69 + 12 × log₂(${formatHz(hz)} ÷ ${a4Hz}) = ${formatDecimal(hzToMidi(hz, a4Hz), 3)}`,
  ].join('\n');
}
