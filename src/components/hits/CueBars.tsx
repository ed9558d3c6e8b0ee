import { Group } from '@shopify/react-native-skia';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import type { CueSound } from '@/src/hooks/hits/useCueSound';
import { useLayout } from '@/src/hooks/useLayout';
import { colors, spacing } from '@/src/theme';
import { formatCount, formatList } from '@/src/theory/format';
import type { CueFit } from '@/src/theory/time/cue/fit';
import { formatSignature } from '@/src/theory/time/meter';
import { Drawing } from '../drawing/Drawing';
import { Text } from '../ui/Text';
import { HEADROOM, layOutBars, layOutNames, layOutPins, pointAt } from './barsLayout';
import { BarStrips } from './BarStrips';
import { HitPins } from './HitPins';

interface Props {
  fit: CueFit;
  playhead: CueSound['playhead'];
}

function describeBars({ barCount, meter, hits }: CueFit): string {
  const bars = [...new Set(hits.map(({ bar }) => bar))];
  return `${formatCount(barCount, 'bar')} of ${formatSignature(meter)}. Bars with a hit: ${formatList(bars)}`;
}

/** The cue's bars with each hit on them. */
export function CueBars({ fit, playhead }: Props): ReactNode {
  const { compact, stageWidth } = useLayout();
  const margin = compact ? spacing.lg : spacing.xl;
  const width = stageWidth - 2 * margin;
  const layout = layOutBars(fit.barCount, width, compact);
  const pins = layOutPins(layout, fit.hits);
  const names = compact ? [] : layOutNames(pins, width);

  const atPlayhead = useAnimatedStyle(() => {
    const place = playhead.get();
    if (place === null) return { opacity: 0 };
    const { x, top } = pointAt(layout, place);
    return { opacity: 1, transform: [{ translateX: margin + x }, { translateY: top }] };
  });

  return (
    <View>
      <Drawing label={describeBars(fit)} style={{ height: layout.height }}>
        {() => (
          <Group transform={[{ translateX: margin }]}>
            <BarStrips fit={fit} layout={layout} />
            <HitPins pins={pins} caught={false} stripHeight={layout.stripHeight} />
            <HitPins pins={pins} caught stripHeight={layout.stripHeight} />
          </Group>
        )}
      </Drawing>
      {/* Names can be in any script, and Skia has no fallback fonts. */}
      {names.map(({ hit, ...box }) => (
        <Text
          key={hit.number}
          aria-hidden
          variant="control"
          color={colors.text}
          numberOfLines={1}
          style={[styles.name, box, { marginLeft: margin }]}
        >
          {hit.title}
        </Text>
      ))}
      <Animated.View
        style={[styles.playhead, { height: layout.stripHeight + 2 * spacing.xs }, atPlayhead]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  name: { position: 'absolute', marginTop: 2 },
  playhead: {
    position: 'absolute',
    top: HEADROOM - spacing.xs,
    left: -1,
    width: 2,
    backgroundColor: colors.text,
  },
});
