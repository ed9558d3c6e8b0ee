import { tunerInputs } from '@/src/data/modules/tuner';
import { tunerSetup } from '@/src/data/tunerState';
import { verdict } from '@/src/theory/pitch/tunerReading';
import {
  ARRIVAL_SECONDS,
  listenTo,
  over,
  settlingMs,
  slide,
  worstCentsOff,
} from '@/test/listening';
import { join, mix, noise, tone } from '@/test/signals';

const HZ = {
  E1: 41.203,
  E2: 82.407,
  A2: 110,
  D3: 146.832,
  G3: 195.998,
  A3: 220,
  B3: 246.942,
  E4: 329.628,
};
const RATE = 48_000;

const seconds = (count, sampleRate = RATE) => ({ sampleRate, length: count * sampleRate });
const names = (reports) => [...new Set(reports.map(({ reading }) => reading?.target.name))];

describe.each([16_000, 44_100, 48_000])('at %i Hz', (rate) => {
  const span = seconds(1.5, rate);
  const withVibrato = (hz, vibrato) => listenTo(tone(hz, span, { vibrato }), rate);

  it.each([4.5, 5.5, 7])('a vibrato of ±20 cents at %f Hz reads within 3 of its center', (hz) => {
    expect(worstCentsOff(withVibrato(HZ.A3, { hz, cents: 20 }), HZ.A3)).toBeLessThan(3);
  });

  it('a vibrato centered just outside the tolerance settles on one verdict', () => {
    const reports = withVibrato(HZ.A3 * 2 ** (3.8 / 1200), { hz: 6.5, cents: 20 });
    const verdicts = reports
      .filter((heard) => heard.seconds > 1)
      .map(({ reading }) => verdict(reading));
    expect(new Set(verdicts)).toEqual(new Set(['Sharp']));
  });

  it('a voice that swings ±70 cents keeps one name, within 7 cents', () => {
    const reports = withVibrato(HZ.E4, { hz: 5.5, cents: 70 });
    expect(names(reports)).toEqual(['E4']);
    expect(worstCentsOff(reports, HZ.E4)).toBeLessThan(7);
  });

  it.each([
    ['a nudged peg', { cents: 20, seconds: 0.01 }],
    ['a turned peg', { cents: -45, seconds: 0.4 }],
    ['a semitone', { cents: 100, seconds: 0.01 }],
    ['a tone', { cents: -200, seconds: 0.01 }],
    ['a slide into a note', { cents: 700, seconds: 0.1 }],
    ['a fifth', { cents: 700, seconds: 0.01 }],
  ])('%s settles within 200 ms', (_, move) => {
    const reports = listenTo(slide(HZ.A3, rate, move), rate);
    expect(settlingMs(reports, HZ.A3 * 2 ** (move.cents / 1200), ARRIVAL_SECONDS)).toBeLessThan(
      200,
    );
  });

  it.each([50, 60])('E1 stays within 3 cents over %i Hz hum 20 dB down', (mainsHz) => {
    const hum = tone(mainsHz, span, { partials: [1, 0.5, 0.3], seed: 2 });
    expect(worstCentsOff(listenTo(over(tone(HZ.E1, span), hum, 20), rate), HZ.E1)).toBeLessThan(3);
  });
});

describe('a stiff E1 string', () => {
  const span = seconds(1.5);
  const overtones = [2, 3, 4, 5, 6, 7, 8].map((harmonic) => 1 / harmonic);
  const bass = (first) =>
    tone(HZ.E1, span, { partials: [first, ...overtones], inharmonicity: 4e-4 });

  it.each([50, 60])(
    'stays within 3 cents when %i Hz hum hides its faint fundamental',
    (mainsHz) => {
      const hum = tone(mainsHz, span, { partials: [1, 0.5, 0.3], seed: 2 });
      expect(worstCentsOff(listenTo(over(bass(0.1), hum, 20), RATE), HZ.E1)).toBeLessThan(3);
    },
  );

  it.each([50, 60])('stays within 3 cents over %i Hz hum when it is very stiff', (mainsHz) => {
    const hum = tone(mainsHz, span, { partials: [1, 0.5, 0.3], seed: 2 });
    const string = tone(HZ.E1, span, { inharmonicity: 0.001 });
    expect(worstCentsOff(listenTo(over(string, hum, 20), RATE), HZ.E1)).toBeLessThan(3);
  });

  it('reads within a cent when the microphone loses its fundamental', () => {
    expect(worstCentsOff(listenTo(bass(0), RATE), HZ.E1)).toBeLessThan(1);
  });
});

