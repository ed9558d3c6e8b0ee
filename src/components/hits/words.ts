import { formatCount, formatDecimal, formatFixed, formatList } from '@/src/theory/format';
import {
  missedHits,
  worstErrorFrames,
  type CueFit,
  type PlacedHit,
} from '@/src/theory/time/cue/fit';
import { formatTimecode } from '@/src/theory/time/timecode';

export const MIDI_HINT = 'For a DAW, choose Share as MIDI in the top bar.';

/** Always with its hundredths, as a DAW shows it. @example '135.50' */
export function tempoFigure({ bpm }: CueFit): string {
  return formatFixed(bpm, 2);
}

/** @example '2.5' */
export function beatFigure({ beat }: PlacedHit): string {
  return formatDecimal(beat, 2);
}

/** A near miss gets a second decimal, so that it never reads as within the tolerance. */
function errorFigure(errorFrames: number, toleranceFrames: number): string {
  const size = Math.abs(errorFrames);
  const rounded = formatFixed(size, 1);
  const hidesMiss = size > toleranceFrames && Number(rounded) <= toleranceFrames;
  return hidesMiss ? formatFixed(Math.ceil(100 * size) / 100, 2) : rounded;
}

export function worstFigure(fit: CueFit): string {
  return errorFigure(worstErrorFrames(fit), fit.toleranceFrames);
}

/** @example { size: '1.1', side: 'early' } */
export function errorWords(
  { errorFrames, caught }: PlacedHit,
  toleranceFrames: number,
): { size: string; side: string } {
  const size = errorFigure(errorFrames, toleranceFrames);
  if (size === '0.0' && caught) return { size, side: 'on it' };
  return { size, side: errorFrames < 0 ? 'early' : 'late' };
}

/** @example 'bar 8, beat 2, 2.5 frames late, missed' */
export function describePlace(hit: PlacedHit, toleranceFrames: number): string {
  const { size, side } = errorWords(hit, toleranceFrames);
  const error = side === 'on it' ? side : `${size} frames ${side}`;
  return `bar ${hit.bar}, beat ${beatFigure(hit)}, ${error}${hit.caught ? '' : ', missed'}`;
}

/**
 * Tells as much of the missed hits as `room` letters hold: their names, numbers or count.
 *
 * @example 'All 5', 'Misses “She turns”', 'Misses hits 1, 2, 4 and 7', 'Misses 18 hits'
 */
export function describeCatch(fit: CueFit, room = 100): string {
  const missed = missedHits(fit);
  if (missed.length === 0) return `All ${fit.hits.length}`;
  const titles = formatList(missed.map(({ title }) => `“${title}”`));
  const noun = missed.length > 1 ? 'hits' : 'hit';
  const numbers = `${noun} ${formatList(missed.map(({ number }) => number))}`;
  const fitting = [titles, numbers].find(({ length }) => length <= room);
  return `Misses ${fitting ?? formatCount(missed.length, 'hit')}`;
}

/** For a chip. @example 'All 5', 'Misses hit 2', 'Misses 3 hits' */
export function summarizeCatch(fit: CueFit): string {
  const missed = missedHits(fit);
  if (missed.length === 0) return describeCatch(fit);
  return missed.length === 1 ? `Misses hit ${missed[0].number}` : `Misses ${missed.length} hits`;
}

/** @example 'Bar 1 at 01:02:09:23, 1 frame earlier' */
export function describeStart({ start, rateId, startShiftFrames: shift }: CueFit): string {
  const moved = `, ${formatCount(Math.abs(shift), 'frame')} ${shift < 0 ? 'earlier' : 'later'}`;
  return `Bar 1 at ${formatTimecode(start, rateId)}${shift === 0 ? '' : moved}`;
}

/** A line of the list of tempos, for VoiceOver. */
export function describeFit(fit: CueFit): string {
  const start = fit.startShiftFrames === 0 ? '' : `. ${describeStart(fit)}`;
  return `${tempoFigure(fit)} BPM. ${describeCatch(fit)}. At worst ${worstFigure(fit)} frames off${start}`;
}
