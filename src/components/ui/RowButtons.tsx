import type { ReactNode } from 'react';
import { colors } from '@/src/theme';
import { IconButton } from './IconButton';

interface Props {
  label: string;
  onPress(): void;
  disabled?: boolean;
}

/** At the end of a row: opens the sheet that changes its item. */
export function MoreButton(props: Props): ReactNode {
  return <IconButton icon="ellipsis-horizontal" color={colors.label} size={18} {...props} />;
}

/** At the end of a row: takes its item out of the list. */
export function RemoveButton(props: Props): ReactNode {
  return (
    <IconButton
      icon="remove-circle-outline"
      color={colors.label}
      size={22}
      once="remove"
      {...props}
    />
  );
}
