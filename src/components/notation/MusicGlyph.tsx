import type { ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';
import { fonts } from '@/src/theme';

/** Bravura's line reaches this many ems above its baseline, and as many below. */
const ASCENT_EMS = 2.012;
/** iOS cuts text off at its box, and the line of a whole or half rest starts left of its origin. */
const OVERHANG_EMS = 0.15;

interface Props {
  glyph: string;
  left: number;
  baseline: number;
  fontSize: number;
  color: string;
}

/** A music symbol, placed in its parent by its baseline. */
export function MusicGlyph({ glyph, left, baseline, fontSize, color }: Props): ReactNode {
  const ascent = fontSize * ASCENT_EMS;
  const overhang = Math.ceil(fontSize * OVERHANG_EMS);
  const box = {
    left: left - overhang,
    paddingLeft: overhang,
    top: baseline - ascent,
    width: overhang + fontSize * 2,
    height: Math.ceil(ascent * 2) + 1,
  };
  return (
    <Text aria-hidden allowFontScaling={false} style={[styles.glyph, box, { fontSize, color }]}>
      {glyph}
    </Text>
  );
}

const styles = StyleSheet.create({
  glyph: { position: 'absolute', fontFamily: fonts.music, pointerEvents: 'none' },
});
