import { Group, Rect } from '@shopify/react-native-skia';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  interpolate,
  scrollTo,
  useAnimatedReaction,
  useAnimatedRef,
  useAnimatedScrollHandler,
  useDerivedValue,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { pulsesOf, type Stream } from '@/src/data/streams';
import { useLayout } from '@/src/hooks/useLayout';
import { colors, spacing } from '@/src/theme';
import { describeAttack, describeComposite, type Composite } from '@/src/theory/time/polyrhythm';
import { Drawing } from '../drawing/Drawing';
import { SectionBar } from '../ui/SectionBar';
import { Text } from '../ui/Text';
import { streamInk } from './streamLook';
import { layOutStrip } from './stripLayout';
import { StripMarks } from './StripMarks';

const LABELS_WIDTH = 32;
const CURSOR_WIDTH = 2;

interface Props {
  streams: Stream[];
  composite: Composite;
  playing: boolean;
  playhead: SharedValue<number | null>;
}

/** The cycle unrolled: a lane for each stream, and every attack numbered. A long one scrolls. */
export function CompositeStrip({ streams, composite, playing, playhead }: Props): ReactNode {
  const { stageWidth, compact } = useLayout();
  const { attacks } = composite;
  const pulses = pulsesOf(streams);
  const viewWidth = stageWidth - LABELS_WIDTH;
  const strip = layOutStrip(attacks, streams.length, viewWidth, compact);
  const { xs, overflow } = strip;
  const phases = [...attacks.map(({ phase }) => phase), 1];

  const scroller = useAnimatedRef<Animated.ScrollView>();
  const scrolled = useSharedValue(0);
  const onScroll = useAnimatedScrollHandler(({ contentOffset }) => scrolled.set(contentOffset.x));
  const shift = useDerivedValue(() => [{ translateX: -Math.min(scrolled.get(), overflow) }]);
  const cursorX = useDerivedValue(
    () => interpolate((playhead.get() ?? 0) % 1, phases, xs) - CURSOR_WIDTH / 2,
  );
  useAnimatedReaction(
    () => Math.floor(cursorX.get() / viewWidth),
    (page, pageBefore) => {
      if (pageBefore !== null && page !== pageBefore) {
        scrollTo(scroller, Math.min(page * viewWidth, overflow), 0, false);
      }
    },
  );

  return (
    <View>
      <SectionBar title="Composite" note={describeComposite(composite)} />
      <View style={styles.strip}>
        <View aria-hidden style={styles.labels}>
          {pulses.map((count, index) => (
            <Text
              key={index}
              variant="smallNumber"
              allowFontScaling={false}
              color={streamInk(streams, index)}
              style={{ lineHeight: strip.laneHeight }}
            >
              {count}
            </Text>
          ))}
        </View>
        <Drawing
          label={attacks.map((attack) => describeAttack(attack, pulses)).join('. ')}
          style={{ width: viewWidth, height: strip.height }}
        >
          {() => (
            <Group transform={shift}>
              <StripMarks strip={strip} streams={streams} composite={composite} />
              {playing && (
                <Rect
                  x={cursorX}
                  y={0}
                  width={CURSOR_WIDTH}
                  height={strip.lanesHeight}
                  color={colors.text}
                />
              )}
            </Group>
          )}
        </Drawing>
        {/* The longest strip is wider than a texture can be, so an empty view scrolls the picture. */}
        <Animated.ScrollView
          ref={scroller}
          horizontal
          bounces={false}
          onScroll={onScroll}
          style={styles.scroller}
        >
          <View style={{ width: viewWidth + overflow }} />
        </Animated.ScrollView>
      </View>
      {overflow > 0 && (
        <Text variant="caption" style={styles.footnote}>
          Not to scale. Scroll for the rest.
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', marginTop: spacing.sm },
  labels: { width: LABELS_WIDTH, alignItems: 'flex-end', paddingRight: spacing.sm },
  scroller: { position: 'absolute', top: 0, right: 0, bottom: 0, left: LABELS_WIDTH },
  footnote: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
