import type { Values } from './inputs';
import type { LinkParams } from './link';
import type { ModuleId } from './modules';

export type HandoverKind =
  'tempo' | 'frequency' | 'ratio' | 'tones' | 'track' | 'strings' | 'scale';

/** What else is known of a result. */
interface Origin {
  meter?: string;
  /** Of the module that it comes from. */
  inputs: Values;
}

interface Handover {
  kind: HandoverKind;
  to: ModuleId;
  /** For a view of a module, in place of the module's own. */
  wording?: { title: string; blurb: string };
  params(value: string, origin: Origin): LinkParams;
}

/** Where "Open in…" can take each kind of result. A tempo counts quarter notes. */
export const HANDOVERS: Handover[] = [
  {
    kind: 'tempo',
    to: 'metronome',
    params: (bpm, { meter }) => ({ bpm, beatUnit: 'quarter', ...(meter && { meter }) }),
  },
  {
    kind: 'track',
    to: 'metronome',
    wording: { title: 'Click track', blurb: 'Practice it, add to it, export it' },
    params: (track) => ({ track }),
  },
  { kind: 'tempo', to: 'duration', params: (bpm) => ({ bpm }) },
  { kind: 'tempo', to: 'tempo-modulation', params: (bpm) => ({ bpm }) },
  { kind: 'tempo', to: 'planner', params: (startBpm) => ({ startBpm }) },
  { kind: 'frequency', to: 'frequency-pitch', params: (frequency) => ({ frequency }) },
  {
    kind: 'frequency',
    to: 'harmonic-series',
    params: (fundamental) => ({ fundamental, mode: 'harmonic' }),
  },
  { kind: 'ratio', to: 'interval', params: (interval) => ({ interval }) },
  { kind: 'ratio', to: 'ratio', params: (expression) => ({ expression }) },
  { kind: 'tones', to: 'spectral', params: (tones) => ({ tones }) },
  {
    kind: 'ratio',
    to: 'interval',
    wording: { title: 'Scale', blurb: 'Add it as a degree' },
    params: (add) => ({ add }),
  },
  { kind: 'frequency', to: 'tuner', params: (strings) => ({ strings }) },
  { kind: 'tones', to: 'tuner', params: (strings) => ({ strings }) },
  { kind: 'strings', to: 'tuner', params: (strings) => ({ strings }) },
  {
    kind: 'scale',
    to: 'tuner',
    params: (scaleRoot, { inputs }) => ({
      scaleName: String(inputs.scaleName),
      degrees: String(inputs.degrees),
      scaleRoot,
    }),
  },
];
