import { centsToRatio } from '@/src/theory/pitch/frequency';
import { integersFrom } from '@/src/theory/range';
import { scatterOf } from '../scatter';
import { amplitudeOf, type Peak } from './peaks';

/** Partial n lies at n × `baseHz` × √(1 + `stiffness` × n²). With no stiffness, it is harmonic. */
interface Series {
  baseHz: number;
  stiffness: number;
}

/** A peak, with its amplitude as its weight in a fit. */
interface WeightedPeak {
  hz: number;
  weight: number;
}

interface NumberedPeak extends WeightedPeak {
  number: number;
}

/** None, and then eight to a decade up to 0.014, the top string of a piano. */
const STIFFNESSES = [0, ...integersFrom(0, 25).map((step) => 1e-5 * 10 ** (step / 8))];
/** A peak fits within 25 cents. */
const MAX_MISS_OF_PITCH = centsToRatio(25) - 1;
/** High in a series that would take in every peak, so this share of the spacing is a limit too. */
const MAX_MISS_OF_SPACING = 0.15;
/** Vibrato and noise scatter partials too. Only a stretch that explains most of that is real. */
const MIN_EXPLAINED_VARIANCE = 0.8;
/** A string's partials leave no gap much wider than a fifth. */
const MAX_GAP_RATIO = 3 / 2;
/** Each fit reaches a little further up the series than the one before. */
const REFITS = 4;

export function partialHz({ baseHz, stiffness }: Series, number: number): number {
  return number * baseHz * Math.sqrt(1 + stiffness * number ** 2);
}

/** The inverse of `partialHz`, or null where that is not nearly whole. */
export function partialNumber({ baseHz, stiffness }: Series, hz: number): number | null {
  const ratio = hz / baseHz;
  const exact = ratio / Math.sqrt(0.5 + Math.sqrt(0.25 + stiffness * ratio * ratio));
  const number = Math.round(exact);
  const miss = Math.abs(exact - number);
  return miss <= MAX_MISS_OF_SPACING && miss <= MAX_MISS_OF_PITCH * number ? number : null;
}

/** Tries each listed stiffness on this note, and keeps the series that takes in the most. */
function roughSeries(peaks: WeightedPeak[], noteHz: number): Series {
  const candidates = STIFFNESSES.map((stiffness) => ({
    baseHz: noteHz / Math.sqrt(1 + stiffness),
    stiffness,
  }));
  const scores = candidates.map((series) =>
    peaks.reduce((score, { hz, weight }) => score + (partialNumber(series, hz) ? weight : 0), 0),
  );
  return candidates[scores.indexOf(Math.max(...scores))];
}

/** Some stretch fits any one stray far above the rest, so such a peak is no evidence of it. */
function withoutLoneTop(partials: NumberedPeak[]): NumberedPeak[] {
  if (partials.length < 2) return partials;
  const [below, top] = partials.slice(-2);
  const isLone = top.number > MAX_GAP_RATIO * below.number + 1;
  return isLone ? withoutLoneTop(partials.slice(0, -1)) : partials;
}

/** (hz ÷ n)² is a straight line over n². It starts at `baseHz`², and stiffness makes it rise. */
function refitted(series: Series, peaks: WeightedPeak[]): Series {
  const partials = peaks.flatMap(({ hz, weight }) => {
    const number = partialNumber(series, hz);
    return number === null ? [] : [{ number, hz, weight }];
  });
  const points = withoutLoneTop(partials).map(({ number, hz, weight }) => ({
    x: number ** 2,
    y: (hz / number) ** 2,
    weight,
  }));
  const { meanX, meanY, varianceX, varianceY, covariance } = scatterOf(points);
  const hasTwoPartials = points.some(({ x }) => x !== points[0].x);
  const isStiff =
    hasTwoPartials && covariance > Math.sqrt(MIN_EXPLAINED_VARIANCE * varianceX * varianceY);

  const slope = isStiff ? covariance / varianceX : 0;
  const intercept = meanY - slope * meanX;
  return intercept > 0 ? { baseHz: Math.sqrt(intercept), stiffness: slope / intercept } : series;
}

/** The series on a note, as stretched as need be, that takes in the most of these peaks. */
export function fitSeries(peaks: Peak[], noteHz: number): Series {
  const weighted = peaks.map((peak) => ({ hz: peak.hz, weight: amplitudeOf(peak) }));
  let series = roughSeries(weighted, noteHz);
  for (let refit = 0; refit < REFITS; refit += 1) series = refitted(series, weighted);
  return series;
}
