import { centsBetween, centsToRatio } from '@/src/theory/pitch/frequency';
import type { Evidence } from './evidence';
import type { HeardNote } from './followNote';
import { lowFundamental } from './lowFundamental';
import type { PartialOffset } from './partialProbe';
import { refineLag } from './periods';
import { createVibratoDetector } from './vibrato';

/** Where a string's fundamental is expected, from its period's pitch, before it is measured. */
const UNMEASURED: PartialOffset = { cents: 0, doubtCents: 10 };
/** How far that offset moves in a frame, as the upper partials fade. */
const DRIFT_CENTS = 0.3;
/** One frame cannot tell a fundamental below this from mains hum at 50 or 60 Hz. */
const NEAR_HUM_HZ = 72;

/** The offset a frame later. If the period has moved, it may be the offset that moved it. */
function aged({ cents, doubtCents }: PartialOffset, movedCents: number): PartialOffset {
  return { cents, doubtCents: Math.hypot(doubtCents, DRIFT_CENTS, movedCents) };
}

/** One step of a Kalman filter: each of the two counts as far as the other is in doubt. */
function combined(expected: PartialOffset, measured: PartialOffset): PartialOffset {
  const trust = expected.doubtCents ** 2 / (expected.doubtCents ** 2 + measured.doubtCents ** 2);
  return {
    cents: expected.cents + trust * (measured.cents - expected.cents),
    doubtCents: expected.doubtCents * Math.sqrt(1 - trust),
  };
}

/** It is looked for where it last was or, on a new note, where a first look puts it. */
function measureOffset(
  lag: number,
  lastCents: number | null,
  { sampleRate, partialAt }: Evidence,
): PartialOffset | null {
  const isNearHum = sampleRate / lag < NEAR_HUM_HZ;
  const firstLook = lastCents === null && !isNearHum ? partialAt(lag, 1) : null;
  const aimCents = lastCents ?? firstLook?.cents ?? 0;
  return isNearHum ? lowFundamental(lag, aimCents, partialAt) : partialAt(lag, 1, aimCents);
}

/**
 * Gives each frame's note in Hz. A stiff string's partials are sharp of its harmonics, so its period
 * reads sharp: Fletcher, "Normal Vibration Frequencies of a Stiff Piano String" (1964). The
 * fundamental alone is true but noisy. So the reading is the period's pitch, plus the fundamental's
 * offset from it, smoothed over the frames.
 */
export function createStiffnessCorrector(): (note: HeardNote, evidence: Evidence) => number {
  const periodWavers = createVibratoDetector();
  const fundamentalWavers = createVibratoDetector();
  let offset = UNMEASURED;
  let lastLag = 0;

  return ({ period, isNew }, evidence) => {
    const lag = refineLag(evidence.correlation, period);
    const expected = isNew ? UNMEASURED : aged(offset, centsBetween(lastLag, lag));
    const measured = measureOffset(lag, isNew ? null : offset.cents, evidence);
    offset = measured ? combined(expected, measured) : expected;
    lastLag = lag;

    const periodHz = evidence.sampleRate / lag;
    const fundamentalHz = periodHz * centsToRatio(offset.cents);
    const isPeriodWavering = periodWavers(periodHz, isNew);
    const isFundamentalWavering = fundamentalWavers(fundamentalHz, isNew);
    // The two follow a vibrato differently, so the offset is then no sign of stiffness.
    return isPeriodWavering && isFundamentalWavering ? periodHz : fundamentalHz;
  };
}
