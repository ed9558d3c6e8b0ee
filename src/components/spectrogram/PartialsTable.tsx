import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { PARTIALS_RANGE_DB } from '@/src/dsp/spectrum/findPartials';
import type { PartialPeak } from '@/src/dsp/spectrum/moment';
import { strongestDb } from '@/src/dsp/spectrum/peaks';
import { useLayout } from '@/src/hooks/useLayout';
import { useNotation } from '@/src/hooks/useNotation';
import { colors } from '@/src/theme';
import { formatFixed, formatSigned } from '@/src/theory/format';
import { PitchLabel } from '../notation/PitchLabel';
import { NARROW_WRITTEN_COLUMN, WRITTEN_COLUMN } from '../notation/writtenColumn';
import { Gauge } from '../ui/Gauge';
import { CHECKS, GUTTER, Table, type Column } from '../ui/Table';
import { Text } from '../ui/Text';
import { describePartial } from './analysisText';

export const STRAY_MARK = '×';
/** A gauge is full for the strongest peak, and not quite empty for the weakest that is listed. */
const GAUGE_RANGE_DB = PARTIALS_RANGE_DB + 5;

export function partialColor({ isStray }: PartialPeak): string {
  return isStray ? colors.textDimmed : colors.teal;
}

type PeakColumn = Column<PartialPeak>;

const LEADING_COLUMNS: PeakColumn[] = [
  CHECKS,
  {
    title: '#',
    width: 27,
    cell: ({ harmonic, isStray }) => String(harmonic ?? (isStray ? STRAY_MARK : '–')),
    color: () => colors.textSecondary,
  },
  { title: 'Hz', width: 60, align: 'right', cell: ({ hz }) => formatFixed(hz, 1) },
  GUTTER,
];

const SEMITONE_COLUMNS: PeakColumn[] = [
  ...LEADING_COLUMNS,
  { title: 'Pitch', width: 36, cell: ({ pitchName }) => pitchName, color: partialColor },
  {
    title: 'Cents',
    width: 48,
    align: 'right',
    cell: ({ cents }) => formatSigned(cents, 0),
    color: () => colors.textSecondary,
  },
];

function levelColumn(fullDb: number): PeakColumn {
  return {
    title: 'Level dB',
    align: 'right',
    cell: ({ magnitudeDb, isStray }) => (
      <>
        <Gauge
          share={1 - (fullDb - magnitudeDb) / GAUGE_RANGE_DB}
          color={isStray ? colors.line : colors.accent}
        />
        <Text variant="smallNumber" style={styles.level}>
          {formatFixed(magnitudeDb, 1)}
        </Text>
      </>
    ),
  };
}

const NARROW_MICROTONE_COLUMNS: PeakColumn[] = [
  ...LEADING_COLUMNS,
  {
    title: 'Pitch',
    width: 40,
    cell: (partial) => <PitchLabel pitch={partial.nearest} color={partialColor(partial)} stacked />,
  },
  NARROW_WRITTEN_COLUMN,
  {
    title: 'dB',
    align: 'right',
    cell: ({ magnitudeDb }) => (
      <Text variant="smallNumber" fit>
        {formatFixed(magnitudeDb, 1)}
      </Text>
    ),
  },
];

interface Props {
  partials: PartialPeak[];
  selection: PartialPeak[];
  onToggle(hz: number): void;
}

export function PartialsTable({ partials, selection, onToggle }: Props): ReactNode {
  const { accidentals } = useNotation();
  const { wide, compact } = useLayout();
  const level = levelColumn(strongestDb(partials));
  // A wide window's panel is as narrow as a phone.
  const microtoneColumns =
    wide || compact
      ? NARROW_MICROTONE_COLUMNS
      : [...SEMITONE_COLUMNS, GUTTER, { ...WRITTEN_COLUMN, width: 96 }, level];
  const columns = accidentals === 'semitone' ? [...SEMITONE_COLUMNS, level] : microtoneColumns;
  return (
    <Table<PartialPeak>
      columns={columns}
      items={partials}
      describe={describePartial}
      isSelected={(partial) => selection.includes(partial)}
      isDimmed={({ isStray }) => isStray}
      onPress={({ hz }) => onToggle(hz)}
    />
  );
}

const styles = StyleSheet.create({
  level: { minWidth: 42, textAlign: 'right' },
});
