import * as fc from 'fast-check';
import { parseDetunedPitch } from '../../parse/frequency';
import { formOf, parseInterval, transpositionOf } from '../../parse/interval';
import { acceptedValue } from '../../parse/parsed';
import { accidentalName } from '../accidental';
import { describeNote, letterName, nameAndCents } from '../names';
import { noteAt, noteFrom, playedHz } from '../spelledNote';

const notation = (accidentals, spelling = 'sharps') => ({ a4Hz: 440, spelling, accidentals });
const typed = (text) => acceptedValue(parseDetunedPitch(text));

function above(root, text, accidentals = 'semitone') {
  const interval = acceptedValue(parseInterval({ form: formOf(text, 'ratio'), text }));
  return noteFrom(typed(root), transpositionOf(interval), notation(accidentals));
}

describe('in semitones', () => {
  it.each(['B♭1', 'A♯1', 'C♭4', 'B♯3', 'F♯♯5', 'E♭♭2', 'D4 −60', 'C-1'])(
    'keeps a typed %s',
    (text) => {
      expect(nameAndCents(noteAt(typed(text), notation('semitone')).written)).toBe(text);
    },
  );

  it.each([
    ['sharps', 'A♯4'],
    ['flats', 'B♭4'],
  ])('names 466.16 Hz with %s as %s', (spelling, name) => {
    expect(nameAndCents(noteAt(466.16, notation('semitone', spelling)).written)).toBe(name);
  });

  it.each([
    ['6/5', 'C4', 'E♭4 +15.6'],
    ['7/1', 'C2', 'B♭4 −31.2'],
    ['5/1', 'Bb1', 'D4 −13.7'],
    ['11/1', 'E1', 'A♯4 −48.7'],
    ['13/1', 'Bb1', 'G♭5 +40.5'],
    ['25/16', 'C4', 'G♯4 −27.4'],
    ['147/128', 'Eb4', 'G♭4 −60.4'],
    ['1/5', 'C6', 'A♭3 +13.7'],
    ['1/11', 'C6', 'G♭2 +48.7'],
    ['(3/2)^12 ÷ 2^7', 'C4', 'B♯3 +23.5'],
    ['augmented second', 'C4', 'D♯4'],
    ['d5', 'C4', 'G♭4'],
    ['316¢', 'C4', 'E♭4 +16.0'],
    ['-400¢', 'C4', 'A♭3'],
  ])('spells %s from %s as %s', (interval, root, name) => {
    expect(nameAndCents(above(root, interval).written, 1)).toBe(name);
  });

  it('names a pitch that was stored with no spelling by its nearest key', () => {
    const { written } = noteAt({ midi: 69, cents: 60 }, notation('semitone', 'flats'));
    expect(nameAndCents(written)).toBe('B♭4 −40');
  });

  it('takes the nearest key where the interval would need a triple sharp', () => {
    expect(nameAndCents(above('C4', '(3/2)^24 ÷ 2^14').written)).toBe('C4 +47');
  });

  it('takes the nearest key where commas have piled up to a semitone', () => {
    expect(nameAndCents(above('C4', '(81/80)^5').written)).toBe('C♯4 +8');
  });

  it('names that nearest key with a flat over a root that has one', () => {
    expect(nameAndCents(above('Eb4', '(81/80)^14').written)).toBe('G♭4 +1');
  });

  it('gives the nearest semitone beside a spelling that lies further off', () => {
    expect(nameAndCents(above('Eb4', '147/128').nearest, 1)).toBe('F4 +39.6');
  });
});

