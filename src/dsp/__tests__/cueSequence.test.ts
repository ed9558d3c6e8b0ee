import { bestFit } from '@/test/cues';
import { cueSequence } from '../cueSequence';

const SAMPLES_PER_FRAME = 2000;

/** Each click's sound, and its time in frames of the picture. */
function heard(fit, from = 0) {
  const clicks = [...cueSequence(fit).clicks(48_000, from * SAMPLES_PER_FRAME)];
  return clicks
    .map(({ soundSetId, frame }) => `${soundSetId} ${frame / SAMPLES_PER_FRAME}`)
    .join(', ');
}

const TWO_HITS = bestFit({ '01:00:00:11': '', '01:00:01:14': '' });

it('rings each hit at its true time, among the clicks', () => {
  expect(heard(TWO_HITS)).toBe('wood 0, bell 11, wood 12, wood 24, wood 36, bell 38');
});

it('goes on from any sample', () => {
  expect(heard(TWO_HITS, 37)).toBe('bell 38');
});

it('opens with a hit that the start has moved past', () => {
  const fit = bestFit({ '01:00:00:00': '', '01:00:01:02': '' }, { moveStart: 1 });
  expect(heard(fit)).toBe('bell 0, wood 1, wood 13, wood 25, bell 26, wood 37');
});
