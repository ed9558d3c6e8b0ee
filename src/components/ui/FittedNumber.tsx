import type { ReactNode } from 'react';
import { fittedSize } from '@/src/theme';
import { Text } from './Text';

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
