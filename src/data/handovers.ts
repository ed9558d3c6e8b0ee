import type { Values } from './inputs';
import type { LinkParams } from './link';
import type { ModuleId } from './modules';

export type HandoverKind =
  'tempo' | 'frequency' | 'ratio' | 'tones' | 'track' | 'strings' | 'scale';

/** What else is known of a result. */
interface Origin {
  meter?: string;
  /** The inputs of the module that the result comes from. */
  inputs: Values;
}

interface Handover {
  kind: HandoverKind;
  to: ModuleId;
  /** The view that it opens, if that has a name of its own. The module's other view offers it too. */
  viewTitle?: string;
  /** What becomes of the result there. */
  blurb: string;
  params(value: string, origin: Origin): LinkParams;
}

/** Where "Open in…" can take each kind of result. A tempo counts quarter notes. */
export const HANDOVERS: Handover[] = [
  {
    kind: 'tempo',
    to: 'metronome',
    blurb: 'Practice to a steady click',
    params: (bpm, { meter }) => ({ bpm, beatUnit: 'quarter', ...(meter && { meter }) }),
  },
  {
    kind: 'track',
    to: 'metronome',
    viewTitle: 'Click track',
    blurb: 'Practice it, add to it, share it',
    params: (track) => ({ track }),
  },
  { kind: 'tempo', to: 'duration', blurb: 'See its note lengths', params: (bpm) => ({ bpm }) },
  {
    kind: 'tempo',
    to: 'tempo-modulation',
    blurb: 'See every pivot from it',
    params: (bpm) => ({ bpm }),
  },
  {
    kind: 'tempo',
    to: 'planner',
    blurb: 'Start a path from it',
    params: (startBpm) => ({ startBpm }),
  },
  {
    kind: 'tempo',
    to: 'rhythm',
    blurb: 'Time your tuplets at it',
    params: (bpm) => ({ bpm, beatUnit: 'quarter' }),
  },
  {
    kind: 'tempo',
    to: 'polyrhythm',
    blurb: 'Make it the base tempo',
    params: (baseBpm) => ({ baseBpm }),
  },
  {
    kind: 'frequency',
    to: 'frequency-pitch',
    blurb: 'See its note and cents',
    params: (frequency) => ({ frequency }),
  },
  {
    kind: 'frequency',
    to: 'harmonic-series',
    blurb: 'Make it the fundamental',
    params: (fundamental) => ({ fundamental, mode: 'harmonic' }),
  },
  {
    kind: 'ratio',
    to: 'interval',
    blurb: 'Compare it with 12-TET',
    params: (interval) => ({ interval }),
  },
  {
    kind: 'ratio',
    to: 'ratio',
    blurb: 'Multiply or divide it',
    params: (expression) => ({ expression }),
  },
  {
    kind: 'tones',
    to: 'spectral',
    blurb: 'Find their sum and difference tones',
    params: (tones) => ({ tones }),
  },
  {
    kind: 'ratio',
    to: 'interval',
    viewTitle: 'Scale',
    blurb: 'Add it as a degree',
    params: (add) => ({ add }),
  },
  { kind: 'frequency', to: 'tuner', blurb: 'Tune to it', params: (strings) => ({ strings }) },
  { kind: 'tones', to: 'tuner', blurb: 'Tune to each note', params: (strings) => ({ strings }) },
  { kind: 'strings', to: 'tuner', blurb: 'Tune to each note', params: (strings) => ({ strings }) },
  {
    kind: 'scale',
    to: 'tuner',
    blurb: 'Tune to its degrees',
    params: (scaleRoot, { inputs }) => ({
      scaleName: String(inputs.scaleName),
      degrees: String(inputs.degrees),
      scaleRoot,
    }),
  },
];
