import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '@/src/theme';

interface Props {
  /** From 0 to 1. */
  share: number;
  color: string;
}

/** A bar that fills its row. It is decoration, beside a figure that says the same. */
export function Gauge({ share, color }: Props): ReactNode {
  return (
    <View style={styles.track}>
      <View
        style={[styles.fill, { width: `${100 * Math.max(0, share)}%`, backgroundColor: color }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flex: 1, overflow: 'hidden', borderRadius: 3, backgroundColor: colors.border },
  fill: { height: 6, borderRadius: 3 },
});
