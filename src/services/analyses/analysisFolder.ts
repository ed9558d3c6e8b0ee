import type { Analysis } from '@/src/data/analyses';
import { HOP_SIZE } from '@/src/data/analysisWindow';
import { fromPcmFile } from '@/src/dsp/files/pcmFile';
import { floatWavData, floatWavHeader } from '@/src/dsp/files/writeWav';
import { colorRangeDb, hopPeaksOf, peaksOf } from '@/src/dsp/spectrum/overview';
import type { PictureSource } from '@/src/dsp/spectrum/picture';
import type { AudioFiles } from './audioFiles';
import type { ImportedAudio } from './readAudio';

// An analysis's folder is named by its id. These lie in it, beside the untouched copy.
/** Missing where that copy is analyzed as it is. */
const SAMPLES_FILE = 'samples.wav';
/** Missing in format version 1. */
const HOP_PEAKS_FILE = 'peaks.f32';
const OVERVIEW_FILE = 'overview.f32';

const OVERVIEW_LENGTH = 1024;
/** About a screen frame's worth of work, which the channels share. */
const CHUNK_HOPS = 128;

export interface AnalysisAudio extends PictureSource {
  /** The peak of each of about a thousand equal stretches. */
  overview: Float32Array;
}

/** About how much `writeAnalysisAudio` will write. */
export function bytesToWrite({ samples, isConverted }: ImportedAudio): number {
  const floatsPerFrame = 1 / HOP_SIZE + (isConverted ? samples.channelCount : 0);
  return samples.frameCount * floatsPerFrame * Float32Array.BYTES_PER_ELEMENT;
}

/** Writes a chunk at a time, and yields the share that is done after each. */
export function* writeAnalysisAudio(
  files: Pick<AudioFiles, 'append'>,
  folder: string,
  { samples, isConverted }: ImportedAudio,
): Generator<number> {
  const { frameCount, channelCount } = samples;
  const chunkFrames = HOP_SIZE * Math.ceil(CHUNK_HOPS / channelCount);
  const hopPeaks = new Float32Array(Math.ceil(frameCount / HOP_SIZE));

  if (isConverted) files.append(`${folder}/${SAMPLES_FILE}`, floatWavHeader(samples));
  for (let start = 0; start < frameCount; start += chunkFrames) {
    const length = Math.min(chunkFrames, frameCount - start);
    const channels = samples.read(start, length);
    if (isConverted) files.append(`${folder}/${SAMPLES_FILE}`, floatWavData(channels));
    hopPeaks.set(hopPeaksOf(channels), start / HOP_SIZE);
    yield (start + length) / frameCount;
  }

  const overview = Float32Array.from(peaksOf(hopPeaks, hopPeaks.length / OVERVIEW_LENGTH));
  files.append(`${folder}/${HOP_PEAKS_FILE}`, new Uint8Array(hopPeaks.buffer));
  files.append(`${folder}/${OVERVIEW_FILE}`, new Uint8Array(overview.buffer));
}

function readFloats(files: AudioFiles, path: string): Float32Array | null {
  const file = files.open(path);
  return file && new Float32Array(file.read(0, file.size).buffer);
}

/** Null if any of its files is gone or cannot be read. */
export function openAnalysisAudio(
  files: AudioFiles,
  { id, audioUri }: Pick<Analysis, 'id' | 'audioUri'>,
): AnalysisAudio | null {
  try {
    const original = files.open(audioUri);
    const samples = original && fromPcmFile(files.open(`${id}/${SAMPLES_FILE}`) ?? original);
    const overview = readFloats(files, `${id}/${OVERVIEW_FILE}`);
    if (!samples || !overview) return null;
    return {
      samples,
      overview,
      hopPeaks: readFloats(files, `${id}/${HOP_PEAKS_FILE}`) ?? new Float32Array(),
      rangeDb: colorRangeDb(overview, samples.silenceDb),
    };
  } catch {
    return null;
  }
}

/** The untouched copy, unless it is an Ogg file, which not every version of iOS can play. */
export function playablePath({ id, audioUri }: Analysis): string {
  return audioUri.endsWith('.ogg') ? `${id}/${SAMPLES_FILE}` : audioUri;
}
