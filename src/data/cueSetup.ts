import { formatCount, formatFixed } from '@/src/theory/format';
import { parseHitFrames } from '@/src/theory/parse/hit';
import { accept, refuse, type Parsed } from '@/src/theory/parse/parsed';
import { parseTimecode } from '@/src/theory/parse/timecode';
import type { Range } from '@/src/theory/range';
import type { Cue, Hit } from '@/src/theory/time/cue/cue';
import { estimatedSearchMs, findTempos, type TempoQuery } from '@/src/theory/time/cue/findTempos';
import { quartersIn, type Meter } from '@/src/theory/time/meter';
import { noteBeats } from '@/src/theory/time/noteValue';
import type { RateId, Timecode } from '@/src/theory/time/timecode';
import { GRID_NOTES, type GridId } from './fields/cueFields';

/** What is left of a frame after drawing a keystroke. */
const LONGEST_PREVIEW_MS = 12;

/** The inputs of Duration that a search for tempos depends on. */
export type CueValues = {
  frameRate: RateId | 'none';
  start: Timecode;
  meter: Meter;
  hits: Hit[];
  bpmRange: Range;
  grid: GridId;
  tolerance: number;
  moveStart: number;
};

export interface CueSearch {
  cue: Cue;
  query: TempoQuery;
}

/** Null until there is a frame rate. */
export function cueOf({ frameRate, start, meter, hits }: CueValues): Cue | null {
  return frameRate === 'none' ? null : { rateId: frameRate, start, meter, hits };
}

/** Each hit's frames from the start, unless a new rate or start has left a timecode wrong. */
export function checkCue(cue: Cue): Parsed<number[]> {
  const start = parseTimecode(cue.start, cue.rateId);
  if (!start.ok) return refuse(`Start: ${start.message}`);

  const hitFrames: number[] = [];
  for (const { timecode } of cue.hits) {
    const frames = parseHitFrames(timecode, cue);
    if (!frames.ok) return refuse(`Hit ${hitFrames.length + 1}: ${frames.message}`);
    hitFrames.push(frames.value);
  }
  return accept(hitFrames);
}

/** Null while there is nothing to search for. */
export function cueSearch(values: CueValues): Parsed<CueSearch | null> {
  const cue = cueOf(values);
  if (!cue) return accept(null);
  const hitFrames = checkCue(cue);
  if (!hitFrames.ok) return hitFrames;
  if (cue.hits.length === 0) return accept(null);

  const { bpmRange, grid, meter } = values;
  const query: TempoQuery = {
    rateId: cue.rateId,
    hitFrames: hitFrames.value,
    minBpm: bpmRange.min,
    maxBpm: bpmRange.max,
    gridBeats: grid === 'downbeat' ? quartersIn(meter) : noteBeats(GRID_NOTES[grid]).valueOf(),
    toleranceFrames: values.tolerance,
    startPlayFrames: values.moveStart,
  };
  return accept({ cue, query });
}

/** The best tempo in a line, where finding it would not hold up typing. */
export function cueResult(values: CueValues): string {
  const search = cueSearch(values);
  if (!search.ok) return search.message;
  if (!search.value) return values.frameRate === 'none' ? 'No frame rate yet' : 'No hits yet';

  const { query } = search.value;
  const [best] = estimatedSearchMs(query) <= LONGEST_PREVIEW_MS ? findTempos(query) : [];
  if (!best) return 'Tap Done to find the best tempo';
  return `Best: ♩ = ${formatFixed(best.bpm, 2)}, with ${best.caught} of ${formatCount(query.hitFrames.length, 'hit')}`;
}
