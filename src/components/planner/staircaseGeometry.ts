import { MONO_ADVANCE } from '@/src/theme';

const LABEL_MARGIN = 4;

/** Gives a tempo's height in a drawing, measured down from its top. */
export type TempoAxis = (bpm: number) => number;

/** Logarithmic, so that equal ratios are equal rises. The fastest tempo is at `top`. */
export function tempoAxis(bpms: number[], top: number, bottom: number): TempoAxis {
  const slowest = Math.min(...bpms);
  const span = Math.log(Math.max(...bpms) / slowest);
  return (bpm) => bottom - (bottom - top) * (span === 0 ? 0.5 : Math.log(bpm / slowest) / span);
}

/** Cut short where its tread has no room, since rounding could make a miss read as the target. */
export function treadLabel(tempo: string, treadWidth: number, fontSize: number): string {
  const room = Math.floor((treadWidth - LABEL_MARGIN) / (fontSize * MONO_ADVANCE));
  return tempo.length <= room ? tempo : `${tempo.slice(0, room - 1).replace(/\.$/, '')}…`;
}
