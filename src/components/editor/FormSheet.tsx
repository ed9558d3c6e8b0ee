import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { useCloseSheet } from '@/src/hooks/useCloseSheet';
import type { SheetForm } from '@/src/hooks/useSheetForm';
import { Sheet } from '../ui/Sheet';
import type { SheetHeaderProps } from '../ui/SheetHeader';

interface Props {
  title: string;
  form: Pick<SheetForm<unknown, unknown>, 'problem' | 'cancel'>;
  /** In place of a Done that only closes the sheet. */
  trailing?: SheetHeaderProps['trailing'];
  children: ReactNode;
}

/** While its form is refused, only Cancel closes it. */
export function FormSheet({ title, form, trailing, children }: Props): ReactNode {
  const close = useCloseSheet();
  const canClose = form.problem === null;
  return (
    <Sheet
      title={title}
      leading={{ label: 'Cancel', onPress: form.cancel }}
      trailing={trailing ?? { label: 'Done', onPress: () => canClose && close() }}
    >
      <Stack.Screen options={{ gestureEnabled: canClose }} />
      {children}
    </Sheet>
  );
}
