import { formatDecimal } from '@/src/theory/format';
import { noteName } from '@/src/theory/time/noteValue';
import { formatBpm } from '@/src/theory/time/tempo';
import type { TempoChange } from '@/src/theory/time/track/clickTrack';
import { formatBarRange } from '@/src/theory/time/track/outline';
import type { TimedBar } from '@/src/theory/time/track/timing';

/** For a glance: one decimal, or two where they are the whole tempo. @example '186.7', '121.08' */
export function briefBpm(bpm: number): string {
  const hundredths = formatDecimal(bpm, 2);
  return Number(hundredths) === bpm ? hundredths : formatDecimal(bpm, 1);
}

/** @example 'Bars 21–24', 'Bar 45' */
export function nameBars(firstBar: number, barCount: number): string {
  const range = formatBarRange({ firstBar, lastBar: firstBar + barCount - 1 });
  return `${barCount === 1 ? 'Bar' : 'Bars'} ${range}`;
}

/** For VoiceOver. `bar` is the first at that tempo. */
export function speakTempo(tempo: TempoChange | undefined, bar: TimedBar): string {
  const opening = `${noteName(bar.unit)} = ${formatBpm(bar.bpm)}`;
  if (!tempo || tempo.kind === 'set') return opening;
  if (tempo.kind === 'ramp') return `${opening} to ${formatBpm(tempo.endBpm)}`;
  return `old ${noteName(tempo.pivot.column)} = new ${noteName(tempo.pivot.row)}, so ${opening}`;
}

export function sentence(...parts: (string | false | undefined)[]): string {
  return parts.filter(Boolean).join(', ');
}
