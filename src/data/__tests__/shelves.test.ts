import { afterEdits, REFERENCE } from '@/test/inputs';
import { portableValues } from '../inputs';
import { MODULES } from '../modules';
import { shelfOf } from '../shelves';

describe.each(MODULES.filter(({ id }) => shelfOf(id).holdsInputs))(
  'the example of $title, once saved,',
  ({ id, inputs, guide }) => {
    const example = portableValues(inputs, afterEdits(inputs, [guide.example.params]));
    const item = { values: JSON.parse(JSON.stringify(example)) };

    it('opens with the same values', () => {
      expect(shelfOf(id).valuesOf(item)).toEqual(example);
    });

    it('has a summary in words', () => {
      expect(shelfOf(id).summarize(item, REFERENCE)).not.toMatch(/^$|undefined|NaN|\{|damaged/);
    });
  },
);
