import type { Fraction } from 'fraction.js';
import { firstIndexWhere } from '../bisect';
import { roundedQuotient, roundHalfUp } from '../exact';

/** A non-negative `Fraction`, or only its terms, which need not be reduced. */
export type Exact = Pick<Fraction, 'n' | 'd'>;

/** Times a run of cycles, such as bars. A place counts cycles: 2.5 is halfway through cycle 2. */
export interface CycleClock {
  placeAt(seconds: number): number;
  secondsAt(place: number): number;
  frameAt(cycle: number, position: Exact, sampleRate: number): number;
}

function toNumber({ n, d }: Exact): number {
  return Number(n) / Number(d);
}

export function compareExact(a: Exact, b: Exact): number {
  return Number(a.n * b.d - b.n * a.d);
}

/** Rounded once, half up. @example exactFrame(new Fraction(1, 8), 44100) // 5513 */
function exactFrame(seconds: Exact, sampleRate: number): number {
  return Number(roundedQuotient(seconds.n * BigInt(Math.round(sampleRate)), seconds.d));
}

/** Equal cycles, of which `firstCycle` starts at 0 s. */
export function steadyClock(cycleSeconds: Exact, firstCycle = 0): CycleClock {
  const lengthSeconds = toNumber(cycleSeconds);
  return {
    placeAt: (seconds) => firstCycle + seconds / lengthSeconds,
    secondsAt: (place) => (place - firstCycle) * lengthSeconds,
    frameAt(cycle, { n, d }, sampleRate) {
      const parts = BigInt(cycle - firstCycle) * d + n;
      return exactFrame({ n: parts * cycleSeconds.n, d: d * cycleSeconds.d }, sampleRate);
    },
  };
}

/**
 * Cycles of the given lengths, the last of which repeats. They are added as unrounded doubles,
 * because the exact sum of a ramp's bars grows to a thousand digits.
 */
export function changingClock(lengthsSeconds: number[], firstCycle: number): CycleClock {
  const lastIndex = lengthsSeconds.length - 1;
  const startsSeconds = [0];
  for (let index = 0; index < lastIndex; index += 1) {
    startsSeconds.push(startsSeconds[index] + lengthsSeconds[index]);
  }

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
      roundHalfUp(secondsAt(cycle + toNumber(position)) * sampleRate),
  };
}
