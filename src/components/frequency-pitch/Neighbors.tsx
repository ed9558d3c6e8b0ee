import type { ReactNode } from 'react';
import { colors } from '@/src/theme';
import { formatFixed, formatSigned } from '@/src/theory/format';
import { isAudible, midiToHz } from '@/src/theory/pitch/frequency';
import { pitchName, spelledName, type PitchReference } from '@/src/theory/pitch/names';
import { midiOf, type SpelledPitch } from '@/src/theory/pitch/spelledPitch';
import { SectionBar } from '../ui/SectionBar';
import { Table, type Column } from '../ui/Table';

const SEMITONES_AWAY = [3, 2, 1, 0, -1, -2, -3];

interface Neighbor {
  name: string;
  midi: number;
  hz: number;
  offset: string;
  isNearest: boolean;
}

const COLUMNS: Column<Neighbor>[] = [
  {
    title: 'Pitch',
    cell: ({ name }) => name,
    color: ({ isNearest }) => (isNearest ? colors.accent : undefined),
  },
  {
    title: 'MIDI',
    align: 'right',
    cell: ({ midi }) => formatFixed(midi, 0),
    color: () => colors.textSecondary,
  },
  { title: 'Hz', flex: 1.6, align: 'right', cell: ({ hz }) => formatFixed(hz, 2) },
  {
    title: 'Yours is',
    flex: 1.6,
    align: 'right',
    cell: ({ offset }) => `${offset}¢`,
    color: () => colors.textSecondary,
  },
];

interface Props {
  nearest: SpelledPitch;
  reference: PitchReference;
}

export function Neighbors({ nearest, reference }: Props): ReactNode {
  const midi = midiOf(nearest);
  const neighbors = SEMITONES_AWAY.map((semitones) => ({
    name: semitones === 0 ? spelledName(nearest) : pitchName(midi + semitones, reference.spelling),
    midi: midi + semitones,
    hz: midiToHz(midi + semitones, reference.a4Hz),
    offset: formatSigned(nearest.cents - semitones * 100, 1),
    isNearest: semitones === 0,
  }));

  return (
    <>
      <SectionBar title="Neighbors in 12-TET" />
      <Table
        columns={COLUMNS}
        items={neighbors}
        describe={({ name, hz, offset }) =>
          `${name}, ${formatFixed(hz, 2)} Hz. Yours is ${offset} cents`
        }
        isSelected={({ isNearest }) => isNearest}
        isDimmed={({ hz }) => !isAudible(hz)}
      />
    </>
  );
}
