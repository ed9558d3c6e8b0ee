import { press, type } from '../actions.mjs';

const CUE =
  '/duration?frameRate=23.976&start=01:02:10:00&hits=01021412,Door opens,01022305,She turns,01023118,Gunshot,01024402,Car starts,01025707,Cut to black';

const twoDigits = (count) => String(count).padStart(2, '0');
const FIFTY_HITS = Array.from({ length: 50 }, (_, index) => {
  const parts = [1, Math.floor(index / 9), 1 + ((index * 23) % 59), (index * 7) % 30];
  return `${parts.map(twoDigits).join(':')},The chase reaches roof ${index + 1} of the old town`;
});

export const scenes = [
  { name: 'hits', path: CUE },
  { name: 'hits-empty', path: '/duration?view=hits' },
  {
    name: 'hits-new-cue',
    path: '/duration?view=hits&frameRate=25',
    async act(page) {
      await press(page, 'New cue');
      await type(page, 'Start, bar 1', '03:14:05:00');
      await type(page, 'Spotting list', 'In\tOut\tName\n03:14:09:17\t03:14:12:00\tFlare');
    },
  },
  {
    name: 'hits-list',
    path: CUE,
    async act(page) {
      await press(page, 'Paste a list');
      await type(page, 'Spotting list', 'Reel 1\nSiren\t01:03:02:10\nTitle\t01:03:09:27');
    },
  },
  {
    name: 'hits-fifty',
    path: `/duration?frameRate=29.97-drop&grid=triplet-eighth&tolerance=1&moveStart=6&hits=${FIFTY_HITS}`,
    act: (page) => page.getByLabel(/^Best tempo: /).waitFor(),
  },
];
