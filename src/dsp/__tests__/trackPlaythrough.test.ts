import { metronomeInputs } from '@/src/data/modules/metronome';
import { trackPlaythrough } from '../trackPlaythrough';

const VALUES = { ...metronomeInputs.initial, view: 'track', track: 'q=60 4/4x4 q=120 3/4x4' };

/** The numbers of the next few bars, after an edit at `place`. */
function barsAfter(before, change, place) {
  const values = { ...VALUES, ...before };
  const edited = trackPlaythrough(values).afterEdit({ ...values, ...change }, place);
  return [0, 1, 2, 3].map((later) => edited.readoutAt(place + later).barNumber);
}

it('goes on from the same place when the speed changes', () => {
  const { sequence } = trackPlaythrough(VALUES).afterEdit({ ...VALUES, speed: 50 }, 2.25);
  expect(sequence.secondsAt(3) - sequence.secondsAt(2.25)).toBe(6);
});

it('stays in its bar when an earlier tempo changes', () => {
  expect(barsAfter({}, { track: 'q=200 4/4x4 q=120 3/4x4' }, 4.5)).toEqual([5, 6, 7, 8]);
});

it('plays on past a loop that is taken away in a later round', () => {
  expect(barsAfter({ loop: { firstBar: 1, lastBar: 2 } }, { loop: null }, 7.5)).toEqual([
    2, 3, 4, 5,
  ]);
});

it('goes to the start when its bar is removed', () => {
  expect(barsAfter({}, { track: 'q=60 4/4x4' }, 6.5)).toEqual([1, 2, 3, 4]);
});

it('finishes a count-in that an edit comes in', () => {
  expect(barsAfter({ countInBars: 4, startBar: 5 }, { speed: 80 }, -1.5)).toEqual([
    null,
    null,
    5,
    6,
  ]);
});

it('stops when the steady view is chosen', () => {
  expect(trackPlaythrough(VALUES).afterEdit({ ...VALUES, view: 'steady' }, 1)).toBeNull();
});

it('reads out the tempo that is heard', () => {
  expect(trackPlaythrough({ ...VALUES, speed: 80 }).readoutAt(4).bpm).toBe(96);
});
