import { press, type } from '../actions.mjs';

const LONG = `/ratio?expression=${encodeURIComponent('((81/80)^24)^12')}`;

export const scenes = [
  {
    name: 'ratio',
    path: '/ratio',
    async act(page) {
      for (const expression of ['2 ÷ (5/4)^3', '(3/2)^4 ÷ 5']) {
        await type(page, 'Expression', expression);
        await press(page, 'Twelve fifths');
      }
    },
  },
  { name: 'ratio-refused', path: '/ratio', act: (page) => type(page, 'Expression', '(3/2)^25') },
  { name: 'ratio-long', path: LONG },
  {
    name: 'ratio-digits',
    path: LONG,
    act: (page) => page.getByRole('button', { name: /digits$/ }).click(),
  },
];
