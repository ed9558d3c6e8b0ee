import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useCloseSheet } from '@/src/hooks/useCloseSheet';
import { colors, sizes, spacing } from '@/src/theme';
import { TextBox } from '../ui/TextBox';

interface Props extends ComponentProps<typeof TextBox> {
  refused: boolean;
  /** The draft's `submit`. Without it, Return leaves the sheet open. */
  onReturn?(): boolean;
}

/** A sheet's text box. Return closes the sheet, unless what was typed is refused. */
export function SheetBox({ refused, onReturn, style, ...rest }: Props): ReactNode {
  const close = useCloseSheet();
  return (
    <TextBox
      onSubmitEditing={() => onReturn?.() && close()}
      style={[styles.box, refused && styles.refused, style]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  box: {
    paddingHorizontal: spacing.sm,
    textAlign: 'center',
    borderWidth: 1,
    borderColor: colors.track,
    borderRadius: sizes.radius,
    backgroundColor: colors.background,
  },
  refused: { borderColor: colors.error },
});
