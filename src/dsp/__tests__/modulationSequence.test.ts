import * as fc from 'fast-check';
import { barTimings } from '@/src/theory/time/modulationMoment';
import { noteBeats } from '@/src/theory/time/noteValue';
import { pivotNotes } from '@/src/theory/time/pivot';
import { modulationSequence } from '../modulationSequence';

const SAMPLE_RATE = 44_100;

const notes = fc.constantFrom(...pivotNotes(13));
const chains = fc
  .tuple(
    fc.integer({ min: 200, max: 4000 }),
    fc.array(fc.record({ row: notes, column: notes }), { minLength: 1, maxLength: 6 }),
  )
  .map(([tenths, pivots]) => {
    let bpm = tenths / 10;
    return pivots.map((pivot) => {
      const step = { fromBpm: bpm, pivot };
      bpm *= noteBeats(pivot.row) / noteBeats(pivot.column);
      return step;
    });
  });

function framesOf(steps, sound) {
  const clicks = [...modulationSequence(steps).clicks(SAMPLE_RATE, 0)];
  return clicks.filter(({ soundSetId }) => soundSetId === sound).map(({ frame }) => frame);
}

it('spaces the pivot’s clicks evenly across each change of tempo, to the frame', () => {
  const evenlySpaced = fc.property(chains, (steps) => {
    const bars = barTimings(steps);
    const frames = framesOf(steps, 'bell');

    return steps.every(({ fromBpm, pivot }, index) => {
      const [before, after] = bars.slice(3 * index + 1);
      const run = frames.splice(0, before.pivotCount + after.pivotCount);
      const gapFrames = (SAMPLE_RATE * 60 * noteBeats(pivot.column)) / fromBpm;
      return run.every((frame, count) => Math.abs(frame - run[0] - count * gapFrames) < 1);
    });
  });

  fc.assert(evenlySpaced, { seed: 1, numRuns: 200 });
});

it('lands a pivot on the first beat of the new tempo', () => {
  const pivot = { row: { division: 4 }, column: { division: 8, dotted: true } };
  const steps = [{ fromBpm: 60, pivot }];
  // A bar of four beats and one of three come first.
  const changeFrame = 7 * SAMPLE_RATE;

  expect(framesOf(steps, 'wood')[7]).toBe(changeFrame);
  expect(framesOf(steps, 'bell')[4]).toBe(changeFrame);
});
