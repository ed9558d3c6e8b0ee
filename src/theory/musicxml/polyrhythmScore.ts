import { lowestTerms } from '../exact';
import { formatCount } from '../format';
import { BEAT_UNITS } from '../time/noteValue';
import { itemTicks, WRITTEN_VALUES, type TupletShape } from '../time/rhythm/tree';
import { steadyTempo, WOOD_BLOCK, type Part, type Score, type ScoreNote } from './score';

const QUARTER = BEAT_UNITS.quarter;
/** After the wood block: General MIDI's cowbell, side stick, hi-hat, clap and claves. */
const DRUM_KEYS = [WOOD_BLOCK, 56, 37, 42, 39, 75];

function repeated<T>(count: number, make: () => T): T[] {
  return Array.from({ length: count }, make);
}

/** With m ≤ n < 2m as far as can be. @example usualTuplet(3, 4) // 3:2 halves */
function usualTuplet(n: number, beats: number): TupletShape {
  let [m, division] = [beats, QUARTER.division];
  while (n >= 2 * m) [m, division] = [2 * m, 2 * division];
  while (n < m && m % 2 === 0 && division > 1) [m, division] = [m / 2, division / 2];
  return { n, m, division };
}

/** Plain values where they will do, and otherwise the shortest tuplet that repeats. */
function streamNotes(pulses: number, beats: number): ScoreNote[] {
  const value = WRITTEN_VALUES.find(
    (each) => pulses * itemTicks(each) === beats * itemTicks(QUARTER),
  );
  if (value) return repeated(pulses, () => ({ ...value, inside: [] }));

  const { numerator: n, denominator: span } = lowestTerms(pulses, beats);
  if (n === 1) {
    // No one value lasts five or seven beats, so such a pulse is a quarter and then rests.
    return Array.from({ length: beats }, (_, beat) => ({
      ...QUARTER,
      rest: beat % span > 0,
      inside: [],
    }));
  }
  return repeated(pulses / n, () => usualTuplet(n, span)).flatMap((tuplet) =>
    repeated(n, () => ({ division: tuplet.division, inside: [tuplet] })),
  );
}

/** One cycle, with a staff for each stream. The first stream's pulses are the quarters. */
export function polyrhythmScore(baseBpm: number, pulses: number[]): Score {
  const [beats] = pulses;
  const parts = pulses.map((count, index): Part => ({
    name: formatCount(count, 'pulse'),
    drumKey: DRUM_KEYS[index],
    measures: [
      {
        meter: { meterGroups: [beats], denominator: QUARTER.division },
        directions: index === 0 ? [steadyTempo({ unit: QUARTER, bpm: baseBpm })] : [],
        staves: [{ clef: 'percussion', notes: streamNotes(count, beats) }],
      },
    ],
  }));
  return { title: `Polyrhythm ${pulses.join(':')}`, parts };
}
