import { gcd, lowestTerms } from '../exact';
import { pulseCount, quartersIn } from '../time/meter';
import { lengthInQuarters, type Measure } from './score';

/** MusicXML's advice, for the sake of MIDI. */
const MOST_ADVISED = 16_383;
/** The most that a 32-bit integer holds. */
const LONGEST_DURATION = 2 ** 31 - 1;

function leastCommonMultiple(numbers: number[]): number {
  return numbers.reduce((multiple, number) => multiple * (number / gcd(multiple, number)), 1);
}

/** The fewest parts of a quarter in which the measure and each of its notes is a whole number. */
function fewestDivisions({ meter, staves }: Measure): number {
  const lengths = staves.flatMap(({ notes }) => notes.map(lengthInQuarters));
  lengths.push(lowestTerms(4 * pulseCount(meter.meterGroups), meter.denominator));
  return leastCommonMultiple(lengths.map(({ denominator }) => denominator));
}

export function isTooFine(measure: Measure): boolean {
  return fewestDivisions(measure) * Math.max(1, quartersIn(measure.meter)) > LONGEST_DURATION;
}

/** For each measure of a part. They are all the same, unless that would take too many. */
export function divisionsOf(measures: Measure[]): number[] {
  const fewest = measures.map(fewestDivisions);
  const common = leastCommonMultiple([...new Set(fewest)]);
  return common <= MOST_ADVISED ? fewest.map(() => common) : fewest;
}
