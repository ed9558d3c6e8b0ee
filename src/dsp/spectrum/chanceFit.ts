import { gcd } from '@/src/theory/exact';
import { centsToRatio } from '@/src/theory/pitch/frequency';
import { FIT_CENTS, type MeasuredFundamental } from '@/src/theory/pitch/impliedFundamental';
import { sum } from '@/src/theory/sum';
import { strongestDb, type Peak } from './peaks';

/** The tolerance from edge to edge, as a share of a harmonic's frequency: about 1/87. */
const FIT_WIDTH = centsToRatio(FIT_CENTS) - centsToRatio(-FIT_CENTS);
/** The fullest list that a real tone can have, its harmonics 1 to 64, comes to 0.38. */
const MAX_SHARE_BY_CHANCE = 0.4;
/** Up to here harmonics lie over a semitone apart, so a peak seldom meets one by accident. */
const LAST_TELLING_HARMONIC = 16;
/** Further below the strongest, bow and hammer noise add so many peaks that some fit by luck. */
const TELLING_RANGE_DB = 20;

/** The share of the peaks that any series this dense would explain. From harmonic 87 up, all fit. */
function shareByChance(peaks: Peak[], fundamentalHz: number): number {
  const chances = peaks.map(({ hz }) => Math.min(1, (FIT_WIDTH * hz) / fundamentalHz));
  return sum(chances) / peaks.length;
}

/** The numbers of the peaks that are too loud to lie on the series by accident. */
export function loudHarmonics(harmonics: (number | null)[], peaks: Peak[]): number[] {
  const floorDb = strongestDb(peaks) - TELLING_RANGE_DB;
  return harmonics
    .filter((_, index) => peaks[index].magnitudeDb >= floorDb)
    .filter((harmonic) => harmonic !== null);
}

/**
 * Whether the loud, low harmonics share no factor. Of 5, 10, 15 and 41, the low ones are 1, 2 and 3
 * of a higher note, and the last fits by luck.
 */
function isNeededByLowHarmonics({ harmonics }: MeasuredFundamental, peaks: Peak[]): boolean {
  const telling = loudHarmonics(harmonics, peaks).filter((each) => each <= LAST_TELLING_HARMONIC);
  return telling.reduce(gcd, 0) === 1;
}

/** A low enough series fits any peaks at all, noise included, and says nothing about them. */
export function isChanceFit(fit: MeasuredFundamental, peaks: Peak[]): boolean {
  return shareByChance(peaks, fit.hz) > MAX_SHARE_BY_CHANCE || !isNeededByLowHarmonics(fit, peaks);
}
