import type { ReactElement } from 'react';
import { colors } from '@/src/theme';
import type { CombinationKind, CombinationTone } from '@/src/theory/pitch/combinationTones';
import { formatHz } from '@/src/theory/pitch/frequency';
import type { Spelled } from '@/src/theory/pitch/spelledNote';
import type { SpelledSpectrum } from '@/src/theory/pitch/spelledSpectrum';
import { WRITTEN_COLUMN } from '../notation/writtenColumn';
import { Hint } from '../ui/Hint';
import { SectionBar } from '../ui/SectionBar';
import { rowsSideBySide } from '../ui/SideBySide';
import { GUTTER, type Column } from '../ui/Table';
import { NearestPitch } from './NearestPitch';
import { toneRows } from './toneRows';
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

/** Every combination tone under its kind, where there is room for two columns. */
export function combinationRows(
  { tones }: SpelledSpectrum,
  hasMicrotones: boolean,
): ReactElement[] {
  function rowsOf(kind: CombinationKind): ReactElement[] {
    const items = tones.filter((tone) => tone.kind === kind);
    const bar = <SectionBar key={kind} title={KIND_TITLES[kind]} note="Hz" />;
    if (items.length === 0) return [bar, <Hint key="none">None: the inputs are in unison.</Hint>];
    const rows = toneRows({
      hideHeader: !hasMicrotones,
      columns: hasMicrotones ? MICROTONE_COLUMNS : COLUMNS,
      items,
      describe: describeTone,
      nameOf: ({ source }) => source,
    });
    return [bar, ...rows];
  }

  return [
    ...rowsSideBySide([...rowsOf('difference'), ...rowsOf('sum')], rowsOf('secondOrder')),
    <Hint key="footnote">{TABLE_FOOTNOTE}</Hint>,
  ];
}
