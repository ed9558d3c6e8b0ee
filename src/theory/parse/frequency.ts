import { formatRange } from '../format';
import {
  formatHz,
  frequencyToHz,
  nearestKey,
  type Frequency,
  type Pitch,
} from '../pitch/frequency';
import { HZ_RANGE, inRange, type Range } from '../range';
import { splitMicrotone } from './microtone';
import { parseNumber } from './number';
import { accept, refuse, type Parsed } from './parsed';
import { checkPitchRange, parsePitch } from './pitch';
import { tidy } from './tidy';

/** How far a typed pitch may lie from its name. */
export const DETUNING_CENTS: Range = { min: -100, max: 100 };
/** 20,000 Hz at the lowest A4. */
export const HIGHEST_AUDIBLE_MIDI = 137;

/** Cents start at the first sign after a digit, so the minus in C-1 stays with the octave. */
const NAME_AND_CENTS = /^(\D*\d+),? ?\(?([+-][^)]*)\)?$/;
/** Zero is printed with no sign: A4 0.0¢. */
const ZERO_CENTS = /(\d) ±?0(?:\.0+)?¢?$/;
/** As in A=440. */
const A4_EQUALS = /^a[4']? ?= ?/i;

/** @example parseDetunedPitch('A#4−49¢') // { midi: 70, cents: -49, alteration: 1 } */
export function parseDetunedPitch(text: string, highestMidi = HIGHEST_AUDIBLE_MIDI): Parsed<Pitch> {
  const microtone = splitMicrotone(tidy(text));
  const plain = microtone.rest.replace(ZERO_CENTS, '$1');
  const [, name = plain, offset = '0'] = NAME_AND_CENTS.exec(plain) ?? [];
  const pitch = parsePitch(name, highestMidi);
  if (!pitch.ok) return pitch;
  const cents = parseNumber(offset, { unit: '¢', ...DETUNING_CENTS });
  if (!cents.ok) return cents;
  const detuned = { ...pitch.value, cents: microtone.cents + cents.value };
  // Signs can add up to more than a semitone, which is further than a name is kept.
  const keepsName = inRange(detuned.cents, DETUNING_CENTS);
  return keepsName ? accept(detuned) : checkPitchRange(nearestKey(detuned), highestMidi);
}

/** @example parseHz('A = 440', HZ_RANGE), parseHz('0,44 kHz', HZ_RANGE) // 440 */
export function parseHz(text: string, range: Range): Parsed<number> {
  return parseNumber(tidy(text).replace(A4_EQUALS, ''), { unit: 'Hz', ...range });
}

/** Reads Hz, or a pitch name with optional signed cents. Either must be audible. */
export function parseFrequency(text: string, a4Hz: number): Parsed<Frequency> {
  if (!/^[a-z][^=]*$/i.test(tidy(text))) return parseHz(text, HZ_RANGE);

  const pitch = parseDetunedPitch(text);
  if (!pitch.ok) return pitch;
  const hz = frequencyToHz(pitch.value, a4Hz);
  return inRange(hz, HZ_RANGE)
    ? pitch
    : refuse(`Out of range: that is ${formatHz(hz)} Hz. Use ${formatRange(HZ_RANGE)} Hz.`);
}
