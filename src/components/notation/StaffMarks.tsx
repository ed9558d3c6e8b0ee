import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '@/src/theme';
import type { StaffPlace } from '@/src/theory/pitch/staff';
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

/** The highest note if it is written lower than it sounds, and the lowest if higher. */
function underOttava(places: StaffPlace[]): StaffPlace[] {
  const ascending = [...places].sort((a, b) => a.step - b.step);
  return [
    ...ascending.filter(({ ottava }) => ottava < 0).slice(0, 1),
    ...ascending.filter(({ ottava }) => ottava > 0).slice(-1),
  ];
}

interface Props {
  marks: Marks;
  staff: StaffGeometry;
  head: Notehead;
  color: string;
}

/** A note or a chord, with its signs and ledger lines. It starts at the staff's top edge. */
export function StaffMarks({ marks, staff, head, color }: Props): ReactNode {
  const { space } = staff;
  const ledgerWidth = (HEAD_WIDTHS[head] + 2 * LEDGER_OVERHANG) * space;
  return (
    <View style={{ width: marks.width * space }}>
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
      {underOttava(marks.places).map((place) => (
        <MusicGlyph
          key={place.ottava}
          glyph={OTTAVA_GLYPHS[place.ottava]}
          left={(marks.heads[0].x - LEDGER_OVERHANG) * space}
          baseline={ottavaY(staff, place)}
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
