import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '@/src/hooks/useLayout';
import { colors, spacing, stageTextSizes } from '@/src/theme';
import { formatSigned } from '@/src/theory/format';
import { formatHz, midiToHz } from '@/src/theory/pitch/frequency';
import { nameAndCents, spelledName, type PitchReference } from '@/src/theory/pitch/names';
import { isWrittenAsNearest, type SpelledNote } from '@/src/theory/pitch/spelledNote';
import { midiOf } from '@/src/theory/pitch/spelledPitch';
import { GrandStaff } from '../notation/GrandStaff';
import { PitchLabel } from '../notation/PitchLabel';
import { StaffBar } from '../notation/StaffBar';
import { Text } from '../ui/Text';
import { CentsRuler } from './CentsRuler';
import { Piano } from './Piano';

const FULL = {
  staffHeight: 260,
  staffSpace: 17,
  nameSize: stageTextSizes.pitchName.regular,
  pianoHeight: 190,
  gap: spacing.lg,
};
const COMPACT = {
  staffHeight: 132,
  staffSpace: 10,
  nameSize: stageTextSizes.pitchName.compact,
  pianoHeight: 112,
  gap: spacing.xs,
};

interface Props {
  note: SpelledNote;
  reference: PitchReference;
  onPressNote(): void;
  onPressKey(midi: number): void;
}

export function PitchStage({ note, reference, onPressNote, onPressKey }: Props): ReactNode {
  const { staffHeight, staffSpace, nameSize, pianoHeight, gap } = useLayout().compact
    ? COMPACT
    : FULL;
  const { nearest, written } = note;
  const midi = midiOf(nearest);
  const onStaff = {
    pitch: written,
    label: `${nameAndCents(written, 1)} on the staff`,
    color: colors.accent,
    onPress: onPressNote,
  };

  return (
    <View style={[styles.stage, { gap }]}>
      <StaffBar>
        {!isWrittenAsNearest(note) && (
          <View aria-hidden style={styles.written}>
            <Text variant="label">Written</Text>
            <PitchLabel pitch={written} />
          </View>
        )}
      </StaffBar>
      <View style={styles.reading}>
        <View style={styles.half}>
          <GrandStaff notes={[onStaff]} head="whole" height={staffHeight} space={staffSpace} />
        </View>
        <View accessible style={styles.half}>
          <Text variant="headline" fit style={[styles.centered, { fontSize: nameSize }]}>
            {spelledName(nearest)}
          </Text>
          <Text variant="figure" color={colors.accent} style={styles.centered}>
            {formatSigned(nearest.cents, 1)}¢
          </Text>
          <Text variant="caption" style={styles.centered}>
            from {formatHz(midiToHz(midi, reference.a4Hz))} Hz
          </Text>
        </View>
      </View>
      <CentsRuler cents={nearest.cents} />
      <View style={[styles.growing, { height: pianoHeight }]}>
        <Piano midi={midi} spelling={reference.spelling} onPress={onPressKey} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flexGrow: 1, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  reading: { flexGrow: 1, flexDirection: 'row', alignItems: 'center' },
  written: { alignItems: 'flex-end', gap: 2 },
  half: { flex: 1 },
  centered: { textAlign: 'center' },
  growing: { flexGrow: 1 },
});
