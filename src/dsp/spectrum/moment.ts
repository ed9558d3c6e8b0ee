import { FFT_SIZE } from '@/src/data/analysisWindow';
import { nearestPitch } from '@/src/theory/pitch/frequency';
import { pitchName, type PitchReference } from '@/src/theory/pitch/names';
import type { AudioReader } from '../files/audioReader';
import { readPitch } from '../pitch/pitchTracker';
import { findPartials, windowAt } from './findPartials';
import { findFundamental, type Fundamental } from './fundamental';
import { peakOf } from './overview';
import type { Peak } from './peaks';

export interface PartialPeak extends Peak {
  timeMs: number;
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
  fundamental: Fundamental | null;
}

/** The tuner hears the loudest channel, brought to full scale so that it is never too quiet. */
function heardNoteHz(window: Float32Array[], sampleRate: number): number | null {
  if (window[0].length < FFT_SIZE) return null;
  const peaks = window.map(peakOf);
  const peak = Math.max(...peaks);
  const samples = window[peaks.indexOf(peak)].map((sample) => sample / peak);
  return readPitch(samples, sampleRate)?.hz ?? null;
}

export function readMoment(audio: AudioReader, timeMs: number, reference: PitchReference): Moment {
  const peaks = findPartials(audio, timeMs);
  if (peaks.length === 0) return { timeMs, partials: [], fundamental: null };
  const heardHz = heardNoteHz(windowAt(audio, timeMs, FFT_SIZE), audio.sampleRate);
  const fundamental = findFundamental(peaks, heardHz);

  const partials = peaks.map((peak, index) => {
    const { midi, cents } = nearestPitch(peak.hz, reference.a4Hz);
    const harmonic = fundamental?.harmonics[index] ?? null;
    return {
      ...peak,
      timeMs,
      cents,
      harmonic,
      isStray: fundamental !== null && harmonic === null,
      pitchName: pitchName(midi, reference.spelling),
    };
  });
  return { timeMs, partials, fundamental };
}
