import { press } from '../actions.mjs';
import { storedWork, THOUSAND_PRESETS } from '../storedWork.mjs';

function tuplet(n, m, division) {
  return { n, m, division, items: Array(n).fill({ division }) };
}

const RHYTHMS = storedWork('rhythm', [
  { name: 'Quartet, bar 41', values: {}, daysOld: 0 },
  { name: 'Cello cadenza', values: { bpm: 72, rhythm: tuplet(7, 4, 4) }, daysOld: 1 },
  { name: 'Flute entry', values: { bpm: 96, rhythm: tuplet(11, 8, 16) }, daysOld: 4 },
  { name: 'Lesson 6', values: { bpm: 80, rhythm: tuplet(3, 2, 4) }, daysOld: 400 },
]);

async function pressAll(page, ...names) {
  for (const name of names) await press(page, name);
}

export const scenes = [
  { name: 'saved-empty', path: '/ratio', act: (page) => press(page, 'Saved') },
  {
    name: 'saved-menu',
    path: '/rhythm',
    stored: RHYTHMS,
    act: (page) => pressAll(page, 'Saved', 'More for Flute entry'),
  },
  {
    name: 'saved-replace',
    path: '/rhythm',
    stored: RHYTHMS,
    act: (page) => pressAll(page, 'Saved', 'More for Cello cadenza', 'Replace with current'),
  },
  {
    name: 'saved-thousand',
    path: '/metronome',
    stored: THOUSAND_PRESETS,
    act: (page) => press(page, 'Show all 1,000'),
  },
  { name: 'saved-top-bar', path: '/planner', act: (page) => press(page, /^(More|Share)$/) },
];
