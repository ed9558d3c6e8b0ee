import * as fc from 'fast-check';
import { readMusicXml } from '@/test/musicXml';
import { polyrhythmScore } from '../polyrhythmScore';
import { writeMusicXml } from '../writeMusicXml';

const fileOf = (pulses) => readMusicXml(writeMusicXml(polyrhythmScore(80, pulses)).value);
const notesOf = (count, beats) => fileOf([beats, count]).parts[1].measures[0].notes;

it('has a staff for each stream', () => {
  expect(fileOf([4, 5, 1]).parts.map(({ name }) => name)).toEqual([
    '4 pulses',
    '5 pulses',
    '1 pulse',
  ]);
});

it('takes its meter and tempo from the first stream', () => {
  expect(fileOf([5, 3]).measures).toMatchObject([
    { meter: '5/4', metronomes: ['quarter = 80'], seconds: 3.75 },
  ]);
});

it.each([
  [8, 4, 'eighth', ''],
  [2, 3, 'quarter.', ''],
  [3, 4, 'half', '3:2'],
  [5, 4, 'quarter', '5:4'],
  [12, 4, 'eighth', '3:2'],
  [7, 3, 'eighth', '7:6'],
  [4, 5, 'quarter', '4:5'],
  [3, 32, 'whole', '3:8'],
])('writes %i against %i with the %s %s', (count, beats, value, tuplet) => {
  expect(notesOf(count, beats)).toMatchObject(Array(count).fill({ value, tuplet }));
});

it('follows a pulse with rests where no one value is as long', () => {
  expect(notesOf(1, 5).map(({ isRest }) => isRest)).toEqual([false, true, true, true, true]);
});

it('spaces any stream evenly over any bar', () => {
  const pulses = fc.integer({ min: 1, max: 32 });
  const isEven = fc.property(pulses, pulses, (count, beats) => {
    const struck = notesOf(count, beats).filter(({ isRest }) => !isRest);

    expect(struck.map(({ start }) => start)).toEqual(
      Array.from({ length: count }, (_, pulse) => (pulse * beats) / count),
    );
  });

  fc.assert(isEven, { seed: 1 });
});
