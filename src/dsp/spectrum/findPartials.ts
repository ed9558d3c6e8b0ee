import { FFT_SIZE } from '@/src/data/analysisWindow';
import { isAudible } from '@/src/theory/pitch/frequency';
import { clamp } from '@/src/theory/range';
import type { AudioReader } from '../files/audioReader';
import {
  peakBins,
  peakNear,
  strongest,
  strongestDb,
  totalPower,
  type Peak,
  type Spectrum,
} from './peaks';
import { powerSpectrum } from './spectrum';
import { LOBE_BINS, steadyTones } from './steadyTones';

/** Wide enough for 55 partials of a sawtooth, and short of a naive one's aliases, 38 dB down. */
export const PARTIALS_RANGE_DB = 35;
/** Noise has hundreds of peaks. */
export const MAX_PARTIALS = 64;

const MIN_WINDOW_LENGTH = 64;
/** A tone can be this much quieter than a peak that it is part of. */
const WITHIN_PEAK_DB = 8;
/** It parts tones 16 Hz apart. A longer one would also part a vibrato into its sidebands. */
const LONG_WINDOW_SECONDS = 1 / 3;
/** Steady tones account for a peak if they hold this much of its power, which a beat can double. */
const MIN_STEADY_SHARE = 0.4;

/**
 * The window never hangs over an end of the sound, since the cut there would add false peaks. A
 * sound too short for it gets the longest power of two that it fills.
 */
export function windowAt(audio: AudioReader, timeMs: number, maxLength: number): Float32Array[] {
  const { frameCount, sampleRate } = audio;
  const lengths = { min: MIN_WINDOW_LENGTH, max: maxLength };
  const length = clamp(2 ** Math.floor(Math.log2(frameCount)), lengths);
  const startFrame = Math.round((timeMs * sampleRate) / 1000) - length / 2;
  return audio.read(clamp(startFrame, { min: 0, max: frameCount - length }), length);
}

function spectrumAt(audio: AudioReader, timeMs: number, maxLength: number): Spectrum {
  const window = windowAt(audio, timeMs, maxLength);
  return { powers: powerSpectrum(window), binHz: audio.sampleRate / window[0].length };
}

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
  const short = spectrumAt(audio, timeMs, FFT_SIZE);
  const peaks = worthListing(peakBins(short, audio.silenceDb).map((bin) => peakNear(bin, short)));
  if (peaks.length === 0) return [];

  const longLength = 2 ** Math.ceil(Math.log2(LONG_WINDOW_SECONDS * audio.sampleRate));
  const long = spectrumAt(audio, timeMs, Math.max(FFT_SIZE, longLength));
  const steady = steadyTones(
    long,
    Math.max(audio.silenceDb, listingFloorDb(peaks) - WITHIN_PEAK_DB),
  );
  return worthListing(resolve(peaks, worthListing(steady), LOBE_BINS * short.binHz));
}
