import type { MetronomeSetup } from '@/src/data/metronomeSetup';
import { barClock, barSlots, countInSlots, type BarSlot } from '@/src/theory/time/metronome';
import type { ClickSequence } from './clickSequence';
import { cyclicSequence, type Attack } from './loopSequence';

function slotAttacks(slots: BarSlot[], soundSetId: MetronomeSetup['soundSetId']): Attack[] {
  if (soundSetId === 'silent') return [];
  return slots.flatMap((role, index) =>
    role === 'mute'
      ? []
      : [{ position: { numerator: index, denominator: slots.length }, soundSetId, role }],
  );
}

/** A place counts bars from 0, and is negative in the count-in. A ramp begins in `rampFromBar`. */
export function metronomeSequence(setup: MetronomeSetup, rampFromBar = 0): ClickSequence {
  const clock = barClock(setup, rampFromBar);
  return {
    ...cyclicSequence(
      clock,
      slotAttacks(barSlots(setup), setup.soundSetId),
      slotAttacks(countInSlots(setup), setup.soundSetId),
    ),
    secondsAt(place) {
      // A count-in shortened while it plays goes on from the same pulse of the first bar left.
      const missingBars = Math.max(0, -setup.countInBars - Math.floor(place));
      return clock.secondsAt(place + missingBars);
    },
  };
}
