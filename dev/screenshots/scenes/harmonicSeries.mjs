import { press } from '../actions.mjs';

function withAccidentals(name) {
  return async (page) => {
    await press(page, 'Accidentals');
    await page.getByRole('button', { name }).click();
    await press(page, 'Done');
  };
}

export const scenes = [
  { name: 'harmonic-series', path: '/harmonic-series?fundamental=C2&family=triad&selected=4,5,6' },
  {
    name: 'harmonic-series-largest',
    path: '/harmonic-series?partials=64&family=seventh',
    act: (page) => press(page, 'Select all'),
  },
  {
    name: 'harmonic-series-eighth-tones',
    path: '/harmonic-series?fundamental=Bb1&selected=3,5,6,7,9,10,11,12,13,14,15,16',
    act: withAccidentals('Eighth tones'),
  },
  {
    name: 'harmonic-series-helmholtz-ellis',
    path: '/harmonic-series?fundamental=C2&selected=5,7,11,13,17,19,23,25,29,31,35,49',
    act: withAccidentals('Helmholtz–Ellis'),
  },
  {
    name: 'harmonic-series-below-hearing',
    path: '/harmonic-series?fundamental=123.45&mode=subharmonic&family=triad&selected=4,5,6',
  },
];
