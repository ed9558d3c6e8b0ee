import { parseTimecode } from '../timecode';

it.each([
  '01:02:10:00',
  '1:02:10;00',
  '01;02;10;00',
  '01.02.10.00',
  '01021000',
  '1021000',
  '01 02 10 00',
  ' 01 : 02 : 10 : 00\n',
  '\u200e０１：０２：１０：００',
])('reads %j as an hour, two minutes and ten seconds', (text) => {
  expect(parseTimecode(text, '25')).toEqual({ ok: true, value: 3730 * 25 });
});

it.each([
  ['01:00:00:00', '23.976', 86_400],
  ['01:00:00;00', '29.97-drop', 107_892],
  ['00:01:00;02', '29.97-drop', 1800],
  ['00:10:00;00', '29.97-drop', 17_982],
  ['00:01:00;00', '29.97', 1800],
  ['00:01:00:04', '59.94-drop', 3600],
])('counts %s at %s as %d frames', (text, rateId, frames) => {
  expect(parseTimecode(text, rateId).value).toBe(frames);
});

it.each([
  ['00:00:01:24', '24', 'There is no frame 24 at 24. Frames run from 00 to 23.'],
  ['00:01:00;00', '29.97-drop', 'Drop-frame skips 00:01:00;00. That minute starts at 00:01:00;02.'],
  ['00:01:00;03', '59.94-drop', 'That minute starts at 00:01:00;04.'],
  ['24:00:00:00', '24', 'The hours must be under 24'],
  ['01:60:00:00', '24', 'The minutes must be under 60'],
  ['01:00:75:00', '24', 'The seconds must be under 60'],
  ['1:02:10.5', '24', 'frames or in part of a second'],
  ['1:02:10', '24', 'Give hours, minutes, seconds and frames'],
  ['-01:02:10:00', '24', 'Give hours, minutes, seconds and frames'],
  ['', '24', 'Give hours, minutes, seconds and frames'],
])('refuses %j at %s', (text, rateId, message) => {
  expect(parseTimecode(text, rateId).message).toContain(message);
});
