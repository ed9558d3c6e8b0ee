import { firstIndexWhere } from '../bisect';
import { centsBetween, centsToRatio } from '../pitch/frequency';
import { nearestTarget } from '../pitch/nearestTarget';
import { degreeLabel, isSamePitch, periodOf, ROOT, SAME_PITCH_CENTS, type Degree } from './scale';

/** For a scale that ends on its root, and so has no period: its repeats then lie beyond hearing. */
const UNHEARD_PERIOD_CENTS = 96_000;

/** A scale in every period. */
export interface ScaleTargets {
  rootHz: number;
  periodCents: number;
  /** The pitches of the period above the root, ascending. The root is degree number 0. */
  pitches: { degree: Degree; number: number; cents: number }[];
}

interface ScaleTarget {
  /** How many targets it lies above the root, or below if negative. */
  index: number;
  degree: Degree;
  degreeNumber: number;
  name: string;
  hz: number;
}

export function scaleTargets(degrees: Degree[], rootHz: number): ScaleTargets {
  const span = Math.abs(periodOf(degrees).cents);
  const periodCents = span > SAME_PITCH_CENTS ? span : UNHEARD_PERIOD_CENTS;
  const ascending = [ROOT, ...degrees]
    .map((degree, number) => {
      const periods = Math.floor((degree.cents + SAME_PITCH_CENTS) / periodCents);
      return { degree, number, cents: degree.cents - periods * periodCents };
    })
    .sort((a, b) => (isSamePitch(a, b) ? a.number - b.number : a.cents - b.cents));
  const pitches = ascending.filter(
    (pitch, index) => index === 0 || !isSamePitch(pitch, ascending[index - 1]),
  );
  return { rootHz, periodCents, pitches };
}

export function scaleTarget(targets: ScaleTargets, index: number): ScaleTarget {
  const { rootHz, periodCents, pitches } = targets;
  const periods = Math.floor(index / pitches.length);
  const { degree, number, cents } = pitches[index - periods * pitches.length];
  const hz = rootHz * centsToRatio(periods * periodCents + cents);
  return { index, degree, degreeNumber: number, name: degreeLabel(degree), hz };
}

/** The last one chosen, at `heldHz`, is kept a little past halfway to the next. */
export function nearestScaleTarget(
  targets: ScaleTargets,
  hz: number,
  heldHz?: number,
): ScaleTarget {
  const { rootHz, periodCents, pitches } = targets;
  const cents = centsBetween(rootHz, hz);
  const periods = Math.floor(cents / periodCents);
  const inPeriod = cents - periods * periodCents;
  const above =
    periods * pitches.length + firstIndexWhere(pitches, (pitch) => pitch.cents > inPeriod);
  return nearestTarget([scaleTarget(targets, above - 1), scaleTarget(targets, above)], hz, heldHz);
}
