import {
  formatTimecode,
  frameCount,
  frameRateOf,
  rateName,
  timecodeAt,
  timecodeOf,
  timecodeParts,
  type RateId,
  type Timecode,
} from '../time/timecode';
import { accept, refuse, type Parsed } from './parsed';
import { tidy } from './tidy';

const SEPARATED = /^(\d\d?)[:;., ](\d\d?)[:;., ](\d\d?)[:;., ](\d\d?)$/;
/** A spreadsheet drops the leading zero of 01021000. */
const PACKED = /^(\d\d?)(\d\d)(\d\d)(\d\d)$/;
const PERHAPS_DECIMAL = /:\d+[.,]\d+$/;
const UNLIKE_A_TIME = /^(\d+([:;]\d+){3}|\d+(\.\d+){3}|\d{8})$/;

/** Whether the text can only be meant as timecode, right or wrong. */
export function looksLikeTimecode(text: string): boolean {
  return UNLIKE_A_TIME.test(tidy(text));
}

/** Reads 01:02:10:00, 1:02:10;00, 01.02.10.00 or 01021000, before the rate is known. */
export function readTimecode(text: string): Parsed<Timecode> {
  const typed = tidy(text).replace(/ ?([:;.,]) ?/g, '$1');
  const match = SEPARATED.exec(typed) ?? PACKED.exec(typed);
  if (!match) return refuse('Give hours, minutes, seconds and frames, such as 01:02:10:00.');

  const parts = match.slice(1).map(Number);
  const [hours, minutes, seconds, frames] = parts;
  if (frames > 0 && PERHAPS_DECIMAL.test(typed)) {
    return refuse('That could end in frames or in part of a second. Put a colon before frames.');
  }
  if (hours >= 24) return refuse(`The hours must be under 24, not ${hours}.`);
  if (minutes >= 60) return refuse(`The minutes must be under 60, not ${minutes}.`);
  if (seconds >= 60) return refuse(`The seconds must be under 60, not ${seconds}.`);
  return accept(timecodeOf(parts));
}

/** Gives the count of frames since 00:00:00:00. The rate, not a semicolon, makes it drop-frame. */
export function parseTimecode(text: string, rateId: RateId): Parsed<number> {
  const timecode = readTimecode(text);
  if (!timecode.ok) return timecode;

  const { labelsPerSecond, skippedLabels } = frameRateOf(rateId);
  const [hours, minutes, seconds, frames] = timecodeParts(timecode.value);
  if (frames >= labelsPerSecond) {
    return refuse(
      `There is no frame ${frames} at ${rateName(rateId)}. Frames run from 00 to ${labelsPerSecond - 1}.`,
    );
  }
  if (minutes % 10 !== 0 && seconds === 0 && frames < skippedLabels) {
    const skipped = formatTimecode(timecode.value, rateId);
    const first = formatTimecode(timecodeOf([hours, minutes, 0, skippedLabels]), rateId);
    return refuse(`Drop-frame skips ${skipped}. That minute starts at ${first}.`);
  }
  return accept(frameCount(timecode.value, rateId));
}

/** As `parseTimecode`, but gives the label, which is what is stored. */
export function parseTimecodeLabel(text: string, rateId: RateId): Parsed<Timecode> {
  const frames = parseTimecode(text, rateId);
  return frames.ok ? accept(timecodeAt(frames.value, rateId)) : frames;
}
