import { afterEdits } from '@/test/inputs';
import { plannerInputs } from '../modules/planner';

it.each([
  ['80', 3],
  ['80,100,150', 4],
  ['80,100,125', 3],
])('goes from 64 to 125 by way of %s in up to %i steps', (viaBpms, maxSteps) => {
  expect(afterEdits(plannerInputs, [{ viaBpms }]).maxSteps).toBe(maxSteps);
});
