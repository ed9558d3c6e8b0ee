import { formatCount, formatSigned } from '../format';
import type { Stack } from '../parse/ratio';
import { integersFrom } from '../range';
import { letterName, type Spelling } from './names';
import { centsOf, octaveReduce, octavesIn } from './ratio';
import type { RatioResult } from './ratioResult';
import { spellInterval, type Transposition } from './transpose';

/** A result as a path around a dial, from the root. Places are in turns, clockwise from the top. */
export interface Wheel {
  shape: 'spiral' | 'circle';
  /** The notes along the path: the first is the root and the last is where it ends. */
  stops: number[];
  spokes: { turn: number; name: string }[];
  /** The end's distance from a whole number of octaves: '+23.46¢', 'past 7 octaves'. */
  gap: string;
  caption: string;
}

const ROUNDING = 1e-9;

type NameOf = (interval: Transposition) => string;

function repeated({ cents, factors }: Transposition, times: number): Transposition {
  return {
    cents: cents * times,
    factors: factors?.map(({ prime, power }) => ({ prime, power: power * times })),
  };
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
function spiral({ step, steps }: Stack, octavesOff: number, nameOf: NameOf): Wheel {
  const nearestOctaves = Math.round((step.cents * steps) / 1200);
  const centsPerTurn = 1200 * Math.max(1, Math.abs(nearestOctaves));
  const stops = integersFrom(0, steps).map((times) => (step.cents * times) / centsPerTurn);
  const octaves = octavesOff === 0 ? nearestOctaves : octavesOff;
  return {
    shape: 'spiral',
    stops,
    spokes: stops.map((turn, times) => ({ turn, name: nameOf(repeated(step, times)) })),
    ...describeGap(step.cents * steps - 1200 * octaves, octaves),
  };
}

/** The stack that the ratio comes to, octaves aside, or else the ratio's place in the octave. */
export function ratioWheel({ ratio, stack, root }: RatioResult, spelling: Spelling): Wheel {
  const nameOf: NameOf = (interval) => letterName(spellInterval(root, interval, spelling));
  if (stack) {
    const octavesOff = (stack.step.cents * stack.steps - centsOf(ratio)) / 1200;
    const isWhole = Math.abs(octavesOff - Math.round(octavesOff)) < ROUNDING;
    if (isWhole) return spiral(stack, Math.round(octavesOff), nameOf);
  }
  const cents = centsOf(octaveReduce(ratio));
  return {
    shape: 'circle',
    stops: [0, cents / 1200],
    spokes: integersFrom(0, 11).map((semitones) => ({
      turn: semitones / 12,
      name: nameOf({ cents: 100 * semitones }),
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
