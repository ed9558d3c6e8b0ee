import { Circle, Points, vec } from '@shopify/react-native-skia';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors } from '@/src/theme';
import { formatSigned } from '@/src/theory/format';
import { Drawing, type Size } from '../drawing/Drawing';
import { Ruler } from '../drawing/Ruler';

const RANGE = { min: -50, max: 50 };
const MARGIN = 14;
const AXIS_Y = 30;
const PIN_Y = 6;

function xOf(cents: number, width: number): number {
  return width / 2 + (cents / RANGE.max) * (width / 2 - MARGIN);
}

interface Props {
  cents: number;
}

export function CentsRuler({ cents }: Props): ReactNode {
  return (
    <Drawing label={`Cents ruler at ${formatSigned(cents, 1)}`} style={styles.ruler}>
      {({ width }) => {
        const pin = vec(xOf(cents, width), PIN_Y);
        return (
          <>
            <Ticks width={width} />
            <Points
              mode="polygon"
              points={[vec(xOf(0, width), AXIS_Y), vec(pin.x, AXIS_Y), pin]}
              color={colors.accent}
              strokeWidth={2.5}
              strokeCap="round"
            />
            <Circle c={pin} r={5} color={colors.accent} />
          </>
        );
      }}
    </Drawing>
  );
}

/** A component of its own, so that moving the pin does not lay the labels out again. */
function Ticks({ width }: Pick<Size, 'width'>): ReactNode {
  return (
    <Ruler
      range={RANGE}
      tickSize={2}
      ticksPerLabel={5}
      xOf={(cents) => xOf(cents, width)}
      y={AXIS_Y}
      format={(cents) => formatSigned(cents, 0)}
    />
  );
}

const styles = StyleSheet.create({
  ruler: { height: 54 },
});
