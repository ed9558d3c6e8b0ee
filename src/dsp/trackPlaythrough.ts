import type { MetronomeValues } from '@/src/data/metronomeSetup';
import { practiceRange, timedTrack, wholeTrackPlan } from '@/src/data/trackSetup';
import { playedBar, trackRun, type RunBar, type RunPlan } from '@/src/theory/time/track/run';
import type { Playthrough } from './playthrough';
import { trackSequence } from './trackSequence';

interface TrackPlaythrough extends Playthrough {
  barAt(place: number): RunBar;
}

export function isTrackPlaythrough(
  playthrough: Playthrough | null,
): playthrough is TrackPlaythrough {
  return playthrough !== null && 'barAt' in playthrough;
}

/** The run's first bar is at `firstPlace`. */
function playFrom(
  values: MetronomeValues,
  opening: Partial<RunPlan>,
  firstPlace: number,
): TrackPlaythrough {
  const plan = { ...wholeTrackPlan(values), ...practiceRange(values), ...opening };
  const run = trackRun(timedTrack(values.track), plan);
  const sequence = trackSequence(run, values.sound);

  function barAt(place: number): RunBar {
    return playedBar(run, Math.floor(place) - firstPlace)?.bar ?? run.bars[run.bars.length - 1];
  }

  return {
    barAt,
    sequence: {
      ...sequence,
      placeAt: (seconds) => firstPlace + sequence.placeAt(seconds),
      secondsAt: (place) => sequence.secondsAt(place - firstPlace),
    },
    readoutAt(place) {
      const { written, isCountIn } = barAt(place);
      return {
        barNumber: isCountIn ? null : written.number,
        beat: written.unit,
        bpm: written.bpm * run.speed,
      };
    },
    afterEdit: (edited, place) =>
      edited.view === 'track' ? carryOn(edited, barAt(place), Math.floor(place)) : null,
  };
}

/** Goes on from the bar that is sounding or, if the edit has left that out, from the start. */
function carryOn(values: MetronomeValues, bar: RunBar, place: number): TrackPlaythrough {
  const { startBar, loop } = practiceRange(values);
  const lastBar = loop?.lastBar ?? timedTrack(values.track).bars.length;
  const goesOn = !bar.isCountIn && bar.written.number <= lastBar;
  const opening = {
    startBar: goesOn ? bar.written.number : startBar,
    countInBars: Math.max(0, -place),
    opensWithHold: bar.holdSeconds > 0,
  };
  return playFrom(values, opening, place);
}

/** As in the steady view, a place is negative in the count-in. */
export function trackPlaythrough(values: MetronomeValues): TrackPlaythrough {
  return playFrom(values, {}, -values.countInBars);
}
