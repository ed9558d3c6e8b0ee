import { lowestTerms, type SmallFraction } from '../exact';
import { formatCount, formatDecimal } from '../format';
import { MINUTE_MS } from './units';

/** A moment of the cycle at which at least one stream has a pulse. */
export interface AttackPoint {
  /** From 1. */
  number: number;
  /** The fraction of the cycle that comes before it, reduced. */
  position: SmallFraction;
  /** The same from 0 to 1. */
  phase: number;
  streamIndexes: number[];
}

export interface Composite {
  attacks: AttackPoint[];
  coincidences: AttackPoint[];
}

/** A cycle lasts as many beats as the first stream has pulses. */
export function cycleMs(baseBpm: number, pulses: number[]): number {
  return (pulses[0] * MINUTE_MS) / baseBpm;
}

export function isCoincidence({ streamIndexes }: AttackPoint): boolean {
  return streamIndexes.length > 1;
}

/** Merges the streams' own pulses, since their common grid can have millions of slots. */
export function compositePattern(pulses: number[]): Composite {
  // Division is correctly rounded, so equal fractions are equal keys.
  const byPhase = new Map<number, Pick<AttackPoint, 'position' | 'streamIndexes'>>();
  pulses.forEach((count, streamIndex) => {
    for (let pulse = 0; pulse < count; pulse += 1) {
      const others = byPhase.get(pulse / count)?.streamIndexes ?? [];
      byPhase.set(pulse / count, {
        position: lowestTerms(pulse, count),
        streamIndexes: [...others, streamIndex],
      });
    }
  });

  const attacks = [...byPhase]
    .sort(([a], [b]) => a - b)
    .map(([phase, point], index) => ({ ...point, number: index + 1, phase }));
  return { attacks, coincidences: attacks.filter(isCoincidence) };
}

interface Switches {
  muted: boolean;
  solo: boolean;
}

/** A solo silences every stream that is not soloed. A muted stream is silent even when soloed. */
export function isHeard(stream: Switches, streams: Switches[]): boolean {
  return !stream.muted && (stream.solo || !streams.some(({ solo }) => solo));
}

/** @example '2/5', '0' */
export function formatPosition({ numerator, denominator }: SmallFraction): string {
  return numerator === 0 ? '0' : `${numerator}/${denominator}`;
}

/** @example 'Cycle: 4 beats, 2666.7 ms' */
export function describeCycle(baseBpm: number, pulses: number[]): string {
  const lengthMs = formatDecimal(cycleMs(baseBpm, pulses), 1);
  return `Cycle: ${formatCount(pulses[0], 'beat')}, ${lengthMs} ms`;
}

/** @example '12 attacks · 2 coincidences' */
export function describeComposite({ attacks, coincidences }: Composite): string {
  return `${formatCount(attacks.length, 'attack')} · ${formatCount(coincidences.length, 'coincidence')}`;
}

/** @example '666.7 ms apart' */
export function describeSpacing(baseBpm: number, pulses: number[], streamIndex: number): string {
  return `${formatDecimal(cycleMs(baseBpm, pulses) / pulses[streamIndex], 1)} ms apart`;
}

/** @example 'Attack 7: 4 + 6 together at 1/2' */
export function describeAttack(attack: AttackPoint, pulses: number[]): string {
  const counts = attack.streamIndexes.map((index) => pulses[index]).join(' + ');
  const who = isCoincidence(attack) ? `${counts} together` : `the ${counts}`;
  return `Attack ${attack.number}: ${who} at ${formatPosition(attack.position)}`;
}

/** @example 'Attack 7: 4 + 6 together at 1/2, 1333.3 ms' */
export function describeTimedAttack(
  attack: AttackPoint,
  baseBpm: number,
  pulses: number[],
): string {
  const atMs = attack.phase * cycleMs(baseBpm, pulses);
  return `${describeAttack(attack, pulses)}, ${formatDecimal(atMs, 1)} ms`;
}
