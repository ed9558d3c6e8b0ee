import { useServices } from '@/src/context/services';
import type { Inputs, Values } from '@/src/data/inputs';
import { changeInputs } from '@/src/services/storage/changeInputs';
import { showError } from '@/src/services/toasts';
import { commitDrafts } from './openDrafts';
import { useStored } from './useStored';

/** Any typing is committed first. To build on what was typed, give the change as a function. */
type Commit<V> = (change: Partial<V> | ((current: V) => Partial<V>)) => void;

/** A module's committed inputs, or the settings, and the function that commits a change to them. */
export function useInputs<V extends Values>(inputs: Inputs<V>): [V, Commit<V>] {
  const { store } = useServices();

  const commit: Commit<V> = (change) => {
    commitDrafts();
    const values = typeof change === 'function' ? change(store.get(inputs)) : change;
    const outcome = changeInputs(store, inputs, values);
    if (!outcome.ok) showError(outcome.message);
  };

  return [useStored(inputs), commit];
}
