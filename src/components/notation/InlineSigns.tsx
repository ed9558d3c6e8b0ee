import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { SpelledPitch } from '@/src/theory/pitch/spelledPitch';
import { SignGlyphs } from './SignGlyphs';
import { signsOf } from './signs';

/** Larger than a text font's own ♭, so that one sign can be told from another. */
const SPACE_PER_POINT = 0.44;

interface Props {
  pitch: SpelledPitch;
  /** The size of the text that the signs stand beside. */
  fontSize: number;
  color: string;
}

/** A pitch's signs off the staff, for a row that centers its children. */
export function InlineSigns({ pitch, fontSize, color }: Props): ReactNode {
  const signs = signsOf(pitch);
  const space = fontSize * SPACE_PER_POINT;
  const baseline = ((signs.above - signs.below) / 2) * space;
  return (
    <View style={{ width: signs.width * space + 2 }}>
      <SignGlyphs signs={signs} left={1} baseline={baseline} space={space} color={color} />
    </View>
  );
}
