import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRowEditor } from '@/src/hooks/track/useRowEditor';
import { useLayout } from '@/src/hooks/useLayout';
import { spacing } from '@/src/theme';
import { barsOfRow } from '@/src/theory/time/track/timing';
import { FormRow } from '../editor/FormRow';
import { FormSheet } from '../editor/FormSheet';
import { Button } from '../ui/Button';
import { Inset } from '../ui/Inset';
import { Text } from '../ui/Text';
import { FormBox, LabeledBox } from './FormParts';
import { RowPreview } from './RowPreview';
import { TempoEntry } from './TempoEntry';
import { nameBars } from './words';

interface Props {
  /** Just past the last row for a new one. */
  openedIndex: number;
}

export function RowSheet({ openedIndex }: Props): ReactNode {
  const editor = useRowEditor(openedIndex);
  const { cramped } = useLayout();
  const { index, isNew, preview } = editor;
  const formProps = { form: editor.form, onChange: editor.change, onReturn: editor.submit };
  const [{ number: firstBar }] = barsOfRow(preview, index);
  const rowCount = preview.rows.length;

  return (
    <FormSheet
      title={nameBars(firstBar, preview.rows[index].barCount)}
      form={editor}
      trailing={{ label: isNew ? 'Add' : 'Done', onPress: editor.finish }}
    >
      <Inset>
        <RowPreview track={preview} rowIndex={index} message={editor.message} />
        <FormRow>
          <LabeledBox box="mark" placeholder="None" {...formProps} />
          <LabeledBox box="meter" flex={1.9} autoFocus={isNew} {...formProps} />
          <LabeledBox box="barCount" {...formProps} />
        </FormRow>
        <TempoEntry isFirstRow={index === 0} {...formProps} />
        <View style={styles.hold}>
          <Text aria-hidden style={styles.holdLabel}>
            Hold before bar {firstBar}, in seconds
          </Text>
          <View style={styles.holdBox}>
            <FormBox box="hold" placeholder="None" {...formProps} />
          </View>
        </View>
        {!isNew && (
          <FormRow>
            <Button
              label="Move up"
              icon="arrow-up"
              iconOnly
              flex={1}
              disabled={index === 0}
              onPress={() => editor.move(-1)}
            />
            <Button
              label="Move down"
              icon="arrow-down"
              iconOnly
              flex={1}
              disabled={index === rowCount - 1}
              onPress={() => editor.move(1)}
            />
            <Button
              label="Duplicate"
              icon="copy-outline"
              flex={3}
              once="row"
              onPress={editor.duplicate}
            />
            <Button
              label="Remove"
              icon="trash-outline"
              iconOnly={cramped}
              look="destructive"
              flex={3}
              once="row"
              disabled={rowCount === 1}
              onPress={editor.remove}
            />
          </FormRow>
        )}
      </Inset>
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  hold: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  holdLabel: { flex: 3 },
  holdBox: { flex: 1 },
});
