import { centsBetween } from '@/src/theory/pitch/frequency';
import { FIT_CENTS, fundamentalFromPeaks } from '@/src/theory/pitch/impliedFundamental';
import { isChanceFit, loudHarmonics } from './chanceFit';
import { MAX_PARTIALS } from './findPartials';
import { fitSeries, partialHz, partialNumber } from './noteSeries';
import { totalPower, type Peak } from './peaks';

export interface Fundamental {
  hz: number;
  /**
   * `harmonic` and `stretched` are notes that sound, the second on a stiff string, whose partials
   * run ever sharper. `unplayed` lies under a chord, which only implies it.
   */
  kind: 'harmonic' | 'stretched' | 'unplayed';
  /** Each peak's number in its series, or null for a stray. */
  harmonics: (number | null)[];
}

/** All else that sounds is then about 10 dB quieter than the note. */
const MIN_SHARE_OF_POWER = 0.9;
/** What lies over two octaves under the note is not counted: a piano's thump, or a room's rumble. */
const RUMBLE_RATIO = 1 / 4;
/** These are multiples of neither 2 nor 3. A chord has two at most, as a tritone has 5 and 7. */
const RARE_IN_CHORDS = [1, 5, 7, 11, 13];
const MAX_RARE_IN_CHORD = 2;
/** A note whose first partial is faint still sounds in one of these. A square wave has only 3. */
const NEXT_HARMONICS = [2, 3, 4];

/**
 * A chord also fits a series: that of a lower note which no one plays. It lacks that note's first
 * partial, and fills only the multiples of its own notes, such as 4, 5 and 6. A low string can lack
 * its first partial too, but it fills the places between.
 */
function isOneNote(harmonics: (number | null)[], peaks: Peak[]): boolean {
  if (loudHarmonics(harmonics, peaks).includes(1)) return true;
  const isPresent = (harmonic: number): boolean => harmonics.includes(harmonic);
  const rare = RARE_IN_CHORDS.filter(isPresent);
  return NEXT_HARMONICS.some(isPresent) && rare.length > MAX_RARE_IN_CHORD;
}

function playedNote(peaks: Peak[], heardHz: number): Fundamental | null {
  const series = fitSeries(peaks, heardHz);
  const harmonics = peaks.map(({ hz }) => partialNumber(series, hz));
  const numbered = peaks.filter((_, index) => harmonics[index] !== null);
  const counted = peaks.filter(({ hz }) => hz > RUMBLE_RATIO * heardHz);
  const isDominant = totalPower(numbered) >= MIN_SHARE_OF_POWER * totalPower(counted);
  if (!isDominant || !isOneNote(harmonics, peaks)) return null;

  const hz = partialHz(series, 1);
  const top = Math.max(...harmonics.filter((harmonic) => harmonic !== null));
  const isStretched = centsBetween(top * hz, partialHz(series, top)) > FIT_CENTS;
  return { hz, harmonics, kind: isStretched ? 'stretched' : 'harmonic' };
}

function impliedByPeaks(peaks: Peak[]): Fundamental | null {
  const fit = fundamentalFromPeaks(peaks);
  if (!fit || isChanceFit(fit, peaks)) return null;
  const { hz, harmonics } = fit;
  return { hz, harmonics, kind: isOneNote(harmonics, peaks) ? 'harmonic' : 'unplayed' };
}

/** The note that the tuner heard, if the peaks bear it out. Otherwise whatever they imply. */
export function findFundamental(peaks: Peak[], heardHz: number | null): Fundamental | null {
  if (heardHz !== null) return playedNote(peaks, heardHz) ?? impliedByPeaks(peaks);
  // A full list of peaks in which the tuner hears no note.
  const isNoise = peaks.length === MAX_PARTIALS;
  return isNoise ? null : impliedByPeaks(peaks);
}
