import { afterEdits } from '@/test/inputs';
import { MODULES } from '../modules';

it.each(MODULES)('the example of $title leaves A4 alone', ({ guide }) => {
  expect(guide.example.params).not.toHaveProperty('a4Hz');
});

it.each(MODULES)('the example of $title changes its inputs', ({ inputs, guide }) => {
  expect(afterEdits(inputs, [guide.example.params])).not.toEqual(inputs.initial);
});
