import { press } from '../actions.mjs';

const EXAMPLE = '/planner?startBpm=60&targetBpm=157&viaBpms=90&maxSteps=4&maxTuplet=7';
const INTO_FIRST_PIVOT_MS = 5000;

export const scenes = [
  { name: 'planner', path: EXAMPLE },
  {
    name: 'planner-playing',
    path: EXAMPLE,
    async act(page) {
      await press(page, 'Hear path');
      await page.waitForTimeout(INTO_FIRST_PIVOT_MS);
    },
  },
  {
    name: 'planner-longest',
    path: '/planner?startBpm=90&targetBpm=137&maxSteps=6&maxTuplet=13&tolerance=0',
    act: (page) => page.getByText('Closest alternatives').waitFor(),
  },
  {
    name: 'planner-round-trip',
    path: '/planner?startBpm=100&viaBpms=150&targetBpm=100',
    act: (page) => page.getByLabel(/^Step 2/).scrollIntoViewIfNeeded(),
  },
  { name: 'planner-no-path', path: '/planner?viaBpms=96,97&maxTuplet=3&tolerance=0.01' },
  {
    name: 'planner-vias',
    path: '/planner?viaBpms=80,100,150,112.5,90,120&targetBpm=120&maxSteps=6',
    async act(page) {
      // A wide window lists them in place, and has no sheet for them.
      if (await page.getByRole('button', { name: 'Via', exact: true }).isVisible())
        await press(page, 'Via');
    },
  },
];
