import { centsBetween, centsToRatio } from '@/src/theory/pitch/frequency';
import { lowFundamental } from './lowFundamental';
import type { PartialProbe } from './partials';
import { createVibratoDetector } from './vibrato';

/** How far a string's fundamental may be expected to lie from its period, before any evidence. */
const TYPICAL_CENTS = 10;
/** How far that gap moves in a frame, as the upper partials fade. */
const DRIFT_CENTS = 0.3;
/** One window cannot tell a fundamental below this from mains hum at 50 or 60 Hz. */
const NEAR_HUM_HZ = 72;

/**
 * A stiff string's partials are sharp of its harmonics, so its period reads sharp: Fletcher,
 * "Normal Vibration Frequencies of a Stiff Piano String" (1964). The fundamental alone is true but
 * noisy. So the period moves the reading, and a Kalman filter follows the gap between the two,
 * believing each frame as far as the fundamental is steady in it. Gives the frequency in Hz.
 */
export function createStiffnessCorrector(
  sampleRate: number,
): (lag: number, isNewNote: boolean, measure: PartialProbe) => number {
  const periodWavers = createVibratoDetector();
  const fundamentalWavers = createVibratoDetector();
  let gapCents = 0;
  let variance = 0;
  let previousLag = 0;

  return (lag, isNewNote, measure) => {
    if (isNewNote) {
      gapCents = 0;
      variance = TYPICAL_CENTS ** 2;
    } else {
      // When the period moves, it may be the gap that moved and not the pitch.
      variance += DRIFT_CENTS ** 2 + centsBetween(previousLag, lag) ** 2;
    }
    previousLag = lag;

    const periodHz = sampleRate / lag;
    const isLow = periodHz < NEAR_HUM_HZ;
    // The other partials cancel best around the true fundamental, so a new note looks twice.
    const guessCents = isNewNote && !isLow ? (measure(lag, 1)?.cents ?? 0) : gapCents;
    const guessLag = lag / centsToRatio(guessCents);
    const found = isLow ? lowFundamental(guessLag, measure) : measure(guessLag, 1);
    if (found) {
      const trust = variance / (variance + found.doubtCents ** 2);
      gapCents += trust * (guessCents + found.cents - gapCents);
      variance *= 1 - trust;
    }

    const fundamentalHz = periodHz * centsToRatio(gapCents);
    // The two follow a vibrato differently, so the gap is then no sign of stiffness.
    const wavers = [periodWavers(periodHz, isNewNote), fundamentalWavers(fundamentalHz, isNewNote)];
    return wavers.every(Boolean) ? periodHz : fundamentalHz;
  };
}
