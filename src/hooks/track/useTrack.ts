import { useServices } from '@/src/context/services';
import type { MetronomeValues } from '@/src/data/metronomeSetup';
import { metronomeInputs } from '@/src/data/modules/metronome';
import { practiceRange, timedTrack, type TrackValues } from '@/src/data/trackSetup';
import type { ClickTrack } from '@/src/theory/time/track/clickTrack';
import { clickTrackText } from '@/src/theory/time/track/text';
import type { TimedTrack } from '@/src/theory/time/track/timing';
import { useInputs } from '../useInputs';

type Range = Pick<TrackValues, 'startBar' | 'loop'>;

interface TrackInputs extends Range {
  values: MetronomeValues;
  track: TimedTrack;
  setRows(rows: ClickTrack): void;
  /** A track that is playing jumps there. */
  setRange(range: Partial<Range>): void;
}

/** The Metronome's track, timed, and the part of it that is being practiced. */
export function useTrack(): TrackInputs {
  const { metronome } = useServices();
  const [values, commit] = useInputs(metronomeInputs);
  return {
    ...practiceRange(values),
    values,
    track: timedTrack(values.track),
    setRows: (rows) => commit({ track: clickTrackText(rows) }),
    setRange(range) {
      commit(range);
      metronome.restart();
    },
  };
}
