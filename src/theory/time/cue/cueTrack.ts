import { fittedMark } from '../../parse/trackWords';
import { BEAT_UNITS } from '../noteValue';
import { formatTimecode } from '../timecode';
import { chosenPattern } from '../track/clicks';
import type { ClickTrack, TempoChange } from '../track/clickTrack';
import { trackRun, type TrackRun } from '../track/run';
import { timeClickTrack } from '../track/timing';
import type { CueFit } from './fit';

function tempoOf(bpm: number): TempoChange {
  return { kind: 'set', unit: BEAT_UNITS.quarter, bpm };
}

/** The cue as a click track. Its marks are bar 1's timecode and the hits' names. */
export function cueTrack({ rateId, start, meter, bpm, barCount, hits }: CueFit): ClickTrack {
  const firstBars = [...new Set([1, ...hits.map(({ bar }) => bar)])];
  return firstBars.map((firstBar, index) => {
    const titles = hits.filter(({ bar }) => bar === firstBar).map(({ title }) => title);
    const marks = index === 0 ? [formatTimecode(start, rateId), ...titles] : titles;
    return {
      meter,
      barCount: (firstBars[index + 1] ?? barCount + 1) - firstBar,
      mark: fittedMark(marks.join(', ')),
      tempo: index === 0 ? tempoOf(bpm) : undefined,
    };
  });
}

/** The cue's click alone, after `holdSeconds` of silence. */
export function cueRun({ meter, bpm, barCount }: CueFit, holdSeconds = 0): TrackRun {
  const track = timeClickTrack([{ meter, barCount, holdSeconds, tempo: tempoOf(bpm) }]);
  return trackRun(track, { clicksOf: chosenPattern('pulses') });
}
