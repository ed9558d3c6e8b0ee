import { Points } from '@shopify/react-native-skia';
import type { ReactNode } from 'react';
import { colors, drawnTextSizes } from '@/src/theme';
import { isCoincidence, type AttackPoint, type Composite } from '@/src/theory/time/polyrhythm';
import { pointOnCircle } from '../drawing/circle';
import { DrawnFigures, type Figure } from '../drawing/DrawnFigures';
import { numberedAttacks, type WheelLayout } from './wheel';

const RING_STROKE = 1.5;
const NUMBER_SIZE = drawnTextSizes.large;
const NUMBER_DISTANCE = 27;
/** The arc that three digits need. */
const NUMBER_ROOM = 28;

interface Props {
  wheel: WheelLayout;
  composite: Composite;
}

/** A ringed white dot wherever streams meet, joined by a spoke where they lie on different circles. */
export function CoincidenceMarks({ wheel, composite }: Props): ReactNode {
  const { center, radii, dotRadius } = wheel;
  const ringSize = dotRadius * 3.6;
  const spokes = composite.coincidences.map(({ phase, streamIndexes }) =>
    streamIndexes.map((index) => pointOnCircle(center, radii[index], phase)),
  );
  const spokeEnds = spokes.flatMap((spoke) => [spoke[0], spoke[spoke.length - 1]]);
  const dots = { mode: 'points', points: spokes.flat(), strokeCap: 'round' } as const;
  return (
    <>
      <Points mode="lines" points={spokeEnds} color={colors.label} strokeWidth={1} />
      <Points {...dots} color={colors.text} strokeWidth={ringSize + RING_STROKE} />
      <Points {...dots} color={colors.stage} strokeWidth={ringSize - RING_STROKE} />
      <Points {...dots} color={colors.text} strokeWidth={dotRadius * 2.2} />
    </>
  );
}

/** The attacks' numbers around the rim, as many as fit. */
export function AttackNumbers({ wheel, composite }: Props): ReactNode {
  const radius = wheel.radius + NUMBER_DISTANCE;
  const numbered = numberedAttacks(composite, NUMBER_ROOM / (2 * Math.PI * radius));
  const together = numbered.filter(isCoincidence);
  const alone = numbered.filter((attack) => !isCoincidence(attack));

  function figureOf({ number, phase }: AttackPoint): Figure {
    const { x, y } = pointOnCircle(wheel.center, radius, phase);
    return { text: String(number), x, baseline: y + NUMBER_SIZE * 0.36 };
  }

  return (
    <>
      <DrawnFigures figures={together.map(figureOf)} size={NUMBER_SIZE} color={colors.text} />
      <DrawnFigures figures={alone.map(figureOf)} size={NUMBER_SIZE} color={colors.label} />
    </>
  );
}
