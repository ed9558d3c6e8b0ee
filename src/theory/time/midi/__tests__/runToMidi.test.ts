import * as fc from 'fast-check';
import { trackSequence } from '@/src/dsp/trackSequence';
import { readMidi } from '@/test/midi';
import { runOf } from '@/test/tracks';
import { randomTracks } from '../../track/__tests__/randomTracks';
import { runToMidi } from '../runToMidi';

const eventsOf = (text, type, plan?) => readMidi(runToMidi('Test', runOf(text, plan)))(type);

/** The largest difference between a note of the file and its click in the audio. */
function worstErrorSeconds(text, plan?) {
  const notes = eventsOf(text, 'noteOn', plan);
  const clicks = [...trackSequence(runOf(text, plan), 'wood').clicks(48_000, 0)];
  return clicks.reduce(
    (worst, { frame }, index) => Math.max(worst, Math.abs(frame / 48_000 - notes[index].seconds)),
    0,
  );
}

it('writes a tempo only where it changes', () => {
  expect(eventsOf('q=120 4/4x2 q.=60 6/8', 'setTempo')).toMatchObject([
    { seconds: 0, microsecondsPerBeat: 500_000 },
    { seconds: 4, microsecondsPerBeat: 666_667 },
  ]);
});

it('writes a meter only where it changes', () => {
  expect(eventsOf('q=120 7/8x2 4/4', 'timeSignature')).toMatchObject([
    { seconds: 0, numerator: 7, denominator: 8 },
    { seconds: 3.5, numerator: 4, denominator: 4 },
  ]);
});

it('writes 2/10 as 2/8 at 5/4 of the tempo', () => {
  expect(eventsOf('q=60 2/10', 'timeSignature')).toMatchObject([{ numerator: 2, denominator: 8 }]);
  expect(eventsOf('q=60 2/10', 'setTempo')).toMatchObject([{ microsecondsPerBeat: 60e6 / 75 }]);
});

it('puts a mark on its barline, after the count-in', () => {
  expect(eventsOf('[A] q=120 4/4', 'marker', { countInBars: 1 })).toMatchObject([
    { seconds: 2, text: 'A' },
  ]);
});

it('writes a mark as UTF-8', () => {
  const [{ text }] = eventsOf('[Più ♩ 序 𝄋 5%] q=120 4/4', 'marker');
  expect(Buffer.from(text, 'latin1').toString('utf8')).toBe('Più ♩ 序 𝄋 5%');
});

it('adds no bar for a hold, so bar numbers match the score', () => {
  expect(eventsOf('q=120 4/4 hold 2.5 [B] 4/4', 'marker')).toMatchObject([
    { tick: 4 * 20_160, seconds: 4.5 },
  ]);
});

it('writes 3/16 as 3/8 before a hold that MIDI’s slowest sixteenth can’t fill', () => {
  expect(eventsOf('q=120 3/16 hold 5 4/4', 'timeSignature')).toMatchObject([
    { numerator: 3, denominator: 8 },
    { numerator: 4, denominator: 4, seconds: 5.375 },
  ]);
});

it('holds each note until the next', () => {
  expect(eventsOf('q=120 2/4', 'noteOff').map(({ seconds }) => seconds)).toEqual([0.5, 1]);
});

it('keeps the length of bars that have no clicks', () => {
  const ends = eventsOf('q=120 4/4', 'endOfTrack', { clicksOf: () => [] });
  expect(ends.map(({ seconds }) => seconds)).toEqual([2, 2]);
});

it('leaves no gap too long for MIDI in 5,000 bars of one tempo', () => {
  const ticks = eventsOf('q=200 1/1x5000', 'setTempo').map(({ tick }) => tick);
  const gaps = ticks.map((tick, index) => (ticks[index + 1] ?? 20_000 * 20_160) - tick);
  expect(Math.max(...gaps)).toBeLessThan(2 ** 28);
});

describe('stays within a millisecond of the audio', () => {
  it.each([
    ['two hours of a tempo that MIDI must round', 'q=133 32/1x124'],
    ['a hold at the start', 'hold 3 q=90 4/4'],
    ['a hold of ten minutes', 'q=90 7/16 hold 600 4/4'],
    ['a tempo slower than MIDI’s slowest', 't=20 3/32 2/1 3/32'],
  ])('through %s', (_, text) => {
    expect(worstErrorSeconds(text)).toBeLessThan(0.001);
  });

  it('through any track, at any speed', () => {
    const isClose = fc.property(
      randomTracks,
      fc.integer({ min: 25, max: 200 }),
      (text, percent) => worstErrorSeconds(text, { speed: percent / 100, countInBars: 1 }) < 0.001,
    );
    fc.assert(isClose, { seed: 1, numRuns: 60 });
  });
});
