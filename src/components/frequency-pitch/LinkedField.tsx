import { useRef, useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, View, type TextInput } from 'react-native';
import { useLayout } from '@/src/hooks/useLayout';
import { useTypedText } from '@/src/hooks/useTypedText';
import { colors, sizes, spacing, typography } from '@/src/theme';
import type { Parsed } from '@/src/theory/parse/parsed';
import type { Frequency } from '@/src/theory/pitch/frequency';
import { Problem } from '../ui/Problem';
import { Text } from '../ui/Text';
import { TextBox } from '../ui/TextBox';

interface Props {
  label: string;
  range: string;
  /** The value came from another field, and lies outside this one's range. */
  outOfRange?: boolean;
  keyboard: 'numbers' | 'letters';
  value: Frequency;
  restingText: string;
  parse(text: string, valueBeforeTyping: Frequency): Parsed<Frequency>;
  onChange(value: Frequency): void;
}

export function LinkedField({ label, range, outOfRange, keyboard, ...entry }: Props): ReactNode {
  const { wide } = useLayout();
  const box = useRef<TextInput>(null);
  const [focused, setFocused] = useState(false);
  const typed = useTypedText(entry);

  return (
    <Pressable
      accessible={false}
      onPress={() => box.current?.focus()}
      style={[
        styles.card,
        wide && styles.tall,
        focused && styles.focused,
        typed.message !== null && styles.refused,
      ]}
    >
      <TextBox
        ref={box}
        label={label}
        keyboard={keyboard}
        value={typed.text}
        onChangeText={typed.type}
        onFocus={() => setFocused(true)}
        onBlur={() => {
          setFocused(false);
          typed.finish();
        }}
        style={[typography.figure, focused && styles.focusedText]}
      />
      <View style={styles.labels}>
        <Text variant="label" aria-hidden>
          {label}
        </Text>
        <Text variant="smallNumber" color={outOfRange ? colors.warning : colors.label}>
          {outOfRange ? 'Out of range' : range}
        </Text>
      </View>
      {typed.message !== null && <Problem message={typed.message} />}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  card: {
    flex: 1,
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.md,
    borderRadius: sizes.radius,
    borderWidth: 1.5,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  tall: { minHeight: 100 },
  focused: { borderColor: colors.accent, backgroundColor: colors.accentTint },
  focusedText: { color: colors.accent },
  refused: { borderColor: colors.error },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
