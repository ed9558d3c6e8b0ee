import type { ReactElement } from 'react';
import { harmonicSeriesInputs } from '@/src/data/modules/harmonicSeries';
import { useLayout } from '@/src/hooks/useLayout';
import { useNotation } from '@/src/hooks/useNotation';
import { useStored } from '@/src/hooks/useStored';
import { colors } from '@/src/theme';
import { capitalize, formatFixed, formatSigned } from '@/src/theory/format';
import { isAudible } from '@/src/theory/pitch/frequency';
import { isInFamily, type SeriesPartial } from '@/src/theory/pitch/harmonicSeries';
import { spelledName } from '@/src/theory/pitch/names';
import { PitchLabel } from '../notation/PitchLabel';
import { NARROW_WRITTEN_COLUMN, WRITTEN_COLUMN } from '../notation/writtenColumn';
import { rowsInHalves } from '../ui/SideBySide';
import { CHECKS, GUTTER, tableRows, type Column } from '../ui/Table';
import { CentsBar } from './CentsBar';
import { centsColor, describePartial } from './partialLook';

interface PartialRow extends SeriesPartial {
  highlighted: boolean;
}

function familyColor({ highlighted }: PartialRow): string {
  return highlighted ? colors.accent : colors.text;
}

const LEADING_COLUMNS: Column<PartialRow>[] = [
  CHECKS,
  {
    title: '#',
    width: 26,
    cell: ({ number, highlighted }) => `${number}${highlighted ? '•' : ''}`,
    color: familyColor,
  },
  // Six figures and two decimals would not fit the narrowest phone.
  { title: 'Hz', width: 70, align: 'right', cell: ({ hz }) => formatFixed(hz, hz < 1e5 ? 2 : 0) },
  GUTTER,
];

const SEMITONE_COLUMNS: Column<PartialRow>[] = [
  ...LEADING_COLUMNS,
  {
    title: 'Nearest',
    width: 58,
    cell: ({ nearest }) => spelledName(nearest),
    color: familyColor,
  },
  {
    title: '',
    align: 'right',
    cell: ({ hz, nearest: { cents } }) => (
      <CentsBar cents={cents} color={isAudible(hz) ? centsColor(cents) : colors.line} />
    ),
  },
  {
    title: 'Cents',
    width: 44,
    align: 'right',
    cell: ({ nearest }) => formatSigned(nearest.cents, 1),
    color: ({ nearest }) => centsColor(nearest.cents),
  },
];

function nearestColumn(stacked: boolean): Column<PartialRow> {
  return {
    title: 'Nearest',
    cell: ({ hz, nearest }) =>
      isAudible(hz) ? (
        <PitchLabel
          pitch={nearest}
          stacked={stacked}
          color={colors.textSecondary}
          centsColor={centsColor(nearest.cents)}
        />
      ) : (
        <PitchLabel pitch={nearest} stacked={stacked} color={colors.textDimmed} />
      ),
  };
}

const MICROTONE_COLUMNS = [...LEADING_COLUMNS, nearestColumn(false), WRITTEN_COLUMN];
const CRAMPED_MICROTONE_COLUMNS = [...LEADING_COLUMNS, nearestColumn(true), NARROW_WRITTEN_COLUMN];

function describeRow(row: PartialRow): string {
  return capitalize(describePartial(row, row.highlighted));
}

/** A hook, so that the rows outlast a change of selection and a tap redraws one, not all 64. */
function usePartialRows(series: SeriesPartial[]): PartialRow[] {
  const { family } = useStored(harmonicSeriesInputs);
  return series.map((partial) => ({
    ...partial,
    highlighted: isInFamily(partial.number, family),
  }));
}

/** The table of partials, as rows for `ModuleFrame`. Where there is room, its halves stand side by side. */
export function usePartialsTable(
  series: SeriesPartial[],
  selected: number[],
  onToggle: (number: number) => void,
): ReactElement[] {
  const { compact, cramped } = useLayout();
  const { accidentals } = useNotation();
  const rows = usePartialRows(series);
  const microtoneColumns = cramped ? CRAMPED_MICROTONE_COLUMNS : MICROTONE_COLUMNS;
  const toggleRow = ({ number }: PartialRow): void => onToggle(number);

  function tableOf(items: PartialRow[]): ReactElement[] {
    return tableRows<PartialRow>({
      columns: accidentals === 'semitone' ? SEMITONE_COLUMNS : microtoneColumns,
      items,
      describe: describeRow,
      isSelected: ({ number }) => selected.includes(number),
      isDimmed: ({ hz }) => !isAudible(hz),
      onPress: toggleRow,
    });
  }

  return compact || rows.length === 1 ? tableOf(rows) : rowsInHalves(rows, tableOf);
}
