import type { Guide } from '../guide';
import type { Inputs } from '../inputs';
import { durationGuide, durationInputs } from './duration';
import { frequencyPitchGuide, frequencyPitchInputs } from './frequencyPitch';
import { harmonicSeriesGuide, harmonicSeriesInputs } from './harmonicSeries';
import { intervalGuide, intervalInputs } from './interval';
import { metronomeGuide, metronomeInputs } from './metronome';
import { plannerGuide, plannerInputs } from './planner';
import { polyrhythmGuide, polyrhythmInputs } from './polyrhythm';
import { ratioGuide, ratioInputs } from './ratio';
import { rhythmGuide, rhythmInputs } from './rhythm';
import { spectralGuide, spectralInputs } from './spectral';
import { spectrogramGuide, spectrogramInputs } from './spectrogram';
import { tempoModulationGuide, tempoModulationInputs } from './tempoModulation';
import { tunerGuide, tunerInputs } from './tuner';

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
    id: 'planner',
    title: 'Modulation Planner',
    name: 'Modulation Planner',
    blurb: 'Bridge two distant tempos',
    group: 'Time',
    free: false,
    inputs: plannerInputs,
    guide: plannerGuide,
  },
  {
    id: 'rhythm',
    title: 'Rhythm & Subdivision',
    name: 'Rhythm',
    blurb: 'Nested tuplets, timed',
    group: 'Time',
    free: false,
    inputs: rhythmInputs,
    guide: rhythmGuide,
  },
  {
    id: 'polyrhythm',
    title: 'Polyrhythm',
    name: 'Polyrhythm',
    blurb: 'See and hear pulse streams',
    group: 'Time',
    free: false,
    inputs: polyrhythmInputs,
    guide: polyrhythmGuide,
  },
  {
    id: 'duration',
    title: 'Duration',
    name: 'Duration',
    blurb: 'Note lengths and hit points',
    group: 'Time',
    free: false,
    inputs: durationInputs,
    guide: durationGuide,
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
  {
    id: 'harmonic-series',
    title: 'Harmonic Series',
    name: 'Harmonic Series',
    blurb: 'Partials on a grand staff',
    group: 'Pitch',
    free: false,
    inputs: harmonicSeriesInputs,
    guide: harmonicSeriesGuide,
  },
  {
    id: 'interval',
    title: 'Interval & Tuning',
    name: 'Interval',
    blurb: 'Find a just ratio, build a scale',
    group: 'Pitch',
    free: false,
    inputs: intervalInputs,
    guide: intervalGuide,
  },
  {
    id: 'ratio',
    title: 'Ratio Calculator',
    name: 'Ratio',
    blurb: 'Multiply and divide ratios',
    group: 'Pitch',
    free: false,
    inputs: ratioInputs,
    guide: ratioGuide,
  },
  {
    id: 'spectral',
    title: 'Spectral',
    name: 'Spectral',
    blurb: 'Sum and difference tones',
    group: 'Pitch',
    free: false,
    inputs: spectralInputs,
    guide: spectralGuide,
  },
  {
    id: 'metronome',
    title: 'Metronome',
    name: 'Metronome',
    blurb: 'A steady click or a whole piece',
    group: 'Listen & Practice',
    free: true,
    inputs: metronomeInputs,
    guide: metronomeGuide,
  },
  {
    id: 'tuner',
    title: 'Tuner',
    name: 'Tuner',
    blurb: 'Tune to any pitch or scale',
    group: 'Listen & Practice',
    free: false,
    inputs: tunerInputs,
    guide: tunerGuide,
  },
  {
    id: 'spectrogram',
    title: 'Spectrogram',
    name: 'Spectrogram',
    blurb: 'See the partials in a recording',
    group: 'Listen & Practice',
    free: false,
    inputs: spectrogramInputs,
    guide: spectrogramGuide,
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
