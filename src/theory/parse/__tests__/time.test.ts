import { parseTime } from '../time';

const OFFSET = { bareUnit: 's', min: 0, max: 86_400_000 };

it.each([
  ['1:12.5', 72_500],
  ['01:12,500', 72_500],
  [' 1 : 12.5 ', 72_500],
  ['１：１２．５', 72_500],
  ['72.5 s', 72_500],
  ['72,5 Sec', 72_500],
  ['72.5', 72_500],
  ['1 min 12.5 s', 72_500],
  ['1’12.5”', 72_500],
  ['1’12', 72_000],
  ['1‘12', 72_000],
  ['1½ s', 1500],
  ['2.400 s', 2400],
  ['133.333 ms', 133.333],
  ['1h30', 5_400_000],
  ['1 min, 12 sec.', 72_000],
  ['1:12.5 s', 72_500],
  [':30', 30_000],
  ['900 ms', 900],
  ['1.005 s', 1005],
  ['1:02:03.250', 3_723_250],
  ['60:08.000', 3_608_000],
])('reads %s as %d ms', (text, value) => {
  expect(parseTime(text, OFFSET)).toEqual({ ok: true, value });
});

it('reads a bare number in the field’s own unit', () => {
  expect(parseTime('900', { ...OFFSET, bareUnit: 'ms' })).toEqual({ ok: true, value: 900 });
});

it.each([
  ['1:75', /seconds must be under 60, not 75/],
  ['1:75:00', /minutes must be under 60, not 75/],
  ['01:00:12:15', /Type seconds instead/],
  ['01:00:12;15', /Type seconds instead/],
  ['1,500 ms', /could be 1.5 or 1500/],
  ['1.500 ms', /could be 1.5 or 1500/],
  ['25:00:00', /Out of range/],
  ['1:12 + 15 frames', /Type seconds instead/],
  ['-3 s', /can’t be negative/],
  ['1 02:03', /Type a time/],
  ['1:30 h', /Type a time/],
  ['12 s 5', /Type a time/],
  ['12 s 1 min', /Type a time/],
  ['12 beats', /Type a time/],
  ['', /Type a time/],
])('refuses %j and names the cause', (text, message) => {
  expect(parseTime(text, OFFSET)).toEqual({ ok: false, message: expect.stringMatching(message) });
});
