import { roundHalfUp, type SmallFraction } from '../exact';
import { formatTime } from './clock';

/** A frame's label, always in the form '01:02:10:00'. Which frame it names depends on the rate. */
export type Timecode = string;

export const RATE_IDS = [
  '23.976',
  '24',
  '25',
  '29.97',
  '29.97-drop',
  '30',
  '48',
  '50',
  '59.94',
  '59.94-drop',
  '60',
] as const;

export type RateId = (typeof RATE_IDS)[number];

interface FrameRate {
  /** What the labels count up to: 24 at 23.976. */
  labelsPerSecond: number;
  framesPerSecond: SmallFraction;
  /** Drop-frame skips this many labels as a minute starts, unless it is a tenth minute. */
  skippedLabels: number;
}

/** A fractional rate is the whole one above it, slowed by exactly 1000/1001. */
export function frameRateOf(rateId: RateId): FrameRate {
  const named = parseFloat(rateId);
  const labelsPerSecond = Math.ceil(named);
  return {
    labelsPerSecond,
    framesPerSecond:
      named === labelsPerSecond
        ? { numerator: labelsPerSecond, denominator: 1 }
        : { numerator: labelsPerSecond * 1000, denominator: 1001 },
    skippedLabels: rateId.endsWith('drop') ? labelsPerSecond / 15 : 0,
  };
}

/** @example '29.97 drop' */
export function rateName(rateId: RateId): string {
  return rateId.replace('-', ' ');
}

/** Hours, minutes, seconds and frames. */
export function timecodeParts(timecode: Timecode): number[] {
  return timecode.split(':').map(Number);
}

export function timecodeOf(parts: number[]): Timecode {
  return parts.map((part) => String(part).padStart(2, '0')).join(':');
}

/** How many frames come before this one, from 00:00:00:00. */
export function frameCount(timecode: Timecode, rateId: RateId): number {
  const { labelsPerSecond, skippedLabels } = frameRateOf(rateId);
  const [hours, minutes, seconds, frames] = timecodeParts(timecode);
  const allMinutes = 60 * hours + minutes;
  const shortMinutes = allMinutes - Math.floor(allMinutes / 10);
  return (60 * allMinutes + seconds) * labelsPerSecond + frames - shortMinutes * skippedLabels;
}

/** The reverse of `frameCount`. It goes round at 24 hours, in both directions. */
export function timecodeAt(count: number, rateId: RateId): Timecode {
  const { labelsPerSecond, skippedLabels } = frameRateOf(rateId);
  const shortMinute = 60 * labelsPerSecond - skippedLabels;
  const tenMinutes = 10 * shortMinute + skippedLabels;
  const day = 144 * tenMinutes;

  const frames = ((count % day) + day) % day;
  const intoTenMinutes = Math.max(0, (frames % tenMinutes) - skippedLabels);
  const shortMinutes =
    9 * Math.floor(frames / tenMinutes) + Math.floor(intoTenMinutes / shortMinute);
  const labels = frames + shortMinutes * skippedLabels;
  const seconds = Math.floor(labels / labelsPerSecond);
  const minutes = Math.floor(seconds / 60);
  return timecodeOf([
    Math.floor(minutes / 60),
    minutes % 60,
    seconds % 60,
    labels % labelsPerSecond,
  ]);
}

/** Drop-frame has a semicolon before the frames. @example '01:02:10;00' */
export function formatTimecode(timecode: Timecode, rateId: RateId): string {
  const isDropFrame = frameRateOf(rateId).skippedLabels > 0;
  return isDropFrame ? timecode.replace(/:(\d+)$/, ';$1') : timecode;
}

export function framesToMs(frames: number, rateId: RateId): number {
  const { numerator, denominator } = frameRateOf(rateId).framesPerSecond;
  return (1000 * frames * denominator) / numerator;
}

export function msToFrames(ms: number, rateId: RateId): number {
  const { numerator, denominator } = frameRateOf(rateId).framesPerSecond;
  return (ms * numerator) / (1000 * denominator);
}

/** The label of the nearest frame. `ms` is real time since 00:00:00:00. */
export function nearestTimecode(ms: number, rateId: RateId): Timecode {
  return timecodeAt(roundHalfUp(msToFrames(ms, rateId)), rateId);
}

/** As timecode if there is a rate, and otherwise as MM:SS.mmm. */
export function formatMoment(ms: number, rateId?: RateId): string {
  return rateId ? formatTimecode(nearestTimecode(ms, rateId), rateId) : formatTime(ms);
}
