import type { ReactNode } from 'react';
import { Text } from './Text';

/** The width of every character of the mono font, as a share of its size. */
export const MONO_ADVANCE = 0.6;

/** The largest size, up to `maxSize`, at which that many mono characters fit the width. */
export function fittedSize(characters: number, width: number, maxSize: number): number {
  return Math.min(maxSize, Math.floor(width / (characters * MONO_ADVANCE)));
}

interface Props {
  children: string;
  /** The room that it has. */
  width: number;
  maxSize: number;
  color?: string;
}

/** A figure whose length varies widely, set as large as its room allows. */
export function FittedNumber({ children, width, maxSize, color }: Props): ReactNode {
  const fontSize = fittedSize(children.length, width, maxSize);
  return (
    <Text variant="figure" color={color} fit style={{ fontSize, maxWidth: width }}>
      {children}
    </Text>
  );
}
