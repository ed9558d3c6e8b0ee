import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '@/src/theme';
import { Text } from '../ui/Text';
import type { Marks } from './chordLayout';
import { CHORD_MARGINS, ChordMeasure } from './ChordMeasure';
import type { StaffGeometry } from './staffGeometry';
import { CLEF_SPACES, OpeningDoubleBarline } from './StaffLines';

const MIN_WIDTH = 82;
const USUAL_SHARE_OF_PANEL = 0.55;
const SMALLEST_READABLE_SPACE = 4.5;
/** One note of the row, and the stage's margins. */
const WIDTH_KEPT_FOR_ROW = 68;

/** The staff shrinks to keep its chord whole. Before it gets unreadable, the row gives up room. */
export function spaceThatFits(chord: Marks, panelWidth: number): number {
  const spaces = chord.width + CHORD_MARGINS;
  const usual = (USUAL_SHARE_OF_PANEL * panelWidth) / spaces;
  const largest = (panelWidth - WIDTH_KEPT_FOR_ROW) / (CLEF_SPACES + spaces);
  return Math.min(largest, Math.max(SMALLEST_READABLE_SPACE, usual));
}

interface Props {
  chord: Marks;
  name: string | undefined;
  staff: StaffGeometry;
  height: number;
}

/** The chord at the end of a row of notes. */
export function ClosingChord({ chord, name, staff, height }: Props): ReactNode {
  const width = Math.max(MIN_WIDTH, (chord.width + CHORD_MARGINS) * staff.space);
  return (
    <View style={{ width }}>
      <OpeningDoubleBarline {...staff} />
      <ChordMeasure chord={chord} staff={staff} width={width} height={height} />
      <Text variant="label" color={colors.accent} aria-hidden style={styles.caption}>
        Chord
      </Text>
      {name !== undefined && (
        <Text variant="smallNumber" color={colors.text} numberOfLines={2} style={styles.caption}>
          {name}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  caption: { marginTop: spacing.xs, textAlign: 'center' },
});
