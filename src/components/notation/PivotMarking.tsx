import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '@/src/theme';
import type { Pivot } from '@/src/theory/time/pivot';
import { Text } from '../ui/Text';
import { NoteGlyph } from './NoteGlyph';

interface Props {
  pivot: Pivot;
  size?: number;
  newTempoColor?: string;
}

/** A metric modulation as a score prints it, with the old tempo's value first. */
export function PivotMarking({ pivot, size, newTempoColor }: Props): ReactNode {
  return (
    <View style={styles.marking}>
      <NoteGlyph note={pivot.column} size={size} />
      <Text variant="number" color={colors.textSecondary} aria-hidden>
        =
      </Text>
      <NoteGlyph note={pivot.row} size={size} color={newTempoColor} />
    </View>
  );
}

const styles = StyleSheet.create({
  marking: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
