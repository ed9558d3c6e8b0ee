import type { ReactNode } from 'react';
import type { Metronome } from '@/src/hooks/metronome/useMetronome';
import { formatDecimal, formatFixed } from '@/src/theory/format';
import { pulseCount } from '@/src/theory/time/meter';
import { pulseSeconds } from '@/src/theory/time/metronome';
import { SectionBar } from '../ui/SectionBar';
import { Stat, StatRow } from '../ui/Stat';

interface Props {
  metronome: Metronome;
}

export function Timing({ metronome: { setup, bpm } }: Props): ReactNode {
  const seconds = pulseSeconds(setup, bpm);
  return (
    <>
      <SectionBar title="Timing" />
      <StatRow>
        <Stat label="Pulse" value={`${formatDecimal(seconds * 1000, seconds < 10 ? 1 : 0)} ms`} />
        <Stat
          label="Bar length"
          value={`${formatFixed(seconds * pulseCount(setup.meterGroups), 3)} s`}
        />
      </StatRow>
    </>
  );
}
