import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '@/src/theme';

interface Props {
  /** From −50 to +50, so each is one percent of the width. */
  cents: number;
  color: string;
}

export function CentsBar({ cents, color }: Props): ReactNode {
  return (
    <View style={styles.gauge}>
      <View style={styles.track} />
      <View style={styles.zero} />
      <View
        style={[
          styles.bar,
          {
            left: `${50 + Math.min(cents, 0)}%`,
            width: `${Math.abs(cents)}%`,
            backgroundColor: color,
          },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  gauge: { flex: 1, maxWidth: 60, height: 14, alignItems: 'center' },
  track: {
    position: 'absolute',
    top: 6,
    left: 0,
    right: 0,
    height: 2,
    backgroundColor: colors.border,
  },
  zero: { width: 1, height: 14, backgroundColor: colors.line },
  bar: { position: 'absolute', top: 4, height: 6, borderRadius: 2 },
});
