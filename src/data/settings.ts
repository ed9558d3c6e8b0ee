import { choiceField, switchField } from './fields/choiceField';
import { numberField } from './fields/numberField';
import { a4Field } from './fields/pitchFields';
import { defineInputs } from './inputs';
import { temperamentField } from './temperaments';

export const spellingField = choiceField({
  label: 'Spelling',
  help: 'How the black keys are named, in every module.',
  initial: 'sharps',
  options: [
    { value: 'sharps', label: 'Sharps' },
    { value: 'flats', label: 'Flats' },
  ],
});

export const appSettings = defineInputs('settings', {
  a4Hz: { ...a4Field, label: 'Default A4' },
  defaultTemperamentId: { ...temperamentField, label: 'Default temperament' },
  spelling: spellingField,
  haptics: switchField('Haptics', true),
  volume: numberField({ label: 'Sound level', initial: 0.8, min: 0, max: 1, stepSize: 0.05 }),
});
