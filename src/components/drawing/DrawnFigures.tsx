import { Glyphs, Skia, type Glyph } from '@shopify/react-native-skia';
import { use, type ReactNode } from 'react';
import { TypefacesContext } from '@/src/context/typefaces';
import { MONO_ADVANCE } from '@/src/theme';

/** Centered on `x`. */
export interface Figure {
  text: string;
  x: number;
  baseline: number;
}

interface Props {
  figures: Figure[];
  size: number;
  color: string;
  face?: 'mono' | 'monoBold';
}

/** Numbers by the hundred inside a `Drawing`, as one run of glyphs in the mono font. */
export function DrawnFigures({ figures, size, color, face = 'mono' }: Props): ReactNode {
  const typeface = use(TypefacesContext)[face];
  if (!typeface || figures.length === 0) return null;

  const font = Skia.Font(typeface, size);
  const ids = font.getGlyphIDs(figures.map(({ text }) => text).join(''));
  const glyphs: Glyph[] = [];
  for (const { text, x, baseline } of figures) {
    for (let index = 0; index < text.length; index += 1) {
      const left = x + (index - text.length / 2) * size * MONO_ADVANCE;
      glyphs.push({ id: ids[glyphs.length], pos: { x: left, y: baseline } });
    }
  }
  return <Glyphs font={font} glyphs={glyphs} color={color} />;
}
