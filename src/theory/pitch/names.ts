import { formatCount, formatSigned } from '../format';
import { accidentalName, hasMicrotonalSign } from './accidental';
import { formatHz, frequencyToHz, isAudible, type Frequency } from './frequency';
import { commaName } from './helmholtzEllis';
import { isWrittenAsNearest, type SpelledNote } from './spelledNote';
import { spellFrequency, spellPitch, type Comma, type SpelledPitch } from './spelledPitch';

export type Spelling = 'sharps' | 'flats';

/** What it takes to name a frequency. */
export interface PitchReference {
  a4Hz: number;
  spelling: Spelling;
}

/** Without its octave or microtone. @example 'B♭' */
export function letterName({ letter, alteration }: SpelledPitch): string {
  return letter + (alteration > 0 ? '♯' : '♭').repeat(Math.abs(alteration));
}

function upOrDown(direction: number): string {
  return direction > 0 ? 'up' : 'down';
}

function describeComma({ prime, count }: Comma): string {
  return `${upOrDown(count)} ${formatCount(Math.abs(count), commaName(prime))}`;
}

/** With any microtonal sign in words. @example 'B♭3', 'A quarter-sharp 4', 'D4 down 1 sixth tone' */
export function spelledName(pitch: SpelledPitch): string {
  const { letter, octave, microtone } = pitch;
  const name = letterName(pitch) + octave;
  if (microtone === null) return name;
  if (microtone.kind === 'just') return [name, ...microtone.commas.map(describeComma)].join(' ');
  if (microtone.kind === 'quarter') return `${letter} ${accidentalName(pitch)} ${octave}`;
  return `${name} ${upOrDown(microtone.direction)} 1 ${microtone.kind} tone`;
}

/** With its cents, unless they round to zero. @example 'C♯5 −14' */
export function nameAndCents(pitch: SpelledPitch, decimals = 0): string {
  const name = spelledName(pitch);
  const cents = formatSigned(pitch.cents, decimals);
  if (pitch.microtone?.kind === 'just' && hasMicrotonalSign(pitch)) {
    return `${name} (${letterName(pitch)}${pitch.octave} ${cents})`;
  }
  return Math.abs(pitch.cents) * 10 ** decimals < 0.5 ? name : `${name} ${cents}`;
}

/** @example pitchClassName(70, 'flats') // 'B♭' */
export function pitchClassName(midi: number, spelling: Spelling): string {
  return letterName(spellPitch({ midi, cents: 0 }, spelling));
}

/** @example pitchName(70, 'sharps') // 'A♯4' */
export function pitchName(midi: number, spelling: Spelling): string {
  return spelledName(spellPitch({ midi, cents: 0 }, spelling));
}

/** @example detunedName(550, reference) // 'C♯5 −14' */
export function detunedName(frequency: Frequency, reference: PitchReference, decimals = 0): string {
  return nameAndCents(spellFrequency(frequency, reference), decimals);
}

function describePitchAt(hz: number, pitch: SpelledPitch): string {
  const description = `${formatHz(hz)} Hz, ${spelledName(pitch)} ${formatSigned(pitch.cents, 1)}¢`;
  return isAudible(hz) ? description : `${description}, inaudible`;
}

/** For a message or for VoiceOver. @example '550 Hz, C♯5 −13.7¢' */
export function describeFrequency(frequency: Frequency, reference: PitchReference): string {
  return describePitchAt(
    frequencyToHz(frequency, reference.a4Hz),
    spellFrequency(frequency, reference),
  );
}

/** @example '453.24 Hz, A♯4 −48.7¢, written A quarter-sharp 4 +1.3' */
export function describeNote(note: SpelledNote): string {
  const description = describePitchAt(note.hz, note.nearest);
  return isWrittenAsNearest(note) || !isAudible(note.hz)
    ? description
    : `${description}, written ${nameAndCents(note.written, 1)}`;
}

/** @example 'G♭4 −60.4, 357.31 Hz' */
export function describeWritten({ hz, written }: SpelledNote): string {
  return `${isAudible(hz) ? nameAndCents(written, 1) : 'beyond hearing'}, ${formatHz(hz)} Hz`;
}
