import { formatCount } from '@/src/theory/format';
import { parseDegrees } from '@/src/theory/parse/degrees';
import { keepingLast } from '@/src/theory/parse/keepingLast';
import { accept, acceptedValue, refuse, type Parsed } from '@/src/theory/parse/parsed';
import { parsePastedDegrees } from '@/src/theory/parse/pastedDegrees';
import { parseScala } from '@/src/theory/parse/scala';
import { tidyName } from '@/src/theory/parse/tidy';
import type { Frequency } from '@/src/theory/pitch/frequency';
import { detunedName, type PitchReference } from '@/src/theory/pitch/names';
import {
  degreeLabel,
  degreesText,
  hasEqualSteps,
  periodOf,
  type Degree,
  type Scale,
} from '@/src/theory/scale/scale';
import { JUST_SCALES, TEMPERED_SCALES } from './knownScales';

/** Room for a Scala file's description. */
export const MAX_SCALE_NAME_LENGTH = 200;

/** A scale as Interval & Tuning and the Tuner each hold it. */
export type ScaleValues = {
  /** Empty unless the user or a file gave one. */
  scaleName: string;
  /** As text, which is how they are stored and linked. */
  degrees: string;
  scaleRoot: Frequency;
};

export const readDegrees = keepingLast(parseDegrees);

/** For a text that has been accepted. */
export function degreesIn(text: string): Degree[] {
  return acceptedValue(readDegrees(text));
}

/** The format allows a scale with no degrees, which leaves nothing to show. */
export function readScalaFile(text: string): Parsed<Scale> {
  const scale = parseScala(text);
  return scale.ok && scale.value.degrees.length === 0
    ? refuse('That scale has no degrees.')
    : scale;
}

/** A Scala file, which its comments give away, or else a list of degrees, which keeps the name. */
export function readPastedScale(text: string, name: string): Parsed<Scale> {
  if (/^!/m.test(text)) return readScalaFile(text.trimStart());
  const degrees = parsePastedDegrees(text);
  return degrees.ok ? accept({ description: name, degrees: degrees.value }) : degrees;
}

export function scaleValues({ description, degrees }: Scale): Omit<ScaleValues, 'scaleRoot'> {
  const letters = Array.from(tidyName(description)).slice(0, MAX_SCALE_NAME_LENGTH);
  return { scaleName: letters.join('').trim(), degrees: degreesText(degrees) };
}

/** A scale with no name is called by what it holds, so that an edit can't leave its title untrue. */
export function scaleTitle({ scaleName, degrees: text }: ScaleValues): string {
  if (scaleName !== '') return scaleName;
  const known = [...JUST_SCALES, ...TEMPERED_SCALES].find(({ value }) => value === text);
  if (known) return known.label;
  const degrees = degreesIn(text);
  const isEqual = degrees.length > 1 && hasEqualSteps(degrees);
  return isEqual ? `${degrees.length} equal steps` : `${degrees.length}-note scale`;
}

/** @example 'Well-Tuned Piano on E♭4' */
export function titleAndRoot(values: ScaleValues, reference: PitchReference): string {
  return `${scaleTitle(values)} on ${detunedName(values.scaleRoot, reference)}`;
}

/** @example '12 degrees · repeats at 2/1' */
export function describeDegrees(degrees: Degree[]): string {
  return `${formatCount(degrees.length, 'degree')} · repeats at ${degreeLabel(periodOf(degrees))}`;
}
