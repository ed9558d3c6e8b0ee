import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing, typography } from '@/src/theme';
import { BOX_LABELS, isBoxRefused, type RowBox, type RowForm } from '@/src/theory/parse/rowForm';
import { SheetBox } from '../editor/SheetBox';
import { Text } from '../ui/Text';

export interface FormProps {
  form: RowForm;
  onChange(change: Partial<RowForm>): void;
  /** The draft's `submit`. */
  onReturn(): boolean;
}

export function FormRow({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.row}>{children}</View>;
}

interface LabeledProps {
  label: string;
  /** Its share of a `FormRow`. */
  flex?: number;
  children: ReactNode;
}

export function Labeled({ label, flex = 1, children }: LabeledProps): ReactNode {
  return (
    <View style={[styles.labeled, { flex }]}>
      <Text variant="label" aria-hidden fit>
        {label}
      </Text>
      {children}
    </View>
  );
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
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  labeled: { gap: spacing.xs },
  box: { height: sizes.button },
  sign: { justifyContent: 'center' },
});
