import { useRef, useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, View, type TextInput } from 'react-native';
import type { LinkedBox, LinkedDraft } from '@/src/hooks/frequency-pitch/useLinkedDraft';
import { useLayout } from '@/src/hooks/useLayout';
import { colors, OUTDATED_OPACITY, sizes, spacing, typography } from '@/src/theme';
import { Problem } from '../ui/Problem';
import { Text } from '../ui/Text';
import { TextBox } from '../ui/TextBox';

interface Props {
  label: LinkedBox;
  range: string;
  /** The value came from another field, and lies outside this one's range. */
  outOfRange?: boolean;
  keyboard: 'numbers' | 'letters';
  draft: LinkedDraft;
  /** What the box shows while nobody is typing in it. */
  restingText: string;
}

export function LinkedField({
  label,
  range,
  outOfRange,
  keyboard,
  draft,
  restingText,
}: Props): ReactNode {
  const { wide } = useLayout();
  const box = useRef<TextInput>(null);
  const [focused, setFocused] = useState(false);
  const typedHere = draft.typed?.box === label ? draft.typed : null;
  const message = typedHere && draft.message;
  const isOutdated = !typedHere && draft.message !== null;

  return (
    <Pressable
      accessible={false}
      onPress={() => box.current?.focus()}
      style={[
        styles.card,
        wide && styles.tall,
        focused && styles.focused,
        message !== null && styles.refused,
      ]}
    >
      <TextBox
        ref={box}
        label={label}
        keyboard={keyboard}
        value={typedHere?.text ?? restingText}
        onChangeText={(text) => draft.type({ box: label, text })}
        onSubmitEditing={() => draft.submit() && box.current?.blur()}
        onFocus={() => setFocused(true)}
        onBlur={() => {
          setFocused(false);
          draft.commit();
        }}
        style={[typography.figure, focused && styles.focusedText, isOutdated && styles.outdated]}
      />
      <View style={styles.labels}>
        <Text variant="label" aria-hidden>
          {label}
        </Text>
        <Text variant="smallNumber" color={outOfRange ? colors.warning : colors.label}>
          {outOfRange ? 'Out of range' : range}
        </Text>
      </View>
      {message !== null && <Problem message={message} />}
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
  outdated: { opacity: OUTDATED_OPACITY },
  refused: { borderColor: colors.error },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
