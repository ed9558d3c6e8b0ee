import { withPulses } from '@/src/data/streams';
import { clicksBetween } from '../clickSequence';
import { polyrhythmSequence } from '../polyrhythmSequence';

describe('polyrhythmSequence', () => {
  it('starts the thousandth cycle of every stream on its exact frame', () => {
    // 999 × 7 × 60/137 s × 44,100 = 135,061,883.21
    const sequence = polyrhythmSequence(137, withPulses([], [7, 5]));
    const clicks = clicksBetween(sequence, 44_100, 135_061_000, 135_062_000);
    expect(clicks.map(({ frame }) => frame)).toEqual([135_061_883, 135_061_883]);
  });

  it('takes the cycle from the first stream even while it is muted', () => {
    const [three, two] = withPulses([], [3, 2]);
    const sequence = polyrhythmSequence(60, [{ ...three, muted: true }, two]);
    expect(clicksBetween(sequence, 1000, 0, 3001).map(({ frame }) => frame)).toEqual([
      0, 1500, 3000,
    ]);
  });
});
