import { Circle, Rect } from '@shopify/react-native-skia';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { clamp, useAnimatedStyle } from 'react-native-reanimated';
import { hzToRow } from '@/src/dsp/spectrum/column';
import { opacityAt, xOf, type Plot } from '@/src/hooks/spectrogram/plot';
import { colors, fonts, sizes, spacing } from '@/src/theme';
import { formatTime } from '@/src/theory/time/clock';
import { Text } from '../ui/Text';
import { AtRow, AtTime } from './Anchors';

const FLAG = { width: 84, height: 22 };
const SMALL_DOTS_BELOW = 300;

interface Props {
  plot: Plot;
  timeMs: number;
}

/** Inside the drawing: the line, with a dot on each marked partial. */
export function CursorLine({ plot, timeMs, markedHz }: Props & { markedHz: number[] }): ReactNode {
  const radius = plot.area.height < SMALL_DOTS_BELOW ? 2.5 : 4;
  return (
    <AtTime plot={plot} timeMs={timeMs}>
      <Rect x={-0.75} y={plot.area.y} width={1.5} height={plot.area.height} color={colors.text} />
      {markedHz.map((hz) => (
        <AtRow key={hz} plot={plot} row={hzToRow(hz)}>
          <Circle cx={0} cy={0} r={radius + 1} color={colors.stage} />
          <Circle cx={0} cy={0} r={radius} color={colors.teal} />
        </AtRow>
      ))}
    </AtTime>
  );
}

/** Over the drawing: the time. While the cursor is out of view it waits, dimmed, on that side. */
export function CursorFlag({ plot: { area, view }, timeMs }: Props): ReactNode {
  const lastLeft = area.x + area.width + spacing.sm - FLAG.width;
  const place = useAnimatedStyle(() => {
    const x = xOf(timeMs, area, view.get());
    return {
      opacity: Math.max(0.55, opacityAt(x, area.x, area.width)),
      transform: [{ translateX: clamp(x - FLAG.width / 2, area.x - spacing.sm, lastLeft) }],
    };
  });
  return (
    <Animated.View aria-hidden style={[styles.flag, { top: area.y - FLAG.height }, place]}>
      <Text variant="smallNumber" color={colors.onAccent} style={styles.time}>
        {formatTime(timeMs)}
      </Text>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  flag: {
    ...FLAG,
    position: 'absolute',
    pointerEvents: 'none',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: sizes.smallRadius,
    backgroundColor: colors.text,
  },
  time: { fontFamily: fonts.monoBold },
});
