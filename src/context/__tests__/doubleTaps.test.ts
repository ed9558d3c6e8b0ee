import { watchDoubleTaps } from '../doubleTaps';

const here = { pageX: 100, pageY: 100 };
const elsewhere = { pageX: 100, pageY: 200 };

it.each([
  ['the same action', 150, { action: 'remove', place: elsewhere }, true],
  ['another button in the same place', 150, { place: here }, true],
  ['another button elsewhere', 150, { place: elsewhere }, false],
  ['the same action, after a pause', 500, { action: 'remove', place: here }, false],
])('after Remove, tells whether %s is a second tap', (_, atMs, tap, isSecond) => {
  const isSecondTap = watchDoubleTaps();
  isSecondTap({ action: 'remove', place: here, atMs: 0 });
  expect(isSecondTap({ ...tap, atMs })).toBe(isSecond);
});

it('lets a key with no such action be tapped as fast as can be', () => {
  const isSecondTap = watchDoubleTaps();
  isSecondTap({ place: here, atMs: 0 });
  expect(isSecondTap({ place: here, atMs: 50 })).toBe(false);
});
