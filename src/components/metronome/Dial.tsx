import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useHapticTick } from '@/src/hooks/useHapticTick';
import { useUndoStep } from '@/src/hooks/useUndoStep';
import { colors, withOpacity } from '@/src/theme';
import { formatBpm } from '@/src/theory/time/tempo';
import { ORIGIN } from '../drawing/circle';
import { adjustable } from '../ui/adjustable';
import { DialFace } from './DialFace';
import { dialOffset, draggedBpm, RING_INSET } from './dialGeometry';

/** The ring is open at the bottom, so the dial is less tall than wide. */
export const DIAL_ASPECT = 0.92;
const GRIP = 64;

interface Props {
  size: number;
  bpm: number;
  rampEndBpm: number | undefined;
  onChange(bpm: number): void;
  onStep(direction: 1 | -1): void;
  /** Laid over the face, under the knob. */
  children: ReactNode;
}

/** As on a system slider, only the knob drags. A swipe anywhere else scrolls the page. */
export function Dial({ size, bpm, rampEndBpm, onChange, onStep, children }: Props): ReactNode {
  const tick = useHapticTick();
  const turn = useUndoStep();
  const radius = size / 2 - RING_INSET;
  const grabbedAt = useSharedValue(ORIGIN);
  const heldBpm = useSharedValue<number | null>(null);
  const knobBpm = useDerivedValue(() => heldBpm.get() ?? bpm);

  function turnTo(nextBpm: number): void {
    tick();
    turn.add(() => onChange(nextBpm));
  }

  function release(): void {
    heldBpm.set(null);
    turn.start();
  }

  const drag = Gesture.Pan()
    .withTestId('tempo-dial')
    // Claims the touch before the scroll view and the swipe back can.
    .minDistance(0)
    .onStart(() => grabbedAt.set(dialOffset(bpm, radius)))
    .onUpdate(({ translationX, translationY }) => {
      const { x, y } = grabbedAt.get();
      const previousBpm = Math.round(heldBpm.get() ?? bpm);
      const nextBpm = draggedBpm({ x: x + translationX, y: y + translationY }, previousBpm);
      if (nextBpm === previousBpm) return;
      heldBpm.set(nextBpm);
      scheduleOnRN(turnTo, nextBpm);
    })
    // Queued behind the last turn, so that the knob does not fall back to an older tempo.
    .onFinalize(() => scheduleOnRN(release));

  const knobPosition = useAnimatedStyle(() => {
    const { x, y } = dialOffset(knobBpm.get(), radius);
    return { transform: [{ translateX: size / 2 + x }, { translateY: size / 2 + y }] };
  });

  return (
    <View style={{ width: size, height: size * DIAL_ASPECT }}>
      <DialFace size={size} bpm={bpm} knobBpm={knobBpm} rampEndBpm={rampEndBpm} />
      {children}
      <GestureDetector gesture={drag}>
        <Animated.View
          {...adjustable(onStep)}
          accessibilityLabel="Tempo dial"
          accessibilityValue={{ text: `${formatBpm(bpm)} BPM` }}
          style={[styles.grip, knobPosition]}
        >
          <View style={styles.halo}>
            <View style={styles.knob} />
          </View>
        </Animated.View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  grip: {
    position: 'absolute',
    left: -GRIP / 2,
    top: -GRIP / 2,
    width: GRIP,
    height: GRIP,
    alignItems: 'center',
    justifyContent: 'center',
  },
  halo: { padding: 8, borderRadius: GRIP, backgroundColor: withOpacity(colors.accent, 0.22) },
  knob: { width: 26, height: 26, borderRadius: 13, backgroundColor: colors.text },
});
