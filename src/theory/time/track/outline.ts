import type { BarRange } from './run';
import type { TimedTrack } from './timing';

/** The bars from a mark up to the next. */
interface Section extends BarRange {
  mark: string;
}

/** What a place in a track can be called by. */
export interface Outline {
  barCount: number;
  sections: Section[];
}

export function outlineOf({ bars }: TimedTrack): Outline {
  const marked = bars.filter((bar) => bar.mark);
  const sections = marked.map(({ mark = '', number }, index) => ({
    mark,
    firstBar: number,
    lastBar: (marked[index + 1]?.number ?? bars.length + 1) - 1,
  }));
  return { barCount: bars.length, sections };
}

/** @example '21–36', '45' */
export function formatBarRange({ firstBar, lastBar }: BarRange): string {
  return firstBar === lastBar ? String(firstBar) : `${firstBar}–${lastBar}`;
}
