import { centsBetween, frequencyToHz } from '../../pitch/frequency';
import { harmonicSeries } from '../../pitch/harmonicSeries';
import { nameAndCents } from '../../pitch/names';
import { parseFrequency } from '../frequency';
import { parsePitch } from '../pitch';

describe('a pitch name', () => {
  it.each([
    ['bb3', 58],
    ['BB3', 58],
    ['B♭3', 58],
    ['b flat 3', 58],
    ['B-flat 3', 58],
    ['b3', 59],
    ['Cb4', 59],
    ['B#3', 60],
    ['Cx4', 62],
    ['C##4', 62],
    ['Dbb4', 60],
    [' f♯ 4 ', 66],
    ['C-1', 0],
    ['C−1', 0],
    ['G9', 127],
  ])('%s is MIDI %d', (text, midi) => {
    expect(parsePitch(text)).toMatchObject({ value: { midi } });
  });

  it.each(['J4', 'C', '4', 'C#b4', ''])('%j is unreadable', (text) => {
    expect(parsePitch(text).message).toMatch(/Type a pitch and its octave/);
  });

  it.each(['G#9', 'Cb-1'])('%s is out of range', (text) => {
    expect(parsePitch(text).message).toBe('Out of range. Use C-1 to G9.');
  });
});

describe('a field that takes Hz or a pitch', () => {
  it.each([
    ['261,63 Hz', 261.63],
    ['A3', { midi: 57, cents: 0, alteration: 0 }],
    ['D4 -31', { midi: 62, cents: -31, alteration: 0 }],
    ['A#4−49¢', { midi: 70, cents: -49, alteration: 1 }],
    ['e5 + 2 cents', { midi: 76, cents: 2, alteration: 0 }],
  ])('reads %s', (text, value) => {
    expect(parseFrequency(text, 440)).toEqual({ ok: true, value });
  });

  it('gives the frequency of a pitch that is too low to hear', () => {
    expect(parseFrequency('C-1', 440).message).toBe(
      'Out of range: that is 8.18 Hz. Use 20 to 20,000 Hz.',
    );
  });
});

it.each([
  ['A=440', 440],
  ['a′ = 415,3 Hz', 415.3],
  ['A4 (+14¢)', { midi: 69, cents: 14, alteration: 0 }],
  ['B♭\uFE0F3', { midi: 58, cents: 0, alteration: -1 }],
  ['A4 0.0¢', { midi: 69, cents: 0, alteration: 0 }],
  ['A 0', { midi: 21, cents: 0, alteration: 0 }],
  ['e quarter flat 5', { midi: 76, cents: -50, alteration: 0 }],
  ['B♭9 −31.2', { midi: 130, cents: -31.2, alteration: -1 }],
])('reads the frequency %s', (text, value) => {
  expect(parseFrequency(text, 440)).toEqual({ ok: true, value });
});

it.each(['semitone', 'quarter', 'sixth', 'eighth', 'just'])(
  'reads back 64 partials of 55 Hz as they are printed with %s accidentals',
  (accidentals) => {
    const series = harmonicSeries(55, 'harmonic', 64, {
      a4Hz: 440,
      spelling: 'sharps',
      accidentals,
    });
    for (const { number, written } of series) {
      const { value } = parseFrequency(nameAndCents(written, 2), 440);
      expect(centsBetween(55 * number, frequencyToHz(value, 440))).toBeCloseTo(0, 1);
    }
  },
);
