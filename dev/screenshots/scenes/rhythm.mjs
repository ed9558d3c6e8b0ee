import { press, pressInBar } from '../actions.mjs';

const notes = (count, division) => Array.from({ length: count }, () => ({ division }));
const tuplet = (n, m, division, items = notes(n, division)) => ({ n, m, division, items });
const link = (rhythm) => `/rhythm?bpm=20&rhythm=${encodeURIComponent(JSON.stringify(rhythm))}`;

/** Each tuplet is a note and the next one: 13:12, 11:10 and so on. */
const SIX_DEEP = [5, 7, 9, 11, 13].reduce(
  (inner, n) => tuplet(n, n - 1, 8, [...notes(n - inner.m, 8), inner]),
  tuplet(3, 2, 8),
);
const MOST_NOTES = tuplet(4, 4, 4, Array(4).fill(tuplet(32, 16, 64)));

async function loadExample(page) {
  await pressInBar(page, 'Help');
  await press(page, 'Load this example');
}

async function openEditor(page) {
  await loadExample(page);
  if (page.viewportSize().width < 1040) await press(page, 'Edit tuplets');
}

/** Fails if the table stops drawing rows on the way. */
async function scrollToLastNote(page) {
  for (let number = 8; number <= 128; number += 8) {
    await page.getByLabel(new RegExp(`^${number}\\. `)).evaluate((row) => row.scrollIntoView());
  }
}

export const scenes = [
  { name: 'rhythm', path: '/rhythm', act: loadExample },
  { name: 'rhythm-editor', path: '/rhythm', act: openEditor },
  {
    name: 'rhythm-tuplet',
    path: '/rhythm',
    async act(page) {
      await openEditor(page);
      await press(page, 'In the time of');
    },
  },
  { name: 'rhythm-deepest', path: link(SIX_DEEP) },
  { name: 'rhythm-most-notes', path: link(MOST_NOTES) },
  { name: 'rhythm-last-note', path: link(MOST_NOTES), act: scrollToLastNote },
];
