import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/src/theme';
import { Text } from './Text';

interface RowProps {
  children: ReactNode;
}

export function StatRow({ children }: RowProps): ReactNode {
  return <View style={styles.row}>{children}</View>;
}

interface Props {
  label: string;
  value: string;
  color?: string;
}

/** A result over its label. */
export function Stat({ label, value, color }: Props): ReactNode {
  return (
    <View accessible accessibilityLabel={`${label}: ${value}`} style={styles.stat}>
      <Text variant="figure" color={color} fit style={styles.text}>
        {value}
      </Text>
      <Text variant="label" style={styles.text}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    justifyContent: 'space-evenly',
    gap: spacing.md,
    padding: spacing.md,
  },
  stat: { flexShrink: 1, gap: 2 },
  text: { textAlign: 'center' },
});
