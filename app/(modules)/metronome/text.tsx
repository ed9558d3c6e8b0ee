import { Stack } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ResultLine } from '@/src/components/editor/ResultLine';
import { SheetBox } from '@/src/components/editor/SheetBox';
import { ImportMidiButton } from '@/src/components/track/ImportMidiButton';
import { WordGuide } from '@/src/components/track/WordGuide';
import { Inset } from '@/src/components/ui/Inset';
import { Problem } from '@/src/components/ui/Problem';
import { Sheet } from '@/src/components/ui/Sheet';
import { describeLength, readTrack } from '@/src/data/trackSetup';
import { useTrack } from '@/src/hooks/track/useTrack';
import { useCloseSheet } from '@/src/hooks/useCloseSheet';
import { useDraft } from '@/src/hooks/useDraft';
import { spacing, typography } from '@/src/theme';

export default function TextSheet(): ReactNode {
  const close = useCloseSheet();
  const { track, values, setRows } = useTrack();
  const draft = useDraft({ value: track, parse: readTrack, onCommit: ({ rows }) => setRows(rows) });
  // Leaving the app drops a refused draft. A whole piece is too much to lose to a look at the score.
  const [text, setText] = useState(values.track);
  const typed = readTrack(text);

  function cancel(): void {
    draft.drop();
    close();
  }

  return (
    <Sheet
      title="Track as Text"
      leading={{ label: 'Cancel', onPress: cancel }}
      trailing={{ label: 'Done', onPress: () => typed.ok && close() }}
    >
      <Stack.Screen options={{ gestureEnabled: typed.ok }} />
      <Inset>
        <View style={styles.status}>
          {typed.ok ? (
            <ResultLine text={describeLength(typed.value)} outdated={false} />
          ) : (
            <Problem message={typed.message} style={styles.problem} />
          )}
        </View>
        <SheetBox
          label="Track"
          keyboard="letters"
          multiline
          submitBehavior="newline"
          returnKeyType="default"
          value={text}
          // A tap places the caret: with all selected, one key would replace the piece.
          selection={undefined}
          refused={!typed.ok}
          onChangeText={(next) => {
            setText(next);
            draft.type(next);
          }}
          onReturn={() => false}
          // Not the mono font, which draws the .= of q.=60 as one sign.
          style={[typography.body, styles.box]}
        />
      </Inset>
      <WordGuide />
      <Inset>
        <ImportMidiButton onImported={cancel} />
      </Inset>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // Two lines high, so that the box stays put while a word is half typed.
  status: { minHeight: 36, justifyContent: 'center' },
  problem: { textAlign: 'center' },
  box: { height: 200, paddingVertical: spacing.sm, textAlign: 'left', textAlignVertical: 'top' },
});
