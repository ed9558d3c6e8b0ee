import type { ReactNode } from 'react';
import { useLayout } from '@/src/hooks/useLayout';
import { usePitchReference } from '@/src/hooks/usePitchReference';
import { colors } from '@/src/theme';
import { capitalize, formatFixed, formatSigned } from '@/src/theory/format';
import { isAudible } from '@/src/theory/pitch/frequency';
import { isInFamily, type Family, type SeriesPartial } from '@/src/theory/pitch/harmonicSeries';
import { pitchName, type PitchReference } from '@/src/theory/pitch/names';
import { SideBySide } from '../ui/SideBySide';
import { CHECKS, GUTTER, Table, type Column } from '../ui/Table';
import { CentsBar } from './CentsBar';
import { centsColor, describePartial } from './partialLook';

interface PartialRow extends SeriesPartial, PitchReference {
  highlighted: boolean;
}

function familyColor({ highlighted }: PartialRow): string {
  return highlighted ? colors.accent : colors.text;
}

const COLUMNS: Column<PartialRow>[] = [
  CHECKS,
  { title: '#', width: 22, cell: ({ number }) => String(number), color: familyColor },
  // Seven figures and two decimals would not fit the narrowest phone.
  { title: 'Hz', width: 78, align: 'right', cell: ({ hz }) => formatFixed(hz, hz < 1e6 ? 2 : 1) },
  GUTTER,
  {
    title: 'Pitch',
    width: 54,
    cell: ({ midi, spelling, highlighted }) =>
      pitchName(midi, spelling) + (highlighted ? ' •' : ''),
    color: familyColor,
  },
  {
    title: '',
    align: 'right',
    cell: ({ hz, cents }) => (
      <CentsBar cents={cents} color={isAudible(hz) ? centsColor(cents) : colors.line} />
    ),
  },
  {
    title: 'Cents',
    width: 44,
    align: 'right',
    cell: ({ cents }) => formatSigned(cents, 1),
    color: ({ cents }) => centsColor(cents),
  },
];

function describeRow(row: PartialRow): string {
  return capitalize(
    describePartial(row, row.highlighted, { a4Hz: row.a4Hz, spelling: row.spelling }),
  );
}

/** A hook, so that the rows outlast a change of selection and a tap redraws one, not all 64. */
function usePartialRows(series: SeriesPartial[], family: Family): PartialRow[] {
  const reference = usePitchReference();
  return series.map((partial) => ({
    ...partial,
    ...reference,
    highlighted: isInFamily(partial.number, family),
  }));
}

interface Props {
  series: SeriesPartial[];
  family: Family;
  selected: number[];
  onToggle(number: number): void;
}

export function PartialsTable({ series, family, selected, onToggle }: Props): ReactNode {
  const { compact } = useLayout();
  const rows = usePartialRows(series, family);
  const half = Math.ceil(rows.length / 2);

  function renderTable(items: PartialRow[]): ReactNode {
    return (
      <Table
        columns={COLUMNS}
        items={items}
        describe={describeRow}
        isSelected={({ number }) => selected.includes(number)}
        isDimmed={({ hz }) => !isAudible(hz)}
        onPress={({ number }) => onToggle(number)}
      />
    );
  }

  if (compact || rows.length === 1) return renderTable(rows);
  return (
    <SideBySide left={renderTable(rows.slice(0, half))} right={renderTable(rows.slice(half))} />
  );
}
