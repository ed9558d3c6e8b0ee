import type { Guide } from '../guide';
import { moduleInputs } from '../inputs';

export const spectrogramInputs = moduleInputs('spectrogram', {});

export const spectrogramGuide: Guide = {
  answers: 'Which partials sound at this moment of a recording?',
  formula: 'FFT of 4,096 samples, every 512',
  tips: [],
  example: { text: 'The inputs as you left them.', params: {} },
};
