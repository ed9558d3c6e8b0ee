import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { TypedText } from '@/src/hooks/useTypedText';
import { colors, sizes, spacing, typography } from '@/src/theme';
import { Text } from '../ui/Text';
import { TextBox } from '../ui/TextBox';

const LONGEST_FIGURE = 9;

interface Props {
  label: string;
  typed: TypedText;
  flex: number;
}

export function MeterBox({ label, typed, flex }: Props): ReactNode {
  return (
    <View style={[styles.field, { flex }]}>
      <Text variant="label" aria-hidden>
        {label}
      </Text>
      <TextBox
        label={label}
        keyboard="numbers"
        value={typed.text}
        onChangeText={typed.type}
        onBlur={typed.finish}
        style={[
          typed.text.length > LONGEST_FIGURE ? typography.number : typography.figure,
          styles.box,
          typed.message !== null && styles.refused,
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  box: {
    height: 56,
    paddingHorizontal: spacing.sm,
    textAlign: 'center',
    borderWidth: 1,
    borderColor: colors.track,
    borderRadius: sizes.radius,
    backgroundColor: colors.background,
  },
  refused: { borderColor: colors.error },
});
