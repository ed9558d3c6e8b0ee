import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '@/src/hooks/useLayout';
import { colors, fittedSize, MIN_FONT_SIZE, spacing } from '@/src/theme';
import { capitalize } from '@/src/theory/format';
import { integersFrom } from '@/src/theory/range';
import { BEAT_UNITS } from '@/src/theory/time/noteValue';
import { describeMarking, describePivot, describeTempoChange } from '@/src/theory/time/pivot';
import { formatBpm } from '@/src/theory/time/tempo';
import type { MatrixCell } from '@/src/theory/time/tempoMatrix';
import { BRACKET_HEIGHT } from '../notation/BracketedNote';
import { NoteGlyph } from '../notation/NoteGlyph';
import { PivotMarking } from '../notation/PivotMarking';
import { Text } from '../ui/Text';

const MAX_NOTE_SIZE = 56;
/** As shares of the stage's width. */
const NOTE_SIZE = 0.08;
const FIGURE_WIDTH = 0.2;
/** As shares of the pivot's notes. */
const BEAT_SIZE = 0.85;
const FIGURE_SIZE = 0.6;
const STAFF_HEIGHT = 0.5;

interface Props {
  startBpm: number;
  cell: MatrixCell;
}

/** The selected modulation over a double bar, between its two tempos. */
export function ScoreMarking({ startBpm, cell }: Props): ReactNode {
  const { compact, stageWidth } = useLayout();
  const size = Math.min(stageWidth * NOTE_SIZE, MAX_NOTE_SIZE);
  const [from, to] = [startBpm, cell.bpm].map((bpm) => `= ${formatBpm(bpm)}`);
  const characters = Math.max(from.length, to.length);
  const fitted = fittedSize(characters, stageWidth * FIGURE_WIDTH, size * FIGURE_SIZE);
  const fontSize = Math.max(fitted, MIN_FONT_SIZE);
  const caption = (
    <Text variant="caption" fit style={styles.caption}>
      {capitalize(describePivot(cell))}
    </Text>
  );

  function tempo(figure: string, color: string): ReactNode {
    return (
      <View style={styles.tempo}>
        <NoteGlyph note={BEAT_UNITS.quarter} size={size * BEAT_SIZE} color={color} />
        <Text variant="figure" color={color} allowFontScaling={false} style={{ fontSize }}>
          {figure}
        </Text>
      </View>
    );
  }

  return (
    <View style={styles.score}>
      <View style={styles.heading}>
        <Text variant="section" accessibilityRole="header" fit>
          Write this in the score
        </Text>
        {!compact && caption}
      </View>
      <View
        accessible
        accessibilityRole="image"
        accessibilityLabel={`${describeMarking(cell)}, so ${describeTempoChange(startBpm, cell.bpm)}`}
        style={styles.system}
      >
        {/* It keeps room for a bracket, so that a tap never moves the matrix. */}
        <View style={[styles.marks, { height: size * (1 + BRACKET_HEIGHT) }]}>
          {tempo(from, colors.text)}
          <PivotMarking pivot={cell} size={size} newTempoColor={colors.accent} bracketed />
          {tempo(to, colors.accent)}
        </View>
        <View style={[styles.staff, { height: size * STAFF_HEIGHT }]}>
          {integersFrom(1, 5).map((line) => (
            <View key={line} style={styles.staffLine} />
          ))}
          <View style={styles.doubleBar} />
        </View>
      </View>
      {compact && caption}
    </View>
  );
}

const styles = StyleSheet.create({
  score: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
  },
  caption: { textAlign: 'center' },
  system: { gap: spacing.sm, paddingVertical: spacing.xs, overflow: 'hidden' },
  marks: { flexDirection: 'row', alignItems: 'flex-end' },
  tempo: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  staff: { justifyContent: 'space-between' },
  staffLine: { height: 1, backgroundColor: colors.track },
  doubleBar: {
    position: 'absolute',
    alignSelf: 'center',
    width: 5,
    height: '100%',
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.engraving,
  },
});
