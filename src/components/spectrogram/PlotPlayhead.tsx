import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedReaction,
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import { panned, type ViewportLimits } from '@/src/dsp/spectrum/viewport';
import { opacityAt, xOf, type Plot } from '@/src/hooks/spectrogram/plot';
import { colors } from '@/src/theme';

interface Props {
  plot: Plot;
  limits: ViewportLimits;
  timeMs: SharedValue<number>;
}

/** A view over the drawing, so that it moves without the picture being drawn again. */
export function PlotPlayhead({ plot: { area, view }, limits, timeMs }: Props): ReactNode {
  const place = useAnimatedStyle(() => {
    const x = xOf(timeMs.get(), area, view.get());
    return { opacity: opacityAt(x, area.x, area.width), transform: [{ translateX: x }] };
  });

  // Turns the page as the playhead runs off it. A view that the user has moved away stays put.
  useAnimatedReaction(
    () => timeMs.get(),
    (nowMs, beforeMs) => {
      const current = view.get();
      const edgeMs = current.timeMs.max;
      if (beforeMs !== null && beforeMs <= edgeMs && nowMs > edgeMs) {
        view.set({ ...current, timeMs: panned(current.timeMs, 1, limits.timeMs) });
      }
    },
  );

  return <Animated.View style={[styles.line, { top: area.y, height: area.height }, place]} />;
}

const styles = StyleSheet.create({
  line: {
    position: 'absolute',
    pointerEvents: 'none',
    left: -1,
    width: 2,
    backgroundColor: colors.teal,
  },
});
