import { trackOf } from '@/test/tracks';
import { timeClickTrack } from '../timing';

const timed = (text) => timeClickTrack(trackOf(text));

it.each([
  ['[142] e=126 3/16 2/16 3/16x2 2/8', [0, 0.7142857, 1.1904762, 1.9047619, 2.6190476, 3.5714286]],
  ['q=90 4/4x2 q3=q 4/4x2', [0, 2.6666667, 5.3333333, 7.1111111, 8.8888889]],
  [
    'q=90..120 4/4x8 4/4',
    [
      0, 2.6126076, 5.1227333, 7.5381143, 9.8656435, 12.111488, 14.2811873, 16.3797359, 18.4116526,
      20.4116526,
    ],
  ],
  ['q=60 2/10 5/12 3/4', [0, 0.8, 2.4666667, 5.4666667]],
  [
    'q.=90 6/8x2 e.=q. 6/8 q=q. 3/4 hold 2.5 q=560/3 2+2+3/8x2',
    [0, 1.3333333, 2.6666667, 3.3333333, 6.2777778, 7.4027778, 8.5277778],
  ],
  ['[A] Q = 72,5 | 4/4 × 2,\n3/4', [0, 3.3103448, 6.6206897, 9.1034483]],
  ['hold 1.5 q=60 4/4', [1.5, 5.5]],
])('times the barlines of %j', (text, barlines) => {
  const { bars, durationSeconds } = timed(text);
  expect([...bars.map((bar) => bar.startSeconds), durationSeconds]).toEqual(
    barlines.map((seconds) => expect.closeTo(seconds, 6)),
  );
});

it('slows down as long as it speeds up', () => {
  expect(timed('q=120..60 4/4x8').durationSeconds).toBeCloseTo(32 * Math.LN2, 12);
});

it('modulates from the end of a ramp', () => {
  expect(timed('q=90..120 4/4x2 q3=q 4/4').bars[2].bpm).toBe(180);
});

it('lets a modulation leave the range of typed tempos', () => {
  expect(timed('q=400 4/4 s=q 4/4').bars[1].bpm).toBe(1600);
});

it('counts the new meter’s usual beat after a modulation', () => {
  expect(timed('q=90 4/4 q=q. 6/8').bars[1]).toMatchObject({
    unit: { division: 4, dotted: true },
    bpm: 90,
  });
});

it('comes back to exactly the first tempo when modulations cancel', () => {
  const out = 'e7=e5 1/4 q11=q5 1/4 q=e 1/4 e13=e5 1/4 '.repeat(8);
  const back = 'e5=e7 1/4 q5=q11 1/4 e=q 1/4 e5=e13 1/4 '.repeat(8);
  expect(timed(`q=72.1 1/4 ${out} ${back}`).bars.at(-1).bpm).toBe(72.1);
});

it('stays right through 4,996 modulations that never cancel', () => {
  const rounds = 'e7=e5 1/4 q11=q5 1/4 q=e 1/4 e13=e5 1/4 '.repeat(1249);
  expect(timed(`q=100 1/4 ${rounds}`).bars.at(-1).bpm).toBeCloseTo(100 * 1.001 ** 1249, 8);
});
