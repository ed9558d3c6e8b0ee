import type { ReactNode } from 'react';
import { pulsesOf, type Stream } from '@/src/data/streams';
import { formatFixed } from '@/src/theory/format';
import {
  cycleMs,
  describeCycle,
  describeTimedAttack,
  type AttackPoint,
} from '@/src/theory/time/polyrhythm';
import { SectionBar } from '../ui/SectionBar';
import { Table, type Column } from '../ui/Table';
import { PulseCounts } from './PulseCounts';

interface Props {
  baseBpm: number;
  streams: Stream[];
  coincidences: AttackPoint[];
}

export function Coincidences({ baseBpm, streams, coincidences }: Props): ReactNode {
  const pulses = pulsesOf(streams);
  const columns: Column<AttackPoint>[] = [
    { title: 'Attack', width: 60, cell: ({ number }) => String(number) },
    {
      title: 'Streams',
      cell: ({ streamIndexes }) => (
        <PulseCounts streams={streams} indexes={streamIndexes} separator=" + " variant="number" />
      ),
    },
    {
      title: 'At ms',
      width: 72,
      align: 'right',
      cell: ({ phase }) => formatFixed(phase * cycleMs(baseBpm, pulses), 1),
    },
  ];

  return (
    <>
      <SectionBar title="Coincidences" note={describeCycle(baseBpm, pulses)} />
      <Table
        columns={columns}
        items={coincidences}
        describe={(attack) => describeTimedAttack(attack, baseBpm, pulses)}
      />
    </>
  );
}
