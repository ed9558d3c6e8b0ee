import { harmonicSeriesInputs } from '@/src/data/modules/harmonicSeries';
import { harmonicSeries, type SeriesPartial } from '@/src/theory/pitch/harmonicSeries';
import { useHapticTick } from '../useHapticTick';
import { useInputs } from '../useInputs';
import { useNotation } from '../useNotation';

interface HarmonicSeries {
  series: SeriesPartial[];
  toggle(number: number): void;
}

export function useHarmonicSeries(): HarmonicSeries {
  const [{ fundamental, mode, partials }, change] = useInputs(harmonicSeriesInputs);
  const notation = useNotation();
  const tick = useHapticTick();
  const series = harmonicSeries(fundamental, mode, partials, notation);

  function toggle(number: number): void {
    tick();
    change((current) => {
      const listed = current.selected.filter((each) => each <= current.partials);
      const others = listed.filter((each) => each !== number);
      return { selected: listed.includes(number) ? others : [...new Set(others), number] };
    });
  }

  return { series, toggle };
}
