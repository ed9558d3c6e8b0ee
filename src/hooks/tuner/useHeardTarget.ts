import { useSyncExternalStore } from 'react';
import type { PitchListener } from '@/src/services/audio/pitchListener';
import { readTuner, type TunerReading, type TunerSetup } from '@/src/theory/pitch/tunerReading';

interface HeardTarget {
  midi: number | null;
  stringIndex: number | null;
  inTune: boolean;
  /** Whether the note is still sounding. */
  live: boolean;
}

/** What the last note was aimed at. It causes a render when that changes, not at each reading. */
export function useHeardTarget(
  { subscribe, latest }: PitchListener,
  setup: TunerSetup,
): HeardTarget {
  function reading(): TunerReading | null {
    const { hz } = latest();
    return hz === null ? null : readTuner(hz, setup);
  }

  return {
    midi: useSyncExternalStore(subscribe, () => reading()?.target.midi ?? null),
    stringIndex: useSyncExternalStore(subscribe, () => reading()?.stringIndex ?? null),
    inTune: useSyncExternalStore(subscribe, () => reading()?.inTune ?? false),
    live: useSyncExternalStore(subscribe, () => latest().live),
  };
}
