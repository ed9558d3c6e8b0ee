import { centsToRatio } from '@/src/theory/pitch/frequency';
import { createPartialMeter } from './measurePartial';

const TYPICAL_CENTS = 10;
const DRIFT_CENTS = 0.3;
const HUM_BELOW_HZ = 200;
const CORROBORATION = 2;
const PASSES = 2;

export function createStiffnessCorrector(
  sampleCount: number,
  sampleRate: number,
): (samples: Float64Array, lag: number, isNewNote: boolean) => number {
  const measurePartial = createPartialMeter(sampleCount);
  let cents = 0;
  let variance = 0;

  return (samples, lag, isNewNote) => {
    if (isNewNote) {
      cents = 0;
      variance = TYPICAL_CENTS ** 2;
    }
    variance += DRIFT_CENTS ** 2;
    let guess = cents;
    if (isNewNote && PASSES > 1) guess = measurePartial(samples, lag, 1)?.cents ?? 0;
    const guessLag = lag / centsToRatio(guess);
    const first = measurePartial(samples, guessLag, 1);
    if (first) {
      let measured = guess + first.cents;
      if (sampleRate / lag < HUM_BELOW_HZ) {
        const second = measurePartial(samples, guessLag, 2);
        if (second)
          measured = [0, measured, CORROBORATION * (guess + second.cents)].sort((a, b) => a - b)[1];
      }
      const gain = variance / (variance + first.doubtCents ** 2);
      cents += gain * (measured - cents);
      variance *= 1 - gain;
    }
    return (sampleRate / lag) * centsToRatio(cents);
  };
}
