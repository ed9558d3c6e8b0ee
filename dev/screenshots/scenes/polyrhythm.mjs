import { press } from '../actions.mjs';

const EXAMPLE = '/polyrhythm?baseBpm=90&streams=4:5:6';

export const scenes = [
  {
    name: 'polyrhythm',
    path: EXAMPLE,
    async act(page) {
      await page.getByRole('switch', { name: 'Mute stream 3' }).dispatchEvent('click');
      await press(page, 'Play');
    },
  },
  { name: 'polyrhythm-nested', path: `${EXAMPLE}&view=nested` },
  { name: 'polyrhythm-largest', path: '/polyrhythm?streams=27:28:29:30:31:32&view=rings' },
  {
    name: 'polyrhythm-stream',
    path: EXAMPLE,
    act: (page) => page.getByRole('button', { name: /^Stream 2/ }).click(),
  },
];
