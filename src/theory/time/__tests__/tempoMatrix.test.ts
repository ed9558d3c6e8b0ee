import { assert, integer, property } from 'fast-check';
import { Fraction } from 'fraction.js';
import { noteBeats } from '../noteValue';
import { describePivot, pivotEquation, pivotNotes, pivotRatio } from '../pivot';
import { formatBpm } from '../tempo';
import { tempoMatrix } from '../tempoMatrix';

function cells(query) {
  return tempoMatrix({ tolerance: 0, maxTuplet: 13, targetBpm: null, ...query }).flat();
}

function cellAt(query, row, column) {
  return cells(query).find(
    (cell) => noteBeats(cell.row).equals(row) && noteBeats(cell.column).equals(column),
  );
}

describe.each([
  [90, '1', '2/3', { tolerance: 0.01 }, '135', { bpm: 135, nearInteger: true, outOfRange: false }],
  [90, '1', '1/3', { tolerance: 0.01 }, '270', { bpm: 270, nearInteger: true, outOfRange: false }],
  [90, '4/5', '4/7', { tolerance: 0 }, '126', { bpm: 126, nearInteger: true, outOfRange: false }],
  [
    100,
    '1',
    '3/4',
    { tolerance: 0.05, targetBpm: 133.3 },
    '133.333',
    { bpm: 400 / 3, nearInteger: false, outOfRange: false, onTarget: true },
  ],
  [
    120,
    '4',
    '1/4',
    { tolerance: 0.01 },
    '1920',
    { bpm: 1920, nearInteger: true, outOfRange: true },
  ],
])('%d × %s ÷ %s', (bpm, row, column, settings, copied, expected) => {
  it('has its exact tempo and marks', () => {
    expect(cellAt({ bpm, ...settings }, row, column)).toMatchObject(expected);
  });

  it(`is copied as ${copied}`, () => {
    expect(formatBpm(cellAt({ bpm }, row, column).bpm)).toBe(copied);
  });
});

describe.each([
  [3, '4 3 2 3/2 4/3 1 3/4 2/3 1/2 1/3 1/4', 32, 93],
  [6, '4 3 2 8/5 3/2 4/3 1 4/5 3/4 2/3 1/2 2/5 1/3 1/4', 66, 147],
  [
    13,
    '4 3 2 16/9 8/5 3/2 16/11 4/3 16/13 8/7 1 8/9 4/5 3/4 8/11 2/3 8/13 4/7 1/2 4/9 2/5 4/11 1/3 4/13 2/7 1/4',
    282,
    294,
  ],
])('up to tuplet %d', (maxTuplet, beats, ratioCount, integerCells) => {
  it('lists the note values longest first', () => {
    expect(pivotNotes(maxTuplet).map((note) => noteBeats(note).toFraction())).toEqual(
      beats.split(' '),
    );
  });

  it(`offers ${ratioCount} ratios besides 1`, () => {
    const ratios = new Set(
      cells({ bpm: 90, maxTuplet }).map((cell) => pivotRatio(cell).toFraction()),
    );
    expect(ratios.size - 1).toBe(ratioCount);
  });

  it(`has ${integerCells} whole tempos from 90 BPM`, () => {
    expect(cells({ bpm: 90, maxTuplet }).filter((cell) => cell.nearInteger)).toHaveLength(
      integerCells,
    );
  });
});

it('rings a cell that lies on the very edge of the tolerance', () => {
  expect(cellAt({ bpm: 90.1, tolerance: 0.1, targetBpm: 90.2 }, '1', '1').onTarget).toBe(true);
});

it('highlights the same cells as exact fractions do', () => {
  assert(
    property(
      integer({ min: 2000, max: 40_000 }),
      integer({ min: 0, max: 50 }),
      (centiBpm, centiTolerance) => {
        const matrix = cells({
          bpm: centiBpm / 100,
          tolerance: centiTolerance / 100,
          maxTuplet: 5,
        });
        const expected = matrix.map((cell) => {
          const bpm = new Fraction(centiBpm, 100).mul(pivotRatio(cell));
          return bpm.sub(bpm.round()).abs().lte(new Fraction(centiTolerance, 100));
        });
        expect(matrix.map((cell) => cell.nearInteger)).toEqual(expected);
      },
    ),
    { seed: 32, numRuns: 40 },
  );
});

it.each([
  [{ division: 4, tuplet: 3 }, '♩ becomes two triplet ♪ (×1.5)'],
  [{ division: 8, tuplet: 3 }, '♩ becomes triplet ♪ (×3)'],
  [{ division: 8, dotted: true }, '♩ becomes dotted ♪ (×1.333)'],
])('describes the move from a quarter to %j', (column, text) => {
  expect(describePivot({ row: { division: 4 }, column })).toBe(text);
});

it('rounds working whose fraction would be hard to read', () => {
  const pivot = { row: { division: 4, tuplet: 13 }, column: { division: 4, tuplet: 11 } };
  expect(pivotEquation(133.333333, pivot)).toBe('133.333333 × 11/13 ≈ 112.820513');
});
