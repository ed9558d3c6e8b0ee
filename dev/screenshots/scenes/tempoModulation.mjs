import { press, pressInBar, type } from '../actions.mjs';

const EXAMPLE = '/tempo-modulation?bpm=90&tolerance=0.01&targetBpm=144';

export const scenes = [
  { name: 'tempo-modulation', path: EXAMPLE },
  {
    name: 'tempo-modulation-largest',
    path: '/tempo-modulation?bpm=560/3&maxTuplet=13&targetBpm=97',
  },
  { name: 'sheet-edit', path: EXAMPLE, act: (page) => press(page, 'Start BPM') },
  {
    name: 'sheet-edit-refused',
    path: EXAMPLE,
    async act(page) {
      await press(page, 'Tolerance');
      await type(page, 'Tolerance', '2');
    },
  },
  { name: 'sheet-help', path: EXAMPLE, act: (page) => pressInBar(page, 'Help') },
  { name: 'sheet-open-in', path: EXAMPLE, act: (page) => press(page, 'Open in…') },
];
