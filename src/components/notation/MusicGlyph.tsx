import type { ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';
import { fonts } from '@/src/theme';

/** Bravura's line reaches this many ems above its baseline, and as many below. */
const ASCENT_EMS = 2.012;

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
  const box = {
    left,
    top: baseline - ascent,
    width: fontSize * 2,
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
