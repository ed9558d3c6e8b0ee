/** Stands for digital silence, so that a level is always a finite number. */
export const FLOOR_DB = -120;

/** RMS level relative to full scale, leaving out any DC offset. A full-scale sine is −3 dB. */
export function levelDb(samples: Float32Array | Float64Array): number {
  const { length } = samples;
  let sum = 0;
  let squares = 0;
  for (let index = 0; index < length; index += 1) {
    const sample = samples[index];
    sum += sample;
    squares += sample * sample;
  }
  const power = squares / length - (sum / length) ** 2;
  return power > 0 ? Math.max(FLOOR_DB, 10 * Math.log10(power)) : FLOOR_DB;
}
