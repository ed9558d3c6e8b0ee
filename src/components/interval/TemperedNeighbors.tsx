import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors } from '@/src/theme';
import { capitalize, formatFixed, formatSigned } from '@/src/theory/format';
import { temperedNeighbors, type Neighbor } from '@/src/theory/pitch/tempered';
import { SectionBar } from '../ui/SectionBar';
import { Table, type Column } from '../ui/Table';
import { Text } from '../ui/Text';
import { PlayIntervalButton } from './PlayIntervalButton';

const COLUMNS: Column<Neighbor>[] = [
  { title: 'Interval', cell: ({ name }) => <Text style={styles.name}>{capitalize(name)}</Text> },
  {
    title: 'Cents',
    width: 52,
    align: 'right',
    cell: ({ cents }) => formatFixed(cents, 0),
    color: () => colors.textSecondary,
  },
  {
    title: 'Yours is',
    width: 72,
    align: 'right',
    cell: ({ deviationCents }) => formatSigned(deviationCents, 2),
  },
];

function describe({ name, cents, deviationCents }: Neighbor): string {
  return `12-TET ${name}, ${cents} cents. Yours is ${formatSigned(deviationCents, 2)}`;
}

interface Props {
  cents: number;
  rootHz: number;
}

export function TemperedNeighbors({ cents, rootHz }: Props): ReactNode {
  return (
    <>
      <SectionBar title="12-TET neighbors" />
      <Table
        columns={COLUMNS}
        items={temperedNeighbors(cents)}
        describe={describe}
        accessory={(neighbor) => (
          <PlayIntervalButton
            subject={`12-TET ${neighbor.name}`}
            cents={neighbor.cents}
            rootHz={rootHz}
          />
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  name: { flexShrink: 1 },
});
