import type { Analysis } from '@/src/data/analyses';
import { fromPcmFile, type MonoAudio } from '@/src/dsp/files/monoAudio';
import { wavData, wavHeader } from '@/src/dsp/files/writeWav';
import { peaksOf } from '@/src/dsp/spectrum/overview';
import type { AudioFiles } from './audioFiles';

// An analysis's folder is named by its id. These two lie in it, beside the untouched copy.
const SAMPLES_FILE = 'samples.wav';
const OVERVIEW_FILE = 'overview.f32';

const OVERVIEW_LENGTH = 1024;
/** About a screen frame's worth of work. */
const CHUNK_FRAMES = 65_536;

export interface AnalysisAudio {
  samples: MonoAudio;
  /** The peak of each of about a thousand equal stretches. */
  overview: Float32Array;
}

/** Writes a chunk at a time, and yields the share that is done after each. */
export function* writeAnalysisAudio(
  files: Pick<AudioFiles, 'append'>,
  folder: string,
  audio: MonoAudio,
): Generator<number> {
  const { frameCount, sampleRate } = audio;
  const framesPerPeak = Math.ceil(frameCount / OVERVIEW_LENGTH);
  const chunkFrames = framesPerPeak * Math.ceil(CHUNK_FRAMES / framesPerPeak);
  const peaks: number[] = [];

  files.append(`${folder}/${SAMPLES_FILE}`, wavHeader(frameCount, sampleRate));
  for (let start = 0; start < frameCount; start += chunkFrames) {
    const samples = audio.read(start, Math.min(chunkFrames, frameCount - start));
    files.append(`${folder}/${SAMPLES_FILE}`, wavData(samples));
    peaks.push(...peaksOf(samples, framesPerPeak));
    yield (start + samples.length) / frameCount;
  }
  files.append(`${folder}/${OVERVIEW_FILE}`, new Uint8Array(Float32Array.from(peaks).buffer));
}

/** Null if any of its files is gone or cannot be read. */
export function openAnalysisAudio(
  files: AudioFiles,
  { id, audioUri }: Pick<Analysis, 'id' | 'audioUri'>,
): AnalysisAudio | null {
  try {
    const samplesFile = files.open(`${id}/${SAMPLES_FILE}`);
    const overviewFile = files.open(`${id}/${OVERVIEW_FILE}`);
    const samples = samplesFile && fromPcmFile(samplesFile);
    if (!samples || !overviewFile || !files.open(audioUri)) return null;
    return { samples, overview: new Float32Array(overviewFile.read(0, overviewFile.size).buffer) };
  } catch {
    return null;
  }
}
