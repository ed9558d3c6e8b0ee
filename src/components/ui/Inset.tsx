import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/src/theme';

interface Props {
  children: ReactNode;
  row?: boolean;
}

/** The margin around cards, chips and buttons that stand between section bars. */
export function Inset({ children, row }: Props): ReactNode {
  return <View style={[styles.inset, row && styles.row]}>{children}</View>;
}

const styles = StyleSheet.create({
  inset: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  row: { flexDirection: 'row', gap: spacing.sm },
});
