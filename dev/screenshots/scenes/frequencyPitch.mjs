import { type } from '../actions.mjs';

export const scenes = [
  { name: 'frequency-pitch', path: '/frequency-pitch?frequency=372' },
  { name: 'frequency-pitch-highest', path: '/frequency-pitch?frequency=20000' },
  {
    name: 'frequency-pitch-lowest',
    path: '/frequency-pitch',
    act: (page) => type(page, 'MIDI', '0'),
  },
];
