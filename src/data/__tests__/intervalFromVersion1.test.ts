import { parseInterval } from '@/src/theory/parse/interval';
import { migrate } from '../migrations';
import { intervalInputs } from '../modules/interval';

it.each([
  ['1.200', 1.2],
  ['-7.000 ¢', -7],
  ['386.314', 386.314],
])('opens the cents that version 1 stored as %s', (text, cents) => {
  const stored = { params: { interval: { form: 'cents', text } } };
  const { interval } = intervalInputs.fromStored(migrate('interval', stored, 1));
  expect(parseInterval(interval).value.cents).toBe(cents);
});
