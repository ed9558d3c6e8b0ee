import type { SoundSetId } from '@/src/data/soundSets';
import {
  barClock,
  defaultAccents,
  pulseCount,
  type Accent,
  type MetronomeTiming,
} from '@/src/theory/time/metronome';
import type { Click, ClickRole, ClickSequence } from './clickSequence';
import { cyclicSequence, type Attack } from './loopSequence';

export interface MetronomeSetup extends MetronomeTiming {
  /** One for each pulse. A pulse without one has its default. */
  accents: Accent[];
  /** Clicks in each pulse. */
  subdivision: number;
  soundSetId: SoundSetId | 'silent';
}

/** One of the equal parts of a bar. */
type Slot = ClickRole | 'mute';

/** A muted pulse keeps its subdivisions, which is how to practice against the offbeats alone. */
function barSlots({ meterGroups, accents, subdivision }: MetronomeSetup): Slot[] {
  return defaultAccents(meterGroups).flatMap((defaultAccent, pulse) => [
    accents[pulse] ?? defaultAccent,
    ...Array<Slot>(subdivision - 1).fill('subdivision'),
  ]);
}

function slotAttacks(slots: Slot[], soundSetId: MetronomeSetup['soundSetId']): Attack[] {
  if (soundSetId === 'silent') return [];
  const d = BigInt(slots.length);
  return slots.flatMap((role, index) =>
    role === 'mute' ? [] : [{ position: { n: BigInt(index), d }, soundSetId, role }],
  );
}

/**
 * A place counts bars from 0, and is negative in the count-in. When a ramp is switched on during
 * play, pass the bar then sounding as `rampFromBar`, or the ramp would already be over.
 */
export function metronomeSequence(setup: MetronomeSetup, rampFromBar = 0): ClickSequence {
  const clock = barClock(setup, rampFromBar);
  const countInSlots = Array<Slot>(pulseCount(setup.meterGroups)).fill('countIn');
  return {
    ...cyclicSequence(
      clock,
      slotAttacks(barSlots(setup), setup.soundSetId),
      slotAttacks(countInSlots, setup.soundSetId),
    ),
    secondsAt(place) {
      // A count-in shortened while it plays goes on from the same pulse of the first bar left.
      const missingBars = Math.max(0, -setup.countInBars - Math.floor(place));
      return clock.secondsAt(place + missingBars);
    },
  };
}

/** Every click from the start of the count-in, which is frame 0. */
export function metronomeClicks(setup: MetronomeSetup, sampleRate: number): Iterable<Click> {
  return metronomeSequence(setup).clicks(sampleRate, 0);
}
