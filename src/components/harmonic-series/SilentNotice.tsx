import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, spacing } from '@/src/theme';
import { formatCount, formatGrouped } from '@/src/theory/format';
import type { SeriesMode } from '@/src/theory/pitch/harmonicSeries';
import { HZ_RANGE } from '@/src/theory/range';
import { Text } from '../ui/Text';

const REASONS: Record<SeriesMode, string> = {
  harmonic: `over ${formatGrouped(HZ_RANGE.max)} Hz. Lower the fundamental.`,
  subharmonic: `under ${HZ_RANGE.min} Hz. Raise the fundamental.`,
};

interface Props {
  count: number;
  mode: SeriesMode;
}

/** Why some of the selected partials are neither on the staff nor played. */
export function SilentNotice({ count, mode }: Props): ReactNode {
  return (
    <Text variant="caption" color={colors.warning} style={styles.notice}>
      {formatCount(count, 'selected partial lies', 'selected partials lie')} {REASONS[mode]}
    </Text>
  );
}

const styles = StyleSheet.create({
  notice: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    backgroundColor: colors.surface,
  },
});
