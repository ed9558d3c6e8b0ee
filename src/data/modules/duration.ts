import { tempoField } from '../fields/timeFields';
import type { Guide } from '../guide';
import { moduleInputs } from '../inputs';

export const durationInputs = moduleInputs('duration', { bpm: tempoField('BPM', 120) });

export const durationGuide: Guide = {
  answers: 'How long does a note last?',
  formula: 'ms = 60000 ÷ BPM × beats',
  tips: [],
  example: { text: 'The inputs as you left them.', params: {} },
};
