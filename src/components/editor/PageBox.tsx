import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SheetForm } from '@/src/hooks/useSheetForm';
import { spacing, typography } from '@/src/theme';
import { Inset } from '../ui/Inset';
import { Problem } from '../ui/Problem';
import { ResultLine } from './ResultLine';
import { SheetBox } from './SheetBox';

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
      <View style={styles.status}>
        {parsed.ok ? (
          <ResultLine text={describe(parsed.value)} outdated={false} />
        ) : (
          <Problem message={parsed.message} style={styles.problem} />
        )}
      </View>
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
        onReturn={() => false}
        // Not the mono font, which draws the .= of q.=60 as one sign.
        style={[typography.body, styles.box]}
      />
    </Inset>
  );
}

const styles = StyleSheet.create({
  // Two lines high, so that the box stays put while a word is half typed.
  status: { minHeight: 36, justifyContent: 'center' },
  problem: { textAlign: 'center' },
  box: { height: 200, paddingVertical: spacing.sm, textAlign: 'left', textAlignVertical: 'top' },
});
