import { isAudible } from '@/src/theory/pitch/frequency';
import type { AudioReader } from '../files/audioReader';
import { peakBins, peakNear, strongest, strongestDb, totalPower, type Peak } from './peaks';
import { LOBE_BINS, steadyTones } from './steadyTones';
import { longSpectrum, shortSpectrum } from './windows';

/** Wide enough for 55 partials of a sawtooth, and short of a naive one's aliases, 38 dB down. */
export const PARTIALS_RANGE_DB = 35;
/** Noise has hundreds of peaks. */
export const MAX_PARTIALS = 64;

/** A tone can be this much quieter than a peak that it is part of. */
const WITHIN_PEAK_DB = 8;
/** Steady tones account for a peak if they hold this much of its power, which a beat can double. */
const MIN_STEADY_SHARE = 0.4;

function worthListing(peaks: Peak[]): Peak[] {
  const audible = peaks.filter(({ hz }) => isAudible(hz));
  const floorDb = strongestDb(audible) - PARTIALS_RANGE_DB;
  const loudEnough = audible.filter((peak) => peak.magnitudeDb >= floorDb);
  return strongest(loudEnough, MAX_PARTIALS);
}

/** The level that another peak would need, to be listed among these. */
function listingFloorDb(listed: Peak[]): number {
  const levels = listed.map((peak) => peak.magnitudeDb);
  return listed.length < MAX_PARTIALS
    ? Math.max(...levels) - PARTIALS_RANGE_DB
    : Math.min(...levels);
}

/** Puts the steady tones in the place of each peak that they account for. */
function resolve(peaks: Peak[], steady: Peak[], blurHz: number): Peak[] {
  const moving = peaks.filter((peak) => {
    const within = steady.filter(({ hz }) => Math.abs(hz - peak.hz) < blurHz);
    return totalPower(within) < MIN_STEADY_SHARE * totalPower([peak]);
  });
  const peakNearest = ({ hz }: Peak): Peak =>
    peaks.reduce((a, b) => (Math.abs(b.hz - hz) < Math.abs(a.hz - hz) ? b : a));
  const resolved = steady.filter((tone) => !moving.includes(peakNearest(tone)));
  return [...moving, ...resolved].sort((a, b) => a.hz - b.hz);
}

/**
 * The audible peaks that come within 35 dB of the strongest, lowest first.
 *
 * The picture's short window follows attacks and vibrato, but blurs tones up to 45 Hz apart into
 * one peak. So a peak gives way to the steady tones that a long window finds in it.
 */
export function findPartials(audio: AudioReader, timeMs: number): Peak[] {
  const short = shortSpectrum(audio, timeMs);
  const peaks = worthListing(peakBins(short, audio.silenceDb).map((bin) => peakNear(bin, short)));
  if (peaks.length === 0) return [];

  const floorDb = Math.max(audio.silenceDb, listingFloorDb(peaks) - WITHIN_PEAK_DB);
  const blurHz = LOBE_BINS * short.binHz;
  const topHz = Math.max(...peakBins(short, floorDb)) * short.binHz + blurHz;
  const long = longSpectrum(audio, timeMs, topHz);
  return worthListing(resolve(peaks, worthListing(steadyTones(long, floorDb)), blurHz));
}
