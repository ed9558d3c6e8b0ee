import { modulationRun, type ModulationStep } from './modulationTrack';

/** What is sounding at one instant of a modulation. */
export interface ModulationMoment {
  tempoIndex: number;
  /** From 0 to 1, through all the bars at this tempo. */
  progress: number;
  /** Which step's pivot, and which of the bar's pivots. Null while the beat sounds alone. */
  pivot: { stepIndex: number; index: number } | null;
}

/** A bar in plain numbers, which the UI thread can read. */
interface BarTiming {
  startSeconds: number;
  lengthSeconds: number;
  pivotCount: number;
  tempoIndex: number;
  indexInTempo: number;
  barsInTempo: number;
}

export function barTimings(steps: readonly ModulationStep[]): BarTiming[] {
  if (steps.length === 0) return [];
  const { bars } = modulationRun(steps);
  const tempoStarts = bars.flatMap(({ written }, index) =>
    index === 0 || written.mark ? [index] : [],
  );
  return tempoStarts.flatMap((start, tempoIndex) => {
    const atTempo = bars.slice(start, tempoStarts[tempoIndex + 1]);
    return atTempo.map(({ startSeconds, lengthSeconds, clicks }, indexInTempo) => ({
      startSeconds,
      lengthSeconds,
      pivotCount: clicks.filter(({ role }) => role === 'pivot').length,
      tempoIndex,
      indexInTempo,
      barsInTempo: atTempo.length,
    }));
  });
}

/** Null once the last bar has ended. */
export function momentAt(timings: BarTiming[], seconds: number): ModulationMoment | null {
  'worklet';
  const bar = timings.find((each) => seconds < each.startSeconds + each.lengthSeconds);
  if (!bar) return null;

  const { tempoIndex, indexInTempo, pivotCount } = bar;
  const throughBar = Math.max(0, seconds - bar.startSeconds) / bar.lengthSeconds;
  // A tempo's first bar carries on the pivot of the step that led to it.
  const stepIndex = indexInTempo === 0 ? tempoIndex - 1 : tempoIndex;
  return {
    tempoIndex,
    progress: (indexInTempo + throughBar) / bar.barsInTempo,
    pivot: pivotCount === 0 ? null : { stepIndex, index: Math.floor(throughBar * pivotCount) },
  };
}
