import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { useCloseSheet } from '@/src/hooks/useCloseSheet';
import type { SheetForm } from '@/src/hooks/useSheetForm';
import { Sheet } from '../ui/Sheet';

interface Props {
  title: string;
  form: Pick<SheetForm<unknown, unknown>, 'problem' | 'cancel'>;
  children: ReactNode;
}

/** While its form is refused, only Cancel closes it. */
export function FormSheet({ title, form, children }: Props): ReactNode {
  const close = useCloseSheet();
  const canClose = form.problem === null;
  return (
    <Sheet
      title={title}
      leading={{ label: 'Cancel', onPress: form.cancel }}
      trailing={{ label: 'Done', onPress: () => canClose && close() }}
    >
      <Stack.Screen options={{ gestureEnabled: canClose }} />
      {children}
    </Sheet>
  );
}
