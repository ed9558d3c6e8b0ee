import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, typography } from '@/src/theme';
import { BOX_LABELS, isBoxRefused, type RowBox, type RowForm } from '@/src/theory/parse/rowForm';
import { Labeled } from '../editor/FormRow';
import { SheetBox } from '../editor/SheetBox';
import { Text } from '../ui/Text';

export interface FormProps {
  form: RowForm;
  onChange(change: Partial<RowForm>): void;
  /** The draft's `submit`. */
  onReturn(): boolean;
}

interface BoxProps extends FormProps {
  box: RowBox;
  autoFocus?: boolean;
  placeholder?: string;
}

export function FormBox({ form, onChange, box, ...rest }: BoxProps): ReactNode {
  return (
    <SheetBox
      label={BOX_LABELS[box]}
      keyboard={box === 'mark' ? 'letters' : 'numbers'}
      autoCapitalize={box === 'mark' ? 'sentences' : 'none'}
      value={form[box]}
      refused={isBoxRefused(form, box)}
      onChangeText={(text) => onChange({ [box]: text })}
      style={[typography.value, styles.box]}
      {...rest}
    />
  );
}

export function LabeledBox({ flex, ...box }: BoxProps & { flex?: number }): ReactNode {
  return (
    <Labeled label={BOX_LABELS[box.box]} flex={flex}>
      <FormBox {...box} />
    </Labeled>
  );
}

/** A sign between two entries of a `FormRow`. */
export function FormSign({ children }: { children: string }): ReactNode {
  return (
    <View aria-hidden style={[styles.box, styles.sign]}>
      <Text variant="number">{children}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  box: { height: sizes.button },
  sign: { justifyContent: 'center' },
});
