import { useEffect } from 'react';
import type { SharedValue } from 'react-native-reanimated';
import { useServices } from '@/src/context/services';
import { cueSequence } from '@/src/dsp/cueSequence';
import type { CueFit } from '@/src/theory/time/cue/fit';
import { formatMeter } from '@/src/theory/time/meter';
import { usePlayhead } from '../usePlayhead';
import { useSound, type Sound } from '../useSound';

export interface CueSound extends Sound {
  /** The bars played so far, or null in silence. */
  playhead: SharedValue<number | null>;
}

/** The id spells out what is heard, so that any edit to that ends the sound. */
function soundIdOf(fit: CueFit | null): string {
  if (!fit) return 'cue';
  return ['cue', fit.bpm, formatMeter(fit.meter), ...fit.hits.map(({ place }) => place)].join(' ');
}

export function useCueSound(fit: CueFit | null): CueSound {
  const { audio } = useServices();
  const soundId = soundIdOf(fit);
  const sound = useSound(soundId, () => fit && audio.schedule(cueSequence(fit), soundId));
  const playhead = usePlayhead(soundId);

  useEffect(() => () => audio.stop(soundId), [audio, soundId]);

  return { ...sound, playhead };
}
