import { FIVE_INSIDE_THREE, note, notes, rest, tuplet } from '@/test/rhythms';
import { equivalentGroupings } from '../groupings';
import { resolveSelection, soundingNotes, timeRhythm } from '../timing';
import { describeGrouping } from '../words';

const near = (values) => values.map((value) => expect.closeTo(value, 3));
const at60 = (rhythm) => timeRhythm({ bpm: 60, beatUnit: 'quarter', rhythm });

describe.each([
  {
    name: 'a triplet at ♩ = 120',
    setup: { bpm: 120, beatUnit: 'quarter', rhythm: tuplet(3, 2, 8) },
    quarters: ['1/3', '1/3', '1/3'],
    ms: [166.6667, 166.6667, 166.6667],
    attacksMs: [0, 166.6667, 333.3333],
    totalMs: 500,
  },
  {
    name: '5:4 inside 3:2 at ♩ = 60',
    setup: { bpm: 60, beatUnit: 'quarter', rhythm: FIVE_INSIDE_THREE },
    quarters: ['2/3', '2/15', '2/15', '2/15', '2/15', '2/15', '2/3'],
    ms: [666.6667, 133.3333, 133.3333, 133.3333, 133.3333, 133.3333, 666.6667],
    attacksMs: [0, 666.6667, 800, 933.3333, 1066.6667, 1200, 1333.3333],
    totalMs: 2000,
  },
  {
    name: '4:3 with a rest at dotted ♩ = 72',
    setup: {
      bpm: 72,
      beatUnit: 'dotted-quarter',
      rhythm: tuplet(4, 3, 8, [note(8), rest(8), note(4)]),
    },
    quarters: ['3/8', '3/8', '3/4'],
    ms: [208.3333, 208.3333, 416.6667],
    attacksMs: [0, 416.6667],
    totalMs: 833.3333,
  },
])('$name', ({ setup, quarters, ms, attacksMs, totalMs }) => {
  const timed = timeRhythm(setup);

  it('gives each note its exact length in quarters', () => {
    expect(at60(setup.rhythm).notes.map(({ beats }) => beats.toFraction())).toEqual(quarters);
  });

  it('times each note and the total', () => {
    expect(timed.notes.map(({ durationMs }) => durationMs)).toEqual(near(ms));
    expect(timed.totalMs).toBeCloseTo(totalMs, 3);
  });

  it('has an attack for each note that is not a rest', () => {
    expect(soundingNotes(timed).map(({ startMs }) => startMs)).toEqual(near(attacksMs));
  });
});

describe('equivalentGroupings', () => {
  const inThree = (inner) => tuplet(3, 2, 4, [note(4), inner]);

  it.each([
    ['eighth of 5:4 inside 3:2 = eighth of 15:8', inThree(tuplet(5, 4, 8))],
    [
      'eighth of 3:2 inside 5:4 inside 3:2 = 16th of 45:32',
      inThree(tuplet(5, 4, 8, [...notes(3, 8), tuplet(3, 2, 8)])),
    ],
    ['16th of 6:4 = 16th of 3:2', tuplet(6, 4, 16)],
    ['16th of 7:8 = eighth of 7:4', tuplet(7, 8, 16)],
    ['quarter of 4:3 inside 3:2 = plain eighth', tuplet(3, 2, 4, [tuplet(4, 3, 4)])],
    ['whole of 2:3 = whole of 2:3', tuplet(2, 3, 1)],
  ])('finds that %s', (words, rhythm) => {
    expect(equivalentGroupings(at60(rhythm).notes).map(describeGrouping)).toContain(words);
  });

  it('lists equal notes once', () => {
    expect(equivalentGroupings(at60(FIVE_INSIDE_THREE).notes)).toHaveLength(2);
  });
});

describe('resolveSelection', () => {
  it.each([
    ['the note at the path', [1, 2], 4],
    ['the first note of a tuplet', [1], 2],
    ['the note that stands where a tuplet was', [2, 1], 7],
    ['the first note when the slot is gone', [9], 1],
  ])('selects %s', (_, path, number) => {
    expect(resolveSelection(at60(FIVE_INSIDE_THREE), path).note.number).toBe(number);
  });

  it('selects no note in a tuplet that holds only tuplets', () => {
    expect(resolveSelection(at60(tuplet(3, 2, 4, [tuplet(4, 3, 4)])), []).note).toBeUndefined();
  });
});
