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

/** As a DAW numbers them: the count-in runs up to −1, and bar 1 follows it. */
function barNumber(bar: number): string {
  return formatDecimal(bar < 0 ? bar : bar + 1, 0);
}

export function Timing({ metronome: { setup, bar, bpm } }: Props): ReactNode {
  const seconds = pulseSeconds(setup, bpm);
  return (
    <>
      <SectionBar title={bar === null ? 'Timing' : 'Now playing'} />
      <StatRow>
        {bar !== null && <Stat label="Bar" value={barNumber(bar)} />}
        <Stat label="Pulse" value={`${formatDecimal(seconds * 1000, seconds < 10 ? 1 : 0)} ms`} />
        <Stat
          label="Bar length"
          value={`${formatFixed(seconds * pulseCount(setup.meterGroups), 3)} s`}
        />
      </StatRow>
    </>
  );
}
