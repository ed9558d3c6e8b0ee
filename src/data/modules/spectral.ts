import type { Range } from '@/src/theory/range';
import { listField } from '../fields/listField';
import { frequencyField } from '../fields/pitchFields';
import type { Guide } from '../guide';
import { moduleInputs } from '../inputs';

export const TONE_COUNT: Range = { min: 2, max: 6 };

export const spectralInputs = moduleInputs('spectral', {
  tones: listField(frequencyField('Tone', 440), [440, 550, 660], TONE_COUNT),
});

export const spectralGuide: Guide = {
  answers: 'Which tones arise when these sound together?',
  formula: 'a + b, b − a, 2a − b, 2b − a',
  tips: [],
  example: { text: 'The inputs as you left them.', params: {} },
};
