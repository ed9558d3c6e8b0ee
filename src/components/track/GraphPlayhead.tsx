import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedReaction,
  useAnimatedStyle,
  useDerivedValue,
  type DerivedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { formatTrackTime } from '@/src/data/trackSetup';
import type { TrackProgress } from '@/src/hooks/track/useTrackProgress';
import { colors, spacing } from '@/src/theme';
import { inQuarters } from '@/src/theory/time/noteValue';
import { positionAt } from '@/src/theory/time/track/timing';
import { Text } from '../ui/Text';
import type { GraphAxes } from './GraphLabels';

const DOT = 12;
const TIME_WIDTH = 64;

interface Props {
  progress: TrackProgress;
  axes: GraphAxes;
  showsTime: boolean;
}

/** A dot that rides the tempo's curve, on a line down to the time. */
export function GraphPlayhead({
  progress: { bar, countInBars, timeShare },
  axes,
  showsTime,
}: Props): ReactNode {
  const { width, height, pointsPerSecond } = axes;
  const pointsPerBpm = inQuarters(axes.pointsPerBpm, bar.unit);
  const share = useDerivedValue(() => (countInBars > 0 ? 0 : (timeShare.get() ?? 0)));
  const seconds = useDerivedValue(() =>
    Math.max(0, bar.startSeconds + share.get() * bar.lengthSeconds),
  );

  const onCurve = useAnimatedStyle(() => {
    const bpm = bar.bpm + (bar.endBpm - bar.bpm) * positionAt(bar, Math.max(0, share.get()));
    return {
      transform: [
        { translateX: seconds.get() * pointsPerSecond },
        { translateY: height - bpm * pointsPerBpm },
      ],
    };
  });
  const beside = useAnimatedStyle(() => {
    const x = seconds.get() * pointsPerSecond;
    return { transform: [{ translateX: x + TIME_WIDTH > width ? x - TIME_WIDTH : x }] };
  });

  return (
    <View aria-hidden style={styles.window}>
      <Animated.View style={[styles.playhead, onCurve]}>
        <View style={styles.dot} />
        <View style={styles.line} />
      </Animated.View>
      {showsTime && (
        <Animated.View style={[styles.time, beside]}>
          <RunningTime seconds={seconds} />
        </Animated.View>
      )}
    </View>
  );
}

/** A component of its own, since it renders ten times a second. */
function RunningTime({ seconds }: { seconds: DerivedValue<number> }): ReactNode {
  const [tenths, setTenths] = useState(0);
  useAnimatedReaction(
    () => Math.round(10 * seconds.get()),
    (current, previous) => {
      if (current !== previous) scheduleOnRN(setTenths, current);
    },
  );
  return (
    <Text variant="smallNumber" color={colors.text} allowFontScaling={false}>
      {formatTrackTime(tenths / 10)}
    </Text>
  );
}

const styles = StyleSheet.create({
  // It cuts the line off at the foot of the graph, and is a little wider to show the whole dot.
  window: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: -DOT / 2,
    right: -DOT / 2,
    overflow: 'hidden',
  },
  playhead: { position: 'absolute', top: -DOT / 2, bottom: 0, width: DOT, alignItems: 'center' },
  dot: { width: DOT, height: DOT, borderRadius: DOT / 2, backgroundColor: colors.text },
  line: { flex: 1, width: 2, backgroundColor: colors.text },
  time: {
    position: 'absolute',
    left: DOT / 2,
    bottom: spacing.xs,
    width: TIME_WIDTH,
    alignItems: 'center',
  },
});
