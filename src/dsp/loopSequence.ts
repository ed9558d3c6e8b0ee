import type { Fraction } from 'fraction.js';
import { firstIndexWhere } from '@/src/theory/bisect';
import type { SmallFraction } from '@/src/theory/exact';
import { steadyClock, type CycleClock } from '@/src/theory/time/cycleClock';
import type { Click, ClickSequence } from './clickSequence';

export interface Attack extends Omit<Click, 'frame'> {
  /** The fraction of the cycle that comes before it: from 0 up to, but not including, 1. */
  position: SmallFraction;
}

/**
 * Plays `attacks` in every cycle of the clock from 0 on, and `leadIn` in those before. Both are in
 * order of position.
 */
export function cyclicSequence(
  clock: CycleClock,
  attacks: Attack[],
  leadIn: Attack[] = [],
): ClickSequence {
  function* clicks(sampleRate: number, fromFrame: number): Generator<Click> {
    // One frame back, since the last click of a cycle can round up onto the next cycle's first frame.
    const firstCycle = Math.floor(clock.placeAt(Math.max(0, fromFrame - 1) / sampleRate));
    for (let cycle = firstCycle; cycle < 0 || attacks.length > 0; cycle += 1) {
      const pattern = cycle < 0 ? leadIn : attacks;
      const frameOf = ({ position }: Attack): number => clock.frameAt(cycle, position, sampleRate);
      const firstIndex = firstIndexWhere(pattern, (attack) => frameOf(attack) >= fromFrame);
      for (const attack of pattern.slice(firstIndex)) {
        yield { frame: frameOf(attack), soundSetId: attack.soundSetId, role: attack.role };
      }
    }
  }

  return { clicks, placeAt: clock.placeAt, secondsAt: clock.secondsAt, durationSeconds: Infinity };
}

/** Repeats the attacks, given in any order, without end. A place counts cycles. */
export function loopSequence(attacks: Attack[], cycleSeconds: Fraction): ClickSequence {
  const shareOf = ({ position }: Attack): number => position.numerator / position.denominator;
  const ordered = [...attacks].sort((a, b) => shareOf(a) - shareOf(b));
  return cyclicSequence(steadyClock(cycleSeconds), ordered);
}
