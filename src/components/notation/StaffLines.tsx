import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '@/src/theme';
import { STAFF_STEPS } from '@/src/theory/pitch/staff';
import { MusicGlyph } from './MusicGlyph';
import { GLYPHS, SPACES_PER_EM } from './smufl';
import { yOf, type StaffGeometry } from './staffGeometry';

const LINE_STEPS = [-10, -8, -6, -4, -2, 2, 4, 6, 8, 10];
const G4_STEP = 4;
const F3_STEP = -4;

/** How many staff spaces the brace and the clefs take up. */
export const CLEF_SPACES = 5.2;

/** An empty grand staff, behind whatever else its parent holds. */
export function StaffLines(staff: StaffGeometry): ReactNode {
  const { space } = staff;
  const top = yOf(staff, STAFF_STEPS.max);
  const bottom = yOf(staff, STAFF_STEPS.min);
  const left = space * 1.2;
  const clef = { left: space * 1.9, fontSize: space * SPACES_PER_EM, color: colors.engraving };
  return (
    <>
      {LINE_STEPS.map((step) => (
        <View key={step} style={[styles.line, { left, top: yOf(staff, step) - 0.5 }]} />
      ))}
      <View style={[styles.barline, { left, top, height: bottom - top }]} />
      <MusicGlyph
        glyph={GLYPHS.brace}
        left={0}
        baseline={bottom}
        fontSize={bottom - top}
        color={colors.textSecondary}
      />
      <MusicGlyph glyph={GLYPHS.trebleClef} baseline={yOf(staff, G4_STEP)} {...clef} />
      <MusicGlyph glyph={GLYPHS.bassClef} baseline={yOf(staff, F3_STEP)} {...clef} />
    </>
  );
}

function spanOfBarline(staff: StaffGeometry): { top: number; height: number } {
  const top = yOf(staff, STAFF_STEPS.max);
  return { top, height: yOf(staff, STAFF_STEPS.min) - top };
}

/** Ends the staff at its parent's right edge. */
export function ClosingBarline(staff: StaffGeometry): ReactNode {
  return <View style={[styles.barline, { right: 0 }, spanOfBarline(staff)]} />;
}

/** Starts a section at its parent's left edge. */
export function OpeningDoubleBarline(staff: StaffGeometry): ReactNode {
  return [0, 3].map((left) => (
    <View key={left} style={[styles.barline, { left }, spanOfBarline(staff)]} />
  ));
}

const styles = StyleSheet.create({
  line: { position: 'absolute', right: 0, height: 1, backgroundColor: colors.line },
  barline: { position: 'absolute', width: 1, backgroundColor: colors.line },
});
