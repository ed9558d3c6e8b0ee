import { parseTempoRange } from '../tempoRange';

it.each([
  '80-140',
  '80 – 140 BPM',
  '80 to 140',
  '80..140',
  '80 140',
  '80, 140',
  '♩ = 80–140',
  '140-80',
])('reads %s as 80 to 140', (text) => {
  expect(parseTempoRange(text).value).toEqual({ min: 80, max: 140 });
});

it('reads one tempo as a range of its own, to the hundredth', () => {
  expect(parseTempoRange('96,7742').value).toEqual({ min: 96.77, max: 96.77 });
});

it.each([
  ['80-', /Type two tempos/],
  ['80-100-140', /Type two tempos/],
  ['80-401', /Out of range/],
])('refuses %s', (text, message) => {
  expect(parseTempoRange(text).message).toMatch(message);
});
