import { Fraction } from 'fraction.js';
import { exactFraction } from '../exact';
import { integersFrom } from '../range';
import { changingClock, steadyClock, type CycleClock } from './cycleClock';
import { BEAT_UNITS, noteBeats, type BeatUnit } from './noteValue';

/** 'off' is unaccented and still audible. 'mute' is silent. */
export type Accent = 'strong' | 'medium' | 'off' | 'mute';

export interface Ramp {
  startBpm: number;
  endBpm: number;
  bars: number;
  /** 'linear' adds the same BPM each bar, and 'exp' multiplies by the same factor. */
  curve: 'linear' | 'exp';
}

/** What decides when each bar starts. Bars count from 0, and count-in bars are negative. */
export interface MetronomeTiming {
  bpm: number;
  /** What `bpm` counts. */
  beatUnit: BeatUnit;
  /** Pulses in each group: [2, 2, 3] for 7/8. */
  meterGroups: number[];
  denominator: number;
  countInBars: number;
  /** Takes the place of `bpm`. */
  ramp: Ramp | null;
}

export function pulseCount(meterGroups: number[]): number {
  return meterGroups.reduce((sum, pulses) => sum + pulses, 0);
}

/** @example defaultAccents([2, 3]) // ['strong', 'off', 'medium', 'off', 'off'] */
export function defaultAccents(meterGroups: number[]): Accent[] {
  return meterGroups.flatMap((pulses, group): Accent[] => [
    group === 0 ? 'strong' : 'medium',
    ...Array<Accent>(pulses - 1).fill('off'),
  ]);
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
