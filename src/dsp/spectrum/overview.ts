import { clamp, type Range } from '@/src/theory/range';

const COLOR_SPAN_DB = 66;
/** A quieter file is not brightened any further, or silence would glow. */
const BRIGHTEST_DB: Range = { min: -50, max: 0 };

function peakOf(samples: Float32Array): number {
  const { length } = samples;
  let peak = 0;
  for (let index = 0; index < length; index += 1) {
    const sample = samples[index];
    if (sample > peak) peak = sample;
    else if (-sample > peak) peak = -sample;
  }
  return Math.min(1, peak);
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

/** The levels that the color scale spans. It ends at the file's peak, so a quiet take shows too. */
export function colorRangeDb(overview: Float32Array): Range {
  const max = clamp(Math.round(20 * Math.log10(peakOf(overview))), BRIGHTEST_DB);
  return { min: max - COLOR_SPAN_DB, max };
}
