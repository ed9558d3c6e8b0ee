import { renderHook } from '@testing-library/react-native';
import { tunerInputs } from '@/src/data/modules/tuner';
import { tunerSetup } from '@/src/data/tunerState';
import { useTunerMotion } from '../useTunerMotion';

const setupAt = (a4Hz) => tunerSetup({ ...tunerInputs.initial, a4Hz }, 'sharps');

it('moves the needle when A4 changes after the last reading', () => {
  const listener = { latest: () => ({ hz: 440, live: false }), subscribe: () => () => {} };
  const { result, rerender } = renderHook((setup) => useTunerMotion(listener, setup), {
    initialProps: setupAt(440),
  });
  rerender(setupAt(442));
  expect(result.current.get().cents).toBeCloseTo(1200 * Math.log2(440 / 442));
});
