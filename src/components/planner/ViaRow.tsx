import type { ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { colors, sizes, spacing } from '@/src/theme';
import { formatBpm } from '@/src/theory/time/tempo';
import { Icon } from '../ui/Icon';
import { RemoveButton } from '../ui/RowButtons';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const ROW_HEIGHT = 48;
const MAKE_WAY = { duration: 120 };

/** The row being dragged, and where it is now, counted in rows. */
export interface Drag {
  from: number;
  place: number;
}

interface Props {
  bpm: number;
  index: number;
  count: number;
  drag: SharedValue<Drag | null>;
  onEdit(): void;
  onMove(to: number): void;
  onRemove(): void;
}

/** How many rows this one steps aside for a drag that has passed over it. */
function rowsAside(index: number, { from, place }: Drag): number {
  'worklet';
  const to = Math.round(place);
  if (from < index && index <= to) return -1;
  return to <= index && index < from ? 1 : 0;
}

export function ViaRow({ bpm, index, count, drag, onEdit, onMove, onRemove }: Props): ReactNode {
  const name = `tempo ${index + 1}, ${formatBpm(bpm)} BPM`;
  const moves = [
    { name: 'earlier', label: 'Move earlier', to: index - 1 },
    { name: 'later', label: 'Move later', to: index + 1 },
  ].filter(({ to }) => to >= 0 && to < count);

  // It starts on the first point of movement, before the scroll view or the sheet can take it.
  const pan = Gesture.Pan()
    .withTestId(`drag ${name}`)
    .minDistance(1)
    .onUpdate(({ translationY }) => {
      'worklet';
      drag.set({ from: index, place: clamp(index + translationY / ROW_HEIGHT, 0, count - 1) });
    })
    .onEnd((_, dropped) => {
      'worklet';
      const place = dropped ? drag.get()?.place : index;
      scheduleOnRN(onMove, Math.round(place ?? index));
    });

  const shift = useAnimatedStyle(() => {
    const now = drag.get();
    const isLifted = now?.from === index;
    const translateY = isLifted
      ? (now.place - index) * ROW_HEIGHT
      : withTiming(now ? rowsAside(index, now) * ROW_HEIGHT : 0, MAKE_WAY);
    return {
      zIndex: isLifted ? 1 : 0,
      backgroundColor: isLifted ? colors.border : colors.clear,
      transform: [{ translateY }],
    };
  });

  function moveByVoiceOver({ nativeEvent }: AccessibilityActionEvent): void {
    const move = moves.find((each) => each.name === nativeEvent.actionName);
    if (move) onMove(move.to);
  }

  return (
    <Animated.View style={[styles.row, shift]}>
      <GestureDetector gesture={pan}>
        <View collapsable={false} style={styles.handle}>
          <Icon name="reorder-three" color={colors.label} />
        </View>
      </GestureDetector>
      <Touchable
        accessibilityLabel={`Intermediate ${name}`}
        accessibilityActions={moves}
        onAccessibilityAction={moveByVoiceOver}
        onPress={onEdit}
        style={styles.tempo}
      >
        <Text variant="value">{formatBpm(bpm)}</Text>
        <Text variant="caption">BPM</Text>
      </Touchable>
      <RemoveButton label={`Remove ${name}`} onPress={onRemove} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    height: ROW_HEIGHT,
    paddingHorizontal: spacing.xs,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
  },
  handle: {
    width: sizes.touchTarget,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
  },
  tempo: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
});
