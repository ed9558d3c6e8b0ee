import { FFT_SIZE, HOP_SIZE } from '@/src/data/analysisWindow';
import { integersFrom, type Range } from '@/src/theory/range';
import type { MonoAudio } from '../files/monoAudio';
import { createColumnMaker, ROW_COUNT } from './column';

/** Which hops a picture shows: `count` of them, `stride` apart. */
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

/** Yields a picture after each pass, coarse first, and undefined after each column, to pause. */
export type Painter = (grid: Grid) => Generator<Picture | undefined, Picture>;

export function createPainter(audio: MonoAudio): Painter {
  const makeColumn = createColumnMaker(audio.sampleRate);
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
  function assemble(hops: number[], stride: number): Picture {
    const edges = { min: hops[0] - stride / 2, max: hops[hops.length - 1] + stride / 2 };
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
    const ms = hopMs(audio.sampleRate);
    return {
      levels,
      columnCount: hops.length,
      timeMs: { min: edges.min * ms, max: edges.max * ms },
    };
  }

  return function* paint({ firstHop, stride, count }) {
    const hops = integersFrom(0, count - 1).map((index) => firstHop + index * stride);
    let missing: number[] = [];
    for (const hop of hops) {
      const column = cache.get(hop);
      if (column) keep(hop, column);
      else missing.push(hop);
    }

    for (const every of PASSES) {
      for (const hop of missing.filter((each) => each % (every * stride) === 0)) {
        keep(hop, makeColumn(audio.read(hop * HOP_SIZE - FFT_SIZE / 2, FFT_SIZE)));
        yield;
      }
      missing = missing.filter((hop) => !cache.has(hop));
      if (missing.length > 0) yield assemble(hops, stride);
    }
    return assemble(hops, stride);
  };
}
