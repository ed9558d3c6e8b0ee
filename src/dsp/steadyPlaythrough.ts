import { valuesToSetup, type MetronomeValues } from '@/src/data/metronomeSetup';
import { barBpm, rampBarAfterEdit } from '@/src/theory/time/metronome';
import { BEAT_UNITS } from '@/src/theory/time/noteValue';
import { metronomeSequence } from './metronomeSequence';
import type { Playthrough } from './playthrough';

export function steadyPlaythrough(values: MetronomeValues, rampFromBar = 0): Playthrough {
  const setup = valuesToSetup(values);
  return {
    sequence: metronomeSequence(setup, rampFromBar),

    readoutAt(place) {
      const bar = Math.floor(place);
      return {
        barNumber: bar < 0 ? null : bar + 1,
        beat: BEAT_UNITS[setup.beatUnit],
        bpm: barBpm(setup, bar - rampFromBar),
      };
    },

    afterEdit(edited, place) {
      if (edited.view !== 'steady') return null;
      const bar = Math.max(0, Math.floor(place));
      const rampBar = rampBarAfterEdit(bar - rampFromBar, setup.ramp, valuesToSetup(edited).ramp);
      return steadyPlaythrough(edited, bar - rampBar);
    },
  };
}
