import { exactFraction } from '../../exact';
import { formatDecimal } from '../../format';
import { formatGroups, pulseCount, sameMeter, usualMeter, type Meter } from '../meter';
import type { NoteValue } from '../noteValue';
import type { ClickTrack, TempoChange, TrackRow } from './clickTrack';

/** From the whole note down to the 32nd. */
export const UNIT_LETTERS = 'whqest';
const MOST_GROUPS_SPELLED = 3;

/** @example 'q.', 's5' */
function unitWord({ division, dotted, tuplet }: NoteValue): string {
  return `${UNIT_LETTERS[Math.log2(division)]}${dotted ? '.' : ''}${tuplet ?? ''}`;
}

/** It reads back as the same number, and has no space, since `186 2/3` is a tempo and a bar. */
export function bpmWord(bpm: number): string {
  const isShortDecimal = String(bpm).length <= 12;
  return isShortDecimal ? String(bpm) : exactFraction(bpm).toFraction();
}

/** @example 'q=90', 'q=90..120', 'q3=q' */
export function tempoWord(tempo: TempoChange): string {
  if (tempo.kind === 'modulation') {
    return `${unitWord(tempo.pivot.column)}=${unitWord(tempo.pivot.row)}`;
  }
  const end = tempo.kind === 'ramp' ? `..${bpmWord(tempo.endBpm)}` : '';
  return `${unitWord(tempo.unit)}=${bpmWord(tempo.bpm)}${end}`;
}

/** The usual groups are left out if they are equal or many. @example '6', '13', '2+2+3' */
export function upperNumbers(meter: Meter): string {
  const { meterGroups, denominator } = meter;
  const pulses = pulseCount(meterGroups);
  const areEqual = meterGroups.length > 1 && meterGroups.every((size) => size === meterGroups[0]);
  const areMany = meterGroups.length > MOST_GROUPS_SPELLED;
  const areObvious = (areEqual || areMany) && sameMeter(meter, usualMeter(pulses, denominator));
  return areObvious ? String(pulses) : formatGroups(meterGroups);
}

/** @example '6/8', '2+2+3/8' */
export function meterWord(meter: Meter): string {
  return `${upperNumbers(meter)}/${meter.denominator}`;
}

/** @example '6/8x16' */
export function barsWord({ meter, barCount }: TrackRow): string {
  return barCount === 1 ? meterWord(meter) : `${meterWord(meter)}x${barCount}`;
}

function rowText(row: TrackRow): string {
  const { holdSeconds, mark, tempo } = row;
  return [
    holdSeconds && `hold ${formatDecimal(holdSeconds, 6)}`,
    mark && `[${mark}]`,
    tempo && tempoWord(tempo),
  ]
    .filter(Boolean)
    .concat(barsWord(row))
    .join(' ');
}

/** What `parseClickTrack` reads, with a new line at each mark. */
export function clickTrackText(track: ClickTrack): string {
  return track
    .map((row) => (row.mark ? '\n' : ' ') + rowText(row))
    .join('')
    .trim();
}
