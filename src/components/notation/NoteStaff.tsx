import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '@/src/theme';
import type { SpelledPitch } from '@/src/theory/pitch/spelledPitch';
import { placeInRow } from '@/src/theory/pitch/staff';
import { layOutNote } from './chordLayout';
import { fitStaff } from './staffGeometry';
import { CLEF_SPACES, StaffLines } from './StaffLines';
import { StaffMarks } from './StaffMarks';

const HEIGHT = 120;
const MAX_SPACE = 8;

interface Props {
  pitch: SpelledPitch;
}

/** One note on a small staff. Whatever holds it names it for VoiceOver. */
export function NoteStaff({ pitch }: Props): ReactNode {
  const marks = layOutNote(placeInRow([pitch])[0], 'whole');
  const staff = fitStaff([marks], HEIGHT, MAX_SPACE);
  return (
    <View style={styles.staff}>
      <StaffLines {...staff} />
      <View style={[styles.measure, { marginLeft: CLEF_SPACES * staff.space }]}>
        <StaffMarks marks={marks} staff={staff} head="whole" color={colors.accent} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  staff: { width: 136, height: HEIGHT, overflow: 'hidden' },
  measure: { alignItems: 'center' },
});
