import { Fraction } from 'fraction.js';
import { exactFraction } from '../exact';
import { integersFrom } from '../range';
import { changingClock, steadyClock, type CycleClock } from './cycleClock';
import { pulseCount, type Meter } from './meter';
import { BEAT_UNITS, noteBeats, noteText, type BeatUnit } from './noteValue';
import { formatBpm } from './tempo';

/** From the weakest up. 'mute' is silent, and 'off' is unaccented and still audible. */
export const ACCENTS = ['mute', 'off', 'medium', 'strong'] as const;

export type Accent = (typeof ACCENTS)[number];

export interface Ramp {
  startBpm: number;
  endBpm: number;
  bars: number;
  /** 'linear' adds the same BPM each bar, and 'exp' multiplies by the same factor. */
  curve: 'linear' | 'exp';
}

/** What decides when each bar starts. Bars count from 0, and count-in bars are negative. */
export interface MetronomeTiming extends Meter {
  bpm: number;
  /** What `bpm` counts. */
  beatUnit: BeatUnit;
  countInBars: number;
  /** Takes the place of `bpm`. */
  ramp: Ramp | null;
}

/** What decides the clicks within a bar. */
export interface BarPattern extends Meter {
  /** One for each pulse. A pulse without one has its default. */
  accents: Accent[];
  /** Clicks in each pulse. */
  subdivision: number;
}

/** A count-in counts every pulse, muted or not. */
const COUNT_IN_SLOTS = {
  mute: 'countIn',
  off: 'countIn',
  medium: 'countInMedium',
  strong: 'countInStrong',
} as const;

/** One of the equal parts of a bar. */
export type BarSlot = Accent | 'subdivision' | (typeof COUNT_IN_SLOTS)[Accent];

/** @example defaultAccents([2, 3]) // ['strong', 'off', 'medium', 'off', 'off'] */
export function defaultAccents(meterGroups: number[]): Accent[] {
  return meterGroups.flatMap((pulses, group): Accent[] => [
    group === 0 ? 'strong' : 'medium',
    ...Array<Accent>(pulses - 1).fill('off'),
  ]);
}

/** Exactly one accent for each pulse, however many are given. */
export function fitAccents(meterGroups: number[], accents: Accent[]): Accent[] {
  return defaultAccents(meterGroups).map((fallback, pulse) => accents[pulse] ?? fallback);
}

/** Raises one pulse by a level. After the strongest comes mute. */
export function raiseAccent(accents: Accent[], pulse: number): Accent[] {
  const raised = ACCENTS[(ACCENTS.indexOf(accents[pulse]) + 1) % ACCENTS.length];
  return accents.map((accent, index) => (index === pulse ? raised : accent));
}

/** The pulse to light at a place, given in bars. A bar's only pulse goes dark halfway, to blink. */
export function litPulseAt(place: number, pulsesInBar: number): number | null {
  'worklet';
  const throughBar = place - Math.floor(place);
  if (pulsesInBar === 1 && throughBar >= 0.5) return null;
  return Math.floor(throughBar * pulsesInBar);
}

/** A muted pulse keeps its subdivisions, which is how to practice against the offbeats alone. */
export function barSlots({ meterGroups, accents, subdivision }: BarPattern): BarSlot[] {
  return fitAccents(meterGroups, accents).flatMap((accent) => [
    accent,
    ...Array<BarSlot>(subdivision - 1).fill('subdivision'),
  ]);
}

export function countInSlots({
  meterGroups,
  accents,
}: Pick<BarPattern, 'meterGroups' | 'accents'>): BarSlot[] {
  return fitAccents(meterGroups, accents).map((accent) => COUNT_IN_SLOTS[accent]);
}

/**
 * The tempo of a bar, counted from 0 at the ramp's first. Earlier bars have the start tempo, and
 * later ones hold the end tempo. A ramp of one bar changes tempo when that bar ends.
 */
export function barBpm({ bpm, ramp }: Pick<MetronomeTiming, 'bpm' | 'ramp'>, bar: number): number {
  if (!ramp) return bpm;
  const { startBpm, endBpm, bars, curve } = ramp;
  if (bar <= 0) return startBpm;
  if (bar >= bars - 1) return endBpm;
  return curve === 'linear'
    ? startBpm + ((endBpm - startBpm) * bar) / (bars - 1)
    : startBpm * (endBpm / startBpm) ** (bar / (bars - 1));
}

/**
 * The bar that a ramp goes on from when it is edited in `bar`, both counted from 0 at its first. It
 * keeps its share of the way to the end, unless it was just switched on or given another start.
 */
export function rampBarAfterEdit(bar: number, before: Ramp | null, after: Ramp | null): number {
  if (!before || !after || before.startBpm !== after.startBpm) return 0;
  const endBar = ({ bars }: Ramp): number => Math.max(1, bars - 1);
  return Math.round(Math.min(1, bar / endBar(before)) * endBar(after));
}

/** As `inQuarters`, but exact enough to hand over: 72.1 dotted quarters are just 108.15. */
export function quarterBpm(bpm: number, beatUnit: BeatUnit): number {
  return exactFraction(bpm).mul(noteBeats(BEAT_UNITS[beatUnit])).valueOf();
}

export function pulseSeconds({ beatUnit, denominator }: MetronomeTiming, bpm: number): number {
  return (60 / quarterBpm(bpm, beatUnit)) * (4 / denominator);
}

/** The one tempo, or a ramp's first and last. */
export function outerBpms({ bpm, ramp }: MetronomeTiming): number[] {
  return ramp ? [ramp.startBpm, ramp.endBpm] : [bpm];
}

/** @example 'dotted ♩ = 66', '♩ = 60 → 132' */
export function describeTempo(timing: MetronomeTiming): string {
  const tempos = outerBpms(timing).map(formatBpm);
  return `${noteText(BEAT_UNITS[timing.beatUnit])} = ${tempos.join(' → ')}`;
}

/** Times the bars from the start of the count-in. A ramp's first bar is `rampFromBar`. */
export function barClock(timing: MetronomeTiming, rampFromBar: number): CycleClock {
  const { bpm, beatUnit, meterGroups, denominator, countInBars, ramp } = timing;
  const quarters = new Fraction(4 * pulseCount(meterGroups), denominator);
  const secondsAtOneBpm = quarters.div(noteBeats(BEAT_UNITS[beatUnit])).mul(60);
  if (!ramp) return steadyClock(secondsAtOneBpm.div(exactFraction(bpm)), -countInBars);

  const seconds = secondsAtOneBpm.valueOf();
  const lengthsSeconds = integersFrom(-countInBars, Math.max(0, rampFromBar) + ramp.bars).map(
    (bar) => seconds / barBpm(timing, bar - rampFromBar),
  );
  return changingClock(lengthsSeconds, -countInBars);
}
