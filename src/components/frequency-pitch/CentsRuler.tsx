import { Circle, Points, vec } from '@shopify/react-native-skia';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors } from '@/src/theme';
import { formatSigned } from '@/src/theory/format';
import { Drawing } from '../drawing/Drawing';
import { Ruler } from '../drawing/Ruler';

const RANGE = { min: -50, max: 50 };
const MARGIN = 14;
const AXIS_Y = 30;
const PIN_Y = 6;

interface Props {
  cents: number;
}

export function CentsRuler({ cents }: Props): ReactNode {
  return (
    <Drawing label={`Cents ruler at ${formatSigned(cents, 1)}`} style={styles.ruler}>
      {({ width }) => {
        const xOf = (value: number): number =>
          width / 2 + (value / RANGE.max) * (width / 2 - MARGIN);
        const pin = vec(xOf(cents), PIN_Y);
        return (
          <>
            <Ruler
              range={RANGE}
              tickSize={2}
              ticksPerLabel={5}
              xOf={xOf}
              y={AXIS_Y}
              format={(value) => formatSigned(value, 0)}
            />
            <Points
              mode="polygon"
              points={[vec(xOf(0), AXIS_Y), vec(pin.x, AXIS_Y), pin]}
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

const styles = StyleSheet.create({
  ruler: { height: 54 },
});
