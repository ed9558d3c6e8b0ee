import type { Fraction } from 'fraction.js';
import { formatCount, formatSigned } from '../format';
import type { Stack } from '../parse/ratio';
import { integersFrom } from '../range';
import { NATURALS } from './namedIntervals';
import { pitchClassName, type Spelling } from './names';
import { centsOf, octaveReduce, octavesIn } from './ratio';
import { pitchClass } from './spelledPitch';

/** A result as a path around a dial, from C. Places are in turns, clockwise from the top. */
export interface Wheel {
  shape: 'spiral' | 'circle';
  /** The notes along the path: the first is C and the last is where it ends. */
  stops: number[];
  spokes: { turn: number; name: string }[];
  /** The end's distance from a whole number of octaves: '+23.46¢', 'past 7 octaves'. */
  gap: string;
  caption: string;
}

const ROUNDING = 1e-9;

/** How many letters an interval spans, by its semitones: a fifth (7) goes up four. */
const LETTER_STEPS = [0, 1, 1, 2, 2, 3, 3, 4, 5, 5, 6, 6];
const ACCIDENTALS: Record<number, string | undefined> = { 0: '', 1: '♯', 11: '♭' };

/** The nearest tempered note, on the letter that the stack reaches if one accidental will do. */
function stackedName(stepCents: number, step: number, spelling: Spelling): string {
  const letterStep = LETTER_STEPS[pitchClass(Math.round(stepCents / 100))];
  const natural = NATURALS[(letterStep * step) % NATURALS.length];
  const semitones = Math.round((stepCents * step) / 100);
  const accidental = ACCIDENTALS[pitchClass(semitones - natural)];
  return accidental === undefined
    ? pitchClassName(semitones, spelling)
    : pitchClassName(natural, spelling) + accidental;
}

function describeOctaves(octaves: number): string {
  if (octaves === 0) return 'the unison';
  return formatCount(Math.abs(octaves), 'octave') + (octaves < 0 ? ' down' : '');
}

function describeGap(cents: number, octaves: number): Pick<Wheel, 'gap' | 'caption'> {
  const [over, under] = octaves > 0 ? ['past', 'short of'] : ['above', 'below'];
  const side = cents > 0 ? over : under;
  return {
    gap: `${formatSigned(cents, 2)}¢`,
    caption: `${cents === 0 ? 'at' : side} ${describeOctaves(octaves)}`,
  };
}

/**
 * One turn is the whole number of octaves nearest to the stack, so a comma shows as a near miss.
 * The gap is from the octaves that were taken off the stack, if any were.
 */
function spiral({ stepCents, steps }: Stack, octavesOff: number, spelling: Spelling): Wheel {
  const nearestOctaves = Math.round((stepCents * steps) / 1200);
  const centsPerTurn = 1200 * Math.max(1, Math.abs(nearestOctaves));
  const stops = integersFrom(0, steps).map((step) => (stepCents * step) / centsPerTurn);
  const octaves = octavesOff === 0 ? nearestOctaves : octavesOff;
  return {
    shape: 'spiral',
    stops,
    spokes: stops.map((turn, step) => ({ turn, name: stackedName(stepCents, step, spelling) })),
    ...describeGap(stepCents * steps - 1200 * octaves, octaves),
  };
}

/** The stack that the ratio comes to, octaves aside, or else the ratio's place in the octave. */
export function ratioWheel(ratio: Fraction, stack: Stack | null, spelling: Spelling): Wheel {
  if (stack) {
    const octavesOff = (stack.stepCents * stack.steps - centsOf(ratio)) / 1200;
    const isWhole = Math.abs(octavesOff - Math.round(octavesOff)) < ROUNDING;
    if (isWhole) return spiral(stack, Math.round(octavesOff), spelling);
  }
  const cents = centsOf(octaveReduce(ratio));
  return {
    shape: 'circle',
    stops: [0, cents / 1200],
    spokes: integersFrom(0, 11).map((note) => ({
      turn: note / 12,
      name: pitchClassName(note, spelling),
    })),
    ...describeGap(cents, octavesIn(ratio)),
  };
}

/** Leaves out the spokes that would crowd others. Ends that meet share one: 'C · B♯'. */
export function spacedSpokes({ spokes }: Wheel, minTurns: number): Wheel['spokes'] {
  const crowds = (a: number, b: number, turns: number): boolean =>
    Math.abs(a - b - Math.round(a - b)) < turns;
  const [first, last] = [spokes[0], spokes[spokes.length - 1]];
  const endsMeet = crowds(first.turn, last.turn, minTurns);
  const sharedName = [...new Set([first.name, last.name])].join(' · ');
  const kept = endsMeet ? [{ ...first, name: sharedName }] : [first, last];

  for (const spoke of spokes.slice(1, -1)) {
    const crowdsSharedName = endsMeet && crowds(spoke.turn, first.turn, 1.5 * minTurns);
    if (crowdsSharedName || kept.some(({ turn }) => crowds(spoke.turn, turn, minTurns))) continue;
    kept.push(spoke);
  }
  return kept;
}
