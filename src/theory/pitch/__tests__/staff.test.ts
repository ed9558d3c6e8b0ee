import { ledgerSteps, writeNotes } from '../staff';

it.each([
  ['middle C', 60, 'sharps', { step: 0, accidental: null, ottava: 0 }],
  ['F♯4', 66, 'sharps', { step: 3, accidental: 'sharp', ottava: 0 }],
  ['G♭4', 66, 'flats', { step: 4, accidental: 'flat', ottava: 0 }],
  ['A6 over four ledger lines', 93, 'sharps', { step: 19, accidental: null, ottava: 0 }],
  ['B6 under 8va', 95, 'sharps', { step: 13, accidental: null, ottava: 1 }],
  ['C8 under 15ma', 108, 'sharps', { step: 14, accidental: null, ottava: 2 }],
  ['G9 under 22ma', 127, 'sharps', { step: 18, accidental: null, ottava: 3 }],
  ['E1 under four ledger lines', 28, 'sharps', { step: -19, accidental: null, ottava: 0 }],
  ['A0 over 8vb', 21, 'sharps', { step: -16, accidental: null, ottava: -1 }],
])('writes %s', (_, midi, spelling, written) => {
  expect(writeNotes([midi], spelling)).toEqual([written]);
});

it('gives B a natural after B♭', () => {
  expect(writeNotes([70, 71], 'flats').map((note) => note.accidental)).toEqual(['flat', 'natural']);
});

it.each([
  ['middle C', 0, [0]],
  ['G5', 11, []],
  ['D6', 15, [12, 14]],
  ['E2', -12, [-12]],
])('gives %s its ledger lines', (_, step, ledgers) => {
  expect(ledgerSteps(step)).toEqual(ledgers);
});
