import { harmonicSeriesInputs } from '@/src/data/modules/harmonicSeries';
import { harmonicSeries, type SeriesPartial } from '@/src/theory/pitch/harmonicSeries';
import { useHapticTick } from '../useHapticTick';
import { useInputs } from '../useInputs';
import { useNotation } from '../useNotation';
import { useStableHandler } from '../useStableHandler';

interface HarmonicSeries {
  series: SeriesPartial[];
  toggle(number: number): void;
}

export function useHarmonicSeries(): HarmonicSeries {
  const [{ fundamental, mode, partials, selected }, change] = useInputs(harmonicSeriesInputs);
  const notation = useNotation();
  const tick = useHapticTick();
  const series = harmonicSeries(fundamental, mode, partials, notation);

  const toggle = useStableHandler((number: number) => {
    tick();
    const listed = selected.filter((each) => each <= partials);
    const others = listed.filter((each) => each !== number);
    change({ selected: listed.includes(number) ? others : [...new Set(others), number] });
  });

  return { series, toggle };
}
