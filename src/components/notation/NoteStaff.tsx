import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '@/src/theme';
import { formatSigned } from '@/src/theory/format';
import type { SpelledPitch } from '@/src/theory/pitch/spelledPitch';
import { placeInRow } from '@/src/theory/pitch/staff';
import { Text } from '../ui/Text';
import { layOutNote } from './chordLayout';
import { fitStaff } from './staffGeometry';
import { BASS, CLEF_SPACES, FiveLines, TREBLE } from './StaffLines';
import { StaffMarks } from './StaffMarks';

const HEIGHT = 104;
const MAX_SPACE = 12;

interface Props {
  pitch: SpelledPitch;
}

/** One note on the staff that suits it, under its cents. Whatever holds it names it for VoiceOver. */
export function NoteStaff({ pitch }: Props): ReactNode {
  const [place] = placeInRow([pitch]);
  const clef = place.step < 0 ? BASS : TREBLE;
  const marks = layOutNote(place, 'whole');
  const staff = fitStaff([marks], HEIGHT, MAX_SPACE, 0, clef.steps);
  const pastClef = [styles.measure, { marginLeft: CLEF_SPACES * staff.space }];
  return (
    <View style={styles.figure}>
      <View style={pastClef}>
        <Text variant="smallNumber" color={colors.accent}>
          {formatSigned(pitch.cents, 1)}
        </Text>
      </View>
      <View style={styles.staff}>
        <FiveLines staff={staff} clef={clef} />
        <View style={pastClef}>
          <StaffMarks marks={marks} staff={staff} head="whole" color={colors.accent} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The margin takes back the room that a grand staff's brace has.
  figure: { width: 164, marginLeft: -MAX_SPACE },
  staff: { height: HEIGHT, overflow: 'hidden' },
  measure: { alignItems: 'center' },
});
