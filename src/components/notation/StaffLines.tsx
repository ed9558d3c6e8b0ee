import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '@/src/theme';
import { STAFF_STEPS } from '@/src/theory/pitch/staff';
import { integersFrom, type Range } from '@/src/theory/range';
import { MusicGlyph } from './MusicGlyph';
import { GLYPHS, SPACES_PER_EM } from './smufl';
import { yOf, type StaffGeometry } from './staffGeometry';

interface Clef {
  glyph: string;
  /** The line that it sits on. */
  step: number;
  /** From the lowest line of its staff to the highest. */
  steps: Range;
}

export const TREBLE: Clef = { glyph: GLYPHS.trebleClef, step: 4, steps: { min: 2, max: 10 } };
export const BASS: Clef = { glyph: GLYPHS.bassClef, step: -4, steps: { min: -10, max: -2 } };

const LINE_WIDTH = 1;
const BRACE_SPACES = 1.2;
/** How many staff spaces the brace and the clefs take up. */
export const CLEF_SPACES = 5.2;

/** One empty staff, behind whatever else its parent holds. */
export function FiveLines({ staff, clef }: { staff: StaffGeometry; clef: Clef }): ReactNode {
  const { space } = staff;
  const box = {
    left: space * BRACE_SPACES,
    top: yOf(staff, clef.steps.max) - LINE_WIDTH / 2,
    height: 4 * space + LINE_WIDTH,
  };
  return (
    <>
      <View style={[styles.lines, box]}>
        {integersFrom(1, 5).map((line) => (
          <View key={line} style={styles.line} />
        ))}
      </View>
      <MusicGlyph
        glyph={clef.glyph}
        left={space * 1.9}
        baseline={yOf(staff, clef.step)}
        fontSize={space * SPACES_PER_EM}
        color={colors.engraving}
      />
    </>
  );
}

function spanOfBarline(staff: StaffGeometry): { top: number; height: number } {
  const top = yOf(staff, STAFF_STEPS.max);
  return { top, height: yOf(staff, STAFF_STEPS.min) - top };
}

/** An empty grand staff, behind whatever else its parent holds. */
export function StaffLines(staff: StaffGeometry): ReactNode {
  const { top, height } = spanOfBarline(staff);
  return (
    <>
      <FiveLines staff={staff} clef={TREBLE} />
      <FiveLines staff={staff} clef={BASS} />
      <View style={[styles.barline, { left: staff.space * BRACE_SPACES, top, height }]} />
      <MusicGlyph
        glyph={GLYPHS.brace}
        left={0}
        baseline={top + height}
        fontSize={height}
        color={colors.textSecondary}
      />
    </>
  );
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
  lines: { position: 'absolute', right: 0, justifyContent: 'space-between' },
  line: { height: LINE_WIDTH, backgroundColor: colors.line },
  barline: { position: 'absolute', width: LINE_WIDTH, backgroundColor: colors.line },
});
