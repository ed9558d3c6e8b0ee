import type { PitchReference } from '@/src/theory/pitch/names';
import { formatTime } from '@/src/theory/time/clock';
import { savedAnalyses, type Analysis } from './analyses';
import { portableValues, type Values } from './inputs';
import { moduleById, type ModuleId } from './modules';
import { savedWork, type SavedWork } from './savedWork';
import type { Slot } from './slot';
import { summarizeInputs } from './summary';

export interface SavedItem {
  id: string;
  name: string;
  createdAt: string;
  updatedAt?: string;
}

/** What a module keeps under names: the Spectrogram its analyses, and every other its inputs. */
interface Shelf<Item extends SavedItem = SavedItem> {
  slot: Slot<Item[]>;
  title: string;
  emptyHint: string;
  /** Whether the current inputs can be saved to it, and so its items replaced and duplicated. */
  holdsInputs: boolean;
  /** The inputs that opening the item sets. */
  valuesOf(item: Item): Values;
  summarize(item: Item, reference: PitchReference): string;
}

const analysesShelf: Shelf<Analysis> = {
  slot: savedAnalyses,
  title: 'Saved analyses',
  emptyHint: 'No analyses yet. Import or record a sound.',
  holdsInputs: false,
  valuesOf: ({ id }) => ({ analysis: id }),
  summarize: ({ sourceType, durationMs }) =>
    `${sourceType === 'mic' ? 'Recording' : 'File'} · ${formatTime(durationMs)}`,
};

const PRESET_WORDS = {
  title: 'Presets',
  emptyHint: 'No presets yet. Tap Save to keep this setup.',
};

function workShelf(moduleId: ModuleId): Shelf<SavedWork> {
  const { inputs, title } = moduleById(moduleId);
  return {
    slot: savedWork(moduleId),
    title,
    emptyHint: 'Nothing saved yet. Tap “Save current” to keep these inputs under a name.',
    ...(moduleId === 'metronome' && PRESET_WORDS),
    holdsInputs: true,
    valuesOf: ({ values }) => portableValues(inputs, inputs.fromStored({ params: values })),
    summarize(work, reference) {
      let warning = '';
      const values = inputs.fromStored({ params: work.values }, () => {
        warning = 'Partly damaged · ';
      });
      return warning + summarizeInputs(inputs, values, reference);
    },
  };
}

export function shelfOf(moduleId: ModuleId): Shelf {
  return moduleId === 'spectrogram' ? analysesShelf : workShelf(moduleId);
}
