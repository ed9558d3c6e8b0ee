import { FFT_SIZE, HOP_SIZE } from '@/src/data/analysisWindow';
import { integersFrom, type Range } from '@/src/theory/range';
import { durationMs, type AudioReader } from '../files/audioReader';
import { createColumnMaker, ROW_COUNT } from './column';

/** What a picture is made from. */
export interface PictureSource {
  samples: AudioReader;
  /** The peak of each hop. Without them, each column shows the middle of its stretch. */
  hopPeaks: Float32Array;
  /** The levels that the color scale spans. */
  rangeDb: Range;
}

/** A picture's columns: `count` stretches of `stride` hops, the first centered on `firstHop`. */
export interface Grid {
  firstHop: number;
  stride: number;
  count: number;
}

export interface Picture {
  /** One column after another, each with `ROW_COUNT` levels. */
  levels: Uint8Array;
  columnCount: number;
  /** From the first column's left edge to the last one's right. */
  timeMs: Range;
}

/** The first pass computes every 32nd column, the next every 16th that is missing, and so on. */
const PASSES = [32, 16, 8, 4, 2, 1];
/** About 5 MiB: the largest screen, three times over. */
const MAX_CACHED_COLUMNS = 4096;

function hopMs(sampleRate: number): number {
  return (1000 * HOP_SIZE) / sampleRate;
}

/** About a column a point. They sit on multiples of the stride, so a pan finds most of them again. */
export function gridFor(timeMs: Range, width: number, sampleRate: number): Grid {
  const [startHop, endHop] = [timeMs.min, timeMs.max].map((ms) => ms / hopMs(sampleRate));
  const stride = Math.max(1, Math.round((endHop - startHop) / width));
  const first = Math.floor(startHop / stride);
  return { firstHop: first * stride, stride, count: Math.ceil(endHop / stride) - first + 1 };
}

/** Zoomed out, a column stands for many hops. It shows the loudest, so no short note is missed. */
function loudestHop(hopPeaks: Float32Array, middleHop: number, stride: number): number {
  // The middle half of a hop's window, where nearly all of its weight lies.
  const loudnessAt = (hop: number): number =>
    (hopPeaks[hop - 2] ?? 0) +
    (hopPeaks[hop - 1] ?? 0) +
    (hopPeaks[hop] ?? 0) +
    (hopPeaks[hop + 1] ?? 0);

  const first = middleHop - Math.floor(stride / 2);
  let loudest = middleHop;
  let maxLoudness = loudnessAt(middleHop);
  for (let hop = first; hop < first + stride; hop += 1) {
    const loudness = loudnessAt(hop);
    if (loudness > maxLoudness) {
      loudest = hop;
      maxLoudness = loudness;
    }
  }
  return loudest;
}

/** The moment that the picture shows at `timeMs`, which is the one that a tap there means. */
export function shownMs(source: PictureSource, { stride }: Grid, timeMs: number): number {
  // Any window of so short a stretch hears what its column shows.
  if (stride * HOP_SIZE <= FFT_SIZE / 2) return timeMs;
  const ms = hopMs(source.samples.sampleRate);
  const middleHop = stride * Math.round(timeMs / ms / stride);
  return Math.min(ms * loudestHop(source.hopPeaks, middleHop, stride), durationMs(source.samples));
}

/** Yields a picture after each pass, coarse first, and undefined after each column, to pause. */
export type Painter = (grid: Grid) => Generator<Picture | undefined, Picture>;

export function createPainter({ samples, hopPeaks, rangeDb }: PictureSource): Painter {
  const makeColumn = createColumnMaker(samples.sampleRate, rangeDb.max);
  /** By hop. A map keeps its order, so the first is the one longest unused. */
  const cache = new Map<number, Uint8Array>();

  function keep(hop: number, column: Uint8Array): void {
    cache.delete(hop);
    cache.set(hop, column);
    if (cache.size <= MAX_CACHED_COLUMNS) return;
    const [oldest] = cache.keys();
    cache.delete(oldest);
  }

  /** The nearest known column stands in for each missing one, so a zoom never loses detail. */
  function assemble(hops: number[], { firstHop, stride, count }: Grid): Picture {
    const edges = { min: firstHop - stride / 2, max: firstHop + (count - 1 / 2) * stride };
    const known = Int32Array.from(
      [...cache.keys()].filter((hop) => hop >= edges.min && hop <= edges.max),
    ).sort();
    const levels = new Uint8Array(hops.length * ROW_COUNT);
    let nearest = 0;
    hops.forEach((hop, index) => {
      while (nearest + 1 < known.length && known[nearest + 1] - hop < hop - known[nearest]) {
        nearest += 1;
      }
      levels.set(cache.get(known[nearest]) ?? [], index * ROW_COUNT);
    });
    const ms = hopMs(samples.sampleRate);
    return {
      levels,
      columnCount: hops.length,
      timeMs: { min: edges.min * ms, max: edges.max * ms },
    };
  }

  return function* paint(grid) {
    const { firstHop, stride, count } = grid;
    /** The middle of each column's stretch, until its pass finds the loudest hop there. */
    const hops = integersFrom(0, count - 1).map((index) => firstHop + index * stride);
    const passes = hops.map((hop) => PASSES.find((every) => hop % (every * stride) === 0));

    for (const pass of PASSES) {
      let hasNewColumns = false;
      for (let index = 0; index < count; index += 1) {
        if (passes[index] !== pass) continue;
        const hop = loudestHop(hopPeaks, hops[index], stride);
        const cached = cache.get(hop);
        hops[index] = hop;
        keep(hop, cached ?? makeColumn(samples.read(hop * HOP_SIZE - FFT_SIZE / 2, FFT_SIZE)));
        hasNewColumns ||= !cached;
        yield;
      }
      if (hasNewColumns && pass > 1) yield assemble(hops, grid);
    }
    return assemble(hops, grid);
  };
}
