import { memo, type ReactNode } from 'react';
import { useLayout } from '@/src/hooks/useLayout';
import { usePitchReference } from '@/src/hooks/usePitchReference';
import { colors } from '@/src/theme';
import { capitalize, formatFixed, formatSigned } from '@/src/theory/format';
import { isAudible } from '@/src/theory/pitch/frequency';
import { isInFamily, type Family, type SeriesPartial } from '@/src/theory/pitch/harmonicSeries';
import { pitchName, type PitchReference } from '@/src/theory/pitch/names';
import { Icon } from '../ui/Icon';
import { SideBySide } from '../ui/SideBySide';
import { GUTTER, Table, type Column } from '../ui/Table';
import { CentsBar } from './CentsBar';
import { centsColor, describePartial } from './partialLook';

interface RowProps extends SeriesPartial, PitchReference {
  highlighted: boolean;
  selected: boolean;
  onToggle(number: number): void;
}

function familyColor({ highlighted }: RowProps): string {
  return highlighted ? colors.accent : colors.text;
}

const COLUMNS: Column<RowProps>[] = [
  {
    title: '',
    width: 20,
    cell: ({ selected }) =>
      selected ? (
        <Icon name="checkmark-circle-outline" />
      ) : (
        <Icon name="ellipse-outline" color={colors.label} />
      ),
  },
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

function describeRow(row: RowProps): string {
  return capitalize(
    describePartial(row, row.highlighted, { a4Hz: row.a4Hz, spelling: row.spelling }),
  );
}

/** Each row is a memoized table of its own, so that a tap redraws one row and not all 64. */
const PartialRow = memo(function PartialRow(row: RowProps): ReactNode {
  return (
    <Table
      hideHeader
      columns={COLUMNS}
      items={[row]}
      describe={describeRow}
      isSelected={({ selected }) => selected}
      isDimmed={({ hz }) => !isAudible(hz)}
      onPress={({ number, onToggle }) => onToggle(number)}
    />
  );
});

interface Props {
  series: SeriesPartial[];
  family: Family;
  selected: number[];
  onToggle(number: number): void;
}

export function PartialsTable({ series, family, selected, onToggle }: Props): ReactNode {
  const { compact } = useLayout();
  const reference = usePitchReference();

  function renderRows(partials: SeriesPartial[]): ReactNode {
    return (
      <>
        <Table columns={COLUMNS} items={[]} describe={describeRow} />
        {partials.map((partial) => (
          <PartialRow
            key={partial.number}
            {...partial}
            {...reference}
            highlighted={isInFamily(partial.number, family)}
            selected={selected.includes(partial.number)}
            onToggle={onToggle}
          />
        ))}
      </>
    );
  }

  if (compact || series.length === 1) return renderRows(series);
  const half = Math.ceil(series.length / 2);
  return (
    <SideBySide left={renderRows(series.slice(0, half))} right={renderRows(series.slice(half))} />
  );
}
