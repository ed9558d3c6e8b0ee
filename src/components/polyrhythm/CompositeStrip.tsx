import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  interpolate,
  scrollTo,
  useAnimatedReaction,
  useAnimatedRef,
  useAnimatedStyle,
  useDerivedValue,
  type SharedValue,
} from 'react-native-reanimated';
import type { Stream } from '@/src/data/streams';
import { useLayout } from '@/src/hooks/useLayout';
import { colors, spacing } from '@/src/theme';
import { describeComposite, type Composite } from '@/src/theory/time/polyrhythm';
import { SectionBar } from '../ui/SectionBar';
import { Text } from '../ui/Text';
import { AttackColumn, columnWidth } from './AttackColumn';
import { streamInk } from './streamLook';
import { spreadAttacks } from './stripLayout';

const LABELS_WIDTH = 32;

interface Props {
  streams: Stream[];
  composite: Composite;
  playhead: SharedValue<number | null>;
}

/** The cycle unrolled: a lane for each stream, and every attack numbered. A long one scrolls. */
export function CompositeStrip({ streams, composite, playhead }: Props): ReactNode {
  const { stageWidth, compact } = useLayout();
  const { attacks } = composite;
  const laneHeight = compact ? 15 : 24;
  const width = columnWidth(attacks, compact);
  const pageWidth = stageWidth - LABELS_WIDTH - width / 2 - spacing.lg;
  const phases = attacks.map(({ phase }) => phase);
  const offsets = spreadAttacks(phases, pageWidth, width);
  const cycleWidth = Math.round(offsets[attacks.length]);

  const scroller = useAnimatedRef<Animated.ScrollView>();
  const cursorX = useDerivedValue(() =>
    interpolate((playhead.get() ?? 0) % 1, [...phases, 1], offsets),
  );
  const cursorStyle = useAnimatedStyle(() => ({
    opacity: playhead.get() === null ? 0 : 1,
    transform: [{ translateX: cursorX.get() + width / 2 }],
  }));
  useAnimatedReaction(
    () => Math.floor(cursorX.get() / pageWidth),
    (page, pageBefore) => {
      if (pageBefore !== null && page !== pageBefore) {
        scrollTo(scroller, page * pageWidth, 0, false);
      }
    },
  );

  return (
    <View>
      <SectionBar title="Composite" note={describeComposite(composite)} />
      <View style={styles.strip}>
        <View aria-hidden style={styles.labels}>
          {streams.map(({ pulses }, index) => (
            <Text
              key={index}
              variant="smallNumber"
              allowFontScaling={false}
              color={streamInk(streams, index)}
              style={{ lineHeight: laneHeight }}
            >
              {pulses}
            </Text>
          ))}
        </View>
        <Animated.ScrollView ref={scroller} horizontal alwaysBounceHorizontal={false}>
          <View style={[styles.columns, { width: cycleWidth + width / 2 }]}>
            {streams.map((_, index) => (
              <View key={index} style={[styles.lane, { top: (index + 0.5) * laneHeight }]} />
            ))}
            {attacks.map((attack, index) => (
              <View key={index} style={{ width: offsets[index + 1] - offsets[index] }}>
                <AttackColumn
                  attack={attack}
                  streams={streams}
                  width={width}
                  laneHeight={laneHeight}
                  compact={compact}
                />
              </View>
            ))}
            <Animated.View
              style={[styles.cursor, { height: streams.length * laneHeight }, cursorStyle]}
            />
          </View>
        </Animated.ScrollView>
      </View>
      {cycleWidth > Math.ceil(pageWidth) && (
        <Text variant="caption" style={styles.footnote}>
          Not to scale. Scroll for the rest.
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', paddingTop: spacing.sm },
  labels: { width: LABELS_WIDTH, alignItems: 'flex-end', paddingRight: spacing.sm },
  columns: { flexDirection: 'row', paddingBottom: spacing.sm },
  lane: { position: 'absolute', left: 0, right: 0, height: 1, backgroundColor: colors.surface },
  cursor: { position: 'absolute', left: -1, width: 2, backgroundColor: colors.text },
  footnote: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
