import { press } from '../actions.mjs';

export const scenes = [
  { name: 'harmonic-series', path: '/harmonic-series?fundamental=C2&family=triad&selected=4,5,6' },
  {
    name: 'harmonic-series-largest',
    path: '/harmonic-series?partials=64&family=seventh',
    act: (page) => press(page, 'Select all'),
  },
  {
    name: 'harmonic-series-below-hearing',
    path: '/harmonic-series?fundamental=123.45&mode=subharmonic&family=triad&selected=4,5,6',
  },
];
