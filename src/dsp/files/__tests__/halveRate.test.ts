import { noise, rms, tone } from '@/test/signals';
import { fromChannels } from '../audioReader';
import { halveRate } from '../halveRate';

const SPAN = { sampleRate: 96_000, length: 20_000 };

function gainDb(hz) {
  const sine = tone(hz, SPAN, { partials: [1], amplitude: Math.SQRT2 });
  const [samples] = halveRate(fromChannels([sine], 96_000)).read(2000, 4800);
  return 20 * Math.log10(rms(samples));
}

it.each([100, 10_000, 20_000])('keeps the level of %i Hz', (hz) => {
  expect(gainDb(hz)).toBeCloseTo(0, 2);
});

it.each([28_000, 30_000, 43_000])('does not fold %i Hz down into the audible range', (hz) => {
  expect(gainDb(hz)).toBeLessThan(-80);
});

it('gives the same samples wherever a read begins', () => {
  const halved = halveRate(fromChannels([noise(SPAN.length, { rms: 0.3 })], 96_000));
  const [fromStart] = halved.read(0, 5001);
  const [fromMiddle] = halved.read(5000, 1);
  expect(fromMiddle[0]).toBeCloseTo(fromStart[5000], 6);
});
