import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCloseSheet } from '@/src/hooks/useCloseSheet';
import { colors, sizes, spacing } from '@/src/theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Action {
  label: string;
  onPress(): void;
}

export interface SheetHeaderProps {
  title: string;
  leading?: Action;
  /** Done, which closes the sheet, unless given. */
  trailing?: Action;
}

export function SheetHeader({ title, leading, trailing }: SheetHeaderProps): ReactNode {
  const close = useCloseSheet();
  const { label, onPress } = trailing ?? { label: 'Done', onPress: close };
  return (
    <View style={styles.header}>
      <View style={styles.side}>
        {leading && (
          <Touchable
            accessibilityLabel={leading.label}
            once="sheet"
            onPress={leading.onPress}
            style={styles.action}
          >
            <Text variant="title" color={colors.accent} style={styles.leading}>
              {leading.label}
            </Text>
          </Touchable>
        )}
      </View>
      <Text variant="title" accessibilityRole="header" style={styles.title}>
        {title}
      </Text>
      <View style={styles.side}>
        <Touchable accessibilityLabel={label} onPress={onPress} style={styles.action}>
          <Text variant="title" color={colors.accent} style={styles.trailing}>
            {label}
          </Text>
        </Touchable>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    backgroundColor: colors.surface,
  },
  side: { minWidth: 64 },
  action: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  leading: { fontWeight: '400' },
  title: { flex: 1, textAlign: 'center' },
  trailing: { textAlign: 'right' },
});
