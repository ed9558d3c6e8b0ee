import { frequencyField } from '../fields/pitchFields';
import type { Guide } from '../guide';
import { moduleInputs } from '../inputs';

export const ratioInputs = moduleInputs('ratio', {
  root: frequencyField('Root', { midi: 57, cents: 0 }),
});

export const ratioGuide: Guide = {
  answers: 'What do stacked just intervals come to?',
  formula: 'cents = 1200 × log₂(ratio)',
  tips: [],
  example: { text: 'The inputs as you left them.', params: {} },
};