it('keeps the swing of a vibrato for the trace', () => {
  const sound = tone(HZ.A3, seconds(1.5), { vibrato: { hz: 5.5, cents: 20 } });
  const swing = listenTo(sound, RATE).map(({ rawCents }) => rawCents);
  expect(Math.min(...swing)).toBeLessThan(-12);
  expect(Math.max(...swing)).toBeGreaterThan(12);
});

it.each([49, 50])('gives one name to a note %i cents sharp in a noisy room', (cents) => {
  const span = seconds(3);
  const sound = mix(tone(HZ.A2 * 2 ** (cents / 1200), span), noise(span.length, { rms: 0.1 }));
  expect(names(listenTo(sound, RATE))).toEqual([expect.stringMatching(/^A♯?2$/)]);
});

describe('two strings', () => {
  const span = seconds(1);

  it.each([
    ['E4', 'B3', 6],
    ['D3', 'A2', 10],
    ['B3', 'E4', 10],
    ['B3', 'G3', 6],
    ['A3', 'D3', 6],
    ['D3', 'A3', 10],
    ['A2', 'E2', 10],
    ['E4', 'G3', 10],
  ])('read as %s while %s rings %i dB down', (louder, softer, db) => {
    const reports = listenTo(
      over(tone(HZ[louder], span), tone(HZ[softer], span, { seed: 2 }), db),
      RATE,
    );
    expect(worstCentsOff(reports, HZ[louder])).toBeLessThan(3);
  });

  it.each([
    ['D3', 'A3'],
    ['A3', 'D3'],
  ])('read as %s in a bowed fifth with %s only 3 dB down', (louder, softer) => {
    const fifth = over(tone(HZ[louder], span), tone(HZ[softer], span, { seed: 2 }), 3);
    expect(names(listenTo(fifth, RATE))).toEqual([louder]);
  });

  it('read as the one just plucked, over one that was ringing alone', () => {
    const plucked = join(new Float32Array(RATE / 4), tone(HZ.E4, seconds(0.75)));
    const ringing = tone(HZ.B3, span, { amplitude: 0.125 });
    expect(names(listenTo(mix(plucked, ringing), RATE))).toEqual(['E4']);
  });

  it.each([-30, -12, 25])('read as the louder when the other is %i cents out of tune', (cents) => {
    const sound = over(tone(HZ.E4, span), tone(HZ.B3 * 2 ** (cents / 1200), span), 10);
    expect(names(listenTo(sound, RATE))).toEqual(['E4']);
  });

  it.each([
    ['only harmonics 2, 3 and 4', [0, 1, 0.4, 0.3]],
    ['a faint fundamental and a fainter sixth harmonic', [0.03, 1, 0.5, 0.07, 0.02, 0.015]],
  ])('are not heard in one note with %s', (_, partials) => {
    expect(names(listenTo(tone(HZ.A3, span, { partials }), RATE))).toEqual(['A3']);
  });
});

it.each([0, 3, 15])(
  'a note midway between degrees 20 cents apart keeps one name, wavering by %d cents',
  (cents) => {
    const scale = { instrumentId: 'scale', degrees: '20,40,2/1', scaleRoot: HZ.A3 };
    const setup = tunerSetup({ ...tunerInputs.initial, ...scale }, 'sharps');
    const note = tone(HZ.A3 * 2 ** (30 / 1200), seconds(2), { vibrato: { hz: 5.5, cents } });
    expect(names(listenTo(note, RATE, setup))).toEqual([expect.stringMatching(/^[24]0¢$/)]);
  },
);
