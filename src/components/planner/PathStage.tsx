import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '@/src/hooks/useLayout';
import type { LiveMoment } from '@/src/hooks/useModulationSound';
import { colors, spacing } from '@/src/theme';
import { formatPathTempos, pathTempos } from '@/src/theory/time/planner/describe';
import type { Path, PlanQuery } from '@/src/theory/time/planner/plan';
import { Text } from '../ui/Text';
import { GoalLines } from './GoalLines';
import { Staircase } from './Staircase';
import { tempoAxis } from './staircaseGeometry';
import { markingsHeight } from './StaircaseMarkings';

/** The least height, and the margins around the staircase. */
const FRAMES = {
  large: { minHeight: 310, top: 48, left: 124, right: spacing.xl, bottom: spacing.md },
  small: { minHeight: 148, top: 28, left: spacing.lg, right: spacing.lg, bottom: spacing.md },
};
/** How far the fill reaches below the slowest tempo. */
const PLINTH = 8;

interface Props {
  query: PlanQuery;
  path: Path | null;
  moment: LiveMoment;
}

/** The selected path against the tempos that were asked for. Its card can be far down the list. */
export function PathStage({ query, path, moment }: Props): ReactNode {
  const { wide, compact, stageWidth } = useLayout();
  const size = compact ? 'small' : 'large';
  const { minHeight, top, right, bottom } = FRAMES[size];
  const [height, setHeight] = useState(minHeight);

  const namesGoals = !compact || path === null;
  const { left } = namesGoals ? FRAMES.large : FRAMES.small;
  const width = stageWidth - left - right;
  const floor = height - bottom - (path ? markingsHeight(path.steps, size, width) : 0);
  const tempos = path ? pathTempos(path) : [];
  const shownBpms = [...tempos, query.startBpm, ...query.viaBpms, query.targetBpm];
  const heightOf = tempoAxis(shownBpms, top, floor - PLINTH);

  return (
    <View
      style={[wide && styles.growing, { minHeight }]}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
    >
      <GoalLines
        label={
          path ? `Staircase of tempos: ${formatPathTempos(path).join(' to ')}` : 'No path to draw'
        }
        query={query}
        heightOf={heightOf}
        bounds={{ left, right: left + width, bottom: floor }}
        named={namesGoals}
      />
      {path && (
        <View style={[styles.stairs, { left }]}>
          <Staircase
            path={path}
            size={size}
            width={width}
            height={floor}
            heightOf={heightOf}
            labelBackground={colors.stage}
            moment={moment}
          />
        </View>
      )}
      {path && !compact && (
        <Text aria-hidden variant="label" style={[styles.key, { top: floor }]}>
          In the score
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  growing: { flexGrow: 1 },
  stairs: { position: 'absolute', top: 0 },
  key: { position: 'absolute', left: spacing.lg, marginTop: 20 },
});
