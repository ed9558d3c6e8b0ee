import type { ReactNode } from 'react';
import { colors } from '@/src/theme';
import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';

interface Props {
  label: string;
  onPress(): void;
}

export function AddRow({ label, onPress }: Props): ReactNode {
  return (
    <Row label={label} once={label} onPress={onPress}>
      <Icon name="add" />
      <Text color={colors.accent}>{label}</Text>
    </Row>
  );
}
