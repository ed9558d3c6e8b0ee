import { firstIndexWhere } from '@/src/theory/bisect';
import { compareExact, exactFrame, type Exact } from '@/src/theory/time/cycleClock';
import type { Click, ClickSequence } from './clickSequence';

interface TimedClick extends Omit<Click, 'frame'> {
  seconds: Exact;
}

/** Plays the clicks, given in any order, once. A place counts seconds. */
export function finiteSequence(timedClicks: TimedClick[], durationSeconds: number): ClickSequence {
  const ordered = [...timedClicks].sort((a, b) => compareExact(a.seconds, b.seconds));

  function* clicks(sampleRate: number, fromFrame: number): Generator<Click> {
    const frameOf = ({ seconds }: TimedClick): number => exactFrame(seconds, sampleRate);
    const firstIndex = firstIndexWhere(ordered, (click) => frameOf(click) >= fromFrame);
    for (const click of ordered.slice(firstIndex)) {
      yield { frame: frameOf(click), soundSetId: click.soundSetId, role: click.role };
    }
  }

  return { clicks, placeAt: (seconds) => seconds, secondsAt: (place) => place, durationSeconds };
}
