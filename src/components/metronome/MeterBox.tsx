import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Draft } from '@/src/hooks/useDraft';
import { typography } from '@/src/theme';
import type { Meter } from '@/src/theory/time/meter';
import { Labeled } from '../editor/FormRow';
import { SheetBox } from '../editor/SheetBox';

const LONGEST_FIGURE = 9;

interface Props {
  label: string;
  draft: Draft<Meter>;
  /** What the box shows while nobody is typing in it. */
  restingText: string;
  flex: number;
  autoFocus?: boolean;
}

export function MeterBox({ label, draft, restingText, flex, autoFocus }: Props): ReactNode {
  const text = draft.typed ?? restingText;
  return (
    <Labeled label={label} flex={flex}>
      <SheetBox
        label={label}
        keyboard="numbers"
        autoFocus={autoFocus}
        value={text}
        refused={draft.message !== null}
        onChangeText={draft.type}
        onReturn={draft.submit}
        onBlur={draft.commit}
        style={[text.length > LONGEST_FIGURE ? typography.number : typography.figure, styles.box]}
      />
    </Labeled>
  );
}

const styles = StyleSheet.create({
  box: { height: 56 },
});
