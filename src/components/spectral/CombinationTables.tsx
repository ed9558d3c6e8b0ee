import type { ReactNode } from 'react';
import { usePitchReference } from '@/src/hooks/usePitchReference';
import { colors } from '@/src/theme';
import type { CombinationKind, CombinationTone } from '@/src/theory/pitch/combinationTones';
import { formatHz } from '@/src/theory/pitch/frequency';
import { PitchLabel } from '../notation/PitchLabel';
import { Hint } from '../ui/Hint';
import { SectionBar } from '../ui/SectionBar';
import { SideBySide } from '../ui/SideBySide';
import { GUTTER, type Column } from '../ui/Table';
import { ToneTable } from './ToneTable';
import { describeTone, KIND_TITLES, TABLE_FOOTNOTE } from './toneText';
import { WithReinforcedBadge } from './WithReinforcedBadge';

const COLUMNS: Column<CombinationTone>[] = [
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
        <PitchLabel hz={tone.hz} />
      </WithReinforcedBadge>
    ),
  },
];

interface Props {
  tones: CombinationTone[];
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
  const reference = usePitchReference();
  const ofKind = tones.filter((tone) => tone.kind === kind);
  return (
    <>
      <SectionBar title={KIND_TITLES[kind]} note="Hz" />
      <ToneTable
        hideHeader
        columns={COLUMNS}
        items={ofKind}
        describe={(tone) => describeTone(tone, reference)}
        nameOf={({ source }) => source}
      />
      {ofKind.length === 0 && <Hint>None: the inputs are in unison.</Hint>}
    </>
  );
}
