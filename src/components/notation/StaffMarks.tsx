import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '@/src/theme';
import type { Marks } from './chordLayout';
import { MusicGlyph } from './MusicGlyph';
import { SignGlyphs } from './SignGlyphs';
import { GLYPHS, OTTAVA_GLYPHS, SPACES_PER_EM } from './smufl';
import {
  HEAD_WIDTHS,
  LEDGER_OVERHANG,
  ottavaY,
  yOf,
  type Notehead,
  type StaffGeometry,
} from './staffGeometry';

const OTTAVA_SPACES_PER_EM = 2.8;

interface Props {
  marks: Marks;
  staff: StaffGeometry;
  head: Notehead;
  color: string;
  /** Give the staff's height, if a caption must stand under it. */
  height?: number;
}

/** A note or a chord, with its signs and ledger lines. It starts at the staff's top edge. */
export function StaffMarks({ marks, staff, head, color, height }: Props): ReactNode {
  const { space } = staff;
  const ledgerWidth = (HEAD_WIDTHS[head] + 2 * LEDGER_OVERHANG) * space;
  const ottavas = new Set(
    marks.places.map(({ ottava }) => ottava).filter((ottava) => ottava !== 0),
  );
  return (
    <View style={{ width: marks.width * space, height }}>
      {marks.ledgers.map(({ step, x }, index) => (
        <View
          key={index}
          style={[
            styles.ledger,
            {
              top: yOf(staff, step) - 0.5,
              left: (x - LEDGER_OVERHANG) * space,
              width: ledgerWidth,
            },
          ]}
        />
      ))}
      {marks.signs.map(({ step, x, signs }, index) => (
        <SignGlyphs
          key={index}
          signs={signs}
          left={x * space}
          baseline={yOf(staff, step)}
          space={space}
          color={color}
        />
      ))}
      {marks.heads.map(({ step, x }, index) => (
        <MusicGlyph
          key={index}
          glyph={GLYPHS[`${head}Notehead`]}
          left={x * space}
          baseline={yOf(staff, step)}
          fontSize={space * SPACES_PER_EM}
          color={color}
        />
      ))}
      {[...ottavas].map((ottava) => (
        <MusicGlyph
          key={ottava}
          glyph={OTTAVA_GLYPHS[ottava]}
          left={(marks.heads[0].x - LEDGER_OVERHANG) * space}
          baseline={ottavaY(staff, marks, ottava)}
          fontSize={space * OTTAVA_SPACES_PER_EM}
          color={color}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  ledger: { position: 'absolute', height: 1, backgroundColor: colors.label },
});
