import { useServices } from '@/src/context/services';
import { portableValues, type Values } from '@/src/data/inputs';
import { moduleById, type ModuleId } from '@/src/data/modules';
import { unusedName } from '@/src/data/recordName';
import type { SavedWork } from '@/src/data/savedWork';
import { shelfOf, type SavedItem } from '@/src/data/shelves';
import { changeInputs } from '@/src/services/storage/changeInputs';
import { newId } from '@/src/services/storage/newId';
import { showError } from '@/src/services/toasts';

interface SavedActions {
  /** Saves the current inputs. Resolves to whether they reached the disk. */
  save(name: string): Promise<boolean>;
  open(item: SavedItem): void;
  /** Puts the current inputs in the item's place. */
  replace(item: SavedItem): void;
  rename(item: SavedItem, name: string): void;
  duplicate(item: SavedItem): void;
  remove(item: SavedItem): void;
}

function newRecord(name: string): Omit<SavedWork, 'values'> {
  const now = new Date().toISOString();
  return { id: newId(), name, createdAt: now, updatedAt: now };
}

/** What can be done with a module's saved work, its presets or its analyses. */
export function useSavedActions(moduleId: ModuleId): SavedActions {
  const { audioFiles, metronome, store } = useServices();
  const { inputs } = moduleById(moduleId);
  const { slot, valuesOf } = shelfOf(moduleId);

  const currentValues = (): Values => portableValues(inputs, store.get(inputs));

  /** Puts any number of items where this one is in the list. */
  function swap({ id }: SavedItem, replacements: (SavedItem | SavedWork)[]): void {
    const items = store.get(slot).flatMap((item) => (item.id === id ? replacements : item));
    store.set(slot, items);
  }

  /** The audio goes first, so that none is ever left that no record lists. */
  function removeAnalysis(item: SavedItem): void {
    try {
      audioFiles.remove(item.id);
    } catch {
      showError('Couldn’t delete the audio. Try again.');
      return;
    }
    if (store.get(inputs).analysis === item.id) changeInputs(store, inputs, { analysis: null });
    swap(item, []);
  }

  return {
    save(name) {
      const work: SavedWork = { ...newRecord(name), values: currentValues() };
      return store.set(slot, [work, ...store.get(slot)]);
    },
    open(item) {
      changeInputs(store, inputs, valuesOf(item));
      if (moduleId === 'metronome') metronome.restart();
    },
    replace(item) {
      swap(item, [{ ...item, values: currentValues(), updatedAt: new Date().toISOString() }]);
    },
    rename: (item, name) => swap(item, [{ ...item, name }]),
    duplicate(item) {
      const name = unusedName(item.name, store.get(slot), ' copy');
      swap(item, [item, { ...item, ...newRecord(name) }]);
    },
    remove: (item) => (moduleId === 'spectrogram' ? removeAnalysis(item) : swap(item, [])),
  };
}
