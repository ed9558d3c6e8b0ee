import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, sizes, spacing } from '@/src/theme';
import { Touchable } from './Touchable';

interface Props {
  /** The whole row in words, for VoiceOver. */
  label: string;
  children: ReactNode;
  onPress?(): void;
  /** Names an action that a double tap must do only once. */
  once?: string;
  selected?: boolean;
  /** Controls at the end of the row, which VoiceOver reaches apart from it. */
  accessory?: ReactNode;
}

/** A line of a list or a table. */
export function Row({ label, children, onPress, once, selected, accessory }: Props): ReactNode {
  const content = {
    accessibilityLabel: label,
    accessibilityState: { selected },
    style: [styles.content, accessory !== undefined && styles.beforeAccessory],
    children,
  };
  return (
    <View style={[styles.row, selected && styles.selected]}>
      {onPress ? (
        <Touchable {...content} once={once} onPress={onPress} />
      ) : (
        <View {...content} accessible />
      )}
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
  },
  selected: { backgroundColor: colors.accentTint },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  beforeAccessory: { paddingRight: 0 },
});
