import { press } from '../actions.mjs';

export const scenes = [
  { name: 'interval', path: '/interval?interval=386' },
  { name: 'interval-crowded', path: '/interval?interval=531441/524288&primeLimit=31' },
  {
    name: 'interval-names',
    path: '/interval?interval=major%20third',
    act: (page) => press(page, 'Interval'),
  },
];
