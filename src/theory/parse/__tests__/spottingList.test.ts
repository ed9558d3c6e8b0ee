import { columnsText } from '../../columns';
import { parseSpottingList } from '../spottingList';

const CUE = { rateId: '24', start: '01:02:10:00', hits: [] };
const DOOR = { timecode: '01:02:14:12', name: 'Door opens' };
const TURN = { timecode: '01:02:23:05', name: 'She turns' };

const read = (text, cue = CUE) => parseSpottingList(text, cue);

it.each([
  '01:02:14:12 Door opens',
  'Door opens 01:02:14:12',
  '01:02:14:12\tDoor opens\t\t',
  'Door opens\t1:02:14:12',
  '01:02:14:12,Door opens',
  'Door opens, 01.02.14.12',
  '01:02:14;12;Door opens',
  '3;01:02:14:12;Door opens',
  'Door opens;01;02;14;12',
  '"01:02:14:12","Door opens"',
  '"Door opens";"01:02:14:12"',
  '7\t1021412\tDoor opens',
  '1. 01:02:14:12 – Door opens',
  '- 01:02:14:12: Door opens',
  '• Door opens (01:02:14:12)',
  'Door opens @ 01021412',
  '| 01:02:14:12 | Door opens |',
  '\ufeff\u200e01:02:14:12\u00a0Door  opens ',
  '０１：０２：１４：１２，Door opens',
])('reads %j', (line) => {
  expect(read(line).value.hits).toEqual([DOOR]);
});

it.each([
  ['01:02:14:12', ''],
  ['01:02:14:12 1,000 birds', '1,000 birds'],
  ['Take 2 01:02:14:12', 'Take 2'],
  ['01:02:14:12, Shots 1, 2; then 3', 'Shots 1, 2; then 3'],
  ['01:02:14:12,"He says ""no"",twice"', 'He says "no",twice'],
  ['"Run!" 01:02:14:12', '"Run!"'],
  ['01:02:14:12 (off screen) bang', '(off screen) bang'],
  ['01:02:14:12 -3 dB', '-3 dB'],
  ['Zoom in 01:02:14:12 to 01:02:16:00', 'Zoom in'],
  ['01:02:14:12\t42', '42'],
  ['01:02:14:12\tZoë’s “look” 👩‍🎤 扉', 'Zoë’s “look” 👩‍🎤 扉'],
  ['Door\t01:02:14:12\tslowly', 'Door, slowly'],
  ['01:02:14:12\t"Door\nopens"', 'Door opens'],
])('keeps the name in %j', (line, name) => {
  expect(read(line).value.hits[0].name).toBe(name);
});

it.each(['=1+1', '-3 dB', '"Run!" she says'])('reads back %s from copied columns', (name) => {
  const text = columnsText([[name, DOOR.timecode, 3, '2.5', -1.07]]);
  expect(read(text).value.hits).toEqual([{ ...DOOR, name }]);
});

it.each(['\n', '\r\n', '\r'])('skips a title, a header and blank lines parted by %j', (end) => {
  const lines = [
    '1M2 at 23.976, 08.01.2027 10:30',
    '',
    'TC,Name',
    '01:02:14:12,Door opens',
    ',',
    '',
  ];
  expect(read(lines.join(end)).value).toMatchObject({ hits: [DOOR], skippedLines: [1, 3] });
});

it.each([
  'Reel,TC,Name,Notes\nR1,01:02:14:12,Door opens,checked',
  'Hit\t\tAction\tTC\tBy\n1\t\tDoor opens\t01:02:14:12\tEditor',
])('takes the name from the column that the header gives in %j', (text) => {
  expect(read(text).value.hits).toEqual([DOOR]);
});

it.each([
  '01:02:14:12\t01:02:16:00\tDoor opens',
  'Door opens,01:02:14:12,01:02:16:00,00:00:01:12',
  'Door opens;01:02:14:12;01:02:14:12;00:00:00:00',
  '"01:02:14:12","01:02:16:00","Door opens"',
  '01021412 01021600 Door opens',
  '01:02:14:12-01:02:16:00 Door opens',
  '01:02:14:12 --> 01:02:16:00: Door opens',
  'Door opens (01:02:14:12 – 01:02:16:00)',
  'Door opens from 01:02:14:12 to 01:02:16:00',
  'In: 01:02:14:12, Out: 01:02:16:00, Door opens',
])('takes the in time of %j', (line) => {
  expect(read(line).value).toMatchObject({ hits: [DOOR], hasOtherTimecodes: true });
});

