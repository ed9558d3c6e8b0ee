import type { ReactNode } from 'react';
import { useNotation } from '@/src/hooks/useNotation';
import { colors } from '@/src/theme';
import type { CombinationKind, CombinationTone } from '@/src/theory/pitch/combinationTones';
import { formatHz } from '@/src/theory/pitch/frequency';
import type { Spelled } from '@/src/theory/pitch/spelledNote';
import { WRITTEN_COLUMN } from '../notation/writtenColumn';
import { Hint } from '../ui/Hint';
import { SectionBar } from '../ui/SectionBar';
import { SideBySide } from '../ui/SideBySide';
import { GUTTER, type Column } from '../ui/Table';
import { NearestPitch } from './NearestPitch';
import { ToneTable } from './ToneTable';
import { describeTone, KIND_TITLES, TABLE_FOOTNOTE } from './toneText';
import { WithReinforcedBadge } from './WithReinforcedBadge';

const COLUMNS: Column<Spelled<CombinationTone>>[] = [
  { title: 'From', width: 42, cell: ({ source }) => source, color: () => colors.textSecondary },
  {
    title: 'Hz',
    width: 70,
    align: 'right',
    cell: ({ hz }) => formatHz(hz),
    color: ({ reinforced }) => (reinforced ? colors.teal : undefined),
  },
  GUTTER,
  {
    title: 'Pitch',
    cell: (tone) => (
      <WithReinforcedBadge tone={tone}>
        <NearestPitch tone={tone} />
      </WithReinforcedBadge>
    ),
  },
];

const MICROTONE_COLUMNS: typeof COLUMNS = [...COLUMNS, WRITTEN_COLUMN];

interface Props {
  tones: Spelled<CombinationTone>[];
}

/** Every combination tone under its kind, where there is room for two columns. */
export function CombinationTables({ tones }: Props): ReactNode {
  return (
    <SideBySide
      left={
        <>
          <KindTable kind="difference" tones={tones} />
          <KindTable kind="sum" tones={tones} />
        </>
      }
      right={
        <>
          <KindTable kind="secondOrder" tones={tones} />
          <Hint>{TABLE_FOOTNOTE}</Hint>
        </>
      }
    />
  );
}

interface KindProps extends Props {
  kind: CombinationKind;
}

function KindTable({ kind, tones }: KindProps): ReactNode {
  const { accidentals } = useNotation();
  const ofKind = tones.filter((tone) => tone.kind === kind);
  return (
    <>
      <SectionBar title={KIND_TITLES[kind]} note="Hz" />
      <ToneTable
        hideHeader={accidentals === 'semitone'}
        columns={accidentals === 'semitone' ? COLUMNS : MICROTONE_COLUMNS}
        items={ofKind}
        describe={describeTone}
        nameOf={({ source }) => source}
      />
      {ofKind.length === 0 && <Hint>None: the inputs are in unison.</Hint>}
    </>
  );
}
