import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useCloseSheet } from '@/src/hooks/useCloseSheet';
import { colors, sizes, spacing } from '@/src/theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Action {
  label: string;
  onPress(): void;
}

interface Props {
  title: string;
  children: ReactNode;
  leading?: Action;
  /** Done, which closes the sheet, unless given. */
  trailing?: Action;
}

/** A sheet route's content. The scroll view must be the root, where a form sheet looks for it. */
export function Sheet({ title, children, leading, trailing }: Props): ReactNode {
  const close = useCloseSheet();
  const { height } = useWindowDimensions();
  const { label, onPress } = trailing ?? { label: 'Done', onPress: close };
  return (
    <ScrollView
      // A sheet that fits its content sets no bound of its own.
      style={[styles.sheet, { maxHeight: height }]}
      contentContainerStyle={styles.content}
      stickyHeaderIndices={[0]}
      contentInsetAdjustmentBehavior="automatic"
      automaticallyAdjustKeyboardInsets
      keyboardShouldPersistTaps="handled"
    >
      <View>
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
      </View>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  sheet: { backgroundColor: colors.surface },
  content: { paddingBottom: spacing.lg },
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
