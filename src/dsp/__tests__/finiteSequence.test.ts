import { Fraction } from 'fraction.js';
import { finiteSequence } from '../finiteSequence';

const sequence = finiteSequence(
  ['1', '0', '1/8'].map((time) => ({
    seconds: new Fraction(time),
    soundSetId: 'rim',
    role: 'off',
  })),
  2,
);

const framesFrom = (frame) => [...sequence.clicks(44_100, frame)].map((click) => click.frame);

describe('finiteSequence', () => {
  it('plays each click once, in order, with half a frame rounded up', () => {
    expect(framesFrom(0)).toEqual([0, 5513, 44100]);
  });

  it('skips the clicks before the frame asked for', () => {
    expect(framesFrom(5513)).toEqual([5513, 44100]);
  });
});
