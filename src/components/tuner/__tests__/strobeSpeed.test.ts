import { strobeSpeed } from '../strobeSpeed';

const outOfTune = (cents) => strobeSpeed({ cents, inTune: false, live: true });

it('drifts right when sharp and left when flat', () => {
  expect([Math.sign(outOfTune(10)), Math.sign(outOfTune(-10))]).toEqual([1, -1]);
});

it('drifts twice as fast for twice the error', () => {
  expect(outOfTune(20) / outOfTune(10)).toBe(2);
});

it('stands still in tune', () => {
  expect(strobeSpeed({ cents: 2, inTune: true, live: true })).toBe(0);
});

it('stands still once the note has ended', () => {
  expect(strobeSpeed({ cents: 20, inTune: false, live: false })).toBe(0);
});
