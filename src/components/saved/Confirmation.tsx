import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { colors, spacing } from '@/src/theme';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';

interface Props {
  question: string;
  /** On the button that goes ahead. */
  label: string;
  onConfirm(): void;
  /** After either answer. */
  onAnswered(): void;
}

/** Takes a row's place, to ask before something is done that can't be undone. */
export function Confirmation({ question, label, onConfirm, onAnswered }: Props): ReactNode {
  useEffect(() => AccessibilityInfo.announceForAccessibility(question), [question]);

  function confirm(): void {
    onConfirm();
    onAnswered();
  }

  return (
    <View style={styles.confirmation}>
      <Text style={styles.question}>{question}</Text>
      <View style={styles.answers}>
        <Button label={label} look="destructive" once="saved item" onPress={confirm} />
        <Button label="Keep it" once="saved item" onPress={onAnswered} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  confirmation: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
  },
  question: { flexGrow: 1, flexBasis: 100 },
  answers: { flexDirection: 'row', flexShrink: 1, gap: spacing.sm },
});
