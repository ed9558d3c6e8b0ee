import { tempoName } from '../tempoName';

it.each([
  [20, 'Grave'],
  [72, 'Adagio'],
  [119.9, 'Moderato'],
  [120, 'Allegro'],
  [400, 'Prestissimo'],
])('calls %d BPM %s', (bpm, name) => {
  expect(tempoName(bpm)).toBe(name);
});
