import { Circle, Rect } from '@shopify/react-native-skia';
import type { ReactNode } from 'react';
import { colors } from '@/src/theme';
import { DrawnText } from '../drawing/DrawnText';
import { HEADROOM, PIN_RADIUS, type Pin } from './barsLayout';

interface Props extends Pin {
  stripHeight: number;
}

/** A hit at its true time. The head of a missed one is hollow. */
export function HitPin({ hit, x, top, hasHead, stripHeight }: Props): ReactNode {
  const color = hit.caught ? colors.teal : colors.warning;
  const center = { cx: x, cy: top + PIN_RADIUS };
  const stemTop = 2 * PIN_RADIUS - 1;
  return (
    <>
      <Rect
        x={x - 1}
        y={top + stemTop}
        width={2}
        height={HEADROOM + stripHeight - stemTop}
        color={color}
      />
      {hasHead && (
        <>
          <Circle {...center} r={PIN_RADIUS} color={color} />
          {!hit.caught && <Circle {...center} r={PIN_RADIUS - 1.5} color={colors.stage} />}
          <DrawnText
            text={String(hit.number)}
            x={x}
            baseline={center.cy + 4}
            face="monoBold"
            color={hit.caught ? colors.onAccent : color}
          />
        </>
      )}
    </>
  );
}
