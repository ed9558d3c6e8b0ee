import * as fc from 'fast-check';
import { trackOf } from '@/test/tracks';
import { randomTracks } from '../../time/track/__tests__/randomTracks';
import { clickTrackText } from '../../time/track/text';
import { parseClickTrack } from '../clickTrack';

it('gives a mark, a tempo and a hold to the bars that follow them', () => {
  expect(trackOf('hold 2.5 [B] q.=60 6/8x16 2/10')).toEqual([
    {
      holdSeconds: 2.5,
      mark: 'B',
      tempo: { kind: 'set', unit: { division: 4, dotted: true }, bpm: 60 },
      meter: { meterGroups: [3, 3], denominator: 8 },
      barCount: 16,
    },
    { meter: { meterGroups: [2], denominator: 10 }, barCount: 1 },
  ]);
});

it.each([
  ['[A] Q = 72,5 | 4/4 × 2,\n3/4', '[A] q=72.5 4/4x2 3/4'],
  ['♩.=72.5 6/8*8', 'q.=72.5 6/8x8'],
  ['♪ = 560/3 3/16 X 2', 'e=560/3 3/16x2'],
  ['q=186⅔ 4/4', 'q=560/3 4/4'],
  ['q=186 2/3', 'q=186 2/3'],
  ['q=90,4/4x2,3/4,2+2+3/8', 'q=90 4/4x2 3/4 2+2+3/8'],
  ['q=90,125 4/4', 'q=90.125 4/4'],
  ['|q=90||4/4|\r\n\t3/4|', 'q=90 4/4 3/4'],
  ['q=90…120 4/4', 'q=90..120 4/4'],
  ['q = 90.5 .. 120,5 BPM 4/4', 'q=90.5..120.5 4/4'],
  ['q=90 (3 + 2)/8 7/8 2+2+2/8', 'q=90 3+2/8 2+2+3/8 2+2+2/8'],
  ['q=90 4/4 Q3 = ♩ 4/4 s5=s 4/4', 'q=90 4/4 q3=q 4/4 s5=s 4/4'],
  ['q=90 4/4 HOLD 2,5 s 4/4', 'q=90 4/4 hold 2.5 4/4'],
  ['q=90 4/4 hold 2 s = 200 4/4', 'q=90 4/4 hold 2 s=200 4/4'],
  ['[A]q=90 4/4[ Più  mosso, 2/4 ]3/4', '[A] q=90 4/4\n[Più mosso, 2/4] 3/4'],
  ['\uFEFFｑ＝９０ ４／４', 'q=90 4/4'],
  ['q=90->120 4/4', 'q=90..120 4/4'],
  ['q=90 4/4\n\nsesqui://metronome?track=q%3D90,4/4&speed=80\n', 'q=90 4/4'],
  ['q=400 64/64 1/1', 'q=400 64/64 1/1'],
])('reads %j', (typed, clean) => {
  expect(clickTrackText(trackOf(typed))).toBe(clean);
});

it.each([
  ['', /^Type a tempo and some bars/],
  ['4/4x4', /^“4\/4x4”: Start with a tempo/],
  ['q3=q 4/4', /^“q3=q”: Start with a tempo/],
  ['q=90 4/0', /^“4\/0”: .* 1 to 64/],
  ['q=90 4/65', /^“4\/65”: .* 1 to 64/],
  ['q=90 65/4', /^“65\/4”: .* 1 to 64 pulses/],
  ['q=90 4/4x0', /^“4\/4x0”/],
  ['q=90 4/4x5001', /^“4\/4x5001”: .* 5,000 bars/],
  ['q=400 1/4x5000 3/8', /^“3\/8”: .* 5,000 bars/],
  ['q=60 4/4x1800 1/64', /^“1\/64”: .* two hours/],
  ['q=60 4/4 hold 7199 3/4', /two hours/],
  ['q=401 4/4', /^“q=401”: .* 20 to 400/],
  ['q=90..19 4/4', /^“q=90..19”: .* 20 to 400/],
  ['q=90/0 4/4', /^“q=90\/0”/],
  ['q=90 Allegro 4/4', /^“Allegro”/],
  ['q = fast 4/4', /^“q = fast”/],
  ['q=90-120 4/4', /^“q=90-120”: .* q=90\.\.120/],
  ['q=90 4/4 q2=q 4/4', /^“q2=q”: .* A duplet is a dotted value/],
  ['q=90 [B 4/4', /^“\[B”/],
  ['q=90 [] 4/4', /^“\[]”/],
  ['q=90 q=100 4/4', /^“q=100”: The next bar has a tempo already/],
  ['q=90 [A] [B] 4/4', /^“\[B]”: The next bar has a mark already/],
  ['q=90 4/4 hold 2', /^“hold 2”: Put a bar after it/],
  ['q=400 4/4 t=w 4/4 t=w 4/4', /^“t=w”: .* 1,000 pulses a second/],
])('refuses %j', (text, message) => {
  expect(parseClickTrack(text)).toEqual({ ok: false, message: expect.stringMatching(message) });
});

it.each(['q=400 1/4x5000', 'q=60 4/4x1800'])('takes %s, which is just at a limit', (text) => {
  expect(parseClickTrack(text).ok).toBe(true);
});

it.each(['1', '1 + ', '[', 'q=', 'x'])('refuses a flood of %j in a short message', (piece) => {
  expect(parseClickTrack(piece.repeat(100_000)).message.length).toBeLessThan(100);
});

it('reads back what it writes', () => {
  const readsBack = fc.property(randomTracks, (text) => {
    expect(trackOf(clickTrackText(trackOf(text)))).toEqual(trackOf(text));
  });
  fc.assert(readsBack, { seed: 1, numRuns: 100 });
});
