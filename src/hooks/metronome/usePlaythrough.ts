import { useEffect, useState, useSyncExternalStore } from 'react';
import { useAnimatedReaction, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useServices } from '@/src/context/services';
import type { BarReadout, BeginPlaythrough, Playthrough } from '@/src/dsp/playthrough';
import { METRONOME_SOUND } from '@/src/services/audio/metronomePlayer';
import { usePlayhead } from '../usePlayhead';
import { useSound, type Sound } from '../useSound';

/** Each is null until the clicks start, and again when they stop. */
export interface PlaythroughProgress {
  playthrough: Playthrough | null;
  /** In bars, on the UI thread. */
  playhead: SharedValue<number | null>;
  /** The bar that is sounding, from 0. Negative in the count-in. */
  bar: number | null;
  readout: BarReadout | null;
}

/** Where the Metronome has got to, in either view. It renders once a bar, never for a pulse. */
export function usePlaythrough(): PlaythroughProgress {
  const { audio, metronome } = useServices();
  const playthrough = useSyncExternalStore(metronome.subscribe, metronome.playing);
  const playhead = usePlayhead(METRONOME_SOUND);
  const [bar, setBar] = useState(() => {
    const position = playthrough && audio.clickPosition();
    return position && Math.floor(position.place);
  });

  useAnimatedReaction(
    () => {
      const bars = playhead.get();
      return bars === null ? null : Math.floor(bars);
    },
    (current) => {
      if (current !== bar) scheduleOnRN(setBar, current);
    },
  );

  // After a restart, the bar that was reached must not be looked up in the new playthrough.
  useEffect(
    () =>
      metronome.subscribe(() => {
        if (!metronome.playing()) setBar(null);
      }),
    [metronome],
  );

  if (!playthrough || bar === null) return { playthrough, playhead, bar: null, readout: null };
  return { playthrough, playhead, bar, readout: playthrough.readoutAt(bar) };
}

/** For the Play button of one of the Metronome's views. */
export function useMetronomeSound(begin: BeginPlaythrough): Sound {
  const { metronome } = useServices();
  return useSound(METRONOME_SOUND, () => metronome.play(begin));
}
