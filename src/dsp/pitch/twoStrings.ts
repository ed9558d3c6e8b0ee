// E4 and B3 repeat together at E2, as its harmonics 4 and 3, so E2's period fits them best. A true
// E2 would fill its whole series. The two strings fill only 4, 8 and 3, 6, 9, and leave gaps.
import { gcd } from '@/src/theory/exact';
import type { Evidence } from './evidence';
import { bestFit, isSameNote, SOUNDING_MISFIT, type Period } from './periods';

/** What is on a shared period's harmonics, once the louder string's are set aside. */
interface Remainder {
  /** The factor that the sounding ones share: 3 for B3, 1 for a true E2, and 0 if none sounds. */
  spacing: number;
  /** The most power that is found in a gap. */
  fullestGapShare: number;
}

/** Reaches the second partial of strings a fifth, a fourth or a third apart: 2:3, 3:4 or 4:5. */
const HARMONICS_SEARCHED = 10;
/** A harmonic is a gap from 30 dB below the whole sound. */
const GAP_SHARE = 1e-3;
/** From 40 dB below, it is too faint to be part of any note. */
const NEGLIGIBLE_SHARE = 1e-4;
/** A string's period fits this badly beside one that is nearly as loud, a fifth away. */
const PAIRED_MISFIT = 0.8;

/** Which harmonic of `long` has the period `short`, or 0 if none has. */
function harmonicNumber(short: Period, long: Period): number {
  const nearest = Math.round(long.lag / short.lag);
  return isSameNote(short.lag * nearest, long.lag) ? nearest : 0;
}

function remainderOf(shared: Period, louderHarmonic: number, { shareAt }: Evidence): Remainder {
  let spacing = 0;
  let fullestGapShare = 0;
  for (let harmonic = 1; harmonic <= HARMONICS_SEARCHED && spacing !== 1; harmonic += 1) {
    if (harmonic % louderHarmonic === 0) continue;
    const share = shareAt(shared.lag, harmonic);
    if (share < GAP_SHARE) fullestGapShare = Math.max(fullestGapShare, share);
    else spacing = gcd(harmonic, spacing);
  }
  return { spacing, fullestGapShare };
}

/** Whether what `shared` adds to `louder` is a softer string, and not the rest of one low note. */
function addsSecondString(shared: Period, louder: Period, evidence: Evidence): boolean {
  const louderHarmonic = harmonicNumber(louder, shared);
  const { spacing, fullestGapShare } = remainderOf(shared, louderHarmonic, evidence);
  if (spacing === 1) return false;

  const softerHasOctave = (minShare: number): boolean =>
    spacing > 0 && evidence.shareAt(shared.lag, 2 * spacing) > minShare;

  // A cello's loudest harmonic also fits this badly, so only the clearest pair is believed.
  if (louder.misfit > SOUNDING_MISFIT) {
    return fullestGapShare < NEGLIGIBLE_SHARE && softerHasOctave(GAP_SHARE);
  }
  // With nothing else on the series, the softer string lies between its harmonics or above them.
  if (spacing === 0) return true;
  // Harmonics 2, 3 and 4 alone are one note with no fundamental. A string on 3 has 6 as well.
  return louderHarmonic > 2 || softerHasOctave(Math.max(NEGLIGIBLE_SHARE, fullestGapShare));
}

/** The louder string's period, if `shared` is no note but the period that two strings share. */
export function findLouderString(shared: Period, evidence: Evidence): Period | undefined {
  const louder = bestFit(evidence.periods.filter((period) => harmonicNumber(period, shared) >= 2));
  if (!louder || louder.misfit > PAIRED_MISFIT) return undefined;
  if (!addsSecondString(shared, louder, evidence)) return undefined;
  // The best fit may be a multiple of the string's period.
  return findLouderString(louder, evidence) ?? louder;
}
