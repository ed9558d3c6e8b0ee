import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '@/src/theme';
import { ledgerSteps, type WrittenNote } from '@/src/theory/pitch/staff';
import { MusicGlyph } from './MusicGlyph';
import { GLYPHS, OTTAVA_GLYPHS, SPACES_PER_EM } from './smufl';
import { yOf, type StaffGeometry } from './staffGeometry';

const HEADS = {
  black: { glyph: GLYPHS.blackNotehead, widthSpaces: 1.18 },
  whole: { glyph: GLYPHS.wholeNotehead, widthSpaces: 1.69 },
};

export type Notehead = keyof typeof HEADS;

interface Props extends WrittenNote {
  staff: StaffGeometry;
  head: Notehead;
  color: string;
}

/** A notehead with its accidental, ledger lines and ottava sign. It starts at the staff's top edge. */
export function StaffNotehead({ step, accidental, ottava, staff, head, color }: Props): ReactNode {
  const { space } = staff;
  const { glyph, widthSpaces } = HEADS[head];
  const onStep = { baseline: yOf(staff, step), fontSize: space * SPACES_PER_EM, color };
  const overhang = -0.4 * space;
  return (
    <View style={{ width: widthSpaces * space }}>
      {ledgerSteps(step).map((ledger) => (
        <View
          key={ledger}
          style={[
            styles.ledger,
            { top: yOf(staff, ledger) - 0.5, left: overhang, right: overhang },
          ]}
        />
      ))}
      {accidental && <MusicGlyph glyph={GLYPHS[accidental]} left={-1.3 * space} {...onStep} />}
      <MusicGlyph glyph={glyph} left={0} {...onStep} />
      {ottava !== 0 && (
        <MusicGlyph
          glyph={OTTAVA_GLYPHS[ottava]}
          left={-0.8 * space}
          baseline={yOf(staff, step) + (ottava > 0 ? -1.8 : 3) * space}
          fontSize={2.8 * space}
          color={color}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  ledger: { position: 'absolute', height: 1, backgroundColor: colors.label },
});
