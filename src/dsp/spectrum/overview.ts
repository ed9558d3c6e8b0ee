import { HOP_SIZE } from '@/src/data/analysisWindow';
import { clamp, type Range } from '@/src/theory/range';

const COLOR_SPAN_DB = 66;
/** A file whose peak is nearer to silence is not brightened any further, or silence would glow. */
const MIN_DB_OVER_SILENCE = 40;
/** Nor is a louder one dimmed any further, or one corrupt sample would black it out. */
const MAX_BRIGHTEST_DB = 18;

export function peakOf(samples: Float32Array): number {
  const { length } = samples;
  let peak = 0;
  for (let index = 0; index < length; index += 1) {
    const sample = samples[index];
    if (sample > peak) peak = sample;
    else if (-sample > peak) peak = -sample;
  }
  return peak;
}

/** The peak of each stretch of `stretchLength` samples, which need not be a whole number. */
export function peaksOf(samples: Float32Array, stretchLength: number): number[] {
  const peaks: number[] = [];
  for (let index = 0; index * stretchLength < samples.length; index += 1) {
    const start = index * stretchLength;
    peaks.push(peakOf(samples.subarray(Math.floor(start), Math.ceil(start + stretchLength))));
  }
  return peaks;
}

/** The peak of each hop, in whichever channel it is. */
export function hopPeaksOf(channels: Float32Array[]): number[] {
  return channels
    .map((samples) => peaksOf(samples, HOP_SIZE))
    .reduce((loudest, peaks) => loudest.map((peak, hop) => Math.max(peak, peaks[hop])));
}

/** The levels that the color scale spans. It ends at the file's peak, so a quiet take shows too. */
export function colorRangeDb(overview: Float32Array, silenceDb: number): Range {
  const peakDb = Math.round(20 * Math.log10(peakOf(overview)));
  const max = clamp(peakDb, { min: silenceDb + MIN_DB_OVER_SILENCE, max: MAX_BRIGHTEST_DB });
  return { min: max - COLOR_SPAN_DB, max };
}
