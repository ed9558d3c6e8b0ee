import { Circle, Group, Points } from '@shopify/react-native-skia';
import type { ReactNode } from 'react';
import { colors } from '@/src/theme';
import { isCoincidence, type Composite } from '@/src/theory/time/polyrhythm';
import { pointOnCircle } from '../drawing/circle';
import { DrawnText } from '../drawing/DrawnText';
import { numberedAttacks, type Wheel } from './wheel';

const NUMBER_SIZE = 13;
const NUMBER_DISTANCE = 27;
/** The arc that three digits need. */
const NUMBER_ROOM = 28;

interface Props {
  wheel: Wheel;
  composite: Composite;
}

/** A ringed white dot wherever streams meet, joined by a spoke where they lie on different circles. */
export function CoincidenceMarks({ wheel, composite }: Props): ReactNode {
  const { center, radii, dotRadius } = wheel;
  const ringRadius = dotRadius * 1.8;
  return composite.coincidences.map(({ number, phase, streamIndexes }) => {
    const onRadii = new Set(streamIndexes.map((index) => radii[index]));
    const points = [...onRadii].map((radius) => pointOnCircle(center, radius, phase));
    return (
      <Group key={number} color={colors.text}>
        <Points mode="polygon" points={points} color={colors.label} strokeWidth={1} />
        {points.map((point, index) => (
          <Group key={index}>
            <Circle c={point} r={ringRadius} color={colors.stage} />
            <Circle c={point} r={ringRadius} style="stroke" strokeWidth={1.5} />
            <Circle c={point} r={dotRadius * 1.1} />
          </Group>
        ))}
      </Group>
    );
  });
}

/** The attacks' numbers around the rim, as many as fit. */
export function AttackNumbers({ wheel, composite }: Props): ReactNode {
  const radius = wheel.radius + NUMBER_DISTANCE;
  return numberedAttacks(composite, NUMBER_ROOM / (2 * Math.PI * radius)).map((attack) => {
    const { x, y } = pointOnCircle(wheel.center, radius, attack.phase);
    return (
      <DrawnText
        key={attack.number}
        text={String(attack.number)}
        x={x}
        baseline={y + NUMBER_SIZE * 0.36}
        size={NUMBER_SIZE}
        color={isCoincidence(attack) ? colors.text : colors.label}
      />
    );
  });
}
