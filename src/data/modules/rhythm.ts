import { tempoField } from '../fields/timeFields';
import type { Guide } from '../guide';
import { moduleInputs } from '../inputs';

export const rhythmInputs = moduleInputs('rhythm', { bpm: tempoField('BPM', 60) });

export const rhythmGuide: Guide = {
  answers: 'How long is each note of a nested tuplet?',
  formula: 'n:m scales what it holds by m ÷ n',
  tips: [],
  example: { text: 'The inputs as you left them.', params: {} },
};
