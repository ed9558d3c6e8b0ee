import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '@/src/hooks/useLayout';
import { colors, spacing } from '@/src/theme';
import { formatSigned } from '@/src/theory/format';
import { formatHz, midiToHz, type Pitch } from '@/src/theory/pitch/frequency';
import { pitchName, type PitchReference } from '@/src/theory/pitch/names';
import { GrandStaff } from '../notation/GrandStaff';
import { Text } from '../ui/Text';
import { CentsRuler } from './CentsRuler';
import { Piano } from './Piano';

const FULL = { staffHeight: 310, staffSpace: 19, nameSize: 104, pianoHeight: 200, gap: spacing.xl };
const COMPACT = {
  staffHeight: 150,
  staffSpace: 10,
  nameSize: 56,
  pianoHeight: 112,
  gap: spacing.xs,
};

interface Props extends Pitch {
  reference: PitchReference;
  onPressNote(): void;
  onPressKey(midi: number): void;
}

export function PitchStage({ midi, cents, reference, onPressNote, onPressKey }: Props): ReactNode {
  const { staffHeight, staffSpace, nameSize, pianoHeight, gap } = useLayout().compact
    ? COMPACT
    : FULL;
  const name = pitchName(midi, reference.spelling);
  const note = { midi, label: `${name} on the staff`, color: colors.accent, onPress: onPressNote };

  return (
    <View style={[styles.stage, { gap }]}>
      <View style={styles.reading}>
        <View style={styles.half}>
          <GrandStaff notes={[note]} head="whole" height={staffHeight} space={staffSpace} />
        </View>
        <View accessible style={styles.half}>
          <Text variant="headline" fit style={[styles.centered, { fontSize: nameSize }]}>
            {name}
          </Text>
          <Text variant="figure" color={colors.accent} style={styles.centered}>
            {formatSigned(cents, 1)}¢
          </Text>
          <Text variant="caption" style={styles.centered}>
            from {formatHz(midiToHz(midi, reference.a4Hz))} Hz
          </Text>
        </View>
      </View>
      <CentsRuler cents={cents} />
      <View style={[styles.growing, { height: pianoHeight }]}>
        <Piano midi={midi} spelling={reference.spelling} onPress={onPressKey} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flexGrow: 1, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  reading: { flexGrow: 1, flexDirection: 'row', alignItems: 'center' },
  half: { flex: 1 },
  centered: { textAlign: 'center' },
  growing: { flexGrow: 1 },
});
