import { barTimings, momentAt } from '../modulationMoment';
import { modulationRun, modulationTrack } from '../modulationTrack';
import { clickTrackText } from '../track/text';

const QUARTER = { division: 4 };
const TRIPLET_STEP = { fromBpm: 60, pivot: { row: QUARTER, column: { division: 4, tuplet: 3 } } };
const DOTTED_STEP = { fromBpm: 90, pivot: { row: QUARTER, column: { division: 8, dotted: true } } };

function modulationBars(steps) {
  return modulationRun(steps).bars.map(({ written, clicks }) => ({
    bpm: written.bpm,
    beats: written.meter.meterGroups[0],
    pivotCount: clicks.filter(({ role }) => role === 'pivot').length,
  }));
}

it('makes a track of the steps, with their modulations', () => {
  expect(clickTrackText(modulationTrack([TRIPLET_STEP, DOTTED_STEP]))).toBe(
    'q=60 4/4x2 q3=q 4/4x2 3/4 e.=q 4/4x2',
  );
});

describe('modulationRun', () => {
  it('gives the old beat, the pivot over it, the pivot over the new beat, and that beat alone', () => {
    const bars = modulationBars([TRIPLET_STEP]);

    expect(bars.map(({ bpm, beats, pivotCount }) => [bpm, beats, pivotCount])).toEqual([
      [60, 4, 0],
      [60, 4, 6],
      [90, 4, 4],
      [90, 4, 0],
    ]);
  });

  it.each([
    ['16ths', 16, 4, { division: 16 }],
    ['whole notes', 2, 8, { division: 1 }],
    ['dotted eighths', 4, 3, { division: 8, dotted: true }],
    ['dotted halves', 2, 6, { division: 2, dotted: true }],
    ['quintuplet eighths', 10, 4, { division: 8, tuplet: 5 }],
    ['septuplet halves', 7, 8, { division: 2, tuplet: 7 }],
    ['13-tuplet halves', 13, 16, { division: 2, tuplet: 13 }],
  ])('fills a bar with %s: %i of them in %i beats', (_, pivotCount, beats, column) => {
    const bars = modulationBars([{ fromBpm: 60, pivot: { row: QUARTER, column } }]);

    expect(bars[1]).toMatchObject({ pivotCount, beats });
  });

  it('keeps a tempo exact that no decimal can hold', () => {
    const bars = modulationBars([
      { ...DOTTED_STEP, fromBpm: 100 },
      { ...DOTTED_STEP, fromBpm: 400 / 3 },
    ]);

    expect(bars.at(-1).bpm).toBe(1600 / 9);
  });
});

describe('momentAt', () => {
  // Two bars at 60 last 8 s, and the bars at 90 last 2 2/3, 2 2/3 and 2 s.
  const timings = barTimings([TRIPLET_STEP, DOTTED_STEP]);

  it('has no pivot in the first bar', () => {
    expect(momentAt(timings, 2)).toEqual({ tempoIndex: 0, progress: 0.25, pivot: null });
  });

  it('carries a step’s pivot on into the new tempo', () => {
    expect(momentAt(timings, 9)).toMatchObject({
      tempoIndex: 1,
      pivot: { stepIndex: 0, index: 1 },
    });
  });

  it('gives a tempo’s last bar to the next step’s pivot', () => {
    expect(momentAt(timings, 15)).toMatchObject({
      tempoIndex: 1,
      pivot: { stepIndex: 1, index: 3 },
    });
  });

  it('is null after the last bar', () => {
    expect(momentAt(timings, 19.5)).toBeNull();
  });
});
