import { cueRun } from '@/src/theory/time/cue/cueTrack';
import type { CueFit } from '@/src/theory/time/cue/fit';
import { quartersIn } from '@/src/theory/time/meter';
import type { Click, ClickSequence } from './clickSequence';
import { trackSequence } from './trackSequence';

/** The cue's click, with a bell at each hit's true time. A place counts bars. */
export function cueSequence(fit: CueFit): ClickSequence {
  const barSeconds = (60 * quartersIn(fit.meter)) / fit.bpm;
  // Room for a hit that the start has moved past.
  const leadSeconds = Math.max(0, -fit.hits[0].place * barSeconds);
  const track = trackSequence(cueRun(fit, leadSeconds), 'wood');

  function* clicks(sampleRate: number, fromFrame: number): Generator<Click> {
    const bells = fit.hits
      .map(({ place }) => Math.round((leadSeconds + place * barSeconds) * sampleRate))
      .filter((frame) => frame >= fromFrame)
      .map((frame): Click => ({ frame, soundSetId: 'bell', role: 'strong' }));

    for (const click of track.clicks(sampleRate, fromFrame)) {
      while (bells.length > 0 && bells[0].frame < click.frame) yield* bells.splice(0, 1);
      yield click;
    }
    yield* bells;
  }

  return { ...track, clicks };
}
