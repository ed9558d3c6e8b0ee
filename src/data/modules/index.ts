import type { Guide } from '../guide';
import type { Inputs } from '../inputs';
import { frequencyPitchGuide, frequencyPitchInputs } from './frequencyPitch';
import { tempoModulationGuide, tempoModulationInputs } from './tempoModulation';

export const MODULE_GROUPS = ['Time', 'Pitch', 'Listen & Practice'] as const;

export interface Module<Id extends string = ModuleId> {
  /** Also its route, its link and its key in the store. */
  id: Id;
  title: string;
  /** On its tile. */
  name: string;
  blurb: string;
  group: (typeof MODULE_GROUPS)[number];
  free: boolean;
  inputs: Inputs;
  guide: Guide;
}

const TABLE = [
  {
    id: 'tempo-modulation',
    title: 'Tempo Modulation',
    name: 'Tempo Modulation',
    blurb: 'Every pivot from one tempo',
    group: 'Time',
    free: true,
    inputs: tempoModulationInputs,
    guide: tempoModulationGuide,
  },
  {
    id: 'frequency-pitch',
    title: 'Frequency & Pitch',
    name: 'Frequency & Pitch',
    blurb: 'Hz, name, MIDI and cents',
    group: 'Pitch',
    free: true,
    inputs: frequencyPitchInputs,
    guide: frequencyPitchGuide,
  },
] as const satisfies Module<string>[];

export type ModuleId = (typeof TABLE)[number]['id'];

export const MODULES: readonly Module[] = TABLE;

export function findModule(id: unknown): Module | undefined {
  return MODULES.find((module) => module.id === id);
}

export function moduleById(id: ModuleId): Module {
  const module = findModule(id);
  if (!module) throw new Error(`No module has the id ${id}.`);
  return module;
}
