import { exactSmallFraction } from '../../exact';
import { pulseCount, quartersIn, type Meter } from '../meter';
import { frameCount, msToFrames, timecodeAt, type RateId, type Timecode } from '../timecode';
import { MINUTE_MS } from '../units';
import { hitTitle, type Cue } from './cue';
import { isCaught, type TempoAnswer, type TempoQuery } from './findTempos';

export interface PlacedHit {
  /** From 1. */
  number: number;
  title: string;
  timecode: Timecode;
  /** Its true time, as a count of bars: 2.5 is halfway through bar 3. A later start can make it negative. */
  place: number;
  /** Where its nearest grid line is. Both count from 1, and a beat is a pulse of the meter. */
  bar: number;
  beat: number;
  errorFrames: number;
  caught: boolean;
}

/** A cue at one tempo, with its hits on the bars. */
export interface CueFit {
  rateId: RateId;
  meter: Meter;
  bpm: number;
  /** Bar 1, after its shift. */
  start: Timecode;
  startShiftFrames: number;
  toleranceFrames: number;
  barCount: number;
  hits: PlacedHit[];
}

export function fitCue(cue: Cue, query: TempoQuery, answer: TempoAnswer): CueFit {
  const { rateId, meter } = cue;
  const { bpm, startShiftFrames, errorsFrames } = answer;
  const quarterFrames = msToFrames(MINUTE_MS / bpm, rateId);

  // In whole parts, so that a line on a barline is never put at the end of the bar before.
  const grid = exactSmallFraction(query.gridBeats);
  const stepParts = grid.numerator * meter.denominator;
  const pulseParts = 4 * grid.denominator;
  const barParts = pulseParts * pulseCount(meter.meterGroups);
  const barFrames = quarterFrames * quartersIn(meter);

  const hits = cue.hits.map((hit, index): PlacedHit => {
    const frames = query.hitFrames[index] - startShiftFrames;
    const errorFrames = errorsFrames[index];
    const line = Math.round((frames - errorFrames) / (quarterFrames * query.gridBeats));
    return {
      number: index + 1,
      title: hitTitle(hit, index + 1),
      timecode: hit.timecode,
      place: frames / barFrames,
      bar: 1 + Math.floor((line * stepParts) / barParts),
      beat: 1 + ((line * stepParts) % barParts) / pulseParts,
      errorFrames,
      caught: isCaught(errorFrames, query.toleranceFrames),
    };
  });

  const last = hits[hits.length - 1];
  return {
    rateId,
    meter,
    bpm,
    start: timecodeAt(frameCount(cue.start, rateId) + startShiftFrames, rateId),
    startShiftFrames,
    toleranceFrames: query.toleranceFrames,
    barCount: Math.max(last.bar, 1 + Math.floor(last.place)),
    hits,
  };
}

export function missedHits({ hits }: CueFit): PlacedHit[] {
  return hits.filter(({ caught }) => !caught);
}

export function worstErrorFrames({ hits }: CueFit): number {
  return Math.max(...hits.map(({ errorFrames }) => Math.abs(errorFrames)));
}
