import { useNavigation } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { parseName } from '@/src/data/recordName';
import { useCloseSheet } from '@/src/hooks/useCloseSheet';
import { colors, sizes, spacing, typography } from '@/src/theme';
import { Button } from './Button';
import { Inset } from './Inset';
import { Problem } from './Problem';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { TextBox } from './TextBox';

interface Props {
  title: string;
  initialName: string;
  /** What is being named. */
  summary: string;
  onSave(name: string): void;
  /** Given for something that is already saved. */
  onDelete?(): void;
}

/** Names, renames or deletes a preset or an analysis. */
export function NameSheet({ title, initialName, summary, onSave, onDelete }: Props): ReactNode {
  const navigation = useNavigation();
  const close = useCloseSheet();
  const [text, setText] = useState(initialName);
  const [confirming, setConfirming] = useState(false);
  const name = parseName(text);

  /** Acts once, however quickly the button is tapped again. */
  function closeAnd(act: () => void): void {
    if (!navigation.isFocused()) return;
    close();
    act();
  }

  function save(): void {
    if (name.ok) closeAnd(() => onSave(name.value));
  }

  return (
    <Sheet
      title={title}
      leading={{ label: 'Cancel', onPress: close }}
      trailing={{ label: 'Save', onPress: save }}
    >
      <Inset>
        <TextBox
          label="Name"
          keyboard="letters"
          autoCapitalize="sentences"
          autoFocus={!onDelete}
          value={text}
          onChangeText={setText}
          onSubmitEditing={save}
          style={[typography.title, styles.name]}
        />
        {name.ok ? <Text variant="caption">{summary}</Text> : <Problem message={name.message} />}
        {onDelete && !confirming && (
          <Button
            label="Delete"
            icon="trash-outline"
            look="destructive"
            onPress={() => setConfirming(true)}
          />
        )}
        {onDelete && confirming && (
          <>
            <Button label="Keep it" onPress={() => setConfirming(false)} />
            <Button
              label="Delete for good"
              icon="trash"
              look="destructive"
              onPress={() => closeAnd(onDelete)}
            />
          </>
        )}
      </Inset>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  name: {
    minHeight: sizes.button,
    paddingHorizontal: spacing.lg,
    borderRadius: sizes.radius,
    backgroundColor: colors.background,
  },
});
