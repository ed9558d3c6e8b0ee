import { FFT_SIZE } from '@/src/data/analysisWindow';
import { spelledName } from '@/src/theory/pitch/names';
import { noteAt, type Notation, type SpelledNote } from '@/src/theory/pitch/spelledNote';
import type { AudioReader } from '../files/audioReader';
import { readPitch } from '../pitch/pitchTracker';
import { findPartials } from './findPartials';
import { findFundamental, type Fundamental } from './fundamental';
import { peakOf } from './overview';
import type { Peak } from './peaks';
import { windowAt } from './windows';

export interface PartialPeak extends Peak, SpelledNote {
  timeMs: number;
  /** The name of the nearest semitone, which `cents` counts from. */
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
  const levels = window.map(peakOf);
  const topLevel = Math.max(...levels);
  const samples = window[levels.indexOf(topLevel)].map((sample) => sample / topLevel);
  return readPitch(samples, sampleRate)?.hz ?? null;
}

/**
 * Finds the partials, asks the tuner which note it hears, and numbers them on that note's series.
 * If they are not one note, they are numbered on whatever fundamental they imply.
 */
export function readMoment(audio: AudioReader, timeMs: number, notation: Notation): Moment {
  const peaks = findPartials(audio, timeMs);
  if (peaks.length === 0) return { timeMs, partials: [], fundamental: null };
  const heardHz = heardNoteHz(windowAt(audio, timeMs, FFT_SIZE), audio.sampleRate);
  const fundamental = findFundamental(peaks, heardHz);

  const partials = peaks.map((peak, index) => {
    const note = noteAt(peak.hz, notation);
    const harmonic = fundamental?.harmonics[index] ?? null;
    return {
      ...peak,
      ...note,
      timeMs,
      pitchName: spelledName(note.nearest),
      cents: note.nearest.cents,
      harmonic,
      isStray: fundamental !== null && harmonic === null,
    };
  });
  return { timeMs, partials, fundamental };
}
