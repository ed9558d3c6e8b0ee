import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/src/theme';
import { Text } from '../ui/Text';
import { cellLooks } from './cellLooks';

const KEYS = [
  { name: 'Near-integer', sample: '90', look: cellLooks.nearInteger },
  { name: 'Target', sample: '\u00a0', look: cellLooks.onTarget },
  { name: 'Outside 20–400', sample: '450', look: cellLooks.outOfRange },
];

export function MatrixLegend(): ReactNode {
  return (
    <View style={styles.legend}>
      <View style={styles.keys}>
        {KEYS.map(({ name, sample, look }) => (
          <View key={name} style={styles.key}>
            <Text aria-hidden variant="smallNumber" style={[cellLooks.plain, look, styles.sample]}>
              {sample}
            </Text>
            <Text variant="control" style={styles.text}>
              {name}
            </Text>
          </View>
        ))}
      </View>
      <Text variant="control" style={styles.text}>
        The beat moves from the row’s value to the column’s
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  keys: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  key: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  sample: { paddingHorizontal: spacing.xs },
  text: { flexShrink: 1, fontWeight: '400' },
});
