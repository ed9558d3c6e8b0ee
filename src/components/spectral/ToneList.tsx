import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TONE_COUNT, toneField } from '@/src/data/modules/spectral';
import { useInputTones } from '@/src/hooks/spectral/useInputTones';
import { usePitchReference } from '@/src/hooks/usePitchReference';
import { colors, spacing, withOpacity } from '@/src/theme';
import { toneLetter } from '@/src/theory/pitch/combinationTones';
import { formatHz, frequencyToHz, type Frequency } from '@/src/theory/pitch/frequency';
import { describeFrequency, detunedName } from '@/src/theory/pitch/names';
import { AddRow } from '../ui/AddRow';
import { Row } from '../ui/Row';
import { RemoveButton } from '../ui/RowButtons';
import { SectionBar } from '../ui/SectionBar';
import { Text } from '../ui/Text';

/** The inputs in the side panel: each as it was typed, with its pitch name or its Hz beside it. */
export function ToneList(): ReactNode {
  const { tones, canAdd, canRemove, edit, add, remove } = useInputTones();
  return (
    <>
      <SectionBar title="Input tones" note={`${tones.length} of ${TONE_COUNT.max}`} />
      {tones.map((tone, index) => (
        <InputRow
          key={index}
          tone={tone}
          index={index}
          canRemove={canRemove}
          onEdit={edit}
          onRemove={remove}
        />
      ))}
      {canAdd && <AddRow label="Add a tone" onPress={add} />}
    </>
  );
}

interface RowProps {
  tone: Frequency;
  index: number;
  canRemove: boolean;
  onEdit(index: number): void;
  onRemove(index: number): void;
}

function InputRow({ tone, index, canRemove, onEdit, onRemove }: RowProps): ReactNode {
  const reference = usePitchReference();
  const letter = toneLetter(index);
  const hz = frequencyToHz(tone, reference.a4Hz);
  return (
    <Row
      label={`Tone ${letter}, ${describeFrequency(tone, reference)}`}
      onPress={() => onEdit(index)}
      accessory={
        <RemoveButton
          label={`Remove tone ${letter}`}
          disabled={!canRemove}
          onPress={() => onRemove(index)}
        />
      }
    >
      <View style={styles.letter}>
        <Text variant="number" color={colors.accent}>
          {letter}
        </Text>
      </View>
      <Text variant="value" fit style={styles.value}>
        {toneField.format(tone, reference)}
      </Text>
      <Text variant="number" color={colors.textSecondary}>
        {typeof tone === 'number' ? detunedName(hz, reference, 1) : `${formatHz(hz)} Hz`}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  letter: {
    width: 28,
    height: 28,
    marginVertical: spacing.sm,
    marginRight: spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 14,
    backgroundColor: withOpacity(colors.accent, 0.2),
  },
  value: { flex: 1 },
});
