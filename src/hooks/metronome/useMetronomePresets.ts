import { useServices } from '@/src/context/services';
import { metronomePresets, type MetronomePreset } from '@/src/data/metronomePresets';
import type { MetronomeSetup } from '@/src/data/metronomeSetup';
import { newId } from '@/src/services/storage/newId';
import { useStored } from '../useStored';

interface MetronomePresets {
  presets: MetronomePreset[];
  /** Resolves to whether the preset reached the disk. */
  add(name: string, setup: MetronomeSetup): Promise<boolean>;
  rename(id: string, name: string): void;
  remove(id: string): void;
}

/** The saved setups, newest first. */
export function useMetronomePresets(): MetronomePresets {
  const { store } = useServices();
  const presets = useStored(metronomePresets);
  const save = (next: MetronomePreset[]): Promise<boolean> => store.set(metronomePresets, next);

  return {
    presets,
    add(name, setup) {
      const now = new Date().toISOString();
      return save([{ id: newId(), name, ...setup, createdAt: now, updatedAt: now }, ...presets]);
    },
    rename(id, name) {
      const updatedAt = new Date().toISOString();
      save(presets.map((preset) => (preset.id === id ? { ...preset, name, updatedAt } : preset)));
    },
    remove: (id) => save(presets.filter((preset) => preset.id !== id)),
  };
}
