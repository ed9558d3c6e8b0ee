import { clamp, HZ_RANGE } from '../range';
import { centsBetween, isAudible } from './frequency';
import { impliedFundamentals, type ImpliedFundamental } from './impliedFundamental';

export type CombinationKind = 'difference' | 'sum' | 'secondOrder';

interface NamedTone {
  /** An input's letter, or how a combination tone comes from those: '2a−b'. */
  source: string;
  hz: number;
}

export interface CombinationTone extends NamedTone {
  kind: CombinationKind;
  reinforced: boolean;
}

/** All that meets at one pitch. */
export interface SpectrumPitch {
  hz: number;
  inputLetters: string[];
  tones: CombinationTone[];
  reinforced: boolean;
  fundamental: 'highest' | 'lower' | null;
}

/** A chord, and all that it gives rise to. */
interface Spectrum {
  inputsHz: number[];
  tones: CombinationTone[];
  fundamentals: ImpliedFundamental[];
  /** Every distinct pitch among those, from the lowest up. */
  pitches: SpectrumPitch[];
  /** The same, with the pitches that reinforce each other joined. */
  noteheads: SpectrumPitch[];
}

export const REINFORCING_CENTS = 10;
const SAME_PITCH_CENTS = 0.001;
/** Twice C4 less C5 is zero, but in doubles it can be a hair more. */
const ZERO_HZ = 1e-6;

/** @example toneLetter(1) // 'b' */
export function toneLetter(index: number): string {
  return String.fromCharCode('a'.charCodeAt(0) + index);
}

/**
 * The same tones, as they are named once an input is removed. Those that came from it are gone.
 * @example sourcesWithout(['a', 'b', 'c−b'], 0) // ['a', 'b−a']
 */
export function sourcesWithout(sources: string[], inputIndex: number): string[] {
  const removed = toneLetter(inputIndex);
  const letterAfresh = (letter: string): string =>
    letter > removed ? String.fromCharCode(letter.charCodeAt(0) - 1) : letter;
  return sources
    .filter((source) => !source.includes(removed))
    .map((source) => source.replace(/[a-z]/g, letterAfresh));
}

function isWithin(cents: number, aHz: number, bHz: number): boolean {
  return Math.abs(centsBetween(aHz, bHz)) <= cents;
}

function tonesOfPair(a: NamedTone, b: NamedTone): Omit<CombinationTone, 'reinforced'>[] {
  const [low, high] = a.hz < b.hz ? [a, b] : [b, a];
  return [
    { kind: 'difference', source: `${high.source}−${low.source}`, hz: high.hz - low.hz },
    { kind: 'sum', source: `${a.source}+${b.source}`, hz: a.hz + b.hz },
    { kind: 'secondOrder', source: `2${a.source}−${b.source}`, hz: 2 * a.hz - b.hz },
    { kind: 'secondOrder', source: `2${b.source}−${a.source}`, hz: 2 * b.hz - a.hz },
  ];
}

/** The tones that each pair of inputs gives rise to, pair by pair. */
function combinationTones(inputsHz: number[]): CombinationTone[] {
  const inputs = inputsHz.map((hz, index) => ({ source: toneLetter(index), hz }));
  const tones = inputs
    .flatMap((a, index) => inputs.slice(index + 1).flatMap((b) => tonesOfPair(a, b)))
    .filter(({ hz }) => hz > ZERO_HZ);
  const everyTone = [...inputs, ...tones];
  return tones.map((tone) => ({
    ...tone,
    reinforced: everyTone.some(
      (other) => other !== tone && isWithin(REINFORCING_CENTS, tone.hz, other.hz),
    ),
  }));
}

/** It takes an input's frequency if it has one, or else its middle tone's. */
function joined(pitches: SpectrumPitch[]): SpectrumPitch {
  const input = pitches.find(({ inputLetters }) => inputLetters.length > 0);
  const tones = pitches.flatMap((pitch) => pitch.tones);
  const fundamentals = pitches.flatMap(({ fundamental }) => fundamental ?? []);
  return {
    hz: (input ?? tones[Math.floor(tones.length / 2)] ?? pitches[pitches.length - 1]).hz,
    inputLetters: pitches.flatMap(({ inputLetters }) => inputLetters),
    tones,
    reinforced: tones.some(({ reinforced }) => reinforced),
    fundamental: fundamentals.pop() ?? null,
  };
}

/** Joins each run of ascending pitches that lie within `cents` of the one before. */
function joinWithin(cents: number, pitches: SpectrumPitch[]): SpectrumPitch[] {
  const runs: SpectrumPitch[][] = [];
  pitches.forEach((pitch, index) => {
    const continues = index > 0 && isWithin(cents, pitches[index - 1].hz, pitch.hz);
    if (continues) runs[runs.length - 1].push(pitch);
    else runs.push([pitch]);
  });
  return runs.map(joined);
}

function pitchAt(hz: number, what: Partial<SpectrumPitch>): SpectrumPitch {
  return { hz, inputLetters: [], tones: [], reinforced: false, fundamental: null, ...what };
}

export function spectrumOf(inputsHz: number[]): Spectrum {
  const tones = combinationTones(inputsHz);
  const fundamentals = impliedFundamentals(inputsHz);
  const ascending = [
    ...inputsHz.map((hz, index) => pitchAt(hz, { inputLetters: [toneLetter(index)] })),
    ...tones.map((tone) => pitchAt(tone.hz, { tones: [tone] })),
    ...fundamentals.map(({ hz }, index) =>
      pitchAt(hz, { fundamental: index === 0 ? 'highest' : 'lower' }),
    ),
  ].sort((a, b) => a.hz - b.hz);
  const pitches = joinWithin(SAME_PITCH_CENTS, ascending);
  const noteheads = joinWithin(REINFORCING_CENTS, pitches);
  return { inputsHz, tones, fundamentals, pitches, noteheads };
}

/** Too slow to be heard as a pitch. */
export function isBeat(hz: number): boolean {
  return hz < HZ_RANGE.min;
}

/** False for a fundamental that is only implied. */
export function isSounded({ inputLetters, tones }: SpectrumPitch): boolean {
  return inputLetters.length > 0 || tones.length > 0;
}

/** @example ['2b−c', 'a'] */
export function sourcesOf({ tones, inputLetters }: SpectrumPitch): string[] {
  return [...tones.map(({ source }) => source), ...inputLetters];
}

/** One name, though several tones may meet there. @example 'a', '2b−c', 'fund.' */
export function mainSourceOf({ inputLetters, tones }: SpectrumPitch): string {
  return inputLetters[0] ?? tones[0]?.source ?? 'fund.';
}

/** A tone to add: as far above the highest as that lies above the next, or else between the two. */
export function suggestedToneHz(inputsHz: number[]): number {
  const [highestHz, nextHz] = [...inputsHz].sort((a, b) => b - a);
  const aboveHz = 2 * highestHz - nextHz;
  return isAudible(aboveHz) ? aboveHz : clamp((highestHz + nextHz) / 2, HZ_RANGE);
}
