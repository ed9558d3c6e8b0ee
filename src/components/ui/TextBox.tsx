import { useState, type ComponentPropsWithRef, type ReactNode } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { colors, textScaleLimit } from '@/src/theme';

interface Props extends ComponentPropsWithRef<typeof TextInput> {
  label: string;
  value: string;
  keyboard: 'numbers' | 'letters';
}

/** A text input that leaves what is typed alone. Its text is selected as it gains the focus. */
export function TextBox({
  label,
  keyboard,
  value,
  onFocus,
  onBlur,
  style,
  ...rest
}: Props): ReactNode {
  // On iOS `selectTextOnFocus` answers only a call to `focus()`, which `autoFocus` does not make.
  const [isNewlyFocused, setIsNewlyFocused] = useState(false);
  const freeSelection = isNewlyFocused ? () => setIsNewlyFocused(false) : undefined;

  return (
    <TextInput
      accessibilityLabel={label}
      // Unlike the number pad, this keyboard has a minus, a slash and a Done key.
      keyboardType={keyboard === 'numbers' ? 'numbers-and-punctuation' : 'default'}
      keyboardAppearance="dark"
      returnKeyType="done"
      // Return keeps the focus, so that refused text can be mended.
      submitBehavior="submit"
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      spellCheck={false}
      value={value}
      selection={isNewlyFocused ? { start: 0, end: value.length } : undefined}
      onFocus={(event) => {
        setIsNewlyFocused(true);
        onFocus?.(event);
      }}
      onBlur={(event) => {
        // iOS reports no change of selection that came from here, so it may not be free yet.
        freeSelection?.();
        onBlur?.(event);
      }}
      onSelectionChange={freeSelection}
      onChange={freeSelection}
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
