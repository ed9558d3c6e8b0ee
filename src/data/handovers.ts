import type { LinkParams } from './link';
import type { ModuleId } from './modules';

export type HandoverKind = 'tempo' | 'frequency' | 'ratio' | 'tones';

interface Handover {
  kind: HandoverKind;
  to: ModuleId;
  params(value: string): LinkParams;
}

/** Where "Open in…" can take each kind of result. */
export const HANDOVERS: Handover[] = [
  { kind: 'tempo', to: 'tempo-modulation', params: (bpm) => ({ bpm }) },
  { kind: 'frequency', to: 'frequency-pitch', params: (frequency) => ({ frequency }) },
];
