import { useDerivedValue, type DerivedValue } from 'react-native-reanimated';
import { isTrackPlaythrough } from '@/src/dsp/trackPlaythrough';
import type { TimedBar } from '@/src/theory/time/track/timing';
import { usePlaythrough } from '../metronome/usePlaythrough';
import { useTrack } from './useTrack';

export interface TrackProgress {
  /** The bar that is sounding or being counted in. In silence, the one that Play starts from. */
  bar: TimedBar;
  /** Undefined at the end of the track. */
  nextBar: TimedBar | undefined;
  /** The count-in's bars that are left, the one now sounding among them. */
  countInBars: number;
  /**
   * The share of the bar's time that has passed, on the UI thread. It is negative in the hold
   * before the bar, and null in silence.
   */
  timeShare: DerivedValue<number | null>;
}

/** Where the track has got to. It renders once a bar, never for a pulse. */
export function useTrackProgress(): TrackProgress {
  const { track, startBar, loop } = useTrack();
  const { playthrough, playhead, bar: barPlace } = usePlaythrough();
  const sounding =
    isTrackPlaythrough(playthrough) && barPlace !== null ? playthrough.barAt(barPlace) : null;
  const bar = sounding?.written ?? track.bars[startBar - 1];
  const holdInBars = sounding ? sounding.holdSeconds / sounding.lengthSeconds : 0;

  const timeShare = useDerivedValue(() => {
    const place = playhead.get();
    if (place === null || barPlace === null) return null;
    // Just after a barline the playhead is ahead of the bar that React has drawn.
    const throughPlace = Math.min(1, Math.max(0, place - barPlace));
    return throughPlace * (1 + holdInBars) - holdInBars;
  });

  return {
    bar,
    nextBar: track.bars[bar.number === loop?.lastBar ? loop.firstBar - 1 : bar.number],
    countInBars: Math.max(0, -(barPlace ?? 0)),
    timeShare,
  };
}
