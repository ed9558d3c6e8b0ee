import { Fraction } from 'fraction.js';
import { clicksBetween } from '../clickSequence';
import { loopSequence } from '../loopSequence';

const attack = (numerator, denominator) => ({
  position: { numerator, denominator },
  soundSetId: 'wood',
  role: 'off',
});

describe('loopSequence', () => {
  it('interleaves streams that are given one after the other', () => {
    const threeThenTwo = [attack(0, 3), attack(1, 3), attack(2, 3), attack(0, 2), attack(1, 2)];
    const clicks = clicksBetween(loopSequence(threeThenTwo, new Fraction(1)), 48_000, 0, 48_001);
    expect(clicks.map(({ frame }) => frame)).toEqual([0, 0, 16000, 24000, 32000, 48000, 48000]);
  });

  it('starts the thousandth loop on its exact frame', () => {
    // 999 × 240/137 s × 44,100 = 77,178,218.98
    const [click] = loopSequence([attack(0, 1)], new Fraction(240, 137)).clicks(44_100, 77_170_000);
    expect(click.frame).toBe(77_178_219);
  });

  it('finds an attack that rounds onto the first frame of the next cycle', () => {
    const [click] = loopSequence([attack(999_999, 1e6)], new Fraction(1)).clicks(48_000, 48_000);
    expect(click.frame).toBe(48_000);
  });

  it('counts cycles even with nothing to play', () => {
    const sequence = loopSequence([], new Fraction(2));
    expect([...sequence.clicks(48_000, 0)]).toEqual([]);
    expect(sequence.placeAt(5)).toBe(2.5);
  });
});
