import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { SheetForm } from '@/src/hooks/useSheetForm';
import { spacing, typography } from '@/src/theme';
import { Inset } from '../ui/Inset';
import { SheetBox } from './SheetBox';
import { StatusLine } from './StatusLine';

interface Props<T> {
  label: string;
  form: SheetForm<T, string>;
  /** What the text comes to, for the line above the box. */
  describe(value: T): string;
  placeholder?: string;
  autoFocus?: boolean;
}

/** A box for many lines of text, under what they come to or what is wrong with them. */
export function PageBox<T>({ form, describe, ...box }: Props<T>): ReactNode {
  const { typed, parsed } = form;
  return (
    <Inset>
      <StatusLine
        result={parsed.ok ? describe(parsed.value) : ''}
        problem={parsed.ok ? null : parsed.message}
      />
      <SheetBox
        {...box}
        keyboard="letters"
        multiline
        submitBehavior="newline"
        returnKeyType="default"
        value={typed}
        // A tap places the caret: with all selected, one key would replace the page.
        selection={undefined}
        refused={!parsed.ok}
        onChangeText={form.type}
        // Not the mono font, which draws the .= of q.=60 as one sign.
        style={[typography.body, styles.box]}
      />
    </Inset>
  );
}

const styles = StyleSheet.create({
  box: { height: 200, paddingVertical: spacing.sm, textAlign: 'left', textAlignVertical: 'top' },
});
