import type { ReactNode } from 'react';
import { Inset } from './Inset';
import { Text } from './Text';

interface Props {
  children: string;
}

/** A line under a section: what to do when it is empty, or a footnote. */
export function Hint({ children }: Props): ReactNode {
  return (
    <Inset>
      <Text variant="caption">{children}</Text>
    </Inset>
  );
}
