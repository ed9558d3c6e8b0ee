import { tempoField } from '../fields/timeFields';
import type { Guide } from '../guide';
import { moduleInputs } from '../inputs';

export const polyrhythmInputs = moduleInputs('polyrhythm', { baseBpm: tempoField('Base BPM', 60) });

export const polyrhythmGuide: Guide = {
  answers: 'Where do pulse streams fall, and where do they meet?',
  formula: 'pulse k of n falls at k ÷ n of the cycle',
  tips: [],
  example: { text: 'The inputs as you left them.', params: {} },
};
