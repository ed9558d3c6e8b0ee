import * as fc from 'fast-check';
import { Fraction } from 'fraction.js';
import { rhythmField } from '@/src/data/fields/rhythmField';
import {
  dotted,
  FIVE_INSIDE_THREE,
  nestedTriplets,
  note,
  rest,
  tuplet,
  written,
} from '@/test/rhythms';
import {
  nestTuplet,
  removeTuplet,
  reshapeTuplet,
  shapesOfSameLength,
  stepLength,
  toggleRest,
} from '../edits';
import { equivalentGroupings } from '../groupings';
import { resolveSelection, timeRhythm } from '../timing';

const TRIPLET = tuplet(3, 2, 4);

const time = (rhythm) => timeRhythm({ bpm: 60, beatUnit: 'quarter', rhythm });
const noteAt = (rhythm, ...path) => resolveSelection(time(rhythm), path).note;
const tupletAt = (rhythm, ...path) => resolveSelection(time(rhythm), path).tuplet;
const outcome = (edited) => (edited.ok ? written(edited.value) : edited.message);

describe('editing a note', () => {
  it('makes it a rest', () => {
    expect(outcome(toggleRest(noteAt(TRIPLET, 1)))).toBe('3:2(4 4r 4)');
  });

  it('takes the extra length from what follows, which stays a rest', () => {
    const rhythm = tuplet(3, 2, 4, [note(4), rest(4), note(4)]);
    expect(outcome(stepLength(noteAt(rhythm, 0), 1))).toBe('3:2(4. 8r 4)');
  });

  it('fills the gap that a shorter note leaves', () => {
    expect(outcome(stepLength(noteAt(TRIPLET, 0), -1))).toBe('3:2(8. 16 4 4)');
  });

  it('refuses to run past the end of its tuplet', () => {
    expect(outcome(stepLength(noteAt(TRIPLET, 2), 1))).toMatch(/past the end of the 3:2/);
  });

  it('refuses to overwrite a tuplet', () => {
    expect(outcome(stepLength(noteAt(FIVE_INSIDE_THREE, 0), 1))).toMatch(/run into the 5:4/);
  });
});

describe('silence stays silent', () => {
  const WITH_REST = tuplet(3, 2, 4, [rest(4), note(2)]);
  const WITH_SILENT_TRIPLET = tuplet(3, 2, 4, [tuplet(3, 2, 8, Array(3).fill(rest(8))), note(2)]);

  it('when a rest is nested', () => {
    expect(outcome(nestTuplet(noteAt(WITH_REST, 0)))).toBe('3:2(3:2(8r 8r 8r) 2)');
  });

  it('when a tuplet of rests is removed', () => {
    expect(outcome(removeTuplet(tupletAt(WITH_SILENT_TRIPLET, 0)))).toBe('3:2(4r 2)');
  });

  it('when a tuplet of rests is shortened', () => {
    const edited = reshapeTuplet(tupletAt(WITH_SILENT_TRIPLET, 0), { n: 3, m: 2, division: 16 });
    expect(outcome(edited)).toBe('3:2(3:2(16r 16r 16r) 8r 2)');
  });
});

describe('nesting', () => {
  it('turns a note into a triplet as long', () => {
    expect(outcome(nestTuplet(noteAt(TRIPLET, 1)))).toBe('3:2(4 3:2(8 8 8) 4)');
  });

  it('turns a dotted note into 4:3', () => {
    const rhythm = tuplet(3, 2, 4, [dotted(2)]);
    expect(outcome(nestTuplet(noteAt(rhythm, 0)))).toBe('3:2(4:3(4 4 4 4))');
  });

  it('refuses a seventh level', () => {
    const deepest = noteAt(nestedTriplets(6), 1, 1, 1, 1, 1, 0);
    expect(outcome(nestTuplet(deepest))).toBe('Tuplets nest at most 6 deep.');
  });

  it('refuses more than 128 notes', () => {
    const full = tuplet(4, 4, 4, Array(4).fill(tuplet(32, 16, 64)));
    expect(outcome(nestTuplet(noteAt(full, 0, 0)))).toMatch(/at most 128 notes/);
  });

  it('refuses to divide a 256th', () => {
    expect(outcome(nestTuplet(noteAt(tuplet(3, 2, 256), 0)))).toMatch(/to a 256th/);
  });
});

