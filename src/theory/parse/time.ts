import { inRange, type Range } from '../range';
import { formatTime } from '../time/clock';
import { HOUR_MS, MINUTE_MS } from '../time/units';
import { parseNumber } from './number';
import { accept, refuse, type Parsed } from './parsed';
import { tidy } from './tidy';

/** The range is in milliseconds. */
export interface TimeRule extends Range {
  /** What a number with no unit counts. */
  bareUnit: 's' | 'ms';
}

/** `next` is what a bare number after the unit counts, as in 1′12. */
const UNITS = [
  { name: 'h', ms: HOUR_MS, spellings: /^(h|hrs?|hours?)$/, next: 'min' },
  { name: 'min', ms: MINUTE_MS, spellings: /^(m|mins?|minutes?|')$/, next: 's' },
  { name: 's', ms: 1000, spellings: /^(s|secs?|seconds?|"|'')$/ },
  { name: 'ms', ms: 1, spellings: /^(ms|msecs?|milliseconds?)$/ },
];

const MAX_LENGTH = 40;
const WITH_FRAMES = /^\d+[:;]\d+[:;]\d+[:;]\d+$|\d ?(f|fr|frames?)$/;
const CLOCK = /^(?:(?:(\d+):)?(\d+))?:(\d+(?:[.,]\d*)?) ?(?:s|sec|min)?$/;
const AMOUNT_AND_UNIT = /([\d.,][\d.,/ ]*)([^\d., ]*) ?/g;
const STOP_AFTER_UNIT = /([a-z])[.,](?!\d)/g;
const UNREADABLE = 'Type a time such as 1:12.5, 72.5 s or 900 ms.';

/** Reads a time as milliseconds: 1:12.5, 1:02:03,250, 72.5 s, 900 ms, 1′12″. */
export function parseTime(text: string, rule: TimeRule): Parsed<number> {
  const typed = tidy(text).toLowerCase().replace(STOP_AFTER_UNIT, '$1');
  if (typed.length > MAX_LENGTH) return refuse(`That is too long. ${UNREADABLE}`);
  if (typed.startsWith('-')) return refuse('A time can’t be negative.');
  if (WITH_FRAMES.test(typed)) {
    return refuse('Frames depend on the frame rate. Type seconds instead, such as 1:00:12.500.');
  }

  const time = typed.includes(':') ? readClock(typed) : readAmounts(typed, rule);
  if (!time.ok) return time;
  // 1.005 s is 1004.9999999999999 ms in doubles.
  const ms = Number(time.value.toFixed(6));
  return inRange(ms, rule)
    ? accept(ms)
    : refuse(`Out of range. Use ${formatTime(rule.min)} to ${formatTime(rule.max)}.`);
}

function readClock(typed: string): Parsed<number> {
  const match = CLOCK.exec(typed.replace(/ ?: ?/g, ':'));
  if (!match) return refuse(UNREADABLE);
  const [hours, minutes, seconds] = match
    .slice(1)
    .map((part = '0') => Number(part.replace(',', '.')));
  if (seconds >= 60) return refuse(`The seconds must be under 60, not ${seconds}.`);
  if (match[1] !== undefined && minutes >= 60)
    return refuse(`The minutes must be under 60, not ${minutes}.`);
  return accept(((hours * 60 + minutes) * 60 + seconds) * 1000);
}

/** Adds up amounts with units, largest unit first: 1 min 12.5 s. */
function readAmounts(typed: string, { bareUnit, max }: TimeRule): Parsed<number> {
  const parts = [...typed.matchAll(AMOUNT_AND_UNIT)];
  if (parts.length === 0 || parts.map(([part]) => part).join('') !== typed)
    return refuse(UNREADABLE);

  let totalMs = 0;
  let lastUnitMs = Infinity;
  let impliedUnit: string = bareUnit;
  for (const [, digits, typedUnit] of parts) {
    const spelling = typedUnit || impliedUnit;
    const unit = UNITS.find(({ spellings }) => spellings.test(spelling));
    if (!unit || unit.ms >= lastUnitMs) return refuse(UNREADABLE);
    const amount = parseNumber(digits, {
      unit: unit.name,
      fractions: true,
      min: 0,
      max: max / unit.ms,
    });
    if (!amount.ok) return amount;
    totalMs += amount.value * unit.ms;
    lastUnitMs = unit.ms;
    impliedUnit = unit.next ?? '';
  }
  return accept(totalMs);
}
