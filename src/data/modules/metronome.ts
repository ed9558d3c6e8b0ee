import { tempoField } from '../fields/timeFields';
import type { Guide } from '../guide';
import { moduleInputs } from '../inputs';

export const metronomeInputs = moduleInputs('metronome', { bpm: tempoField('Tempo', 100) });

export const metronomeGuide: Guide = {
  answers: 'How does this meter go at this tempo?',
  formula: 'beat = 60 ÷ BPM seconds',
  tips: [],
  example: { text: 'The inputs as you left them.', params: {} },
};
