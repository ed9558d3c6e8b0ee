import { frequencyField } from '../fields/pitchFields';
import type { Guide } from '../guide';
import { moduleInputs } from '../inputs';

export const intervalInputs = moduleInputs('interval', {
  root: frequencyField('Root', { midi: 57, cents: 0 }),
});

export const intervalGuide: Guide = {
  answers: 'Which just ratios lie near an interval?',
  formula: 'cents = 1200 × log₂(ratio)',
  tips: [],
  example: { text: 'The inputs as you left them.', params: {} },
};
