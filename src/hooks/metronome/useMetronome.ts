import { useState } from 'react';
import { useAnimatedReaction, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { valuesToSetup, type MetronomeSetup } from '@/src/data/metronomeSetup';
import { metronomeInputs } from '@/src/data/modules/metronome';
import { metronomeSequence } from '@/src/dsp/metronomeSequence';
import { barBpm, type Ramp } from '@/src/theory/time/metronome';
import { usePlayhead } from '../usePlayhead';
import { useLiveSound, type Sound } from '../useSound';
import { useStored } from '../useStored';

const SOUND_ID = 'metronome';

export interface Metronome {
  setup: MetronomeSetup;
  sound: Sound;
  /** In bars, on the UI thread. Null when stopped. */
  playhead: SharedValue<number | null>;
  /** The bar that is sounding, from 0. Negative in the count-in, and null when stopped. */
  bar: number | null;
  /** That bar's tempo, or the first bar's. */
  bpm: number;
}

interface RampRun {
  ramp: Ramp | null;
  fromBar: number;
}

/** Plays the saved setup and follows its edits. Playing renders once a bar, never for a pulse. */
export function useMetronome(): Metronome {
  const setup = valuesToSetup(useStored(metronomeInputs));
  const [rampRun, setRampRun] = useState<RampRun>({ ramp: null, fromBar: 0 });
  const [bar, setBar] = useState<number | null>(null);
  const playhead = usePlayhead(SOUND_ID);

  const sound = useLiveSound(SOUND_ID, metronomeInputs, (audio, values) => {
    const next = valuesToSetup(values);
    const run = nextRampRun(rampRun, next.ramp, audio.playhead()?.place);
    setRampRun(run);
    audio.schedule(metronomeSequence(next, run.fromBar), SOUND_ID);
  });

  useAnimatedReaction(
    () => {
      const bars = playhead.get();
      return bars === null ? null : Math.floor(bars);
    },
    (current, previous) => {
      if (current !== previous) scheduleOnRN(setBar, current);
    },
  );

  return {
    setup,
    sound,
    playhead,
    bar,
    bpm: barBpm(setup, bar === null ? 0 : bar - rampRun.fromBar),
  };
}

/** A ramp that is switched on or changed during play begins in the bar then sounding. */
function nextRampRun(run: RampRun, ramp: Ramp | null, place: number | undefined): RampRun {
  if (place === undefined) return { ramp, fromBar: 0 };
  const isSameRamp = JSON.stringify(ramp) === JSON.stringify(run.ramp);
  return isSameRamp ? run : { ramp, fromBar: Math.max(0, Math.floor(place)) };
}
