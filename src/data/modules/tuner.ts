import { a4Field } from '../fields/pitchFields';
import type { Guide } from '../guide';
import { moduleInputs } from '../inputs';

export const tunerInputs = moduleInputs('tuner', { a4Hz: { ...a4Field, follows: 'a4Hz' } });

export const tunerGuide: Guide = {
  answers: 'How far is this note from its target?',
  formula: 'cents = 1200 × log₂(heard ÷ target)',
  tips: [],
  example: { text: 'The inputs as you left them.', params: {} },
};
