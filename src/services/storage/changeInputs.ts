import type { Inputs, Values } from '@/src/data/inputs';
import { MODULES } from '@/src/data/modules';
import { appSettings } from '@/src/data/settings';
import type { Store } from './store';

/** The one way that inputs change, whether from a screen, a sheet or a link. */
export function changeInputs<V extends Values>(
  store: Store,
  inputs: Inputs<V>,
  change: Partial<V>,
): void {
  const current = store.get(inputs);
  store.set(inputs, { ...current, ...inputs.consequences?.(change, current), ...change });
  if (inputs.key === appSettings.key) changeFollowers(store, change);
}

function changeFollowers(store: Store, settingsChange: Values): void {
  for (const { inputs } of MODULES) {
    for (const [name, { follows }] of Object.entries(inputs.fields)) {
      if (follows && follows in settingsChange) {
        changeInputs(store, inputs, { [name]: settingsChange[follows] });
      }
    }
  }
}
