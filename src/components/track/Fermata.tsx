import type { ReactNode } from 'react';
import { View } from 'react-native';
import { MusicGlyph } from '../notation/MusicGlyph';
import { GLYPHS } from '../notation/smufl';

/** Bravura's fermata, in ems. */
const WIDTH = 0.61;
const HEIGHT = 0.33;

interface Props {
  /** Its width in points. */
  size: number;
  color: string;
}

export function Fermata({ size, color }: Props): ReactNode {
  const em = size / WIDTH;
  return (
    <View style={{ width: size, height: em * HEIGHT }}>
      <MusicGlyph
        glyph={GLYPHS.fermata}
        left={0}
        baseline={em * HEIGHT}
        fontSize={em}
        color={color}
      />
    </View>
  );
}
