import { useMemo } from 'react';
import { cueSearch, type CueSearch } from '@/src/data/cueSetup';
import type { TempoChoice } from '@/src/data/fields/cueFields';
import { durationInputs } from '@/src/data/modules/duration';
import {
  estimatedSearchMs,
  findTempos,
  findTemposInSlices,
  type TempoAnswer,
  type TempoQuery,
} from '@/src/theory/time/cue/findTempos';
import { fitCue, type CueFit } from '@/src/theory/time/cue/fit';
import { useInputs } from '../useInputs';
import { useSlicedJob } from '../useSlicedJob';

/** Clearing the screen for a progress bar, and filling it again, takes longer than this. */
const QUICK_SEARCH_MS = 50;
/** Moving a hit by a few frames turns 117.55 into 117.58, which is still the tempo that was chosen. */
const SAME_TEMPO_WITHIN_BPM = 0.5;

export interface TempoSearch {
  /** The best first. There are none while the search runs. */
  fits: CueFit[];
  selected: CueFit | null;
  /** The share of a long search that is done. Null when none is running. */
  progress: number | null;
  /** Why the cue can't be searched. */
  problem: string | null;
  select(fit: CueFit): void;
}

/** Gives the share that is done as it goes, and the answers at its end. */
function* longSearch(
  query: TempoQuery | null,
): Generator<number | undefined, number | TempoAnswer[]> {
  return query ? yield* findTemposInSlices(query) : [];
}

/** A quick search is answered in the render itself, so the screen never shows it as pending. */
function useFits(search: CueSearch | null): Pick<TempoSearch, 'fits' | 'progress'> {
  const isLong = search !== null && estimatedSearchMs(search.query) > QUICK_SEARCH_MS;
  const longQuery = isLong ? search.query : null;
  const job = useSlicedJob(JSON.stringify(longQuery), () => longSearch(longQuery));
  const quickAnswers = useMemo(
    () => (search && !isLong ? findTempos(search.query) : null),
    [search, isLong],
  );
  if (!search) return { fits: [], progress: null };

  const result = quickAnswers ?? (job.stale ? undefined : job.result) ?? 0;
  if (typeof result === 'number') return { fits: [], progress: result };
  return { fits: result.map((answer) => fitCue(search.cue, search.query, answer)), progress: null };
}

/** The chosen tempo if it is listed, or else the best one that is nearly the same. */
function findChosen(fits: CueFit[], { bpm, startShiftFrames }: TempoChoice): CueFit | undefined {
  return (
    fits.find((fit) => fit.bpm === bpm && fit.startShiftFrames === startShiftFrames) ??
    fits.find((fit) => Math.abs(fit.bpm - bpm) <= SAME_TEMPO_WITHIN_BPM)
  );
}

/** The chosen tempo is selected whenever the search lists it, and otherwise the best one is. */
export function useTempoSearch(): TempoSearch {
  const [values, change] = useInputs(durationInputs);
  const { frameRate, start, meter, hits, bpmRange, grid, tolerance, moveStart, chosenTempo } =
    values;
  // Without the chosen tempo, so that choosing one does not search again.
  const checked = useMemo(
    () => cueSearch({ frameRate, start, meter, hits, bpmRange, grid, tolerance, moveStart }),
    [frameRate, start, meter, hits, bpmRange, grid, tolerance, moveStart],
  );
  const { fits, progress } = useFits(checked.ok ? checked.value : null);
  const chosen = chosenTempo && findChosen(fits, chosenTempo);

  function select({ bpm, startShiftFrames }: CueFit): void {
    change({ chosenTempo: { bpm, startShiftFrames } });
  }

  return {
    fits,
    selected: chosen ?? fits.at(0) ?? null,
    progress,
    problem: checked.ok ? null : checked.message,
    select,
  };
}
