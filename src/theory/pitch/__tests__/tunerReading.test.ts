import { tunerInputs } from '@/src/data/modules/tuner';
import { tunerSetup } from '@/src/data/tunerState';
import { integersFrom } from '../../range';
import { temperedNote } from '../temperament';
import { readTuner } from '../tunerReading';

const DROP_D = { instrumentId: 'guitar', tuningId: 'guitar-drop-d' };

function setupWith(state) {
  return tunerSetup({ ...tunerInputs.initial, toleranceCents: 5, ...state }, 'sharps');
}

function reading(midi, name, hz, cents, inTune) {
  return {
    target: { midi, name, hz: expect.closeTo(hz, 2) },
    cents: expect.closeTo(cents, 2),
    inTune,
  };
}

describe.each([
  [440, { temperamentId: 'werckmeister-3' }, reading(69, 'A4', 437.0289, 11.73, false), 437.0289],
  [
    263.4,
    { temperamentId: 'werckmeister-3', holdA4: true },
    reading(60, 'C4', 263.4042, -0.028, true),
    440,
  ],
  [
    367,
    { temperamentId: 'meantone-quarter', temperamentRoot: 2 },
    reading(66, 'F♯4', 367.081, -0.382, true),
    439.1311,
  ],
  [
    311,
    { temperamentId: 'vallotti', a4Hz: 415 },
    reading(64, 'E4', 309.4976, 8.384, false),
    413.5965,
  ],
  [27.5, {}, reading(21, 'A0', 27.5, 0, true), 440],
])('%d Hz in chromatic mode with %j', (hz, state, expected, a4LandsHz) => {
  it('aims at the nearest tempered note', () => {
    expect(readTuner(hz, setupWith(state))).toMatchObject(expected);
  });

  it(`has A4 at ${a4LandsHz} Hz`, () => {
    expect(temperedNote(69, setupWith(state).intonation).hz).toBeCloseTo(a4LandsHz, 2);
  });
});

it.each([
  [73.42, DROP_D, 0, reading(38, 'D2', 73.4162, 0.09, true)],
  [73.42, { ...DROP_D, transpose: -1 }, 0, reading(37, 'C♯2', 69.2957, 100.09, false)],
  [390, { instrumentId: 'ukulele' }, 0, reading(67, 'G4', 391.9954, -8.835, false)],
  [
    660,
    { instrumentId: 'violin', temperamentId: 'pythagorean', holdA4: true },
    3,
    reading(76, 'E5', 660, 0, true),
  ],
])('%d Hz with %j aims at the string at index %d', (hz, state, stringIndex, expected) => {
  expect(readTuner(hz, setupWith(state))).toMatchObject({ ...expected, stringIndex });
});

it('also names the nearest note for a harmonic far from every string', () => {
  expect(readTuner(440, setupWith(DROP_D))).toMatchObject({
    isFar: true,
    note: { name: 'A4', cents: 0 },
  });
});

it.each([
  [{ instrumentId: 'custom', strings: [110, { midi: 65, cents: -23.354 }] }, 'F4 −23'],
  [{ instrumentId: 'scale', degrees: '567/512,2/1' }, '567/512'],
])('has 567/512 over E♭4 in tune with %j, whatever the temperament', (targets, name) => {
  const setup = setupWith({ ...targets, temperamentId: 'vallotti', transpose: 2 });
  expect(readTuner((440 / Math.SQRT2) * (567 / 512), setup)).toMatchObject({
    target: { name },
    cents: expect.closeTo(0, 2),
  });
});

it.each([
  ['meantone-quarter', 'C', 0, 'C4 C♯4 D4 E♭4 E4 F4 F♯4 G4 G♯4 A4 B♭4 B4'],
  ['meantone-quarter', 'E', 4, 'B♯3 C♯4 D4 D♯4 E4 E♯4 F♯4 G4 G♯4 A4 A♯4 B4'],
  ['pythagorean', 'A♭', 8, 'C4 D♭4 D4 E♭4 E4 F4 G♭4 G4 A♭4 A4 B♭4 C♭5'],
])(
  'names the notes of %s on %s from its chain of fifths',
  (temperamentId, _, temperamentRoot, names) => {
    const { intonation } = setupWith({ temperamentId, temperamentRoot });
    expect(integersFrom(60, 71).map((midi) => temperedNote(midi, intonation).name)).toEqual(
      names.split(' '),
    );
  },
);
