import { formatDecimal } from '../format';
import { centsToRatio, ratioToCents } from '../pitch/frequency';

export const MAX_DEGREES = 1200;
/** Two degrees closer than this are one pitch, written in two ways. */
export const SAME_PITCH_CENTS = 1e-5;

export interface Degree {
  form: 'ratio' | 'cents' | 'steps';
  /** Unrounded, as it is stored and linked: '567/512', '386.3137' or '18\31'. */
  text: string;
  /** From the root. */
  cents: number;
}

export interface Scale {
  description: string;
  /** In the order given, which need not ascend. The root is left out, and the last is the period. */
  degrees: Degree[];
}

export const ROOT: Degree = { form: 'ratio', text: '1/1', cents: 0 };

/** The terms are digits, since they may be too long for a number to hold exactly. */
export function ratioDegree(numerator: string, denominator: string): Degree {
  const cents = ratioToCents(Number(numerator) / Number(denominator));
  return { form: 'ratio', text: `${numerator}/${denominator}`, cents };
}

/** Its text always has a point, as in a Scala file, and never reads as thousands: 1.2 or 700.0. */
export function centsDegree(cents: number): Degree {
  const rounded = Math.round(cents * 1e9) / 1e9 || 0;
  return { form: 'cents', text: rounded.toFixed(9).replace(/0{1,8}$/, ''), cents: rounded };
}

export function periodOf(degrees: Degree[]): Degree {
  return degrees[degrees.length - 1];
}

export function degreeHz(rootHz: number, { cents }: Degree): number {
  return rootHz * centsToRatio(cents);
}

/** In brief. @example '567/512', '386.314¢', '18\31', '13075…/10995…' */
export function degreeLabel({ form, text, cents }: Degree): string {
  return form === 'cents' ? `${formatDecimal(cents, 3)}¢` : text.replace(/(\d{5})\d\d+/g, '$1…');
}

/** A leading unison is read back as the root, so a scale that opens with one gets two. */
export function degreesText(degrees: Degree[], separator = ','): string {
  const listed = degrees[0].cents === 0 ? [ROOT, ...degrees] : degrees;
  return listed.map(({ text }) => text).join(separator);
}

export function isSamePitch(one: { cents: number }, other: { cents: number }): boolean {
  return Math.abs(one.cents - other.cents) < SAME_PITCH_CENTS;
}

/** A new pitch goes before the first that is higher, and the period stays last. */
export function withDegree(degrees: Degree[], added: Degree): Degree[] {
  if (degrees.some((degree) => isSamePitch(degree, added))) return degrees;
  const index = degrees.findIndex(
    ({ cents }, each) => cents > added.cents || each === degrees.length - 1,
  );
  return [...degrees.slice(0, index), added, ...degrees.slice(index)];
}

export function hasEqualSteps(degrees: Degree[]): boolean {
  const stepCents = periodOf(degrees).cents / degrees.length;
  return degrees.every((degree, index) => isSamePitch(degree, { cents: (index + 1) * stepCents }));
}
