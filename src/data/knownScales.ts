import { temperamentDegrees } from '@/src/theory/scale/generate';
import { degreesText } from '@/src/theory/scale/scale';
import type { Option } from './fields/field';
import { TEMPERAMENTS } from './temperaments';

/** In their published ratios. */
export const JUST_SCALES: Option<string>[] = [
  {
    label: 'Well-Tuned Piano',
    detail: 'La Monte Young’s tuning, on E♭',
    value: '567/512,9/8,147/128,21/16,1323/1024,189/128,3/2,49/32,7/4,441/256,63/32,2/1',
  },
  {
    label: 'Just major',
    detail: 'Ptolemy’s intense diatonic',
    value: '9/8,5/4,4/3,3/2,5/3,15/8,2/1',
  },
  {
    label: 'Carlos Harmonic',
    detail: 'Wendy Carlos’s twelve partials',
    value: '17/16,9/8,19/16,5/4,21/16,11/8,3/2,13/8,27/16,7/4,15/8,2/1',
  },
  {
    label: 'Partch 43',
    detail: 'Harry Partch’s 11-limit scale',
    value: [
      '81/80,33/32,21/20,16/15,12/11,11/10,10/9,9/8,8/7,7/6,32/27,6/5,11/9,5/4,14/11',
      '9/7,21/16,4/3,27/20,11/8,7/5,10/7,16/11,40/27,3/2,32/21,14/9,11/7,8/5,18/11',
      '5/3,27/16,12/7,7/4,16/9,9/5,20/11,11/6,15/8,40/21,64/33,160/81,2/1',
    ].join(),
  },
  {
    label: 'Bohlen–Pierce',
    detail: 'Just, in 13 steps to the twelfth',
    value: '27/25,25/21,9/7,7/5,75/49,5/3,9/5,49/25,15/7,7/3,63/25,25/9,3/1',
  },
];

export const TEMPERED_SCALES: Option<string>[] = TEMPERAMENTS.filter(
  ({ id }) => id !== 'equal',
).map((temperament) => ({
  label: temperament.name,
  detail: temperament.character,
  value: degreesText(temperamentDegrees(temperament)),
}));
