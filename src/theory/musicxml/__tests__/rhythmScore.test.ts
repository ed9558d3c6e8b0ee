import { readMusicXml } from '@/test/musicXml';
import { parseRhythm } from '../../parse/rhythm';
import { rhythmScore } from '../rhythmScore';
import { writeMusicXml } from '../writeMusicXml';

const FIVE_INSIDE_THREE = '3:2/4,4,5:4/16,16x5,r4';

function write(text, beatUnit = 'quarter') {
  return writeMusicXml(rhythmScore({ rhythm: parseRhythm(text).value, bpm: 60, beatUnit }));
}

const barOf = (text, beatUnit) => readMusicXml(write(text, beatUnit).value).measures[0];
const each = (key, text) => barOf(text).notes.map((note) => note[key]);

it.each([
  ['3:2/4,4x3', 'quarter', '2/4'],
  ['5:4/16,16x5', 'quarter', '1/4'],
  ['7:6/8,8x7', 'quarter', '3/4'],
  ['7:6/8,8x7', 'dotted-quarter', '6/8'],
  ['3:2/2,2x3', 'half', '2/2'],
  ['4:5/16,16x4', 'quarter', '5/16'],
  ['31:32/1,1x31', 'eighth', '32/1'],
])('fits %s, counted by the %s, into a bar of %s', (text, beatUnit, meter) => {
  expect(barOf(text, beatUnit).meter).toBe(meter);
});

it('marks the tempo in the beat unit, and plays at it', () => {
  expect(barOf('7:6/8,8x7', 'dotted-quarter')).toMatchObject({
    metronomes: ['quarter. = 60'],
    seconds: 2,
  });
});

it('starts each note of a nested tuplet exactly', () => {
  const fifteenths = [0, 10, 12, 14, 16, 18, 20];

  expect(each('start', FIVE_INSIDE_THREE)).toEqual(fifteenths.map((count) => count / 15));
});

it('keeps the rests', () => {
  expect(each('isRest', '3:2/4,4,r4,4')).toEqual([false, true, false]);
});

it('keeps the written values', () => {
  expect(each('value', '3:2/4,4.,16,32x2,4')).toEqual([
    'quarter.',
    '16th',
    '32nd',
    '32nd',
    'quarter',
  ]);
});

it('times a note by the product of the tuplets around it', () => {
  expect(each('tuplet', FIVE_INSIDE_THREE)).toEqual(['3:2', ...Array(5).fill('15:8'), '3:2']);
});

it('gives each tuplet a bracket with its own ratio, also where two open or close together', () => {
  expect(each('brackets', '3:2/4,5:4/16,4,16,3:2/4,2,4')).toEqual([
    ['start 1 (3:2 quarter)', 'start 2 (5:4 16th)'],
    ['stop 2'],
    ['start 2 (3:2 quarter)'],
    ['stop 2', 'stop 1'],
  ]);
});

it('writes a 4:4 as a plain bar', () => {
  expect(each('brackets', '4:4/4,2,3:2/4,2,4')).toEqual([
    [],
    ['start 1 (3:2 quarter)'],
    ['stop 1'],
  ]);
});

it('beams the notes of a tuplet, as far as a rest', () => {
  expect(each('beams', '5:4/8,8x3,r8,8')).toEqual([['begin'], ['continue'], ['end'], [], []]);
});

it('beams plain notes by the beat, with a hook on a lone 16th', () => {
  expect(each('beams', '2:2/4,8.,16,16,8.')).toEqual([
    ['begin'],
    ['end', 'backward hook'],
    ['begin', 'forward hook'],
    ['end'],
  ]);
});

it('keeps durations exact six tuplets deep', () => {
  const text = '3:2/2,1,5:4/8,2,7:4/32,8.,3:2/64,64,5:4/128,128,11:8/256,32,128.';
  const scale = (2 / 3) * (4 / 5) * (4 / 7) * (2 / 3) * (4 / 5) * (8 / 11);

  expect(each('length', text).at(-1)).toBeCloseTo((6 / 128) * scale, 15);
});

it('refuses a rhythm whose durations no program could hold', () => {
  const tuplets = [7, 11, 13, 17, 19, 23, 29].map((n) => `${n}:4/16,16x${n}`);

  expect(write(`31:16/4,${tuplets},1x6`)).toEqual({
    ok: false,
    message: 'These tuplets divide the bar too finely for MusicXML. Remove one or two.',
  });
});
