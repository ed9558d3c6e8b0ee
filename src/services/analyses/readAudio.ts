import { MAX_IMPORT_MINUTES } from '@/src/data/analyses';
import type { AudioFormat } from '@/src/dsp/files/audioFormat';
import { durationMs, fromChannels, fromPcmFile, type MonoAudio } from '@/src/dsp/files/monoAudio';
import { accept, refuse, type Parsed } from '@/src/theory/parse/parsed';
import { formatClock } from '@/src/theory/time/timecode';
import type { AudioFiles } from './audioFiles';

export const UNREADABLE = "Can't read this audio file";

/** Above this the extra bins are all inaudible, and too few are left to part low notes. */
const MAX_SAMPLE_RATE = 48_000;
/** The decoder holds each sample twice, as a float, so this many take about 460 MiB. */
const MAX_DECODED_SAMPLES = 60e6;

/** The file's own rate where there is room for it, or else the most whole kilohertz that fit. */
function decodingRate({ sampleRate, channelCount }: AudioFormat, seconds: number): number {
  const fittingKilohertz = Math.floor(MAX_DECODED_SAMPLES / (seconds * channelCount) / 1000);
  return Math.min(sampleRate, MAX_SAMPLE_RATE, fittingKilohertz * 1000);
}

/** Uncompressed samples are read in place, which takes no memory. Others are decoded whole. */
export async function readAudio(
  files: AudioFiles,
  path: string,
  format: AudioFormat,
): Promise<Parsed<MonoAudio>> {
  const file = files.open(path);
  const pcm = file && fromPcmFile(file);
  const seconds = pcm ? durationMs(pcm) / 1000 : await files.durationSeconds(path);
  if (!(seconds > 0)) return refuse(UNREADABLE);
  // An encoder pads a file a little, which must not put exactly half an hour over the limit.
  if (Math.floor(seconds) > MAX_IMPORT_MINUTES * 60) {
    const length = formatClock(seconds * 1000);
    return refuse(`This file lasts ${length}. The limit is ${MAX_IMPORT_MINUTES} minutes.`);
  }
  if (pcm && pcm.sampleRate <= MAX_SAMPLE_RATE) return accept(pcm);

  const { channels, sampleRate } = await files.decode(path, decodingRate(format, seconds));
  return accept(fromChannels(channels, sampleRate));
}
