import { formatRange } from '../format';
import { inRange, type Range } from '../range';
import {
  DENOMINATORS,
  formatGroups,
  PULSE_RANGE,
  pulseCount,
  usualMeter,
  type Meter,
} from '../time/meter';
import { accept, refuse, type Parsed } from './parsed';
import { tidy } from './tidy';

/** A link turns each plus into a space. */
const SEPARATORS = /[-+, ()]+/;
const ONLY_GROUPS = /^[( ]*\d[-+, ()\d]*$/;
/** The pulses or their groups, the denominator, and any groups after that. */
const SIGNATURE = /^([^/]+)\/ ?(\d+)(?:[,: ]+|(?=\()|$)([^/]*)$/;
const NAMED_METERS = new Map([
  ['c', '4/4'],
  ['common time', '4/4'],
  ['¢', '2/2'],
  ['cut time', '2/2'],
]);

const ASK_FOR_METER = 'Type a meter such as 7/8 or 2+2+3/8.';

/** Groups such as 2+2+3 nearly always count eighths. */
export const ADDITIVE_DENOMINATOR = 8;

export interface MeterLimits {
  pulses: Range;
  denominators: readonly number[];
  /** The denominators, for a message. */
  denominatorsInWords: string;
}

const STEADY_LIMITS: MeterLimits = {
  pulses: PULSE_RANGE,
  denominators: DENOMINATORS,
  denominatorsInWords: `one of ${DENOMINATORS.join(', ')}`,
};

/** @example parseGroups('2+2+3'), parseGroups('2 2 3') // [2, 2, 3] */
export function parseGroups(text: string, limits = STEADY_LIMITS): Parsed<number[]> {
  const typed = tidy(text);
  if (!ONLY_GROUPS.test(typed)) return refuse('Type whole numbers of pulses, such as 2+2+3.');
  const groups = typed.split(SEPARATORS).filter(Boolean).map(Number);
  if (!inRange(pulseCount(groups), limits.pulses)) {
    return refuse(`Out of range. A bar has ${formatRange(limits.pulses)} pulses.`);
  }
  return groups.includes(0) ? refuse('A group needs at least one pulse.') : accept(groups);
}

/** Reads 7/8, 2+2+3/8 or 7/8 (2+2+3). Groups alone, as in 2+2+3, take `impliedDenominator`. */
export function parseMeter(
  text: string,
  impliedDenominator: number,
  limits = STEADY_LIMITS,
): Parsed<Meter> {
  const typed = tidy(text).toLowerCase();
  if (ONLY_GROUPS.test(typed)) return parseGroupsAsMeter(typed, impliedDenominator, limits);

  const match = SIGNATURE.exec(NAMED_METERS.get(typed) ?? typed);
  if (!match) return refuse(ASK_FOR_METER);
  const [, upperText, lowerText, groupsText] = match;

  const upper = parseGroups(upperText, limits);
  if (!upper.ok) return upper;
  const denominator = limits.denominators.find((each) => each === Number(lowerText));
  if (!denominator) return refuse(`The lower number is ${limits.denominatorsInWords}.`);
  const pulses = pulseCount(upper.value);
  if (groupsText === '' && upper.value.length === 1) return accept(usualMeter(pulses, denominator));

  const groups = groupsText === '' ? upper : parseGroups(groupsText, limits);
  if (!groups.ok) return groups;
  const sum = pulseCount(groups.value);
  if (sum !== pulses) return refuse(`${formatGroups(groups.value)} makes ${sum}, not ${pulses}.`);
  return accept({ meterGroups: groups.value, denominator });
}

/** Two numbers with no plus between them, as in 6 8, may be a meter that lacks its slash. */
function parseGroupsAsMeter(
  typed: string,
  denominator: number,
  limits: MeterLimits,
): Parsed<Meter> {
  const groups = parseGroups(typed, limits);
  if (!groups.ok) return groups;
  const fewestGroups = typed.includes('+') ? 2 : 3;
  return groups.value.length < fewestGroups
    ? refuse(ASK_FOR_METER)
    : accept({ meterGroups: groups.value, denominator });
}
