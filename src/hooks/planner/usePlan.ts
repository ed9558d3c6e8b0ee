import { useDeferredValue, useState } from 'react';
import type { Path, Plan, PlanQuery } from '@/src/theory/time/planner/plan';
import { emptyPlan, planModulationInSlices } from '@/src/theory/time/planner/planModulation';
import { useSlicedJob } from '../useSlicedJob';

interface PlanState {
  /** As far as the search has come. */
  plan: Plan;
  selected: Path | null;
  select(path: Path): void;
}

/** It has a plan from its first slice on, so the previous query's never lingers. */
function* search(query: PlanQuery): Generator<Plan | undefined, Plan> {
  yield emptyPlan(query);
  return yield* planModulationInSlices(query);
}

/** A chosen path outlasts a deepening search, but not a change of the query. */
export function usePlan(query: PlanQuery): PlanState {
  const { result } = useSlicedJob(JSON.stringify(query), () => search(query));
  const [choice, setChoice] = useState<{ query: PlanQuery; pathId: string }>();

  // The cards take longer to draw than their paths to find, so they too yield to typing.
  const plan = useDeferredValue(result) ?? result ?? emptyPlan(query);
  const chosen = plan.paths.find(({ id }) => plan.query === choice?.query && id === choice.pathId);
  return {
    plan,
    selected: chosen ?? plan.fewestSteps ?? plan.paths.at(0) ?? null,
    select: ({ id }) => setChoice({ query: plan.query, pathId: id }),
  };
}
