import * as fc from 'fast-check';
import { Fraction } from 'fraction.js';
import { randomTracks } from '@/src/theory/time/track/__tests__/randomTracks';
import { chosenPattern } from '@/src/theory/time/track/clicks';
import { runOf } from '@/test/tracks';
import { clicksBetween } from '../clickSequence';
import { trackSequence } from '../trackSequence';

const sequenceOf = (text, plan?) => trackSequence(runOf(text, plan), 'wood');

/** Each click's time in milliseconds, and its role. */
function heard(text, plan?, seconds = 60) {
  return clicksBetween(sequenceOf(text, plan), 1000, 0, 1000 * seconds).map(
    ({ frame, role }) => `${frame} ${role}`,
  );
}

describe('exact frames', () => {
  // At 44,100 Hz many of these clicks fall exactly between two frames.
  const ROWS = [
    ['q=120 3/16', 3, new Fraction(1, 8)],
    ['q3=q 5/12', 5, new Fraction(1, 9)],
    ['e7=e 7/8', 7, new Fraction(2, 21)],
    ['e=560/3 2/10', 2, new Fraction(9, 35)],
  ];
  const text = ROWS.map(([word]) => word).join(' ');

  function exactFrames(rounds, speed) {
    const pulses = ROWS.flatMap(([, count, seconds]) => Array(count).fill(seconds.div(speed)));
    let seconds = new Fraction(0);
    return Array(rounds)
      .fill(pulses)
      .flat()
      .map((pulse) => {
        const frame = seconds.mul(44_100).add(1, 2).floor().valueOf();
        seconds = seconds.add(pulse);
        return frame;
      });
  }

  function wrongFrames(sequence, expected) {
    const clicks = sequence.clicks(44_100, 0);
    return expected.filter((frame) => clicks.next().value.frame !== frame);
  }

  it('holds through 5,000 bars of modulations', () => {
    expect(wrongFrames(sequenceOf(`${text} `.repeat(1250)), exactFrames(1250, 1))).toEqual([]);
  });

  it('holds through hours of a loop at 60% speed, late in a long track', () => {
    const plan = { startBar: 4001, loop: { firstBar: 4001, lastBar: 4004 }, speed: 0.6 };
    const sequence = sequenceOf(`q=133 3/4x4000 ${text}`, plan);
    expect(wrongFrames(sequence, exactFrames(3000, new Fraction(3, 5)))).toEqual([]);
  });

  it('follows a ramp within each bar', () => {
    const frames = [...sequenceOf('q=60..120 4/4x8').clicks(48_000, 0)].map(({ frame }) => frame);
    const secondsAt = (quarter) => 32 * Math.log(1 + quarter / 32);
    expect(frames).toEqual(
      Array.from({ length: 32 }, (_, quarter) => Math.round(48_000 * secondsAt(quarter))),
    );
  });

  it('gives the same clicks from wherever it is asked', () => {
    const resumes = fc.property(randomTracks, fc.nat(), (track, pick) => {
      const sequence = sequenceOf(track, { countInBars: 1 });
      const all = [...sequence.clicks(48_000, 0)];
      const index = pick % all.length;
      expect([...sequence.clicks(48_000, all[index].frame)]).toEqual(all.slice(index));
    });
    fc.assert(resumes, { seed: 1, numRuns: 50 });
  });
});

describe('practicing', () => {
  it('is silent through a hold', () => {
    expect(heard('q=60 1/4 hold 2.5 1/4')).toEqual(['0 strong', '3500 strong']);
  });

  it('stretches holds along with the bars', () => {
    expect(heard('q=60 1/4 hold 2.5 1/4', { speed: 0.5 })).toEqual(['0 strong', '7000 strong']);
  });

  it('starts on the barline of a bar that has a hold before it', () => {
    expect(heard('q=60 1/4 hold 2.5 2/4', { startBar: 2 })).toEqual(['0 strong', '1000 off']);
  });

  it('counts in with the start bar’s meter, at the tempo that its ramp has reached', () => {
    const frames = heard('q=60 4/4 q=60..180 2/4x2', { startBar: 3, countInBars: 2 }).map(
      parseFloat,
    );
    expect(frames.slice(0, 5)).toEqual([0, 500, 1000, 1500, 2000]);
  });

  it('plays on into a loop, and then stays in it', () => {
    const plan = { loop: { firstBar: 2, lastBar: 2 } };
    expect(heard('q=60 1/4 hold 1 2/8 1/4', plan, 4)).toEqual([
      '0 strong',
      '2000 strong',
      '2500 off',
      '3000 strong',
      '3500 off',
    ]);
  });

  it('goes back to the top of a loop that it started inside', () => {
    const plan = { startBar: 2, loop: { firstBar: 1, lastBar: 2 } };
    expect(heard('q=60 2/8 1/4', plan, 3)).toEqual([
      '0 strong',
      '1000 strong',
      '1500 off',
      '2000 strong',
    ]);
  });

  it.each([
    ['groups', 'e=60 2+3/8', ['0 strong', '2000 medium']],
    ['groups', 'e=60 3/8', ['0 strong']],
    ['groups', 'q=60 2/4', ['0 strong', '1000 off']],
    ['downbeats', 'e=60 2+3/8 2/4', ['0 strong', '5000 strong']],
  ])('clicks the %s of %s', (choice, track, clicks) => {
    expect(heard(track, { clicksOf: chosenPattern(choice) })).toEqual(clicks);
  });

  it('keeps time without a click when silent', () => {
    const sequence = trackSequence(
      runOf('q=60 4/4', { loop: { firstBar: 1, lastBar: 1 } }),
      'silent',
    );
    expect([...sequence.clicks(48_000, 0)]).toEqual([]);
    expect(sequence.placeAt(41)).toBe(10.25);
  });
});
