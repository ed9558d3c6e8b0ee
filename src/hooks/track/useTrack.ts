import { useServices } from '@/src/context/services';
import type { MetronomeValues } from '@/src/data/metronomeSetup';
import { metronomeInputs } from '@/src/data/modules/metronome';
import { practiceRange, timedTrack, type TrackValues } from '@/src/data/trackSetup';
import type { ClickTrack } from '@/src/theory/time/track/clickTrack';
import { clickTrackText } from '@/src/theory/time/track/text';
import type { TimedTrack } from '@/src/theory/time/track/timing';
import { useInputs } from '../useInputs';

type PracticeRange = Pick<TrackValues, 'startBar' | 'loop'>;

interface TrackInputs extends PracticeRange {
  values: MetronomeValues;
  track: TimedTrack;
  setRows(rows: ClickTrack): void;
  /** A track that is playing jumps there. */
  setRange(range: Partial<PracticeRange>): void;
}

/** The Metronome's track, timed, and the part of it that is being practiced. */
export function useTrack(): TrackInputs {
  const { metronome } = useServices();
  const [values, change] = useInputs(metronomeInputs);
  return {
    ...practiceRange(values),
    values,
    track: timedTrack(values.track),
    setRows: (rows) => change({ track: clickTrackText(rows) }),
    setRange(range) {
      change(range);
      metronome.restart();
    },
  };
}
