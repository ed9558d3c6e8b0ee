import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, MIN_FONT_SIZE } from '@/src/theme';
import type { Pivot } from '@/src/theory/time/pivot';
import { Text } from '../ui/Text';
import { BracketedNote } from './BracketedNote';
import { MusicGlyph } from './MusicGlyph';
import { NoteGlyph } from './NoteGlyph';
import { GLYPHS } from './smufl';

/** Bravura's arrow, in ems. */
const ARROW_WIDTH = 0.83;
/** As shares of a note's height. */
const ARROW_EM = 0.85;
const EQUALS_EM = 0.55;
const GAP = 0.14;

interface Props {
  pivot: Pivot;
  /** A note's height in points. */
  size?: number;
  newTempoColor?: string;
  /** Tuplets get their brackets, which stand above `size`. */
  bracketed?: boolean;
}

/** A metric modulation as a score prints it: ← the old tempo's value = the new tempo's →. */
export function PivotMarking({
  pivot,
  size = 24,
  newTempoColor = colors.text,
  bracketed,
}: Props): ReactNode {
  const Note = bracketed ? BracketedNote : NoteGlyph;
  return (
    <View aria-hidden style={[styles.marking, { gap: size * GAP }]}>
      <Arrow glyph={GLYPHS.arrowLeft} size={size} color={colors.text} />
      <Note note={pivot.column} size={size} color={colors.text} />
      <Text
        variant="number"
        allowFontScaling={false}
        style={{ fontSize: Math.max(MIN_FONT_SIZE, size * EQUALS_EM) }}
      >
        =
      </Text>
      <Note note={pivot.row} size={size} color={newTempoColor} />
      <Arrow glyph={GLYPHS.arrowRight} size={size} color={newTempoColor} />
    </View>
  );
}

interface ArrowProps {
  glyph: string;
  size: number;
  color: string;
}

function Arrow({ glyph, size, color }: ArrowProps): ReactNode {
  const em = size * ARROW_EM;
  return (
    <View style={{ width: em * ARROW_WIDTH, height: size }}>
      <MusicGlyph glyph={glyph} left={0} baseline={em} fontSize={em} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  marking: { flexDirection: 'row', alignItems: 'flex-end' },
});
