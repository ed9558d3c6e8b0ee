import { useIsFocused } from 'expo-router';
import { useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import { useLayout } from '@/src/hooks/useLayout';
import type { RatioEntry } from '@/src/hooks/ratio/useRatioEntry';
import { colors, fittedSize, fonts, sizes, spacing, stageTextSizes, typography } from '@/src/theme';
import { Badge } from '../ui/Badge';
import { Problem } from '../ui/Problem';
import { Text } from '../ui/Text';
import { TextBox } from '../ui/TextBox';

const BADGE_AND_MARGINS = 110;
/** Text that is still too long at this size scrolls. */
const SMALLEST_SIZE = typography.smallValue.fontSize;

interface Props {
  entry: RatioEntry;
}

export function ExpressionBox({ entry }: Props): ReactNode {
  const { compact, stageWidth } = useLayout();
  const isOnTop = useIsFocused();
  const box = useRef<TextInput>(null);
  const { text, trouble } = entry;
  const fullSize = stageTextSizes.expression[compact ? 'compact' : 'regular'];
  const size = fittedSize(text.length, stageWidth - BADGE_AND_MARGINS, fullSize);

  // The cursor shows where the keypad types, and only a focused box has one.
  useEffect(() => {
    if (isOnTop) box.current?.focus();
  }, [isOnTop, text]);

  return (
    <View style={[styles.bar, !compact && styles.roomy]}>
      <View style={styles.line}>
        <TextBox
          ref={box}
          label="Expression"
          keyboard="numbers"
          value={text}
          selection={entry.selection}
          showSoftInputOnFocus={false}
          smartInsertDelete={false}
          disableKeyboardShortcuts
          onChangeText={(typed) => entry.edit(({ selection }) => ({ text: typed, selection }))}
          onSelectionChange={({ nativeEvent }) => entry.select(nativeEvent.selection)}
          // A last keystroke and Return can both arrive before the next render.
          onSubmitEditing={({ nativeEvent }) => entry.submit(nativeEvent.text)}
          style={[styles.text, { fontSize: Math.max(SMALLEST_SIZE, size) }]}
        />
        {!trouble && <Badge label="Exact" color={colors.green} />}
      </View>
      <View style={styles.message}>
        {trouble?.unfinished && <Text variant="caption">{trouble.message}</Text>}
        {trouble && !trouble.unfinished && <Problem message={trouble.message} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
  },
  roomy: { paddingTop: spacing.lg, paddingBottom: spacing.xs },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: {
    flex: 1,
    height: sizes.touchTarget,
    fontFamily: fonts.mono,
    color: colors.text,
  },
  // Its line is always there, so that the keys stay put when a message comes and goes.
  message: { minHeight: 20, marginTop: -6, pointerEvents: 'none' },
});
