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

/** All that shares one notehead. */
export interface SpectrumPitch {
  hz: number;
  inputLetters: string[];
  tones: CombinationTone[];
  reinforced: boolean;
  fundamental: 'highest' | 'lower' | null;
}

/** A chord, and all that it gives rise to. */
export interface Spectrum {
  inputsHz: number[];
  tones: CombinationTone[];
  fundamentals: ImpliedFundamental[];
  /** Every distinct pitch among those, from the lowest up. */
  pitches: SpectrumPitch[];
}

export const REINFORCING_CENTS = 10;
const SHARED_NOTEHEAD_CENTS = 1;
/** Twice C4 less C5 is zero, but in doubles it can be a hair more. */
const ZERO_HZ = 1e-9;

/** @example toneLetter(1) // 'b' */
export function toneLetter(index: number): string {
  return String.fromCharCode('a'.charCodeAt(0) + index);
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

export function spectrumOf(inputsHz: number[]): Spectrum {
  const tones = combinationTones(inputsHz);
  const fundamentals = impliedFundamentals(inputsHz);
  const pitches: SpectrumPitch[] = [];

  function pitchAt(hz: number): SpectrumPitch {
    const known = pitches.find((pitch) => isWithin(SHARED_NOTEHEAD_CENTS, pitch.hz, hz));
    if (known) return known;
    const added: SpectrumPitch = {
      hz,
      inputLetters: [],
      tones: [],
      reinforced: false,
      fundamental: null,
    };
    pitches.push(added);
    return added;
  }

  // The inputs come first, so that a notehead which has one takes its frequency.
  inputsHz.forEach((hz, index) => pitchAt(hz).inputLetters.push(toneLetter(index)));
  for (const tone of tones) {
    const pitch = pitchAt(tone.hz);
    pitch.tones.push(tone);
    if (tone.reinforced) pitch.reinforced = true;
  }
  fundamentals.forEach(({ hz }, index) => {
    pitchAt(hz).fundamental ??= index === 0 ? 'highest' : 'lower';
  });
  return { inputsHz, tones, fundamentals, pitches: pitches.sort((a, b) => a.hz - b.hz) };
}

/** False for a fundamental that is only implied. */
export function isSounded({ inputLetters, tones }: SpectrumPitch): boolean {
  return inputLetters.length > 0 || tones.length > 0;
}

/** A tone to add: as far above the highest as that lies above the next, or else between the two. */
export function suggestedToneHz(inputsHz: number[]): number {
  const [highestHz, nextHz] = [...inputsHz].sort((a, b) => b - a);
  const aboveHz = 2 * highestHz - nextHz;
  return isAudible(aboveHz) ? aboveHz : clamp((highestHz + nextHz) / 2, HZ_RANGE);
}
