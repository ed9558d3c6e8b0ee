import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors } from '@/src/theme';
import { breakingAtColons, formatFixed } from '@/src/theory/format';
import { formatHz } from '@/src/theory/pitch/frequency';
import type { ImpliedFundamental } from '@/src/theory/pitch/impliedFundamental';
import type { Spelled } from '@/src/theory/pitch/spelledNote';
import { PitchLabel } from '../notation/PitchLabel';
import type { Column } from '../ui/Table';
import { Text } from '../ui/Text';
import { toneRows } from './toneRows';
import { describeFundamental } from './toneText';

const COLUMNS: Column<Spelled<ImpliedFundamental>>[] = [
  { title: 'Hz', width: 68, cell: ({ hz }) => formatFixed(hz, 2) },
  { title: 'Pitch', width: 68, cell: ({ nearest }) => <PitchLabel pitch={nearest} /> },
  {
    title: 'Partials',
    align: 'right',
    cell: ({ harmonics }) => (
      <Text variant="number" color={colors.textSecondary} style={styles.harmonics}>
        {breakingAtColons(harmonics.join(':'))}
      </Text>
    ),
  },
];

interface Props {
  fundamentals: Spelled<ImpliedFundamental>[];
}

export function FundamentalsTable({ fundamentals }: Props): ReactNode {
  return toneRows({
    columns: COLUMNS,
    items: fundamentals,
    describe: (fundamental) => `Fundamental ${describeFundamental(fundamental)}`,
    nameOf: ({ hz }) => `fundamental ${formatHz(hz)} Hz`,
  });
}

const styles = StyleSheet.create({
  harmonics: { flexShrink: 1, textAlign: 'right' },
});
