import { useState } from 'react';
import type { Path, Plan, PlanQuery } from '@/src/theory/time/planner/plan';
import { planModulationInSlices } from '@/src/theory/time/planner/planModulation';
import { useSlicedJob } from '../useSlicedJob';

const NOTHING_YET: Plan = {
  matched: false,
  paths: [],
  fewestSteps: null,
  bestBySteps: [],
  complete: false,
  startsOnTarget: false,
  obstacle: null,
};

interface PlanState {
  /** As far as the search has come. It always answers the current query. */
  plan: Plan;
  selected: Path | null;
  select(path: Path): void;
}

/** A chosen path outlasts a deepening search, but not a change of the query. */
export function usePlan(query: PlanQuery): PlanState {
  const key = JSON.stringify(query);
  const { result, stale } = useSlicedJob(key, () => planModulationInSlices(query));
  const [choice, setChoice] = useState<{ key: string; pathId: string }>();

  const plan = result && !stale ? result : NOTHING_YET;
  const chosen = plan.paths.find(({ id }) => key === choice?.key && id === choice.pathId);
  return {
    plan,
    selected: chosen ?? plan.fewestSteps ?? plan.paths.at(0) ?? null,
    select: ({ id }) => setChoice({ key, pathId: id }),
  };
}
