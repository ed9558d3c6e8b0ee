import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useLayout } from '@/src/hooks/useLayout';
import { colors, spacing } from '@/src/theme';
import { Text } from '../ui/Text';
import type { Marks } from './chordLayout';
import { CHORD_MARGINS, ChordMeasure } from './ChordMeasure';
import type { StaffGeometry } from './staffGeometry';
import { OpeningDoubleBarline } from './StaffLines';

const MIN_WIDTH = 82;
const MAX_SHARE_OF_PANEL = 0.55;
const SMALLEST_READABLE_SPACE = 4.5;

/** The staff shrinks to keep its chord whole. A chord that would make it unreadable scrolls instead. */
export function spaceThatFits(chord: Marks, panelWidth: number): number {
  const space = (MAX_SHARE_OF_PANEL * panelWidth) / (chord.width + CHORD_MARGINS);
  return Math.max(SMALLEST_READABLE_SPACE, space);
}

interface Props {
  chord: Marks;
  name: string | undefined;
  staff: StaffGeometry;
  height: number;
}

/** The chord at the end of a row of notes. */
export function ClosingChord({ chord, name, staff, height }: Props): ReactNode {
  const { panelWidth } = useLayout();
  const width = Math.max(MIN_WIDTH, (chord.width + CHORD_MARGINS) * staff.space);
  return (
    <View style={{ width: Math.min(width, MAX_SHARE_OF_PANEL * panelWidth) }}>
      <OpeningDoubleBarline {...staff} />
      <ScrollView horizontal alwaysBounceHorizontal={false} style={styles.scroller}>
        <ChordMeasure chord={chord} staff={staff} width={width} height={height} />
      </ScrollView>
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
  scroller: { flexGrow: 0 },
  caption: { marginTop: spacing.xs, textAlign: 'center' },
});
