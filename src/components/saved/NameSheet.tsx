import { useNavigation } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { parseName } from '@/src/data/recordName';
import { useCloseSheet } from '@/src/hooks/useCloseSheet';
import { colors, sizes, spacing, typography } from '@/src/theme';
import { Inset } from '../ui/Inset';
import { Problem } from '../ui/Problem';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { TextBox } from '../ui/TextBox';

interface Props {
  title: string;
  initialName: string;
  /** What is being named. */
  summary: string;
  onSave(name: string): void;
}

export function NameSheet({ title, initialName, summary, onSave }: Props): ReactNode {
  const navigation = useNavigation();
  const close = useCloseSheet();
  const [text, setText] = useState(initialName);
  const name = parseName(text);

  /** Saves once, however quickly Save or Return is tapped again. */
  function save(): void {
    if (!name.ok || !navigation.isFocused()) return;
    close();
    onSave(name.value);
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
          autoFocus
          value={text}
          onChangeText={setText}
          onSubmitEditing={save}
          style={[typography.title, styles.name]}
        />
        {name.ok ? <Text variant="caption">{summary}</Text> : <Problem message={name.message} />}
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
