import type { ReactNode } from 'react';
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

const styles = StyleSheet.create({
  pair: { flexDirection: 'row' },
  half: { flex: 1 },
  divided: { borderLeftWidth: StyleSheet.hairlineWidth, borderColor: colors.border },
});
