import { useDeferredValue } from 'react';
import { plannerInputs } from '@/src/data/modules/planner';
import type { Path, Plan, PlanQuery } from '@/src/theory/time/planner/plan';
import { planModulationInSlices, planSoFar } from '@/src/theory/time/planner/planModulation';
import { useInputs } from '../useInputs';
import { useSlicedJob } from '../useSlicedJob';

interface PlanState {
  /** As far as the search has come. */
  plan: Plan;
  selected: Path | null;
  select(path: Path): void;
}

/** Starts with an empty plan, so that the previous query's plan is never shown. */
function* search(query: PlanQuery): Generator<Plan | undefined, Plan> {
  yield planSoFar(query, []);
  return yield* planModulationInSlices(query);
}

/** The chosen path is selected whenever the plan lists it. */
export function usePlan(): PlanState {
  const [{ path: chosenId, ...query }, change] = useInputs(plannerInputs);
  const { result } = useSlicedJob(JSON.stringify(query), () => search(query));

  // The cards take longer to draw than their paths to find, so they too yield to typing.
  const plan = useDeferredValue(result) ?? result ?? planSoFar(query, []);
  const chosen = plan.paths.find(({ id }) => id === chosenId);
  return {
    plan,
    selected: chosen ?? plan.fewestSteps ?? plan.paths.at(0) ?? null,
    select: ({ id }) => change({ path: id }),
  };
}
