import { press, type } from '../actions.mjs';

const SCALE = '/interval?view=scale';

/** A narrow window keeps the panel's rows in the Edit sheet. */
async function pressInPanel(page, name) {
  await page.getByRole('button', { name: 'Play scale' }).waitFor();
  const isInView = await page.getByRole('button', { name, exact: true }).isVisible();
  if (!isInView) await press(page, 'Edit');
  await press(page, name);
}

export const scenes = [
  { name: 'scale', path: SCALE },
  { name: 'scale-start', path: SCALE, act: (page) => pressInPanel(page, 'Start from…') },
  {
    name: 'scale-list-refused',
    path: SCALE,
    async act(page) {
      await pressInPanel(page, 'Edit the list');
      await type(page, 'Degrees', '9/8\n386.3\n18\\31\n2');
    },
  },
  {
    name: 'scale-mixed',
    path: '/interval?scaleRoot=300&degrees=-30.997,134217728/119574225,7%5C13%3C3/1%3E,7/3,3/1',
  },
];
