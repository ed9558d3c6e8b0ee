import { parseTempoMark } from '../tempo';

it.each([
  ['120', 120, null],
  ['c. 120', 120, null],
  ['ca.72,5', 72.5, null],
  ['MM 120', 120, null],
  ['M.M. = 120', 120, null],
  ['♩=120', 120, 'quarter'],
  ['♩\uFE0E = 120', 120, 'quarter'],
  ['q = 120', 120, 'quarter'],
  ['Quarter note = 120 bpm', 120, 'quarter'],
  ['M.M. ♩ = c. 120', 120, 'quarter'],
  ['(♩. = 60)', 60, 'dotted-quarter'],
  ['dotted ♩ = 60', 60, 'dotted-quarter'],
  ['♪ ≈ 560/3', 560 / 3, 'eighth'],
  ['\u{1D15E} = 48', 48, 'half'],
  ['\u{1D15F}. = 48', 48, 'dotted-quarter'],
  ['\u{1D160}=126', 126, 'eighth'],
  ['♩ 120', 120, 'quarter'],
  ['Allegro ma non troppo (♩ = 120)', 120, 'quarter'],
])('reads %s', (text, bpm, beatUnit) => {
  expect(parseTempoMark(text)).toEqual({ ok: true, value: { bpm, beatUnit } });
});

it.each([
  ['♩ = 401', /Out of range/],
  ['♩ =', /Type a number/],
  ['s = 120', /The beat is/],
  ['120 = 60', /The beat is/],
])('refuses %s and names the cause', (text, message) => {
  expect(parseTempoMark(text).message).toMatch(message);
});
