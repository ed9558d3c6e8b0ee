import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import type { LiveMoment } from '@/src/hooks/useModulationSound';
import { colors } from '@/src/theme';

interface Props {
  moment: LiveMoment;
  /** Each tread's height, measured down from the top. */
  tops: number[];
  treadWidth: number;
  diameter: number;
}

/** A dot that walks along the tread of the tempo being heard. */
export function StaircasePlayhead({ moment, tops, treadWidth, diameter }: Props): ReactNode {
  const place = useAnimatedStyle(() => {
    const now = moment.get();
    // For one frame after a new selection, the moment can still be that of a longer path.
    if (!now || now.tempoIndex >= tops.length) return { opacity: 0 };
    return {
      opacity: 1,
      transform: [
        { translateX: (now.tempoIndex + now.progress) * treadWidth - diameter / 2 },
        { translateY: tops[now.tempoIndex] - diameter / 2 },
      ],
    };
  });

  const shape = { width: diameter, height: diameter, borderRadius: diameter / 2 };
  return <Animated.View style={[styles.dot, shape, place]} />;
}

const styles = StyleSheet.create({
  dot: { position: 'absolute', top: 0, left: 0, backgroundColor: colors.text },
});
