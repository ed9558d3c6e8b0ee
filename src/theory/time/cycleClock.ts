import type { Fraction } from 'fraction.js';
import { firstIndexWhere } from '../bisect';
import { roundedQuotient, roundHalfUp, type SmallFraction } from '../exact';
import { runningTotals } from '../sum';

/** Times a run of cycles, such as bars. A place counts cycles: 2.5 is halfway through cycle 2. */
export interface CycleClock {
  placeAt(seconds: number): number;
  secondsAt(place: number): number;
  /** Rounded once, half up. */
  frameAt(cycle: number, position: SmallFraction, sampleRate: number): number;
}

/** Equal cycles, of which `firstCycle` starts at 0 s. */
export function steadyClock(cycleSeconds: Fraction, firstCycle = 0): CycleClock {
  const lengthSeconds = cycleSeconds.valueOf();
  return {
    placeAt: (seconds) => firstCycle + seconds / lengthSeconds,
    secondsAt: (place) => (place - firstCycle) * lengthSeconds,
    frameAt(cycle, position, sampleRate) {
      const partsPerCycle = BigInt(position.denominator);
      const parts = BigInt(cycle - firstCycle) * partsPerCycle + BigInt(position.numerator);
      const rate = BigInt(Math.round(sampleRate));
      return Number(roundedQuotient(parts * cycleSeconds.n * rate, partsPerCycle * cycleSeconds.d));
    },
  };
}

/**
 * Cycles of the given lengths, the last of which repeats. They are added as unrounded doubles,
 * because the exact sum of a ramp's bars grows to a thousand digits.
 */
export function changingClock(lengthsSeconds: number[], firstCycle: number): CycleClock {
  const lastIndex = lengthsSeconds.length - 1;
  const startsSeconds = runningTotals(lengthsSeconds.slice(0, lastIndex));

  function secondsAt(place: number): number {
    const elapsed = place - firstCycle;
    const index = Math.max(0, Math.min(lastIndex, Math.floor(elapsed)));
    return startsSeconds[index] + (elapsed - index) * lengthsSeconds[index];
  }

  return {
    secondsAt,
    placeAt(seconds) {
      const index = Math.max(0, firstIndexWhere(startsSeconds, (start) => start > seconds) - 1);
      return firstCycle + index + (seconds - startsSeconds[index]) / lengthsSeconds[index];
    },
    frameAt: (cycle, position, sampleRate) =>
      roundHalfUp(secondsAt(cycle + position.numerator / position.denominator) * sampleRate),
  };
}
