async function showSolver(page) {
  const tab = page.getByRole('radio', { name: 'Solver' });
  if (await tab.isVisible()) await tab.click();
}

const EXAMPLE = '/duration?bpm=96&offset=1:12.5&duration=900&note=dotted-quarter';

export const scenes = [
  { name: 'duration', path: EXAMPLE },
  { name: 'duration-solver', path: EXAMPLE, act: showSolver },
  { name: 'duration-timecode', path: '/duration?bpm=96&frameRate=29.97-drop&offset=01:02:59:10' },
  { name: 'duration-longest', path: '/duration?bpm=20&offset=24:00:00&duration=1:00:00&count=999' },
];
