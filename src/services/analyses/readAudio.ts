import { IMPORT_FORMATS, MAX_IMPORT_MINUTES } from '@/src/data/analyses';
import { durationMs, fromChannels, type AudioReader } from '@/src/dsp/files/audioReader';
import { halveRate } from '@/src/dsp/files/halveRate';
import type { AudioFormat } from '@/src/dsp/files/headers/format';
import { fromPcmFile } from '@/src/dsp/files/pcmFile';
import { accept, refuse, type Parsed } from '@/src/theory/parse/parsed';
import { formatClock } from '@/src/theory/time/clock';
import type { AudioFiles } from './audioFiles';

export const UNREADABLE = `Can't read this audio file. It is damaged, or not a ${IMPORT_FORMATS} file.`;

export interface ImportedAudio {
  samples: AudioReader;
  /** They were decoded or resampled, which is too slow to do again for each picture. */
  isConverted: boolean;
}

/** Above this the extra bins are all inaudible, and too few are left to part low notes. */
const MAX_SAMPLE_RATE = 48_000;
/** From here up, half the rate still holds all that is audible. */
const MIN_RATE_TO_HALVE = 88_200;
/** The decoder holds each sample twice, as a float, so this many take about 460 MiB. */
const MAX_DECODED_SAMPLES = 60e6;

/** The file's own rate where there is room for it, or else the most whole kilohertz that fit. */
function decodingRate({ sampleRate, channelCount }: AudioFormat, seconds: number): number {
  const fittingKilohertz = Math.floor(MAX_DECODED_SAMPLES / (seconds * channelCount) / 1000);
  return Math.min(sampleRate, MAX_SAMPLE_RATE, fittingKilohertz * 1000);
}

function withoutUltrasound(samples: AudioReader): AudioReader {
  return samples.sampleRate < MIN_RATE_TO_HALVE ? samples : withoutUltrasound(halveRate(samples));
}

/** Uncompressed samples are read in place, which takes no memory. Others are decoded whole. */
export async function readAudio(
  files: AudioFiles,
  path: string,
  format: AudioFormat,
): Promise<Parsed<ImportedAudio>> {
  const file = files.open(path);
  const pcm = file && fromPcmFile(file);
  const seconds = pcm
    ? durationMs(pcm) / 1000
    : (format.seconds ?? (await files.durationSeconds(path)));
  if (!(seconds > 0)) return refuse(UNREADABLE);
  // An encoder pads a file a little, which must not put exactly half an hour over the limit.
  if (Math.floor(seconds) > MAX_IMPORT_MINUTES * 60) {
    const length = formatClock(seconds * 1000);
    return refuse(`This file lasts ${length}. The limit is ${MAX_IMPORT_MINUTES} minutes.`);
  }

  if (pcm) {
    const samples = withoutUltrasound(pcm);
    return accept({ samples, isConverted: samples !== pcm });
  }
  const { channels, sampleRate } = await files.decode(path, decodingRate(format, seconds));
  return accept({ samples: fromChannels(channels, sampleRate), isConverted: true });
}
