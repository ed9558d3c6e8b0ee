import { press, type } from '../actions.mjs';

const EXAMPLE = '/metronome?bpm=120&meter=7/8&countInBars=1';

async function savePreset(page, name) {
  await press(page, 'Save');
  await type(page, 'Name', name);
  await page.keyboard.press('Enter');
  await page.getByRole('textbox').waitFor({ state: 'detached' });
}

export const scenes = [
  {
    name: 'metronome',
    path: EXAMPLE,
    async act(page) {
      await savePreset(page, 'Etude');
      await press(page, 'Play');
      await page.getByLabel(/^Bar: \d/).waitFor();
    },
  },
  {
    name: 'metronome-playing-bar',
    path: EXAMPLE,
    async act(page) {
      await press(page, 'Play');
      await page.getByLabel(/back$/i).click();
      await page.getByRole('button', { name: /^Ratio/ }).click();
      await page.getByText(/^Click is playing · bar/).waitFor();
    },
  },
  { name: 'metronome-first-open', path: '/metronome' },
  {
    name: 'metronome-largest',
    path: '/metronome?meter=32/32&groups=5,7,3,17&subdivision=9&sound=marimba&rampStartBpm=560/3&rampEndBpm=400',
    act: (page) => savePreset(page, 'Second movement, from the cello’s entry…'),
  },
  { name: 'metronome-sheet-meter', path: EXAMPLE, act: (page) => press(page, 'Meter') },
  { name: 'metronome-sheet-save', path: EXAMPLE, act: (page) => press(page, 'Save') },
];
