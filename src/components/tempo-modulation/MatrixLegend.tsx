import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '@/src/theme';
import { Text } from '../ui/Text';

const KEYS = [
  {
    name: 'Near-integer',
    swatch: { borderColor: colors.accentMuted, backgroundColor: colors.accentMuted },
  },
  { name: 'Target', swatch: { borderColor: colors.teal } },
  { name: 'Outside 20–400', swatch: { borderColor: colors.track } },
];

export function MatrixLegend(): ReactNode {
  return (
    <View style={styles.legend}>
      <View style={styles.keys}>
        {KEYS.map(({ name, swatch }) => (
          <View key={name} style={styles.key}>
            <View style={[styles.swatch, swatch]} />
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
    justifyContent: 'space-between',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  keys: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
  key: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  swatch: { width: 14, height: 14, borderRadius: 4, borderWidth: 2 },
  text: { flexShrink: 1, fontSize: 12, fontWeight: '400' },
});
