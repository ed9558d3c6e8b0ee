import { Points, vec } from '@shopify/react-native-skia';
import type { ReactNode } from 'react';
import { colors, drawnTextSizes } from '@/src/theme';
import { DrawnFigures } from '../drawing/DrawnFigures';
import { HEADROOM, PIN_RADIUS, type Pin } from './barsLayout';

const HEAD_SIZE = 2 * PIN_RADIUS;
const HOLLOW_SIZE = HEAD_SIZE - 3;

interface Props {
  pins: Pin[];
  /** Which of them to draw: those of the caught hits, or those of the missed. */
  caught: boolean;
  stripHeight: number;
}

/** Hits at their true times. The head of a missed one is hollow. */
export function HitPins({ pins, caught, stripHeight }: Props): ReactNode {
  const color = caught ? colors.teal : colors.warning;
  const drawn = pins.filter(({ hit }) => hit.caught === caught);
  const stems = drawn.flatMap(({ x, top }) => [
    vec(x, top + HEAD_SIZE - 1),
    vec(x, top + HEADROOM + stripHeight),
  ]);
  const headed = drawn.filter(({ hasHead }) => hasHead);
  const centers = headed.map(({ x, top }) => vec(x, top + PIN_RADIUS));
  const heads = { mode: 'points', points: centers, strokeCap: 'round' } as const;
  const numbers = headed.map(({ hit, x, top }) => ({
    text: String(hit.number),
    x,
    baseline: top + PIN_RADIUS + 4,
  }));

  return (
    <>
      <Points mode="lines" points={stems} color={color} strokeWidth={2} />
      <Points {...heads} color={color} strokeWidth={HEAD_SIZE} />
      {!caught && <Points {...heads} color={colors.stage} strokeWidth={HOLLOW_SIZE} />}
      <DrawnFigures
        figures={numbers}
        size={drawnTextSizes.small}
        face="monoBold"
        color={caught ? colors.onAccent : color}
      />
    </>
  );
}
