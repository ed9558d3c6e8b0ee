import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { PartialPeak } from '@/src/dsp/spectrum/moment';
import { usePitchReference } from '@/src/hooks/usePitchReference';
import { colors } from '@/src/theme';
import { formatFixed, formatSigned } from '@/src/theory/format';
import { CHECKS, GUTTER, Table, type Column } from '../ui/Table';
import { Text } from '../ui/Text';
import { describePartial } from './analysisText';
import { Gauge } from '../ui/Gauge';

export const STRAY_MARK = '×';
const EMPTY_GAUGE_DB = -120;

export function partialColor({ isStray }: PartialPeak): string {
  return isStray ? colors.textDimmed : colors.teal;
}

const COLUMNS: Column<PartialPeak>[] = [
  CHECKS,
  {
    title: '#',
    width: 27,
    cell: ({ harmonic, isStray }) => String(harmonic ?? (isStray ? STRAY_MARK : '–')),
    color: () => colors.textSecondary,
  },
  { title: 'Hz', width: 60, align: 'right', cell: ({ hz }) => formatFixed(hz, 1) },
  GUTTER,
  { title: 'Pitch', width: 36, cell: ({ pitchName }) => pitchName, color: partialColor },
  {
    title: 'Cents',
    width: 39,
    align: 'right',
    cell: ({ cents }) => formatSigned(cents, 0),
    color: () => colors.textSecondary,
  },
  {
    title: 'Level dB',
    align: 'right',
    cell: ({ magnitudeDb, isStray }) => (
      <>
        <Gauge
          share={1 - magnitudeDb / EMPTY_GAUGE_DB}
          color={isStray ? colors.line : colors.accent}
        />
        <Text variant="smallNumber" style={styles.level}>
          {formatFixed(magnitudeDb, 1)}
        </Text>
      </>
    ),
  },
];

interface Props {
  partials: PartialPeak[];
  selectedHz: number[];
  onToggle(hz: number): void;
}

export function PartialsTable({ partials, selectedHz, onToggle }: Props): ReactNode {
  const reference = usePitchReference();
  return (
    <Table
      columns={COLUMNS}
      items={partials}
      describe={(partial) => describePartial(partial, reference)}
      isSelected={({ hz }) => selectedHz.includes(hz)}
      isDimmed={({ isStray }) => isStray}
      onPress={({ hz }) => onToggle(hz)}
    />
  );
}

const styles = StyleSheet.create({
  level: { minWidth: 36, textAlign: 'right' },
});
