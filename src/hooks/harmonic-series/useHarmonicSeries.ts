import { useServices } from '@/src/context/services';
import { harmonicSeriesInputs } from '@/src/data/modules/harmonicSeries';
import { frequencyToHz } from '@/src/theory/pitch/frequency';
import { harmonicSeries, type SeriesPartial } from '@/src/theory/pitch/harmonicSeries';
import { useHapticTick } from '../useHapticTick';
import { useInputs } from '../useInputs';
import { usePitchReference } from '../usePitchReference';

interface HarmonicSeries {
  series: SeriesPartial[];
  toggle(number: number): void;
}

export function useHarmonicSeries(): HarmonicSeries {
  const { store } = useServices();
  const [{ fundamental, mode, partials }, change] = useInputs(harmonicSeriesInputs);
  const { a4Hz } = usePitchReference();
  const tick = useHapticTick();
  const series = harmonicSeries(frequencyToHz(fundamental, a4Hz), mode, partials, a4Hz);

  // It reads the store at the tap, so that it stays the same function and no other row redraws.
  function toggle(number: number): void {
    const current = store.get(harmonicSeriesInputs).selected;
    tick();
    change({
      selected: current.includes(number)
        ? current.filter((each) => each !== number)
        : [...new Set(current), number],
    });
  }

  return { series, toggle };
}
