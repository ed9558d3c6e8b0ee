import { trackOf } from '@/test/tracks';
import { outlineOf } from '../../time/track/outline';
import { timeClickTrack } from '../../time/track/timing';
import { parseBar, parseBarRange } from '../barRange';

const OUTLINE = outlineOf(
  timeClickTrack(trackOf('[A] q=90 4/4x12 [B] 4/4x8 [7] 4/4x4 [142] 4/4x4 [Pre-chorus] 4/4x2')),
);

it.each([
  ['21', 21],
  ['Bar 21', 21],
  ['m. 21', 21],
  ['b', 13],
  ['[B]', 13],
  ['7', 7],
  ['[7]', 21],
  ['142', 25],
])('starts %j from bar %i', (text, bar) => {
  expect(parseBar(text, OUTLINE).value).toBe(bar);
});

it.each(['0', '31', '2.5', 'Z', ''])('names the range when %j is no place to start', (text) => {
  expect(parseBar(text, OUTLINE).message).toBe('Use a bar from 1 to 30, or a mark.');
});

it.each([
  ['21–26', 21, 26],
  ['mm. 21 - 26', 21, 26],
  ['21 to 26', 21, 26],
  ['21..26', 21, 26],
  ['9', 9, 9],
  ['B', 13, 20],
  ['Pre-chorus', 29, 30],
  ['A-B', 1, 12],
  ['B-22', 13, 22],
])('loops %j over bars %i to %i', (text, firstBar, lastBar) => {
  expect(parseBarRange(text, OUTLINE).value).toEqual({ firstBar, lastBar });
});

it.each([
  ['26-21', /earlier place first/],
  ['B-B', /earlier place first/],
  ['21-31', /1 to 30/],
  ['21-', /1 to 30/],
])('refuses the loop %j', (text, message) => {
  expect(parseBarRange(text, OUTLINE).message).toMatch(message);
});
