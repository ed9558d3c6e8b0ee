import { tempoField } from '../fields/timeFields';
import type { Guide } from '../guide';
import { moduleInputs } from '../inputs';

export const plannerInputs = moduleInputs('planner', { startBpm: tempoField('Start BPM', 64) });

export const plannerGuide: Guide = {
  answers: 'Which modulations lead from one tempo to another?',
  formula: 'final BPM = start × each step’s ratio',
  tips: [],
  example: { text: 'The inputs as you left them.', params: {} },
};
