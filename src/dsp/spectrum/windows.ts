import { FFT_SIZE } from '@/src/data/analysisWindow';
import { clamp } from '@/src/theory/range';
import type { AudioReader } from '../files/audioReader';
import { halveRate, survivesHalving } from '../files/halveRate';
import type { Spectrum } from './peaks';
import { powerSpectrum } from './spectrum';

/** A sound shorter than this is padded with silence. */
const MIN_LENGTH = 64;
/** It parts tones 16 Hz apart. A longer one would also part a vibrato into its sidebands. */
const LONG_SECONDS = 1 / 3;

/** A sound too short for the window gets the longest power of two that it fills. */
function fittedLength({ frameCount }: AudioReader, wanted: number): number {
  return clamp(2 ** Math.floor(Math.log2(frameCount)), { min: MIN_LENGTH, max: wanted });
}

/** It never hangs over an end of the sound, since the cut there would add false peaks. */
export function windowAt(audio: AudioReader, timeMs: number, wanted: number): Float32Array[] {
  const length = fittedLength(audio, wanted);
  const startFrame = Math.round((timeMs * audio.sampleRate) / 1000) - length / 2;
  return audio.read(clamp(startFrame, { min: 0, max: audio.frameCount - length }), length);
}

function spectrumAt(audio: AudioReader, timeMs: number, wanted: number): Spectrum {
  const window = windowAt(audio, timeMs, wanted);
  return { powers: powerSpectrum(window), binHz: audio.sampleRate / window[0].length };
}

/** Through the same window as the picture's. */
export function shortSpectrum(audio: AudioReader, timeMs: number): Spectrum {
  return spectrumAt(audio, timeMs, FFT_SIZE);
}

/**
 * Through a window of about a third of a second, and true up to `topHz`. At half the rate that
 * takes half the samples, so the rate is halved as far as it can be, down to the picture's size.
 */
export function longSpectrum(audio: AudioReader, timeMs: number, topHz: number): Spectrum {
  const length = fittedLength(audio, 2 ** Math.ceil(Math.log2(LONG_SECONDS * audio.sampleRate)));
  if (length <= FFT_SIZE) return spectrumAt(audio, timeMs, FFT_SIZE);
  return survivesHalving(topHz, audio.sampleRate)
    ? longSpectrum(halveRate(audio), timeMs, topHz)
    : spectrumAt(audio, timeMs, length);
}
