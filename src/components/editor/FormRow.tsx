import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/src/theme';
import { Text } from '../ui/Text';

export function FormRow({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.row}>{children}</View>;
}

interface LabeledProps {
  label: string;
  /** Its share of a `FormRow`. */
  flex?: number;
  children: ReactNode;
}

export function Labeled({ label, flex = 1, children }: LabeledProps): ReactNode {
  return (
    <View style={[styles.labeled, { flex }]}>
      <Text variant="label" aria-hidden fit>
        {label}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  labeled: { gap: spacing.xs },
});
