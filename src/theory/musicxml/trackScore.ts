import { lowestTerms } from '../exact';
import { formatDecimal } from '../format';
import { pulseCount, quartersIn, type Meter } from '../time/meter';
import { itemTicks, WRITTEN_VALUES } from '../time/rhythm/tree';
import { tempoText } from '../time/tempo';
import type { TempoChange } from '../time/track/clickTrack';
import type { TimedBar, TimedTrack } from '../time/track/timing';
import { steadyTempo, type Direction, type Measure, type Score, type ScoreNote } from './score';

/**
 * A bar of 2/10 holds two fifths of a 5:4 of eighths. Programs mistime a whole-bar rest there, so
 * it gets the fewest rests of that tuplet. A usual meter gets none.
 */
function tupletRests({ meterGroups, denominator }: Meter): ScoreNote[] {
  const pulse = 2 ** Math.floor(Math.log2(denominator));
  if (pulse === denominator) return [];

  const { numerator: n, denominator: m } = lowestTerms(denominator, pulse);
  const inside = [{ n, m, division: pulse }];
  const rests: ScoreNote[] = [];
  let ticksLeft = pulseCount(meterGroups) * itemTicks({ division: pulse });
  for (const value of WRITTEN_VALUES) {
    while (ticksLeft >= itemTicks(value)) {
      rests.push({ ...value, rest: true, inside });
      ticksLeft -= itemTicks(value);
    }
  }
  return rests;
}

/** MusicXML plays no ramp. Each bar of one is played at the steady tempo that takes as long. */
function rampDirections(bar: TimedBar, endBpm: number, opensRow: boolean): Direction[] {
  const { unit, bpm, meter, lengthSeconds } = bar;
  const quartersPerMinute = (60 * quartersIn(meter)) / lengthSeconds;
  if (!opensRow) return [{ kind: 'tempo', quartersPerMinute }];
  const change = endBpm > bpm ? 'accel.' : 'rit.';
  return [
    { kind: 'tempo', quartersPerMinute, mark: { unit, bpm } },
    { kind: 'words', text: `${change} to ${tempoText(unit, endBpm)}` },
  ];
}

function isInRamp({ bpm, endBpm }: TimedBar): boolean {
  return bpm !== endBpm;
}

function tempoDirections(
  bar: TimedBar,
  previous: TimedBar | undefined,
  tempo: TempoChange | undefined,
): Direction[] {
  const opensRow = bar.rowIndex !== previous?.rowIndex;
  if (tempo?.kind === 'ramp' && isInRamp(bar)) return rampDirections(bar, tempo.endBpm, opensRow);
  if (!opensRow) return [];
  if (tempo?.kind === 'modulation')
    return [{ kind: 'equation', pivot: tempo.pivot }, steadyTempo(bar)];
  return tempo || (previous && isInRamp(previous)) ? [steadyTempo(bar)] : [];
}

/** Empty bars to write in, with the track's meters, marks and tempos. */
export function trackScore(title: string, { rows, bars }: TimedTrack): Score {
  const measures = bars.map((bar, index): Measure => {
    const { meter, mark, holdSeconds, rowIndex } = bar;
    const directions = tempoDirections(bar, bars[index - 1], rows[rowIndex].tempo);
    if (holdSeconds > 0) {
      directions.push({
        kind: 'words',
        text: `Hold ${formatDecimal(holdSeconds, 6)} s before this bar`,
      });
    }
    if (mark) directions.push({ kind: 'rehearsal', text: mark });
    return { meter, directions, staves: [{ clef: 'treble', notes: tupletRests(meter) }] };
  });
  return { title, parts: [{ name: '', measures }] };
}
