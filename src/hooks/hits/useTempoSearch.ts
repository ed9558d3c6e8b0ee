import { useMemo } from 'react';
import { cueSearch, type CueSearch } from '@/src/data/cueSetup';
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

/** Its result is the share that is done, until it has the answers. */
function* longSearch(
  query: TempoQuery | null,
): Generator<number | undefined, number | TempoAnswer[]> {
  return query ? yield* findTemposInSlices(query) : [];
}

/** A quick search is answered in the render itself, so the screen never shows it as pending. */
function useAnswers(search: CueSearch | null): TempoAnswer[] | number {
  const longQuery =
    search && estimatedSearchMs(search.query) > QUICK_SEARCH_MS ? search.query : null;
  const { result, stale } = useSlicedJob(JSON.stringify(longQuery), () => longSearch(longQuery));
  const quickAnswers = useMemo(
    () => (search && !longQuery ? findTempos(search.query) : []),
    [search, longQuery],
  );
  if (!longQuery) return quickAnswers;
  return stale || result === undefined ? 0 : result;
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
  const search = checked.ok ? checked.value : null;
  const answers = useAnswers(search);

  const isRunning = typeof answers === 'number';
  const fits =
    search && !isRunning ? answers.map((answer) => fitCue(search.cue, search.query, answer)) : [];
  const chosen = fits.find(
    ({ bpm, startShiftFrames }) =>
      bpm === chosenTempo?.bpm && startShiftFrames === chosenTempo.startShiftFrames,
  );
  return {
    fits,
    selected: chosen ?? fits.at(0) ?? null,
    progress: isRunning ? answers : null,
    problem: checked.ok ? null : checked.message,
    select: ({ bpm, startShiftFrames }) => change({ chosenTempo: { bpm, startShiftFrames } }),
  };
}
