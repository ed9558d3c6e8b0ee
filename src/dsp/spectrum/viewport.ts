import { HZ_RANGE, type Range } from '@/src/theory/range';
import { hzToRow, ROWS_PER_OCTAVE } from './column';

/** The part of a spectrogram that is in view. Gestures change it on the UI thread. */
export interface Viewport {
  timeMs: Range;
  rows: Range;
}

/** One axis: its whole length, and how far it zooms in. */
interface Limits extends Range {
  minSpan: number;
}

export type ViewportLimits = Record<keyof Viewport, Limits>;

const MIN_SPAN_MS = 250;
const OPENING_HZ: Range = { min: 27.5, max: 8000 };

export function topHz(sampleRate: number): number {
  return Math.min(HZ_RANGE.max, sampleRate / 2);
}

export function viewportLimits(durationMs: number, sampleRate: number): ViewportLimits {
  return {
    timeMs: { min: 0, max: durationMs, minSpan: Math.min(MIN_SPAN_MS, durationMs) },
    rows: { min: 0, max: hzToRow(topHz(sampleRate)), minSpan: ROWS_PER_OCTAVE },
  };
}

export function openingViewport({ timeMs, rows }: ViewportLimits): Viewport {
  return {
    timeMs: { min: timeMs.min, max: timeMs.max },
    rows: { min: hzToRow(OPENING_HZ.min), max: Math.min(rows.max, hzToRow(OPENING_HZ.max)) },
  };
}

export function spanOf({ min, max }: Range): number {
  'worklet';
  return max - min;
}

/** 0 at the range's start and 1 at its end. */
export function shareOf(value: number, range: Range): number {
  'worklet';
  return (value - range.min) / spanOf(range);
}

export function valueAt(share: number, range: Range): number {
  'worklet';
  return range.min + share * spanOf(range);
}

/** A range of that span which starts as near to `start` as the limits allow. */
function placed(start: number, span: number, limits: Limits): Range {
  'worklet';
  const min = Math.max(limits.min, Math.min(start, limits.max - span));
  return { min, max: min + span };
}

/** Moved along by a share of its own span. */
export function panned(range: Range, share: number, limits: Limits): Range {
  'worklet';
  return placed(valueAt(share, range), spanOf(range), limits);
}

export function centered(range: Range, value: number, limits: Limits): Range {
  'worklet';
  return panned(range, shareOf(value, range) - 0.5, limits);
}

/** Magnified by `factor`. What lies at `anchorShare` stays where it is. */
export function zoomed(range: Range, factor: number, anchorShare: number, limits: Limits): Range {
  'worklet';
  const span = Math.max(limits.minSpan, Math.min(spanOf(range) / factor, spanOf(limits)));
  return placed(valueAt(anchorShare, range) - anchorShare * span, span, limits);
}
