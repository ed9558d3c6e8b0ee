import { useSyncExternalStore } from 'react';
import { useServices } from '@/src/context/services';
import { savedAnalyses } from '@/src/data/analyses';
import { MODULES } from '@/src/data/modules';
import { savedWork } from '@/src/data/savedWork';
import { formatCount } from '@/src/theory/format';
import { sum } from '@/src/theory/sum';
import { useStored } from './useStored';

const OTHER_LISTS = MODULES.filter(({ id }) => id !== 'metronome').map(({ id }) => savedWork(id));

/** @example ['4 presets', '1 analysis', '12 other saved items'] */
export function useSavedCounts(): string[] {
  const { store } = useServices();
  const presets = useStored(savedWork('metronome')).length;
  const analyses = useStored(savedAnalyses).length;
  const others = useSyncExternalStore(
    (onChange) => {
      const stops = OTHER_LISTS.map((slot) => store.watch(slot, onChange));
      return () => stops.forEach((stop) => stop());
    },
    () => sum(OTHER_LISTS.map((slot) => store.get(slot).length)),
  );
  return [
    formatCount(presets, 'preset'),
    formatCount(analyses, 'analysis', 'analyses'),
    ...(others > 0 ? [formatCount(others, 'other saved item')] : []),
  ];
}
