import * as fc from 'fast-check';
import { readMusicXml } from '@/test/musicXml';
import { harmonicSeries } from '../../pitch/harmonicSeries';
import { chordOf, spellSpectrum } from '../../pitch/spelledSpectrum';
import { seriesScore } from '../seriesScore';
import { spectrumScore } from '../spectrumScore';
import { writeMusicXml } from '../writeMusicXml';

const E1 = { midi: 28, cents: 0, alteration: 0 };
const B_FLAT_1 = { midi: 34, cents: 0, alteration: -1 };
const SEMITONES_ABOVE_A = { C: -9, D: -7, E: -5, F: -4, G: -2, A: 0, B: 2 };

const notationOf = (accidentals) => ({ a4Hz: 440, spelling: 'sharps', accidentals });
const measuresOf = (score) => readMusicXml(writeMusicXml(score).value).measures;

function seriesBars(fundamental, options = {}) {
  const { accidentals = 'semitone', mode = 'harmonic', count = 16, selected = [] } = options;
  const series = harmonicSeries(fundamental, mode, count, notationOf(accidentals));
  const selection = selected.map((number) => series[number - 1]);
  return measuresOf(seriesScore(series, selection, mode, notationOf(accidentals)));
}

/** What a player makes of the note, its arrow and its cents. */
function centsAboveA4({ step, alter, octave, accidental = '', lyrics }, accidentals) {
  const arrow = Number(accidental.endsWith('-up')) - Number(accidental.endsWith('-down'));
  const semitones = 12 * (octave - 4) + SEMITONES_ABOVE_A[step] + alter;
  const arrowCents = accidentals === 'sixth' ? 100 / 3 : 25;
  return 100 * semitones + arrow * arrowCents + parseFloat(lyrics[0].replace('−', '-'));
}

it('opens with the selection as one chord, spelled from its root', () => {
  expect(seriesBars(B_FLAT_1, { selected: [4, 5, 6, 7] })[0].sounding).toMatchObject([
    { start: 0, staff: 1, step: 'D', alter: 0, octave: 4, accidental: undefined },
    { start: 0, staff: 1, step: 'F', alter: 0, octave: 4, accidental: undefined },
    { start: 0, staff: 1, step: 'A', alter: -1, octave: 4, accidental: 'flat' },
    { start: 0, staff: 2, step: 'B', alter: -1, octave: 3, accidental: 'flat' },
  ]);
});

it('lists a chord’s cents from its top note down', () => {
  const [chord] = seriesBars(B_FLAT_1, { selected: [5, 6, 7] });

  expect(chord.notes[0].lyrics).toEqual(['7: −31.2¢', '6: +2.0¢', '5: −13.7¢']);
});

it('lists ten notes two to a line', () => {
  const [chord] = seriesBars(E1, { selected: [7, 8, 9, 10, 11, 12, 13, 14, 15, 16] });

  expect(chord.notes[0].lyrics).toHaveLength(5);
  expect(chord.notes[0].lyrics[0]).toBe('16: 0.0¢, 15: −11.7¢');
});

it.each([
  ['semitone', 11, { step: 'A', alter: 1, accidental: 'sharp', lyrics: ['−48.7¢', '11'] }],
  ['quarter', 11, { step: 'A', alter: 0.5, accidental: 'quarter-sharp', lyrics: ['+1.3¢', '11'] }],
  ['sixth', 7, { step: 'D', alter: 0, accidental: 'natural-down', lyrics: ['+2.2¢', '7'] }],
  ['eighth', 5, { step: 'G', alter: 1, accidental: 'sharp-down', lyrics: ['+11.3¢', '5'] }],
  ['just', 11, { step: 'A', alter: 0, accidental: 'natural', lyrics: ['+51.3¢', '11/1'] }],
])('with %s accidentals, writes partial %i of E1', (accidentals, number, note) => {
  expect(seriesBars(E1, { accidentals })[number - 1].sounding).toMatchObject([note]);
});

it('says how large an arrow is', () => {
  expect(seriesBars(E1, { accidentals: 'sixth' })[0].words).toEqual([
    'A4 = 440 Hz. An arrow is a sixth tone. Cents count from the written note.',
  ]);
});

it('leaves out the partials that cannot be heard', () => {
  const bars = seriesBars(65, { mode: 'subharmonic' });

  expect(bars.map(({ sounding }) => sounding[0].lyrics[1])).toEqual(['1/1', '1/2', '1/3']);
});

it('writes one empty bar if none can', () => {
  expect(seriesBars({ midi: 0, cents: 0 }, { count: 2 })).toMatchObject([{ sounding: [] }]);
});

it('raises the clef for a note past the ledger lines', () => {
  expect(seriesBars(1760, { count: 2 }).map((bar) => bar.clefOctaves)).toEqual([[], [1]]);
});

it('writes A9 an octave down, with 1,200 cents more', () => {
  expect(seriesBars(14_080)[0].sounding).toMatchObject([
    { step: 'A', octave: 8, lyrics: ['+1200.0¢', '1'] },
  ]);
});

it('gives any partial to a twentieth of a cent, whatever the accidentals', () => {
  const isExact = fc.property(
    fc.integer({ min: 20, max: 1250 }),
    fc.constantFrom('semitone', 'quarter', 'sixth', 'eighth', 'just'),
    (hz, accidentals) => {
      const bars = seriesBars(hz, { accidentals });

      expect(bars.map(({ sounding }) => centsAboveA4(sounding[0], accidentals))).toEqual(
        Array.from({ length: 16 }, (_, index) =>
          expect.closeTo(1200 * Math.log2(((index + 1) * hz) / 440), 1),
        ),
      );
    },
  );

  fc.assert(isExact, { seed: 1, numRuns: 50 });
});

it('names where each combination tone comes from, with its ratio in Helmholtz–Ellis', () => {
  const spectrum = spellSpectrum([440, 550], notationOf('just'));
  const [chord] = measuresOf(
    spectrumScore(spectrum, chordOf(spectrum, 'all', []), notationOf('just')),
  );

  expect(chord.notes[0].lyrics).toEqual([
    'a+b: 9/1: +3.9¢',
    '2b−a: 6/1: +2.0¢',
    'b: 5/1: −13.7¢',
    'a: 4/1: 0.0¢',
    '2a−b: 3/1: +2.0¢',
  ]);
});
