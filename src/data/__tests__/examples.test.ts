import { MODULES } from '../modules';

it.each(MODULES)('the example of $title leaves A4 alone', ({ guide }) => {
  expect(guide.example.params).not.toHaveProperty('a4Hz');
});
