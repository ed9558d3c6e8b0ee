import { Skia, Text } from '@shopify/react-native-skia';
import { use, type ReactNode } from 'react';
import { TypefacesContext, type Typefaces } from '@/src/context/typefaces';
import { colors, drawnTextSizes } from '@/src/theme';
import { sum } from '@/src/theory/sum';

const ALIGNMENT = { left: 0, center: 0.5, right: 1 };

interface Props {
  /** Skia has no fallback fonts, and the mono font lacks ♯, ♭ and ♩. */
  text: string;
  x: number;
  baseline: number;
  size?: number;
  color?: string;
  align?: keyof typeof ALIGNMENT;
  face?: keyof Typefaces;
}

/** A label inside a `Drawing`. */
export function DrawnText(props: Props): ReactNode {
  const {
    text,
    x,
    baseline,
    size = drawnTextSizes.small,
    color = colors.label,
    align = 'center',
    face = 'mono',
  } = props;
  const typeface = use(TypefacesContext)[face];
  if (!typeface) return null;

  const font = Skia.Font(typeface, size);
  const width = sum(font.getGlyphWidths(font.getGlyphIDs(text)));
  return (
    <Text text={text} font={font} color={color} x={x - width * ALIGNMENT[align]} y={baseline} />
  );
}
