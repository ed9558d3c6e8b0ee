import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useScale } from '@/src/hooks/scale/useScale';
import { useNotation } from '@/src/hooks/useNotation';
import { colors, spacing } from '@/src/theme';
import { formatFixed, formatSigned } from '@/src/theory/format';
import { formatHz, isAudible } from '@/src/theory/pitch/frequency';
import { describeNote, spelledName } from '@/src/theory/pitch/names';
import { degreeNote } from '@/src/theory/scale/degreeNote';
import { NoteStaff } from '../notation/NoteStaff';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Inset } from '../ui/Inset';
import { SectionBar } from '../ui/SectionBar';
import { Text } from '../ui/Text';

export function SelectedDegree(): ReactNode {
  const { degrees, root, selectedNumber, removeSelected } = useScale();
  const degree = degrees[selectedNumber - 1];
  const note = degreeNote(root, degree, useNotation());

  return (
    <>
      <SectionBar title="Selected" note={`Degree ${selectedNumber} of ${degrees.length}`} />
      <Inset>
        <Card>
          <View accessible accessibilityLabel={describeNote(note)} style={styles.row}>
            {isAudible(note.hz) ? (
              <NoteStaff pitch={note.written} />
            ) : (
              <Text variant="caption">Beyond hearing</Text>
            )}
            <View style={styles.frequency}>
              <Text variant="headline" color={colors.accent} fit>
                {formatHz(note.hz)}
              </Text>
              <Text variant="label">Hz</Text>
            </View>
          </View>
          <Fact label="Above the root" value={`${formatFixed(degree.cents, 1)}¢`} />
          <Fact
            label={`From ${spelledName(note.nearest)} in 12-TET`}
            value={`${formatSigned(note.nearest.cents, 1)}¢`}
          />
          <View style={styles.row}>
            <Button
              label="Edit"
              spokenLabel={`Edit degree ${selectedNumber}`}
              icon="create-outline"
              flex={1}
              onPress={() => router.navigate('/interval/degree')}
            />
            {removeSelected && (
              <Button
                label="Remove"
                spokenLabel={`Remove degree ${selectedNumber}`}
                icon="trash-outline"
                flex={1}
                once="remove"
                onPress={removeSelected}
              />
            )}
          </View>
        </Card>
      </Inset>
    </>
  );
}

function Fact({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <View accessible style={styles.row}>
      <Text variant="caption" style={styles.filling}>
        {label}
      </Text>
      <Text variant="number">{value}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  frequency: { flex: 1, alignItems: 'flex-end' },
  filling: { flex: 1 },
});
