import { useSyncExternalStore } from 'react';
import { useServices } from '@/src/context/services';
import type { Inputs } from '@/src/data/inputs';
import { retraceInputs } from '@/src/services/storage/changeInputs';
import type { HistoryDirection } from '@/src/services/storage/history';
import { commitDrafts, isTyping, useIsTyping } from './openDrafts';

interface UndoAndRedo {
  canUndo: boolean;
  canRedo: boolean;
  undo(): void;
  redo(): void;
}

function useCanGo(inputs: Inputs, direction: HistoryDirection): boolean {
  const { store } = useServices();
  return useSyncExternalStore(
    (onChange) => store.watch(inputs, onChange),
    () => store.history.steps(inputs, direction).length > 0,
  );
}

/** A module's Undo and Redo. What is being typed counts as the newest step. */
export function useHistory(inputs: Inputs): UndoAndRedo {
  const { store } = useServices();
  const hasDraft = useIsTyping();
  const hasSteps = useCanGo(inputs, 'undo');
  const hasUndoneSteps = useCanGo(inputs, 'redo');

  function undo(): void {
    const before = store.get(inputs);
    const wasTyping = isTyping();
    commitDrafts();
    const wasOnlyTyping = wasTyping && store.get(inputs) === before;
    if (!wasOnlyTyping) retraceInputs(store, inputs, 'undo');
  }

  return {
    canUndo: hasSteps || hasDraft,
    canRedo: hasUndoneSteps && !hasDraft,
    undo,
    redo: () => retraceInputs(store, inputs, 'redo'),
  };
}
