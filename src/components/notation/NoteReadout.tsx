import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '@/src/theme';
import { formatSigned } from '@/src/theory/format';
import { formatHz, isAudible } from '@/src/theory/pitch/frequency';
import { describeWritten } from '@/src/theory/pitch/names';
import type { SpelledNote } from '@/src/theory/pitch/spelledNote';
import { Text } from '../ui/Text';
import { PitchName } from './PitchName';

interface Props {
  /** For VoiceOver. */
  label: string;
  note: SpelledNote;
  color?: string;
  align?: 'right';
}

/** The note that an interval leads to, with its cents and Hz. */
export function NoteReadout({ label, note, color, align }: Props): ReactNode {
  const audible = isAudible(note.hz);
  return (
    <View
      accessible
      accessibilityLabel={`${label}: ${describeWritten(note)}`}
      style={[styles.readout, align && styles.atRight]}
    >
      {audible && <PitchName pitch={note.written} variant="figure" color={color} />}
      <View>
        <Text variant="smallNumber">
          {audible ? `${formatSigned(note.written.cents, 1)}¢` : 'Beyond hearing'}
        </Text>
        <Text variant="smallNumber" color={colors.text}>
          {formatHz(note.hz)} Hz
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  readout: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  atRight: { justifyContent: 'flex-end' },
});
