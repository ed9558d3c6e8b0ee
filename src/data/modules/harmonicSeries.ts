import { frequencyField } from '../fields/pitchFields';
import type { Guide } from '../guide';
import { moduleInputs } from '../inputs';

export const harmonicSeriesInputs = moduleInputs('harmonic-series', {
  fundamental: frequencyField('Fundamental', { midi: 28, cents: 0 }),
});

export const harmonicSeriesGuide: Guide = {
  answers: 'Which pitches are a fundamental’s partials?',
  formula: 'partial n = fundamental × n',
  tips: [],
  example: { text: 'The inputs as you left them.', params: {} },
};
