import type { ReactElement } from 'react';
import { colors } from '@/src/theme';
import type { CombinationKind, CombinationTone } from '@/src/theory/pitch/combinationTones';
import { formatHz } from '@/src/theory/pitch/frequency';
import type { Spelled } from '@/src/theory/pitch/spelledNote';
import type { SpelledSpectrum } from '@/src/theory/pitch/spelledSpectrum';
import { WRITTEN_COLUMN } from '../notation/writtenColumn';
import { Hint } from '../ui/Hint';
import { SectionBar } from '../ui/SectionBar';
import { rowsInHalves, rowsSideBySide } from '../ui/SideBySide';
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

/**
 * Every combination tone under its kind, where there is room for two columns. A line is as tall as
 * its taller half, so a section's bar must not stand beside a row.
 */
export function combinationRows(
  { tones }: SpelledSpectrum,
  hasMicrotones: boolean,
): ReactElement[] {
  function barOf(kind: CombinationKind): ReactElement {
    return <SectionBar key={kind} title={KIND_TITLES[kind]} />;
  }

  function tableOf(items: Spelled<CombinationTone>[]): ReactElement[] {
    return toneRows({
      hideHeader: items.length === 0,
      columns: hasMicrotones ? MICROTONE_COLUMNS : COLUMNS,
      items,
      describe: describeTone,
      nameOf: ({ source }) => source,
    });
  }

  function sectionOf(kind: CombinationKind): ReactElement[] {
    const items = tones.filter((tone) => tone.kind === kind);
    return items.length > 0
      ? [barOf(kind), ...tableOf(items)]
      : [barOf(kind), <Hint key="none">None: the inputs are in unison.</Hint>];
  }

  const secondOrder = tones.filter(({ kind }) => kind === 'secondOrder');
  return [
    ...rowsSideBySide(sectionOf('difference'), sectionOf('sum')),
    barOf('secondOrder'),
    ...rowsInHalves(secondOrder, tableOf),
    <Hint key="footnote">{TABLE_FOOTNOTE}</Hint>,
  ];
}
