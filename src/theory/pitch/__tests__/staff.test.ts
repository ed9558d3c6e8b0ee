import { acceptedValue } from '../../parse/parsed';
import { parsePitch } from '../../parse/pitch';
import { spellPitch } from '../spelledPitch';
import { ledgerSteps, placeInChord, placeInRow } from '../staff';

const pitches = (names) =>
  names.split(' ').map((name) => spellPitch(acceptedValue(parsePitch(name)), 'sharps'));

it.each([
  ['C4', { step: 0, showsSign: false, ottava: 0 }],
  ['F#4', { step: 3, showsSign: true }],
  ['Gb4', { step: 4, showsSign: true }],
  ['B#3', { step: -1 }],
  ['A6', { step: 19, ottava: 0 }],
  ['B6', { step: 13, ottava: 1 }],
  ['C8', { step: 14, ottava: 2 }],
  ['G9', { step: 18, ottava: 3 }],
  ['E1', { step: -19, ottava: 0 }],
  ['A0', { step: -16, ottava: -1 }],
])('places %s at %j', (name, place) => {
  expect(placeInRow(pitches(name))).toMatchObject([place]);
});

it('gives B a natural after B♭, once', () => {
  expect(placeInRow(pitches('Bb4 B4 B4')).map((place) => place.showsSign)).toEqual([
    true,
    true,
    false,
  ]);
});

it.each(['F#4', 'F#5'])('gives F4 a natural in a chord with %s', (sharp) => {
  expect(placeInChord(pitches(`D4 F4 ${sharp}`)).map((place) => place.showsSign)).toEqual([
    false,
    true,
    true,
  ]);
});

it.each([
  ['C3 E5 C7', [0, 1, 1]],
  ['C3 E4 C7', [0, 0, 0]],
  ['A0 E2 C4', [-1, -1, 0]],
])('moves each staff of the chord %s as a whole, by %j octaves', (names, ottavas) => {
  expect(placeInChord(pitches(names)).map((place) => place.ottava)).toEqual(ottavas);
});

it.each([
  ['middle C', 0, [0]],
  ['G5', 11, []],
  ['D6', 15, [12, 14]],
  ['E2', -12, [-12]],
])('gives %s its ledger lines', (_, step, ledgers) => {
  expect(ledgerSteps(step)).toEqual(ledgers);
});
