import { gcd } from '@/src/theory/exact';
import { bestFit, isSameNote, SOUNDING_MISFIT, type Period } from './periods';
import type { ShareProbe } from './powerShare';

/** Reaches the second partial of strings a fifth, a fourth or a third apart: 2:3, 3:4 or 4:5. */
const HARMONICS_SEARCHED = 10;
/** A harmonic counts as empty from 30 dB below the whole sound. */
const EMPTY_SHARE = 1e-3;
/** The softer string's second partial may lie 10 dB lower still. */
const OVERTONE_SHARE = 1e-4;
/** A string's period fits this badly beside one that is nearly as loud, a fifth away. */
const PAIRED_MISFIT = 0.8;
/** So does a cello's loudest harmonic. To tell them apart, the gaps must be 40 dB down. */
const CLEAN_GAP_SHARE = 1e-4;

/** Which harmonic of `long` has the period `short`, or 0 if none has. */
function harmonicNumber(short: Period, long: Period): number {
  const nearest = Math.round(long.lag / short.lag);
  return isSameNote(short.lag * nearest, long.lag) ? nearest : 0;
}

/** Whether what `shared` adds to `louder` is a second string, and not the rest of one low note. */
function addsSecondString(shared: Period, louder: Period, shareAt: ShareProbe): boolean {
  const louderHarmonic = harmonicNumber(louder, shared);
  let softerHarmonic = 0;
  let fullestGap = 0;
  for (let harmonic = 1; harmonic <= HARMONICS_SEARCHED; harmonic += 1) {
    if (harmonic % louderHarmonic === 0) continue;
    const share = shareAt(shared.lag / harmonic);
    if (share < EMPTY_SHARE) fullestGap = Math.max(fullestGap, share);
    else softerHarmonic = gcd(harmonic, softerHarmonic);
    if (softerHarmonic === 1) return false;
  }

  const overtoneShare = (): number => shareAt(shared.lag / (2 * softerHarmonic));
  if (louder.misfit > SOUNDING_MISFIT) {
    return softerHarmonic > 0 && fullestGap < CLEAN_GAP_SHARE && overtoneShare() > EMPTY_SHARE;
  }
  // If all are empty, the softer string lies between or above them.
  if (softerHarmonic === 0 || louderHarmonic > 2) return true;
  // Harmonics 2, 3 and 4 alone are one note with no fundamental. A string on 3 has 6 as well.
  return overtoneShare() > Math.max(OVERTONE_SHARE, fullestGap);
}

/**
 * E4 and B3 repeat together at E2, as its harmonics 4 and 3. One note would fill the gaps between
 * their multiples, and two strings leave them empty. Gives the louder string's period if `shared`
 * is such a pair's.
 */
export function findLouderString(
  shared: Period,
  periods: Period[],
  shareAt: ShareProbe,
): Period | undefined {
  const louder = bestFit(periods.filter((period) => harmonicNumber(period, shared) >= 2));
  if (!louder || louder.misfit > PAIRED_MISFIT) return undefined;
  if (!addsSecondString(shared, louder, shareAt)) return undefined;
  // The best fit may be a multiple of the string's period.
  return findLouderString(louder, periods, shareAt) ?? louder;
}
