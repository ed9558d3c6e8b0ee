import { formatList } from '@/src/theory/format';
import { formatSignature } from '@/src/theory/time/meter';
import { tempoText } from '@/src/theory/time/tempo';
import type { ClickTrack } from '@/src/theory/time/track/clickTrack';
import { formatBarRange } from '@/src/theory/time/track/outline';
import {
  clicksField,
  loopField,
  speedField,
  startBarField,
  trackField,
} from '../fields/trackFields';
import type { Values } from '../inputs';
import type { MetronomeValues } from '../metronomeSetup';
import {
  describeLength,
  formatTrackTime,
  practiceRange,
  readTrack,
  timedTrack,
} from '../trackSetup';

type Change = Partial<MetronomeValues>;

const METERS_LISTED = 3;

export const trackFields = {
  track: trackField,
  startBar: startBarField(),
  loop: loopField(),
  speed: speedField,
  clicks: clicksField,
};

/** Fits the start and the loop to a new track, so that neither comes back if it grows again. */
export function trackConsequences({ track }: Change, current: MetronomeValues): Change {
  return track && readTrack(track).ok ? practiceRange({ ...current, track }) : {};
}

/** A new loop is played from its top, and a start past the loop ends it. */
export function loopConsequences({ loop, startBar }: Change, current: MetronomeValues): Change {
  if (loop) return { startBar: loop.firstBar };
  return startBar && current.loop && startBar > current.loop.lastBar ? { loop: null } : {};
}

/** Unless its link says otherwise, a track starts at bar 1, at full speed and with no loop. */
export function withFreshPractice(params: Values): Values {
  return 'track' in params ? { startBar: '1', loop: 'none', speed: '100', ...params } : params;
}

export function portableTrack(values: MetronomeValues): Change {
  const { view, track, speed, clicks, sound, countInBars } = values;
  return { view, track, ...practiceRange(values), speed, clicks, sound, countInBars };
}

/** @example '4/4, 3/4, 7/8 and 3 more' */
function listMeters(rows: ClickTrack): string {
  const meters = [...new Set(rows.map(({ meter }) => formatSignature(meter)))];
  const others = meters.length - METERS_LISTED;
  return formatList(others > 1 ? [...meters.slice(0, METERS_LISTED), `${others} more`] : meters);
}

export function trackSummary(values: MetronomeValues): (string | false)[] {
  const { loop } = practiceRange(values);
  const track = timedTrack(values.track);
  const [{ unit, bpm }] = track.bars;
  return [
    describeLength(track),
    `from ${tempoText(unit, bpm)}`,
    listMeters(track.rows),
    loop !== null && `loop ${formatBarRange(loop)}`,
    values.speed !== 100 && `${values.speed}%`,
  ];
}

export function trackResult({ track, speed }: MetronomeValues): string {
  return `The track takes ${formatTrackTime((100 * timedTrack(track).durationSeconds) / speed)}`;
}