it.each([
  'TC Out,TC In,Name\n01:02:16:00,01:02:14:12,Door opens',
  'Cue start\tHit TC\tEvent\n01:02:10:00\t01:02:14:12\tDoor opens',
  'Name\tNotes\tTimecode\nDoor opens\twas 01:02:14:10 to 01:02:15:00\t01:02:14:12',
  'Source In,Source Out,Record In,Record Out,Name\n01:10:00:00,01:10:02:00,01:02:14:12,01:02:16:12,Door opens',
])('takes the timecode from the column that the header gives in %j', (text) => {
  expect(read(text).value.hits).toEqual([DOOR]);
});

it.each(['', '01:02:1O:12'])('does not take the out time for an in time of %j', (inTime) => {
  expect(read(`In,Name,Out\n${inTime},Door opens,01:02:16:00`).message).toBe(
    'Line 2: Its in time is missing or mistyped.',
  );
});

it.each([
  'No,TC,Name\n1,01:02:14:12,',
  'No,TC\n1,01:02:14:12',
  'Hit\tTimecode\n1\t01:02:14:12',
  'TC,No,Reel\n01:02:14:12,1,2',
  '1\t01:02:14:12\t\t',
  '1 01:02:14:12',
])('does not name a hit after its row number in %j', (text) => {
  expect(read(text).value.hits[0].name).toBe('');
});

it('keeps a figure that the header calls a name', () => {
  expect(read('No,Name,TC\n1,42,01:02:14:12').value.hits[0].name).toBe('42');
});

it('puts new hits in order among the cue’s, and adds none twice', () => {
  const list = read('01:02:23:05 She turns\n01:02:14:12 Door opens', { ...CUE, hits: [TURN] });
  expect(list.value.hits).toEqual([DOOR, TURN]);
});

it.each([
  ['01:02:23:24 Late', 'Line 2, “01:02:23:24”: There is no frame 24'],
  ['01:02:23 Short', 'Line 2, “01:02:23”: Give hours, minutes, seconds and frames'],
  ['01:02:2O:05 Typo', 'Line 2, “01:02:2O:05”: Give hours'],
  ['01:02:23:1O Typo', 'Line 2, “01:02:23:1O”: Give hours'],
  ['01:02:23:055 Long', 'Line 2, “01:02:23:055”: Give hours'],
  ['01:02:23.250 Seconds', 'Line 2, “01:02:23.250”: Give hours'],
  ['01:02:09:23 Early', 'Line 2, “01:02:09:23”: This hit is before the cue’s start, 01:02:10:00.'],
  ['10:02:14:12 Far', 'Line 2, “10:02:14:12”: This hit is over an hour after'],
  ['01:02:2O:05\t01:02:25:00\tMistyped in time', 'Line 2, “01:02:2O:05”: Give hours'],
  ['01:02:23 to 01:02:25:00 Short in time', 'Line 2, “01:02:23”: Give hours'],
  ['Was 01:02:23:05, now 01:02:25:00', 'Line 2: It has more than one timecode'],
  ['01:10:00:00 01:10:02:00 01:02:23:05 01:02:25:05', 'Line 2: It has more than one timecode'],
  ['1;01;02;23;05;Which', 'Line 2: Its timecode runs into another number'],
  [`01:02:23:05 ${'x'.repeat(201)}`, 'A name has up to 200 characters'],
])('refuses the whole list for %j', (line, message) => {
  expect(read(`01:02:14:12 Door opens\n${line}`).message).toContain(message);
});

it('refuses words with no timecode', () => {
  expect(read('Door opens').message).toMatch(/No line has a timecode/);
});

it('refuses a 51st hit', () => {
  const lines = Array.from({ length: 50 }, (_, second) => `01:03:${second}:00`);
  expect(read(lines.join('\n'), { ...CUE, hits: [DOOR] }).message).toMatch(/would make 51/);
});

it('refuses a pasted book', () => {
  expect(read('Once upon a time\n'.repeat(10_000)).message).toMatch(/too long/);
});
