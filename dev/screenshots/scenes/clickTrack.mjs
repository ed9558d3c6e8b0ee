import { press, pressInBar } from '../actions.mjs';

const PRACTICE = '/metronome?view=track&loop=21-36&speed=80&countInBars=1';
const LARGEST = encodeURIComponent(
  'hold 3 [Allegro ma non troppo] e=560/3 3/16x1200 [1201] e13=q. 5+7+3+17+32/64x9 hold 300 [Coda] q.=133.5..47.25 13/10x900',
);

export const scenes = [
  {
    name: 'click-track',
    path: `${PRACTICE}&startBar=24`,
    async act(page) {
      await press(page, 'Play');
      await page.getByLabel(/^Count-in to bar/).waitFor();
      await page.getByLabel(/^Count-in to bar/).waitFor({ state: 'detached' });
    },
  },
  {
    name: 'click-track-largest',
    path: `/metronome?track=${LARGEST}&startBar=1209&loop=1201-1210&speed=65`,
  },
  { name: 'click-track-sheet-row', path: PRACTICE, act: (page) => press(page, 'Edit bars 21–24') },
  { name: 'click-track-sheet-text', path: PRACTICE, act: (page) => press(page, 'Text') },
  {
    name: 'click-track-sheet-wav',
    path: PRACTICE,
    act: (page) => pressInBar(page, 'Share as WAV'),
  },
];
