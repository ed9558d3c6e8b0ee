import { FFT_SIZE } from '@/src/data/analyses';
import { HZ_RANGE } from '@/src/theory/range';
import { BIN_COUNT, createPowerSpectrum } from './spectrum';

/** A row every 10 cents over the ten audible octaves, so that zooming in pitch computes nothing. */
export const ROWS_PER_OCTAVE = 120;
export const ROW_COUNT = 10 * ROWS_PER_OCTAVE;

/** A level is a byte: this for a full-scale sine, and one less for each half decibel below it. */
export const FULL_LEVEL = 255;
const LEVELS_PER_DB = 2;

/** Row n reaches from n up to n + 1. */
export function hzToRow(hz: number): number {
  return ROWS_PER_OCTAVE * Math.log2(hz / HZ_RANGE.min);
}

export function rowToHz(row: number): number {
  return HZ_RANGE.min * 2 ** (row / ROWS_PER_OCTAVE);
}

export function dbToLevel(db: number): number {
  return FULL_LEVEL + LEVELS_PER_DB * db;
}

/** Turns 4,096 samples into the level of each row, from the lowest up. */
export function createColumnMaker(sampleRate: number): (window: Float32Array) => Uint8Array {
  const powerSpectrum = createPowerSpectrum();
  const edges = Float64Array.from(
    { length: ROW_COUNT + 1 },
    (_, row) => (rowToHz(row) * FFT_SIZE) / sampleRate,
  ).filter((bin) => bin < BIN_COUNT - 1);
  return (window) => rowLevels(powerSpectrum(window), edges);
}

/** `edges` has each row's lower edge, in bins. */
function rowLevels(powers: Float64Array, edges: Float64Array): Uint8Array {
  const { log10 } = Math;
  const levels = new Uint8ClampedArray(ROW_COUNT);
  const rowCount = edges.length - 1;
  for (let row = 0; row < rowCount; row += 1) {
    const low = edges[row];
    const high = edges[row + 1];
    const power = high - low < 1 ? between(powers, (low + high) / 2) : loudest(powers, low, high);
    levels[row] = FULL_LEVEL + 10 * LEVELS_PER_DB * log10(power);
  }
  return new Uint8Array(levels.buffer);
}

/** Low rows are narrower than a bin. */
function between(powers: Float64Array, position: number): number {
  const bin = position | 0;
  const below = powers[bin];
  // Even steps in decibels, since even steps in power would draw each bin with a hard edge.
  return below * (powers[bin + 1] / below) ** (position - bin);
}

/** High rows hold several bins, and a mean would dim a thin partial. */
function loudest(powers: Float64Array, low: number, high: number): number {
  let power = 0;
  for (let bin = (low | 0) + 1; bin <= high; bin += 1) {
    if (powers[bin] > power) power = powers[bin];
  }
  return power;
}
