import { hasValues } from '@/src/data/inputs';
import { moduleById, type ModuleId } from '@/src/data/modules';
import { savedWork } from '@/src/data/savedWork';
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

/** While a module's inputs match a saved item, its name leads the file's: 'Trio - Click track.mid'. */
export function withSavedName(store: Store, moduleId: ModuleId, name: string): string {
  const current = store.get(moduleById(moduleId).inputs);
  const { valuesOf } = shelfOf(moduleId);
  const item = store.get(savedWork(moduleId)).find((each) => hasValues(current, valuesOf(each)));
  if (!item) return name;

  const lead = madeFit(item.name);
  const leadsAlready = name.startsWith(`${lead} `) || name.startsWith(`${lead}.`);
  return leadsAlready ? name : `${lead} - ${name}`;
}
