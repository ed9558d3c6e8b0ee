import { bestFit } from '@/test/cues';
import { clickTrackText } from '../../track/text';
import { cueTrack } from '../cueTrack';

const SEVEN_EIGHT = { meterGroups: [2, 2, 3], denominator: 8 };

it.each([
  ['a beat', '01:00:05:01', {}, { bar: 3, beat: 3, errorFrames: 1 }],
  ['the downbeat just after it', '01:00:03:23', {}, { bar: 3, beat: 1, errorFrames: -1 }],
  ['an eighth', '01:00:00:18', { grid: 'eighth' }, { bar: 1, beat: 2.5 }],
  ['a triplet', '01:00:02:04', { grid: 'triplet-eighth' }, { bar: 2, beat: 4 / 3 }],
  ['the second eighth of a 7/8 bar', '01:00:02:00', { meter: SEVEN_EIGHT }, { bar: 2, beat: 2 }],
  [
    'a 7/8 downbeat',
    '01:00:03:16',
    { meter: SEVEN_EIGHT, grid: 'downbeat' },
    { bar: 3, beat: 1, errorFrames: 4, caught: false },
  ],
])('puts a hit on %s', (_, timecode, values, placed) => {
  expect(bestFit({ [timecode]: '' }, values).hits[0]).toMatchObject(placed);
});

it('gives the timecode of a start that has moved', () => {
  expect(bestFit({ '01:00:01:22': '' }, { moveStart: 3 }).start).toBe('00:59:59:22');
});

it('ends with the bar that the last hit is early for', () => {
  expect(bestFit({ '01:00:03:23': '' }).barCount).toBe(3);
});

it('marks the bars of its click track with the start and the hits', () => {
  const fit = bestFit({ '01:00:04:00': 'Door [ext]', '01:00:05:00': '', '01:00:10:00': 'Out' });
  expect(clickTrackText(cueTrack(fit))).toBe(
    '[01:00:00:00] q=120 4/4x2\n[Door (ext), Hit 2] 4/4x3\n[Out] 4/4',
  );
});
