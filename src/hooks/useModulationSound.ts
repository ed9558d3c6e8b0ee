import { useEffect, useMemo } from 'react';
import { useDerivedValue, type DerivedValue } from 'react-native-reanimated';
import { useServices } from '@/src/context/services';
import { modulationSequence } from '@/src/dsp/modulationSequence';
import { barTimings, momentAt, type ModulationMoment } from '@/src/theory/time/modulationMoment';
import type { ModulationStep } from '@/src/theory/time/modulationTrack';
import { describeMarking } from '@/src/theory/time/pivot';
import { usePlayhead } from './usePlayhead';
import { useSound, type Sound } from './useSound';

/** For a drawing to follow on the UI thread. It is null in silence. */
export type LiveMoment = DerivedValue<ModulationMoment | null>;

export interface ModulationSound extends Sound {
  moment: LiveMoment;
  /** Starts other steps, which the caller selects in the same tap. */
  play(steps: readonly ModulationStep[]): void;
}

/** The id spells out the music, so a drawing can only ever follow the steps that it shows. */
function soundIdOf(steps: readonly ModulationStep[]): string {
  const parts = steps.map(({ fromBpm, pivot }) => `${fromBpm} ${describeMarking(pivot)}`);
  return `modulation/${parts.join('/')}`;
}

/** Plays the steps as clicks, and falls silent when they are no longer the ones shown. */
export function useModulationSound(steps: readonly ModulationStep[]): ModulationSound {
  const { audio } = useServices();
  const soundId = soundIdOf(steps);

  function play(chosen: readonly ModulationStep[]): void {
    audio.schedule(modulationSequence(chosen), soundIdOf(chosen));
  }

  const { playing, toggle } = useSound(soundId, () => play(steps));
  const playhead = usePlayhead(soundId);
  const timings = useMemo(() => barTimings(steps), [steps]);
  const moment = useDerivedValue(() => {
    const seconds = playhead.get();
    return seconds === null ? null : momentAt(timings, seconds);
  });

  useEffect(() => () => audio.stop(soundId), [audio, soundId]);

  return { playing, toggle, moment, play };
}
