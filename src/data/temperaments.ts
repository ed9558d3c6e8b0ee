import { choiceField } from './fields/choiceField';

export const temperamentField = choiceField({
  label: 'Temperament',
  initial: 'equal',
  options: [
    { value: 'equal', label: 'Equal' },
    { value: 'werckmeister-3', label: 'Werckmeister III' },
    { value: 'kirnberger-3', label: 'Kirnberger III' },
    { value: 'vallotti', label: 'Vallotti' },
    { value: 'young-1', label: 'Young I' },
    { value: 'meantone-quarter', label: 'Quarter-comma meantone' },
    { value: 'pythagorean', label: 'Pythagorean' },
  ],
});
