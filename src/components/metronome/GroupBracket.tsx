import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '@/src/theme';
import { Text } from '../ui/Text';
import type { PulseRun } from './pulseLayout';

interface Props {
  run: PulseRun;
}

/** A bracket has no hook where its group goes on in another row. */
export function GroupBracket({ run }: Props): ReactNode {
  return (
    <View aria-hidden style={styles.bracket}>
      <View style={[styles.arm, run.opensGroup && styles.opening]} />
      <Text variant="number" color={colors.textSecondary}>
        {run.groupSize}
      </Text>
      <View style={[styles.arm, run.closesGroup && styles.closing]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bracket: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginHorizontal: 3,
    marginBottom: spacing.xs,
  },
  arm: { flex: 1, height: 6, marginTop: 6, borderTopWidth: 1, borderColor: colors.line },
  opening: { borderLeftWidth: 1 },
  closing: { borderRightWidth: 1 },
});
