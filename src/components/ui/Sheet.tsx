import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { colors, spacing } from '@/src/theme';
import { SheetHeader, type SheetHeaderProps } from './SheetHeader';

interface Props extends SheetHeaderProps {
  children: ReactNode;
}

/** A sheet route's content. The scroll view must be the root, where a form sheet looks for it. */
export function Sheet({ children, ...header }: Props): ReactNode {
  const { height } = useWindowDimensions();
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
        <SheetHeader {...header} />
      </View>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  sheet: { backgroundColor: colors.surface },
  content: { paddingBottom: spacing.lg },
});
