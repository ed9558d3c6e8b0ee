import { useServices } from '@/src/context/services';
import type { Inputs, Values } from '@/src/data/inputs';
import { changeInputs, undoBackTo } from '@/src/services/storage/changeInputs';
import { offerUndo, showError } from '@/src/services/toasts';
import type { Parsed } from '@/src/theory/parse/parsed';
import { useCloseAllSheets } from './navigation/useCloseAllSheets';
import { commitDrafts } from './openDrafts';

/** Commits values that came from elsewhere, such as a link or a file, and offers to undo that. */
export function useReplaceInputs(
  message = 'Inputs changed',
): (inputs: Inputs, change: Parsed<Values>) => void {
  const { store } = useServices();
  const closeAllSheets = useCloseAllSheets();

  /** Any typing or sheet begun since then would write over what comes back, so it ends first. */
  function undo(inputs: Inputs, before: Values): void {
    commitDrafts();
    closeAllSheets();
    undoBackTo(store, inputs, before);
  }

  return (inputs, change) => {
    const before = store.get(inputs);
    const outcome = change.ok ? changeInputs(store, inputs, change.value) : change;
    if (!outcome.ok) showError(`Nothing was changed. ${outcome.message}`);
    else if (outcome.value.isUndoStep) {
      offerUndo(inputs.key, message, () => undo(inputs, before));
    }
  };
}
