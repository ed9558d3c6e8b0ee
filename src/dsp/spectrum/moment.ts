import { FFT_SIZE } from '@/src/data/analyses';
import { nearestPitch } from '@/src/theory/pitch/frequency';
import { fundamentalFromPeaks } from '@/src/theory/pitch/impliedFundamental';
import { pitchName, type PitchReference } from '@/src/theory/pitch/names';
import { clamp } from '@/src/theory/range';
import type { MonoAudio } from '../files/monoAudio';
import { findPartials, type Peak } from './findPartials';

export interface PartialPeak extends Peak {
  timeMs: number;
  midi: number;
  pitchName: string;
  cents: number;
  /** Null for a stray, and where there is no fundamental. */
  harmonic: number | null;
  /** There is a fundamental, and it leaves this peak out. */
  isStray: boolean;
}

/** What sounds at one time. */
export interface Moment {
  timeMs: number;
  partials: PartialPeak[];
  fundamentalHz: number | null;
}

/**
 * A sound too short to fill the window, faded so that the window's own taper, applied after it,
 * leaves a Hann window of the sound's length with the same gain.
 */
function fadedToFit(audio: MonoAudio): Float32Array {
  const { frameCount } = audio;
  const margin = Math.ceil((FFT_SIZE - frameCount) / 2);
  const hann = (index: number, length: number): number =>
    Math.sin((Math.PI * index) / length) ** 2 / length;
  return audio
    .read(-margin, FFT_SIZE)
    .map((sample, index) =>
      index < margin ? 0 : (sample * hann(index - margin, frameCount)) / hann(index, FFT_SIZE),
    );
}

/** The window never hangs over an end of the sound, since the cut there would add false peaks. */
function windowAt(audio: MonoAudio, timeMs: number): Float32Array {
  if (audio.frameCount < FFT_SIZE) return fadedToFit(audio);
  const startFrame = Math.round((timeMs * audio.sampleRate) / 1000) - FFT_SIZE / 2;
  return audio.read(clamp(startFrame, { min: 0, max: audio.frameCount - FFT_SIZE }), FFT_SIZE);
}

export function readMoment(audio: MonoAudio, timeMs: number, reference: PitchReference): Moment {
  const peaks = findPartials(windowAt(audio, timeMs), audio.sampleRate);
  const fundamental = fundamentalFromPeaks(peaks);
  const partials = peaks.map((peak, index) => {
    const { midi, cents } = nearestPitch(peak.hz, reference.a4Hz);
    const harmonic = fundamental?.harmonics[index] ?? null;
    return {
      ...peak,
      timeMs,
      midi,
      cents,
      harmonic,
      isStray: fundamental !== null && harmonic === null,
      pitchName: pitchName(midi, reference.spelling),
    };
  });
  return { timeMs, partials, fundamentalHz: fundamental?.hz ?? null };
}
