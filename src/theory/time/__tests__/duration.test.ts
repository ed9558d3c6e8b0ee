import { Fraction } from 'fraction.js';
import { byCloseness, durationTable, solveTempo, timeNote } from '../duration';
import { noteName } from '../noteValue';

it.each([
  ['a quarter', { division: 4 }, 120, 0, 500, '00:00.500'],
  [
    'a triplet eighth after an offset',
    { division: 8, tuplet: 3 },
    90,
    83_456,
    222.2222,
    '01:23.678',
  ],
  ['a quarter that rounds up to the minute', { division: 4 }, 120.1, 59_500, 499.5837, '01:00.000'],
  [
    'a dotted whole past 59 minutes',
    { division: 1, dotted: true },
    20,
    3_590_000,
    18_000,
    '60:08.000',
  ],
  [
    'a dotted quarter that ends on half a millisecond',
    { division: 4, dotted: true },
    96,
    72_500,
    937.5,
    '01:13.438',
  ],
])('times %s', (_, note, bpm, offsetMs, ms, timecode) => {
  expect(timeNote(note, bpm, offsetMs)).toEqual({ note, ms: expect.closeTo(ms, 3), timecode });
});

it.each([
  ['1', 500, 120],
  ['3/4', 350, 900 / 7],
  ['1', 100, 600],
  ['20', 12_400, 3000 / 31],
])('fits %s beats into %d ms at %d BPM', (beats, durationMs, bpm) => {
  expect(solveTempo(durationMs, new Fraction(beats))).toBe(bpm);
});

it.each([
  [375, 'dotted eighth', 0],
  [340, 'triplet quarter', 6.6667],
  [9000, 'dotted whole', 6000],
])('finds that %d ms at 120 BPM is closest to a %s', (durationMs, name, differenceMs) => {
  const [closest] = byCloseness(durationTable(120, 0), durationMs);
  expect(noteName(closest.note)).toBe(name);
  expect(durationMs - closest.ms).toBeCloseTo(differenceMs, 3);
});

it.each([
  ['24', 3_730_000, '01:02:10:12'],
  ['25', 3_730_000, '01:02:10:13'],
  ['23.976', 3_603_600, '01:00:00:12'],
  // 00:00:59;15 is frame 1785, and 15 frames later two labels are skipped.
  ['29.97-drop', 59_559.5, '00:01:00;02'],
])('at %s ends half a second from %d ms on the nearest frame', (rateId, offsetMs, timecode) => {
  expect(timeNote({ division: 4 }, 120, offsetMs, rateId).timecode).toBe(timecode);
});
