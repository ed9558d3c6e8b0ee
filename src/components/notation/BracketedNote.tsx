import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { NoteValue } from '@/src/theory/time/noteValue';
import { MusicGlyph } from './MusicGlyph';
import { NoteGlyph } from './NoteGlyph';
import { tupletGlyphs } from './smufl';

/** As shares of the note's height. */
const DIGIT = { em: 0.8, width: 0.26, height: 0.3 };
const ARM = { width: 0.22, height: 0.16 };
const GAP = 0.1;
const MIN_WIDTH = 0.8;
export const BRACKET_HEIGHT = DIGIT.height + GAP;

const STROKE = 1.5;

interface Props {
  note: NoteValue;
  size: number;
  color: string;
}

/** A note value in full: a tuplet's number stands above it, in a bracket. */
export function BracketedNote({ note: { tuplet, ...note }, size, color }: Props): ReactNode {
  return (
    <View style={[styles.note, { minWidth: size * MIN_WIDTH, gap: size * GAP }]}>
      {tuplet !== undefined && <Bracket tuplet={tuplet} size={size} color={color} />}
      <NoteGlyph note={note} size={size} color={color} />
    </View>
  );
}

interface BracketProps extends Omit<Props, 'note'> {
  tuplet: number;
}

function Bracket({ tuplet, size, color }: BracketProps): ReactNode {
  const digits = tupletGlyphs(String(tuplet));
  const number = { width: size * DIGIT.width * digits.length, height: size * DIGIT.height };
  const arm = { width: size * ARM.width, height: size * ARM.height, borderColor: color };
  return (
    <View style={styles.bracket}>
      <View style={[arm, styles.leftArm]} />
      <View style={number}>
        <MusicGlyph
          glyph={digits}
          left={0}
          baseline={number.height}
          fontSize={size * DIGIT.em}
          color={color}
        />
      </View>
      <View style={[arm, styles.rightArm]} />
    </View>
  );
}

const styles = StyleSheet.create({
  note: { alignItems: 'center' },
  bracket: { flexDirection: 'row', alignItems: 'flex-end', gap: STROKE },
  leftArm: { borderTopWidth: STROKE, borderLeftWidth: STROKE },
  rightArm: { borderTopWidth: STROKE, borderRightWidth: STROKE },
});
