import * as fc from 'fast-check';
import { acceptedValue } from '@/src/theory/parse/parsed';
import { parseDetunedPitch } from '@/src/theory/parse/frequency';
import { seriesPartial } from '@/src/theory/pitch/harmonicSeries';
import { noteAt } from '@/src/theory/pitch/spelledNote';
import { layOutChord } from '../chordLayout';
import { HEAD_WIDTHS, spacesAboveMiddleC } from '../staffGeometry';

const SEEDED = { seed: 17, numRuns: 100 };
const notation = (accidentals) => ({ a4Hz: 440, spelling: 'sharps', accidentals });

function chordOf(names) {
  const pitches = names.split(' ').map((name) => acceptedValue(parseDetunedPitch(name)));
  return layOutChord(pitches.map((pitch) => noteAt(pitch, notation('semitone'))));
}

function inkOf({ heads, signs }) {
  const head = { width: HEAD_WIDTHS.whole, above: 0.5, below: 0.5 };
  return [...heads, ...signs].map(({ step, x, signs: size = head }) => ({
    left: x,
    right: x + size.width,
    bottom: spacesAboveMiddleC(step) - size.below,
    top: spacesAboveMiddleC(step) + size.above,
  }));
}

function overlap(a, b) {
  return Math.min(a.right - b.left, b.right - a.left, a.top - b.bottom, b.top - a.bottom) > 1e-9;
}

const anyChord = fc
  .tuple(
    fc.integer({ min: 20, max: 300 }),
    fc.uniqueArray(fc.integer({ min: 1, max: 64 }), { minLength: 12, maxLength: 24 }),
    fc.constantFrom('semitone', 'quarter', 'sixth', 'eighth', 'just'),
  )
  .map(([hz, numbers, accidentals]) =>
    layOutChord(
      numbers.map((number) => seriesPartial(hz, 'harmonic', number, notation(accidentals))),
    ),
  );

it.each([
  ['C4 E4 G4', [false, false, false]],
  ['F4 G4', [false, true]],
  ['F4 G4 A4 B4', [false, true, false, true]],
  ['B3 C4', [false, false]],
])('sets the noteheads of %s aside: %j', (names, aside) => {
  expect(chordOf(names).heads.map(({ x }) => x > 0)).toEqual(aside);
});

it('sets the highest accidental nearest, then the lowest, then the middle one', () => {
  const nearestFirst = chordOf('F#4 A#4 C#5').signs.sort((a, b) => b.x - a.x);
  expect(nearestFirst.map(({ step }) => step)).toEqual([7, 3, 5]);
});

it('aligns accidentals an octave apart', () => {
  expect(chordOf('F#4 F#5').signs.map(({ x }) => x)).toEqual([0, 0]);
});

it('gives A♭ and A each its own sign and notehead, side by side', () => {
  const { heads, signs } = chordOf('Ab4 A4');
  const places = [signs[0].x, heads[0].x, signs[1].x, heads[1].x];
  expect(places).toEqual([...places].sort((a, b) => a - b));
});

it('draws notes that are written alike once', () => {
  expect(chordOf('A4 A4+20').heads).toHaveLength(1);
});

it('carries ledger lines under a notehead that is set aside', () => {
  expect(chordOf('B5 C6').ledgers.map(({ step, x }) => [step, x > 0])).toEqual([
    [12, false],
    [12, true],
    [14, true],
  ]);
});

it('lets no sign or notehead of any chord overlap another', () => {
  fc.assert(
    fc.property(anyChord, (chord) => {
      const ink = inkOf(chord);
      expect(ink.filter((a) => ink.some((b) => a !== b && overlap(a, b)))).toEqual([]);
    }),
    SEEDED,
  );
});

it('keeps all of any chord within its width', () => {
  fc.assert(
    fc.property(anyChord, (chord) => {
      expect(inkOf(chord).filter(({ left, right }) => left < 0 || right > chord.width)).toEqual([]);
    }),
    SEEDED,
  );
});
