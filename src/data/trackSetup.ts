import { formatGrouped } from '@/src/theory/format';
import { parseClickTrack } from '@/src/theory/parse/clickTrack';
import { keepingLast } from '@/src/theory/parse/keepingLast';
import { accept, acceptedValue, type Parsed } from '@/src/theory/parse/parsed';
import { formatClock } from '@/src/theory/time/clock';
import { chosenPattern, type ClickChoice } from '@/src/theory/time/track/clicks';
import type { BarRange, RunPlan } from '@/src/theory/time/track/run';
import { timeClickTrack, type TimedTrack } from '@/src/theory/time/track/timing';

/** The inputs of the Metronome's Track view alone. It shares the sound and the count-in. */
export type TrackValues = {
  /** As text, which is how it is stored, linked and shared. */
  track: string;
  startBar: number;
  loop: BarRange | null;
  /** In percent. */
  speed: number;
  clicks: ClickChoice;
};

export const readTrack = keepingLast((text): Parsed<TimedTrack> => {
  const rows = parseClickTrack(text);
  return rows.ok ? accept(timeClickTrack(rows.value)) : rows;
});

/** For a text that has been committed. */
export function timedTrack(text: string): TimedTrack {
  return acceptedValue(readTrack(text));
}

/** The start and the loop, kept within the track. An edit or a link can put them past its end. */
export function practiceRange(values: TrackValues): Pick<TrackValues, 'startBar' | 'loop'> {
  const barCount = timedTrack(values.track).bars.length;
  const loop =
    values.loop && values.loop.firstBar <= barCount
      ? { firstBar: values.loop.firstBar, lastBar: Math.min(values.loop.lastBar, barCount) }
      : null;
  const isPlayed = values.startBar <= (loop?.lastBar ?? barCount);
  return { startBar: isPlayed ? values.startBar : (loop?.firstBar ?? 1), loop };
}

/** The whole track, as it goes into a file. Playing adds the start and the loop. */
export function wholeTrackPlan(values: TrackValues & { countInBars: number }): RunPlan {
  const { clicks, speed, countInBars } = values;
  return { clicksOf: chosenPattern(clicks), speed: speed / 100, countInBars };
}

/** To the nearest tenth. @example formatTrackTime(85.58) // '1:25.6' */
export function formatTrackTime(seconds: number): string {
  return formatClock(100 * Math.round(10 * seconds), 1);
}

/** @example '45 bars · 1:25.6' */
export function describeLength({ bars, durationSeconds }: TimedTrack): string {
  const barCount = bars.length === 1 ? '1 bar' : `${formatGrouped(bars.length)} bars`;
  return `${barCount} · ${formatTrackTime(durationSeconds)}`;
}
