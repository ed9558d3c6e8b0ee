import { valuesToSetup, type MetronomeSetup } from '@/src/data/metronomeSetup';
import { metronomeInputs } from '@/src/data/modules/metronome';
import { steadyPlaythrough } from '@/src/dsp/steadyPlaythrough';
import { barBpm } from '@/src/theory/time/metronome';
import type { Sound } from '../useSound';
import { useStored } from '../useStored';
import { useMetronomeSound, usePlaythrough, type PlaythroughProgress } from './usePlaythrough';

export interface Metronome extends PlaythroughProgress {
  setup: MetronomeSetup;
  sound: Sound;
  /** The tempo of the bar that is sounding, or of the first. */
  bpm: number;
}

/** The steady view's setup, and how far it has played. */
export function useMetronome(): Metronome {
  const setup = valuesToSetup(useStored(metronomeInputs));
  const sound = useMetronomeSound(steadyPlaythrough);
  const progress = usePlaythrough();
  return { ...progress, setup, sound, bpm: progress.readout?.bpm ?? barBpm(setup, 0) };
}
