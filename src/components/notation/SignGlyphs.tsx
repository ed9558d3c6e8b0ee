import type { ReactNode } from 'react';
import { MusicGlyph } from './MusicGlyph';
import type { Signs } from './signs';
import { SPACES_PER_EM } from './smufl';

interface Props {
  signs: Signs;
  left: number;
  baseline: number;
  /** One staff space, in points. */
  space: number;
  color: string;
}

export function SignGlyphs({ signs, left, baseline, space, color }: Props): ReactNode {
  return signs.glyphs.map(({ glyph, x }) => (
    <MusicGlyph
      key={x}
      glyph={glyph}
      left={left + x * space}
      baseline={baseline}
      fontSize={space * SPACES_PER_EM}
      color={color}
    />
  ));
}
