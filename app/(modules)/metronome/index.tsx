import type { ReactNode } from 'react';
import { SteadyView } from '@/src/components/metronome/SteadyView';
import { TrackView } from '@/src/components/track/TrackView';
import { metronomeInputs } from '@/src/data/modules/metronome';
import { useStored } from '@/src/hooks/useStored';

export default function MetronomeScreen(): ReactNode {
  const { view } = useStored(metronomeInputs);
  return view === 'track' ? <TrackView /> : <SteadyView />;
}
