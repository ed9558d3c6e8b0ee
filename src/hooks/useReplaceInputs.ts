import { useServices } from '@/src/context/services';
import type { Inputs, Values } from '@/src/data/inputs';
import { changeInputs, undoBackTo } from '@/src/services/storage/changeInputs';
import { offerUndo, showError } from '@/src/services/toasts';
import type { Parsed } from '@/src/theory/parse/parsed';

/** Commits values that came from elsewhere, such as a link or a file, and offers to undo that. */
export function useReplaceInputs(
  message = 'Inputs replaced',
): (inputs: Inputs, change: Parsed<Values>) => void {
  const { store } = useServices();
  return (inputs, change) => {
    const before = store.get(inputs);
    const outcome = change.ok ? changeInputs(store, inputs, change.value) : change;
    if (!outcome.ok) showError(`Nothing was changed. ${outcome.message}`);
    else if (outcome.value.isUndoStep) {
      offerUndo(message, () => undoBackTo(store, inputs, before));
    }
  };
}
