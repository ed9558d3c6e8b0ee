import { DashPathEffect, Line } from '@shopify/react-native-skia';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, spacing, withOpacity } from '@/src/theme';
import type { PlanQuery } from '@/src/theory/time/planner/plan';
import { formatBpm } from '@/src/theory/time/tempo';
import { Drawing } from '../drawing/Drawing';
import { spreadLabels } from '../drawing/spreadLabels';
import { Text } from '../ui/Text';
import type { TempoAxis } from './staircaseGeometry';

const NAME_HEIGHT = 16;

interface Props {
  /** The whole picture that the lines are part of, in words. */
  label: string;
  query: PlanQuery;
  heightOf: TempoAxis;
  bounds: { left: number; right: number; bottom: number };
  /** Whether there is room for their names on the left. */
  named: boolean;
}

/** A dashed line at each tempo that was asked for. */
export function GoalLines({ label, query, heightOf, bounds, named }: Props): ReactNode {
  const goals = [
    { name: 'Target', bpm: query.targetBpm, color: colors.teal },
    ...query.viaBpms.map((bpm) => ({ name: 'Via', bpm, color: colors.label })),
    { name: 'Start', bpm: query.startBpm, color: colors.label },
  ].sort((a, b) => b.bpm - a.bpm);
  const heights = goals.map(({ bpm }) => heightOf(bpm));
  const nameHeights = spreadLabels(heights, NAME_HEIGHT, bounds.bottom);

  return (
    <>
      <Drawing label={label} style={StyleSheet.absoluteFill}>
        {() =>
          heights.map((y, index) => (
            <Line
              key={index}
              p1={{ x: bounds.left, y }}
              p2={{ x: bounds.right, y }}
              color={withOpacity(goals[index].color, 0.45)}
              strokeWidth={1}
            >
              <DashPathEffect intervals={[3, 4]} />
            </Line>
          ))
        }
      </Drawing>
      {named &&
        goals.map(({ name, bpm, color }, index) => (
          <Text
            key={index}
            aria-hidden
            variant="label"
            color={color}
            fit
            style={[styles.name, { top: nameHeights[index], width: bounds.left - spacing.lg }]}
          >
            {name} {formatBpm(bpm)}
          </Text>
        ))}
    </>
  );
}

const styles = StyleSheet.create({
  name: {
    position: 'absolute',
    left: spacing.lg,
    marginTop: -NAME_HEIGHT / 2,
    lineHeight: NAME_HEIGHT,
  },
});