describe('editing a tuplet', () => {
  const reshape = (path, n, m, division) =>
    outcome(reshapeTuplet(tupletAt(FIVE_INSIDE_THREE, ...path), { n, m, division }));

  it('adds notes at its end when n grows', () => {
    expect(reshape([], 5, 4, 4)).toBe('5:4(4 5:4(16 16 16 16 16) 4 4 4)');
  });

  it('drops notes from its end when n shrinks', () => {
    expect(reshape([1], 3, 4, 16)).toBe('3:2(4 3:4(16 16 16) 4)');
  });

  it('spreads it over more slots when its value grows', () => {
    expect(reshape([1], 5, 4, 8)).toBe('3:2(4 5:4(8 8 8 8 8))');
  });

  it('rewrites the tuplets inside it in the new value', () => {
    expect(reshape([], 3, 2, 8)).toBe('3:2(8 5:4(32 32 32 32 32) 8)');
  });

  it('refuses to cut off a tuplet inside it', () => {
    const edited = reshapeTuplet(tupletAt(nestedTriplets(2)), { n: 2, m: 2, division: 4 });
    expect(outcome(edited)).toMatch(/cut off the 3:2/);
  });

  it('gives its slots back as notes when it is removed', () => {
    expect(outcome(removeTuplet(tupletAt(nestedTriplets(2), 1)))).toBe('3:2(4 4 4)');
  });

  it('offers 5:4 sixteenths, but not 4:3, in the time of 3:2 eighths', () => {
    const shapes = shapesOfSameLength({ n: 3, m: 2, division: 8 });
    expect(shapes).toContainEqual({ n: 5, m: 4, division: 16 });
    expect(shapes.map(({ m }) => m)).not.toContain(3);
  });
});

describe('after any run of edits', () => {
  const pick = (items, index) => items[index % items.length];
  const EDITS = [
    ({ notes }, at) => nestTuplet(pick(notes, at)),
    ({ notes }, at) => toggleRest(pick(notes, at)),
    ({ notes }, at) => stepLength(pick(notes, at), 1),
    ({ notes }, at) => stepLength(pick(notes, at), -1),
    ({ tuplets }, at) => removeTuplet(pick(tuplets, at)),
    ({ tuplets }, at, shape) => reshapeTuplet(pick(tuplets, at), shape),
  ];
  const anyEdit = fc.record({
    edit: fc.constantFrom(EDITS[0], ...EDITS),
    at: fc.nat(),
    shape: fc.record({
      n: fc.integer({ min: 2, max: 13 }),
      m: fc.integer({ min: 1, max: 8 }),
      division: fc.constantFrom(1, 4, 8, 16, 32, 256),
    }),
  });
  const anyRhythm = fc.array(anyEdit, { minLength: 10, maxLength: 40 }).map((edits) =>
    edits.reduce((rhythm, { edit, at, shape }) => {
      const edited = edit(time(rhythm), at, shape);
      return edited.ok ? edited.value : rhythm;
    }, TRIPLET),
  );
  const rhythms = fc.sample(anyRhythm, { seed: 5, numRuns: 200 }).map(time);
  const failing = (check) =>
    rhythms.filter((timed) => !check(timed)).map(({ rhythm }) => written(rhythm));
  const sumBeats = (notes) => notes.reduce((sum, { beats }) => sum.add(beats), new Fraction(0));

  it('the durations add up to the m notes of the outermost tuplet', () => {
    const addsUp = ({ notes, rhythm }) => sumBeats(notes).equals(4 * rhythm.m, rhythm.division);
    expect(failing(addsUp)).toEqual([]);
  });

  it('each note starts exactly where those before it end', () => {
    const hasNoGaps = ({ notes, totalBeats }) =>
      notes.every(({ position: { numerator, denominator } }, index) =>
        totalBeats.mul(numerator, denominator).equals(sumBeats(notes.slice(0, index))),
      );
    expect(failing(hasNoGaps)).toEqual([]);
  });

  it('each note is as long as its equivalent grouping', () => {
    function matchesGrouping(timed) {
      const [{ n, m, value }] = equivalentGroupings([timed]);
      return timed.beats.equals((value.dotted ? 6 : 4) * m, value.division * n);
    }
    expect(failing(({ notes }) => notes.every(matchesGrouping))).toEqual([]);
  });

  it('the rhythm can be stored and read back', () => {
    const { schema } = rhythmField(TRIPLET);
    const readsBack = ({ rhythm }) => schema.safeParse(JSON.parse(JSON.stringify(rhythm))).success;
    expect(failing(readsBack)).toEqual([]);
  });
});
