import { degreesText, isSamePitch, MAX_DEGREES, withDegree } from '@/src/theory/scale/scale';
import { choiceField } from '../fields/choiceField';
import type { ChoiceField } from '../fields/field';
import { numberField } from '../fields/numberField';
import { scaleFields } from '../fields/scaleFields';
import type { Values } from '../inputs';
import { degreesIn, readDegrees, type ScaleValues } from '../scaleSetup';

type View = 'interval' | 'scale';

export const intervalViewField: ChoiceField<View> = {
  ...choiceField({
    label: 'View',
    initial: 'interval',
    options: [
      { value: 'interval', label: 'Interval' },
      { value: 'scale', label: 'Scale' },
    ],
  }),
  cursor: true,
};

export const scaleViewFields = {
  ...scaleFields,
  selectedDegree: {
    ...numberField({
      label: 'Selected degree',
      initial: 1,
      min: 1,
      max: MAX_DEGREES,
      integer: true,
    }),
    cursor: true,
  },
};

/** A link's `add` joins degrees to the scale, and selects the first of them. */
export function joinAdded({ add, ...params }: Values, current: ScaleValues): Values {
  if (add === undefined) return params;
  const added = readDegrees(String(add));
  // The field of the degrees then says what is wrong.
  if (!added.ok) return { ...params, degrees: add };
  const degrees = added.value.reduce(withDegree, degreesIn(current.degrees));
  const index = degrees.findIndex((degree) => isSamePitch(degree, added.value[0]));
  return { degrees: degreesText(degrees), selectedDegree: String(index + 1), ...params };
}
