import type { SoundSetId } from '@/src/data/soundSets';
import { placeInRun, playedBar, secondsInRun, type TrackRun } from '@/src/theory/time/track/run';
import { timeShareAt } from '@/src/theory/time/track/timing';
import type { Click, ClickSequence } from './clickSequence';

/**
 * A run's times are doubles, right to a few picoseconds. This lets a click that falls exactly
 * between two frames round up, as it would in fractions.
 */
const TIE_FRAMES = 1e-6;

/** A place counts the bars played, the count-in's and each round of a loop's among them. */
export function trackSequence(run: TrackRun, soundSetId: SoundSetId | 'silent'): ClickSequence {
  function* clicks(sampleRate: number, fromFrame: number): Generator<Click> {
    if (soundSetId === 'silent') return;
    // One frame back, since the last click of a bar can round up onto the next bar's first frame.
    let count = Math.floor(placeInRun(run, Math.max(0, fromFrame - 1) / sampleRate));
    for (let played = playedBar(run, count); played; played = playedBar(run, (count += 1))) {
      const { written, startSeconds, lengthSeconds } = played.bar;
      for (const { position, role } of played.bar.clicks) {
        const seconds =
          played.delaySeconds + startSeconds + lengthSeconds * timeShareAt(written, position);
        const frame = Math.round(seconds * sampleRate + TIE_FRAMES);
        if (frame < fromFrame) continue;
        // A pivot has a sound of its own and no accents, so the ear can hold it as the beat changes.
        yield role === 'pivot'
          ? { frame, soundSetId: 'bell', role: 'off' }
          : { frame, soundSetId, role };
      }
    }
  }

  return {
    clicks,
    placeAt: (seconds) => placeInRun(run, seconds),
    secondsAt: (place) => secondsInRun(run, place),
    durationSeconds: run.round ? Infinity : run.durationSeconds,
  };
}
