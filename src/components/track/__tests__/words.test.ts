import { briefBpm } from '../words';

it.each([
  [90, '90'],
  [121.08, '121.08'],
  [560 / 3, '186.7'],
])('gives %d BPM at a glance as %s', (bpm, text) => {
  expect(briefBpm(bpm)).toBe(text);
});