describe('in fractions of a tone', () => {
  it.each([
    ['quarter', '11/1', 'E1', 'A quarter-sharp 4 +1.3'],
    ['quarter', '11/1', 'Bb1', 'E quarter-flat 5 +1.3'],
    ['quarter', '7/1', 'Bb1', 'A three-quarters-flat 4 +18.8'],
    ['quarter', '13/1', 'Bb1', 'G quarter-flat 5 −9.5'],
    ['quarter', '5/1', 'Bb1', 'D4 −13.7'],
    ['sixth', '7/4', 'C4', 'B♭4 down 1 sixth tone +2.2'],
    ['eighth', '5/4', 'C4', 'E4 down 1 eighth tone +11.3'],
    ['eighth', '11/8', 'C4', 'F quarter-sharp 4 +1.3'],
  ])('rounds to %s tones: %s from %s is %s', (accidentals, interval, root, name) => {
    expect(nameAndCents(above(root, interval, accidentals).written, 1)).toBe(name);
  });

  it.each([
    ['Dbb4 +25', 'flat-flat-up'],
    ['Db4 -50', 'three-quarters-flat'],
    ['Db4 -25', 'flat-down'],
    ['D4 -75', 'flat-up'],
    ['D4 -25', 'natural-down'],
    ['D4 +75', 'sharp-down'],
    ['D#4 +50', 'three-quarters-sharp'],
    ['Dx4 -25', 'double-sharp-down'],
  ])('gives %s the sign %s', (text, name) => {
    expect(accidentalName(noteAt(typed(text), notation('eighth')).written)).toBe(name);
  });

  it('changes the letter rather than go past a double sharp', () => {
    expect(nameAndCents(noteAt(typed('Fx4 +45'), notation('quarter')).written)).toBe(
      'G quarter-sharp 4 −5',
    );
  });

  it.each([
    [452, 'sharps', 'A quarter-sharp 4 −3'],
    [454, 'sharps', 'A quarter-sharp 4 +4'],
    [770, 'sharps', 'G quarter-flat 5 +19'],
    [339, 'sharps', 'E quarter-sharp 4 −1'],
    [339, 'flats', 'F quarter-flat 4 −1'],
  ])('writes %d Hz with %s as %s', (hz, spelling, name) => {
    expect(nameAndCents(noteAt(hz, notation('quarter', spelling)).written)).toBe(name);
  });

  it.each([
    ['semitone', 12],
    ['quarter', 24],
    ['sixth', 36],
    ['eighth', 48],
  ])(
    'plays any frequency, written in %s signs, at the nearest of %d steps',
    (accidentals, steps) => {
      fc.assert(
        fc.property(fc.integer({ min: 20, max: 20_000 }), (hz) => {
          const writtenHz = playedHz(noteAt(hz, notation(accidentals)), 'written');
          expect(steps * Math.log2(writtenHz / 440)).toBeCloseTo(
            Math.round(steps * Math.log2(hz / 440)),
            6,
          );
        }),
        { seed: 5, numRuns: 100 },
      );
    },
  );
});

describe('in Helmholtz–Ellis', () => {
  it.each([
    ['3/2', 'G', {}, 2],
    ['5/4', 'E', { 5: -1 }, -13.7],
    ['6/5', 'E♭', { 5: 1 }, 15.6],
    ['7/4', 'B♭', { 7: -1 }, -31.2],
    ['11/8', 'F', { 11: 1 }, 51.3],
    ['13/8', 'A', { 13: -1 }, -59.5],
    ['17/16', 'C♯', { 17: -1 }, 5],
    ['19/16', 'E♭', { 19: 1 }, -2.5],
    ['23/16', 'F♯', { 23: 1 }, 28.3],
    ['29/16', 'B♭', { 29: 1 }, 29.6],
    ['31/16', 'C', { 31: -1 }, -55],
    ['25/16', 'G♯', { 5: -2 }, -27.4],
    ['49/32', 'A♭', { 7: -2 }, -62.3],
    ['35/32', 'D', { 5: -1, 7: -1 }, -44.9],
    ['8/7', 'D', { 7: 1 }, 31.2],
  ])('writes %s over C on %s, with the commas %j', (ratio, name, commas, cents) => {
    const { written } = above('C4', ratio, 'just');
    expect(letterName(written)).toBe(name);
    expect(
      Object.fromEntries(written.microtone.commas.map(({ prime, count }) => [prime, count])),
    ).toEqual(commas);
    expect(written.cents).toBeCloseTo(cents, 1);
  });

  it.each([
    ['a prime past 31', '37/32', 'E♭4 −49'],
    ['a fourth syntonic comma', '625/512', 'D♯♯4 −55'],
    ['a size in cents', '386¢', 'E4 −14'],
  ])('gives %s a semitone and cents', (_, interval, name) => {
    expect(nameAndCents(above('C4', interval, 'just').written)).toBe(name);
  });

  it('sounds the same as written', () => {
    expect(playedHz(above('A3', '7/4', 'just'), 'written')).toBeCloseTo(385, 9);
  });

  it('reads back a name whose signs add up to over a semitone', () => {
    const name = nameAndCents(above('C4', '121/64', 'just').written, 1);

    // 121/64 is 1102.6 cents, and is written on B♭.
    expect(typed(name)).toEqual({ midi: 71, cents: expect.closeTo(2.6, 6) });
  });

  it('names each sign in words, the highest prime first', () => {
    expect(describeNote(above('C4', '35/32', 'just'))).toBe(
      '286.15 Hz, D4 −44.9¢, written D4 down 1 septimal comma down 1 syntonic comma (D4 −44.9)',
    );
  });
});
