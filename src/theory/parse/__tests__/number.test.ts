import { parseNumber } from '../number';

const BPM = { unit: 'bpm', min: 20, max: 400 };
const HZ = { unit: 'Hz', min: 20, max: 20_000 };
const CENTS = { unit: '¢', min: -2400, max: 2400 };
const COUNT = { unit: '', min: 1, max: 64, integer: true };

it.each([
  ['72,5', 72.5, BPM],
  ['90 BPM', 90, BPM],
  ['90.', 90, BPM],
  ['９０', 90, BPM],
  ['\uFEFF90\u00A0bpm\r\n', 90, BPM],
  ['133,333', 133.333, BPM],
  ['560/3', 560 / 3, BPM],
  ['186 2/3', 560 / 3, BPM],
  ['186⅔', 560 / 3, BPM],
  [' 440 Hz ', 440, HZ],
  ['4.40E+02', 440, HZ],
  ['1,000', 1000, HZ],
  ['1,234.5', 1234.5, HZ],
  ['1.234,5', 1234.5, HZ],
  ['1\u202F234,5', 1234.5, HZ],
  ['−13.7¢', -13.7, CENTS],
  ['+386 cents', 386, CENTS],
  ['1.2k', 1200, HZ],
  ['1,2 kHz', 1200, HZ],
  ['1.005 kHz', 1005, HZ],
  ['1.500', 1500, HZ],
  ['440.000', 440, HZ],
  ['1.955¢', 1.955, CENTS],
  ['+/- 3¢', 3, CENTS],
  ['-0', 0, CENTS],
  ['16.0', 16, COUNT],
])('reads %j as %d', (text, value, rule) => {
  expect(parseNumber(text, rule)).toEqual({ ok: true, value });
});

it.each([
  ['1,000', 'That could be 1 or 1000. Type one of those.', CENTS],
  ['1,000', 'That could be 1 or 1000. Type one of those.', COUNT],
  ['1.200', 'That could be 1.2 or 1200. Type one of those.', CENTS],
  ['401', 'Out of range. Use 20 to 400 bpm.', BPM],
  ['19.99', 'Out of range. Use 20 to 20,000 Hz.', HZ],
  ['90abc', 'Type a number from 20 to 400 bpm.', BPM],
  ['90 Hz', 'Type a number from 20 to 400 bpm.', BPM],
  ['9²', 'Type a number from 20 to 400 bpm.', BPM],
  ['90/0', 'Type a number from 20 to 400 bpm.', BPM],
  ['', 'Type a number from 20 to 400 bpm.', BPM],
  ['3/2', 'Type a number from −2,400 to 2,400¢.', CENTS],
  ['2.5', 'Type a whole number from 1 to 64.', COUNT],
])('answers %j with “%s”', (text, message, rule) => {
  expect(parseNumber(text, rule)).toEqual({ ok: false, message });
});

it('refuses a pasted page of digits as too long', () => {
  expect(parseNumber('1'.repeat(100_000), BPM).message).toMatch(/too long/);
});
