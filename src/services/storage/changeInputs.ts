import isEqual from 'fast-deep-equal';
import { withChange, type Inputs, type Values } from '@/src/data/inputs';
import { MODULES } from '@/src/data/modules';
import { appSettings } from '@/src/data/settings';
import { accept, refuse, type Parsed } from '@/src/theory/parse/parsed';
import type { HistoryDirection } from './history';
import type { Store } from './store';

/**
 * Commits a change, whether it comes from a screen, a sheet or a link: it is saved, heard and can be
 * undone. One value that fails its schema refuses it all.
 */
export function changeInputs<V extends Values>(
  store: Store,
  inputs: Inputs<V>,
  change: Partial<V>,
): Parsed<{ isUndoStep: boolean }> {
  const { fields } = inputs;
  const current = store.get(inputs);
  const differences = Object.entries(withChange(inputs, current, change)).filter(
    ([name, value]) => !isEqual(value, current[name]),
  );

  for (const [name, value] of differences) {
    const { label, schema } = fields[name];
    if (!schema.safeParse(value).success) return refuse(`${label} can’t take that value.`);
  }

  const isUndoStep = differences.some(([name]) => !fields[name].cursor);
  if (isUndoStep) store.history.record(inputs, current);
  if (differences.length > 0) store.set(inputs, { ...current, ...Object.fromEntries(differences) });
  if (inputs.key === appSettings.key) changeFollowers(store, change);
  return accept({ isUndoStep });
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

/** Undoes or redoes one step. */
export function retraceInputs(store: Store, inputs: Inputs, direction: HistoryDirection): void {
  store.set(inputs, store.history.go(inputs, direction, store.get(inputs)));
}

/** Undoes every step since the inputs were `earlier`, unless that has been done already. */
export function undoBackTo(store: Store, inputs: Inputs, earlier: Values): void {
  while (store.history.steps(inputs, 'undo').includes(earlier))
    retraceInputs(store, inputs, 'undo');
}
