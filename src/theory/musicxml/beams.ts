import { integersFrom } from '../range';
import type { ScoreNote } from './score';

type Beam = 'begin' | 'continue' | 'end' | 'forward hook' | 'backward hook';

/** An eighth has one. */
function flagCount({ division, rest }: ScoreNote): number {
  return rest ? 0 : Math.max(0, Math.log2(division) - 2);
}

/**
 * Each note's beams, from the eighth's beam inward. A beam joins neighbors in one tuplet or, outside
 * tuplets, in one beat. `beats` numbers the beat that each note starts in.
 */
export function beamsOf(notes: ScoreNote[], beats: number[]): Beam[][] {
  const groups = notes.map(({ inside }, index) => inside[inside.length - 1] ?? beats[index]);

  return notes.map((note, index) => {
    const [before, after] = [index - 1, index + 1].map((neighbor) =>
      groups[neighbor] === groups[index] ? flagCount(notes[neighbor]) : 0,
    );
    if (before === 0 && after === 0) return [];

    return integersFrom(1, flagCount(note)).map((level) => {
      if (level <= before) return level <= after ? 'continue' : 'end';
      if (level <= after) return 'begin';
      return before > 0 ? 'backward hook' : 'forward hook';
    });
  });
}
