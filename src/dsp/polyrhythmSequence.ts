import { Fraction } from 'fraction.js';
import type { Stream } from '@/src/data/streams';
import { exactFraction } from '@/src/theory/exact';
import { integersFrom } from '@/src/theory/range';
import { isHeard } from '@/src/theory/time/polyrhythm';
import type { ClickSequence } from './clickSequence';
import { loopSequence, type Attack } from './loopSequence';

function attacksOf({ pulses, timbreId }: Stream): Attack[] {
  return integersFrom(0, pulses - 1).map((pulse) => ({
    position: { numerator: pulse, denominator: pulses },
    soundSetId: timbreId,
    role: pulse === 0 ? 'medium' : 'off',
  }));
}

/** A place counts cycles. The first stream sets their length, whether or not it is heard. */
export function polyrhythmSequence(baseBpm: number, streams: Stream[]): ClickSequence {
  const cycleSeconds = new Fraction(60 * streams[0].pulses).div(exactFraction(baseBpm));
  const heard = streams.filter((stream) => isHeard(stream, streams));
  return loopSequence(heard.flatMap(attacksOf), cycleSeconds);
}
