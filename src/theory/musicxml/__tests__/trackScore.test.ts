import { readMusicXml } from '@/test/musicXml';
import { trackOf } from '@/test/tracks';
import { sum } from '../../sum';
import { timeClickTrack } from '../../time/track/timing';
import { trackScore } from '../trackScore';
import { writeMusicXml } from '../writeMusicXml';

function fileOf(text, title = 'Click track') {
  return readMusicXml(writeMusicXml(trackScore(title, timeClickTrack(trackOf(text)))).value);
}

const each = (key, text) => fileOf(text).measures.map((measure) => measure[key]);

it('leaves every bar empty', () => {
  expect(each('notes', 'q=90 4/4 5/16')).toMatchObject([
    [{ isRest: true, value: 'bar', length: 4 }],
    [{ isRest: true, value: 'bar', length: 1.25 }],
  ]);
});

it('writes a meter where it changes, with any uneven groups', () => {
  expect(each('meter', 'q=90 4/4x2 [B] 4/4 6/8 3+2+2/8')).toEqual([
    '4/4',
    '',
    '',
    '6/8',
    '3+2+2/8',
  ]);
});

it('puts a rehearsal mark over the first bar of its row', () => {
  expect(each('rehearsal', '[A] q=90 4/4x2 [Coda] 3/4')).toEqual(['A', undefined, 'Coda']);
});

it.each(['<b>loud</b>', 'Q&A;', '&amp;', '"B♭" <!-- 🎻'])('keeps the mark %s as text', (mark) => {
  expect(each('rehearsal', `[${mark}] q=90 4/4`)).toEqual([mark]);
});

it('drops the characters that XML cannot hold', () => {
  expect(fileOf('q=90 4/4', 'A\u0001B\uFFFF').title).toBe('AB');
});

it('marks each tempo in its own unit', () => {
  expect(each('metronomes', 'q.=72.5 6/8x2 h=60 2/2')).toEqual([
    ['quarter. = 72.5'],
    [],
    ['half = 60'],
  ]);
});

it('plays each bar for as long as the click does', () => {
  expect(each('seconds', 'q.=60 6/8 h=60 3/2 q3=q 3/4')).toEqual([2, 3, 1]);
});

it('writes a modulation with the old value first, and then the new tempo', () => {
  expect(each('metronomes', 'q=90 4/4 q.=q 4/4')[1]).toEqual([
    'quarter. = quarter',
    'quarter = 60',
  ]);
});

it('puts a tuplet in a tempo or an equation into words', () => {
  expect(each('words', 'e5=200 4/4 q3=q 4/4')).toEqual([
    ['quintuplet ♪ = 200'],
    ['Old triplet ♩ = new ♩'],
  ]);
});

it('marks where a ramp starts, where it leads and where it has arrived', () => {
  expect(fileOf('q=120..60 4/4x2 3/4').measures).toMatchObject([
    { metronomes: ['quarter = 120'], words: ['rit. to ♩ = 60'] },
    { metronomes: [], words: [] },
    { metronomes: ['quarter = 60'], words: [] },
  ]);
});

it('plays 32 quarters from 60 to 120 in 32 ln 2 seconds', () => {
  expect(sum(each('seconds', 'q=60..120 4/4x8'))).toBeCloseTo(32 * Math.LN2, 6);
});

it('gives a hold in words, so that the bars keep their numbers', () => {
  expect(each('words', 'q=90 4/4 hold 2.5 4/4')).toEqual([[], ['Hold 2.5 s before this bar']]);
});

it('fills a bar of 5/12 with triplet rests', () => {
  expect(each('notes', 'q=90 5/12')[0]).toMatchObject([
    { isRest: true, value: 'half', tuplet: '3:2', length: 4 / 3 },
    { isRest: true, value: 'eighth', tuplet: '3:2', length: 1 / 3 },
  ]);
});

it('divides the quarter once for the whole track', () => {
  expect(each('divisions', 'q=90 4/4 7/8 2/10')).toEqual([10, 10, 10]);
});

it('divides it bar by bar where the meters have too little in common', () => {
  expect(each('divisions', 'q=90 1/61 1/59 1/53')).toEqual([61, 59, 53]);
});
