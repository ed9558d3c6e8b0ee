import type { ComponentPropsWithRef, ReactNode } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { colors, textScaleLimit } from '@/src/theme';

interface Props extends ComponentPropsWithRef<typeof TextInput> {
  label: string;
  keyboard: 'numbers' | 'letters';
}

/** A text input that leaves what is typed alone. */
export function TextBox({ label, keyboard, style, ...rest }: Props): ReactNode {
  return (
    <TextInput
      accessibilityLabel={label}
      // Unlike the number pad, this keyboard has a minus, a slash and a Done key.
      keyboardType={keyboard === 'numbers' ? 'numbers-and-punctuation' : 'default'}
      keyboardAppearance="dark"
      returnKeyType="done"
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      spellCheck={false}
      selectTextOnFocus
      selectionColor={colors.accent}
      placeholderTextColor={colors.textDimmed}
      maxFontSizeMultiplier={textScaleLimit.fitted}
      style={[styles.box, style]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  box: { minWidth: 0, padding: 0 },
});
