import { hasValues } from '@/src/data/inputs';
import { moduleById, type ModuleId } from '@/src/data/modules';
import { savedWork, type SavedWork } from '@/src/data/savedWork';
import { shelfOf } from '@/src/data/shelves';
import type { Store } from '../storage/store';

/** On iOS, on Windows, or in a file's URL. A name that starts with a dot is hidden. */
const UNFIT_FOR_FILE_NAMES = /^\.|[/\\:*?"<>|#%\0-\x1f]/g;

function madeFit(text: string): string {
  return text.replace(UNFIT_FOR_FILE_NAMES, '-');
}

/** @example fileName('Polyrhythm 4:3', 'musicxml') // 'Polyrhythm 4-3.musicxml' */
export function fileName(title: string, extension: string): string {
  return `${madeFit(title)}.${extension}`;
}

/** The saved item with the module's inputs, or else one that differs only in incidental ones. */
function matchingItem(store: Store, moduleId: ModuleId): SavedWork | undefined {
  const { inputs } = moduleById(moduleId);
  const { valuesOf } = shelfOf(moduleId);
  const current = store.get(inputs);
  const items = store.get(savedWork(moduleId));
  return (
    items.find((item) => hasValues(current, valuesOf(item))) ??
    items.find((item) => hasValues(current, valuesOf(item), inputs.incidental))
  );
}

/** While a module's inputs match a saved item, its name leads the file's: 'Trio - Click track.mid'. */
export function withSavedName(store: Store, moduleId: ModuleId, name: string): string {
  const item = matchingItem(store, moduleId);
  if (!item) return name;

  const lead = madeFit(item.name);
  const leadsAlready = name.startsWith(`${lead} `) || name.startsWith(`${lead}.`);
  return leadsAlready ? name : `${lead} - ${name}`;
}
