import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '@/src/theme';
import type { NoteValue } from '@/src/theory/time/noteValue';
import { MusicGlyph } from './MusicGlyph';
import { GLYPHS, noteGlyph, restGlyph, tupletGlyphs } from './smufl';

/** Bravura's proportions, in ems. */
const WIDTH = { whole: 0.48, stemmed: 0.36, flagged: 0.6, dot: 0.2, tupletDigit: 0.29 };
const REST_WIDTH = { onLine: 0.6, lineOverhang: 0.16, eighth: 0.27, extraFlag: 0.06 };
const STEMMED_HEIGHT = 1.06;
const HEIGHT_PER_EXTRA_FLAG = 0.19;
const HALF_NOTEHEAD = 0.16;

interface Props {
  note: NoteValue;
  /** Its height in points. */
  size?: number;
  color?: string;
  rest?: boolean;
}

/** A note value with its dot or tuplet number. Whatever holds it names it for VoiceOver. */
export function NoteGlyph({ note, size = 26, color = colors.text, rest }: Props): ReactNode {
  const { division, dotted, tuplet } = note;
  const extraFlags = Math.max(0, Math.log2(division / 16));
  const em = size / (STEMMED_HEIGHT + extraFlags * HEIGHT_PER_EXTRA_FLAG);
  const baseline = rest || division === 1 ? size * 0.55 : size - em * HALF_NOTEHEAD;
  const digits = String(tuplet ?? '');

  const noteWidth = em * (rest ? restWidth(division) : bareWidth(division));
  const dotWidth = dotted ? em * WIDTH.dot : 0;
  const width = noteWidth + dotWidth + em * WIDTH.tupletDigit * digits.length;

  return (
    <View style={[styles.box, { width: width + 2, height: size }]}>
      <MusicGlyph
        glyph={rest ? restGlyph(division) : noteGlyph(division)}
        left={rest && division <= 2 ? em * REST_WIDTH.lineOverhang : 0}
        baseline={baseline}
        fontSize={em}
        color={color}
      />
      {dotted && (
        <MusicGlyph
          glyph={GLYPHS.dot}
          left={noteWidth + dotWidth * 0.4}
          baseline={baseline}
          fontSize={em}
          color={color}
        />
      )}
      {tuplet !== undefined && (
        <MusicGlyph
          glyph={tupletGlyphs(digits)}
          left={noteWidth + 1}
          baseline={size * 0.38}
          fontSize={em * 0.9}
          color={color}
        />
      )}
    </View>
  );
}

function bareWidth(division: number): number {
  if (division === 1) return WIDTH.whole;
  return division < 8 ? WIDTH.stemmed : WIDTH.flagged;
}

function restWidth(division: number): number {
  if (division <= 2) return REST_WIDTH.onLine;
  return REST_WIDTH.eighth + Math.max(0, Math.log2(division / 8)) * REST_WIDTH.extraFlag;
}

const styles = StyleSheet.create({
  box: { overflow: 'hidden' },
});
