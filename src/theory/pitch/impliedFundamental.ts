import { clamp, HZ_RANGE } from '../range';
import { sum } from '../sum';
import { centsBetween, centsToRatio } from './frequency';

export interface ImpliedFundamental {
  hz: number;
  /** Each tone's harmonic number, in the order that the tones were given. */
  harmonics: number[];
}

export interface MeasuredFundamental {
  hz: number;
  /** Each peak's harmonic number, or null for a stray. */
  harmonics: (number | null)[];
}

interface Peak {
  hz: number;
  magnitudeDb: number;
}

/** How far a tone may lie from a harmonic and still count as it. */
export const FIT_CENTS = 10;
const FIT_RATIO = centsToRatio(FIT_CENTS);
/** The search lands exactly on the edge of a tone's tolerance, where rounding must not lose it. */
const ROUNDING = 1e-9;

/** From here up, harmonics lie so close that a tone can be within tolerance of several. */
const FIRST_CROWDED_HARMONIC = 87;

const MAX_FUNDAMENTALS = 5;
const MIN_SHARE_OF_PEAKS = 0.7;
const MIN_SHARE_OF_AMPLITUDE = 0.8;
/** Each fit can take in peaks that the one before just missed. */
const REFITS = 3;

/** The highest harmonic that does not overshoot the tone by more than the tolerance. */
function harmonicUpTo(toneHz: number, fundamentalHz: number): number {
  return Math.floor((toneHz * FIT_RATIO) / fundamentalHz + ROUNDING);
}

/** The highest fundamental, up to `ceilingHz`, of which this one tone is a harmonic. */
function highestFitHz(toneHz: number, ceilingHz: number): number {
  const harmonic = Math.ceil(toneHz / FIT_RATIO / ceilingHz);
  return Math.min(ceilingHz, (toneHz * FIT_RATIO) / harmonic);
}

/**
 * Lowers a candidate until it stays put, or gives null below 20 Hz. `lower` leaps over a stretch
 * in which nothing can fit, so the search is exact without trying every harmonic of every tone.
 */
function descend(ceilingHz: number, lower: (hz: number) => number): number | null {
  let hz = ceilingHz;
  while (hz >= HZ_RANGE.min) {
    const nextHz = lower(hz);
    if (nextHz === hz) return hz;
    hz = nextHz;
  }
  return null;
}

/** The geometric mean of tone ÷ harmonic number, over the tones that have one. */
function bestFitHz(tonesHz: number[], harmonics: (number | null)[]): number {
  const estimates = harmonics.flatMap((harmonic, index) =>
    harmonic === null ? [] : [tonesHz[index] / harmonic],
  );
  // Measured from the first, so that estimates which agree give that very number back.
  const totalCents = sum(estimates.map((hz) => centsBetween(estimates[0], hz)));
  return estimates[0] * centsToRatio(totalCents / estimates.length);
}

/** The best fit, held where it is audible and leaves no tone outside the tolerance. */
function heldFitHz(tonesHz: number[], harmonics: number[]): number {
  const estimates = tonesHz.map((toneHz, index) => toneHz / harmonics[index]);
  return clamp(bestFitHz(tonesHz, harmonics), {
    min: Math.max(HZ_RANGE.min, Math.max(...estimates) / FIT_RATIO),
    max: Math.min(...estimates) * FIT_RATIO,
  });
}

/** The harmonic numbers that a sharp fundamental picks. Among several, the nearest to the best fit. */
function harmonicsUnder(sharpHz: number, tonesHz: number[]): number[] {
  const harmonics = tonesHz.map((toneHz) => harmonicUpTo(toneHz, sharpHz));
  const fitHz = heldFitHz(tonesHz, harmonics);
  return harmonics.map((harmonic, index) =>
    harmonic < FIRST_CROWDED_HARMONIC ? harmonic : Math.round(tonesHz[index] / fitHz),
  );
}

/**
 * The highest fundamentals from 20 Hz up that have a harmonic within 10 cents of every tone.
 *
 * @example impliedFundamentals([400, 500, 600])[0] // { hz: 100, harmonics: [4, 5, 6] }
 */
export function impliedFundamentals(tonesHz: number[]): ImpliedFundamental[] {
  if (tonesHz.length === 0) return [];
  const lowestHz = Math.min(...tonesHz);
  const fitEveryTone = (hz: number): number =>
    Math.min(...tonesHz.map((toneHz) => highestFitHz(toneHz, hz)));

  const found: ImpliedFundamental[] = [];
  let lowestHarmonic = 1;
  while (found.length < MAX_FUNDAMENTALS) {
    const sharpHz = descend((lowestHz * FIT_RATIO) / lowestHarmonic, fitEveryTone);
    if (sharpHz === null) break;
    const harmonics = harmonicsUnder(sharpHz, tonesHz);
    found.push({ hz: heldFitHz(tonesHz, harmonics), harmonics });
    lowestHarmonic = harmonicUpTo(lowestHz, sharpHz) + 1;
  }
  return found;
}

/** The highest fundamental that explains enough of the peaks. It sits up to 10 cents sharp. */
function highestExplainingHz(peaks: Peak[]): number | null {
  const amplitudes = peaks.map((peak) => 10 ** (peak.magnitudeDb / 20));
  const countNeeded = MIN_SHARE_OF_PEAKS * peaks.length - ROUNDING;
  const amplitudeNeeded = (MIN_SHARE_OF_AMPLITUDE - ROUNDING) * sum(amplitudes);

  return descend(Math.max(...peaks.map((peak) => peak.hz)) * FIT_RATIO, (ceilingHz) => {
    const fits = peaks
      .map((peak, index) => ({
        hz: highestFitHz(peak.hz, ceilingHz),
        amplitude: amplitudes[index],
      }))
      .sort((a, b) => b.hz - a.hz);
    let count = 0;
    let amplitude = 0;
    while (count < countNeeded || amplitude < amplitudeNeeded) {
      amplitude += fits[count].amplitude;
      count += 1;
    }
    return fits[count - 1].hz;
  });
}

function nearestHarmonic(toneHz: number, fundamentalHz: number): number | null {
  const harmonic = Math.max(1, Math.round(toneHz / fundamentalHz));
  const errorCents = Math.abs(centsBetween(harmonic * fundamentalHz, toneHz));
  return errorCents <= FIT_CENTS + ROUNDING ? harmonic : null;
}

/**
 * Measured peaks always include strays, so this is the highest fundamental that explains 70% of
 * them and 80% of their summed amplitude. Null where none from 20 Hz up does.
 */
export function fundamentalFromPeaks(peaks: Peak[]): MeasuredFundamental | null {
  const sharpHz = peaks.length > 0 ? highestExplainingHz(peaks) : null;
  if (sharpHz === null) return null;

  const peaksHz = peaks.map((peak) => peak.hz);
  const harmonicsOf = (fundamentalHz: number): (number | null)[] =>
    peaksHz.map((peakHz) => nearestHarmonic(peakHz, fundamentalHz));
  const firstHarmonics = peaksHz.map((peakHz) =>
    highestFitHz(peakHz, sharpHz) === sharpHz ? harmonicUpTo(peakHz, sharpHz) : null,
  );

  let hz = bestFitHz(peaksHz, firstHarmonics);
  for (let refit = 0; refit < REFITS; refit += 1) hz = bestFitHz(peaksHz, harmonicsOf(hz));
  hz = Math.max(HZ_RANGE.min, hz);

  return { hz, harmonics: harmonicsOf(hz) };
}
