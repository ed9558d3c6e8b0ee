import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '@/src/theme';
import { nameAndCents } from '@/src/theory/pitch/names';
import type { Marks } from './chordLayout';
import type { StaffGeometry } from './staffGeometry';
import { ClosingBarline } from './StaffLines';
import { StaffMarks } from './StaffMarks';

/** The least room on both sides of a chord together, in staff spaces. */
export const CHORD_MARGINS = 2.2;

interface Props {
  chord: Marks;
  staff: StaffGeometry;
  width: number;
  height: number;
}

/** A chord before a barline. Its parent draws the staff behind it. */
export function ChordMeasure({ chord, staff, width, height }: Props): ReactNode {
  const names = chord.places.map(({ pitch }) => nameAndCents(pitch));
  return (
    <View
      accessible
      accessibilityRole="image"
      accessibilityLabel={`Chord: ${names.join(', ')}`}
      style={[styles.measure, { width, height }]}
    >
      <StaffMarks marks={chord} staff={staff} head="whole" color={colors.accent} />
      <ClosingBarline {...staff} />
    </View>
  );
}

const styles = StyleSheet.create({
  measure: { alignItems: 'center', overflow: 'hidden' },
});
