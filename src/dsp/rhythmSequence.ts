import { Fraction } from 'fraction.js';
import { exactFraction } from '@/src/theory/exact';
import { accept, refuse, type Parsed } from '@/src/theory/parse/parsed';
import { soundingNotes, timeRhythm, type RhythmSetup } from '@/src/theory/time/rhythm/timing';
import type { Click, ClickSequence } from './clickSequence';
import { loopSequence, type Attack } from './loopSequence';

/** Far past where a rhythm turns into a buzz, and still light work for the mixer. */
const MAX_NOTES_PER_SECOND = 200;

const REFERENCE_CLICK: Attack = {
  position: { numerator: 0, denominator: 1 },
  soundSetId: 'hi-hat',
  role: 'off',
};

/** Both together, counted in the places of `main`. `layer` must be endless. */
function layered(main: ClickSequence, layer: ClickSequence): ClickSequence {
  function* clicks(sampleRate: number, fromFrame: number): Generator<Click> {
    const mainClicks = main.clicks(sampleRate, fromFrame)[Symbol.iterator]();
    let next = mainClicks.next();
    for (const layerClick of layer.clicks(sampleRate, fromFrame)) {
      while (!next.done && next.value.frame <= layerClick.frame) {
        yield next.value;
        next = mainClicks.next();
      }
      yield layerClick;
    }
  }
  return { ...main, clicks };
}

/**
 * The rhythm without end. A place counts its loops. The reference click is a loop of its own, one
 * beat long, so it stays steady under a rhythm that ends between two beats.
 */
export function rhythmSequence(setup: RhythmSetup, referenceClick: boolean): Parsed<ClickSequence> {
  const timed = timeRhythm(setup);
  if ((timed.notes.length * 1000) / timed.totalMs > MAX_NOTES_PER_SECOND) {
    return refuse(
      `Over ${MAX_NOTES_PER_SECOND} notes a second is too fast to play. Use a slower tempo or longer values.`,
    );
  }

  const beatSeconds = new Fraction(60).div(exactFraction(setup.bpm));
  const attacks = soundingNotes(timed).map(({ position, number }): Attack => ({
    position,
    soundSetId: 'wood',
    role: number === 1 ? 'strong' : 'medium',
  }));
  const loop = loopSequence(attacks, beatSeconds.mul(timed.totalBeats));
  return accept(
    referenceClick ? layered(loop, loopSequence([REFERENCE_CLICK], beatSeconds)) : loop,
  );
}
