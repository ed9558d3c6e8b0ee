import { savedAnalyses } from '@/src/data/analyses';
import { metronomePresets } from '@/src/data/metronomePresets';
import { formatCount } from '@/src/theory/format';
import { useStored } from './useStored';

/** @example { presets: '4 presets', analyses: '1 analysis' } */
export function useSavedCounts(): { presets: string; analyses: string } {
  return {
    presets: formatCount(useStored(metronomePresets).length, 'preset'),
    analyses: formatCount(useStored(savedAnalyses).length, 'analysis', 'analyses'),
  };
}
