import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '@/src/theme';

interface Props {
  left: ReactNode;
  right: ReactNode;
}

/** Two tables of equal width, with a hairline between them. */
export function SideBySide({ left, right }: Props): ReactNode {
  return (
    <View style={styles.pair}>
      <View style={styles.half}>{left}</View>
      <View style={[styles.half, styles.divided]}>{right}</View>
    </View>
  );
}

/** The same for two long tables, as rows for `ModuleFrame`. */
export function rowsSideBySide(left: ReactElement[], right: ReactElement[]): ReactElement[] {
  return Array.from({ length: Math.max(left.length, right.length) }, (_, index) => (
    <SideBySide key={index} left={left[index]} right={right[index]} />
  ));
}

/** One long table, with its second half beside its first. */
export function rowsInHalves<T>(
  items: T[],
  tableOf: (items: T[]) => ReactElement[],
): ReactElement[] {
  const half = Math.ceil(items.length / 2);
  return rowsSideBySide(tableOf(items.slice(0, half)), tableOf(items.slice(half)));
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row' },
  half: { flex: 1 },
  divided: { borderLeftWidth: StyleSheet.hairlineWidth, borderColor: colors.border },
});
