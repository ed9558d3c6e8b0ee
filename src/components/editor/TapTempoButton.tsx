import { useRef, type ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { useHapticTick } from '@/src/hooks/useHapticTick';
import { useUndoStep } from '@/src/hooks/useUndoStep';
import { showError } from '@/src/services/toasts';
import { colors, sizes } from '@/src/theme';
import { BPM_RANGE } from '@/src/theory/range';
import { addTap, tappedBpm } from '@/src/theory/time/tapTempo';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface Props {
  onTempo(bpm: number): void;
  label?: string;
  style?: StyleProp<ViewStyle>;
}

export function TapTempoButton({ onTempo, label = 'Tap tempo', style }: Props): ReactNode {
  const tapsMs = useRef<number[]>([]);
  const tick = useHapticTick();
  const undoStep = useUndoStep();

  /** A key press and VoiceOver bring no time of their own. */
  function tap(atMs: number = performance.now()): void {
    tick();
    tapsMs.current = addTap(tapsMs.current, atMs);
    const bpm = tappedBpm(tapsMs.current);
    if (bpm === null) return undoStep.start();
    if (bpm > BPM_RANGE.max) showError(`That is faster than ${BPM_RANGE.max} BPM.`);
    // No hand is steadier than a tenth of a BPM.
    else undoStep.add(() => onTempo(Math.round(bpm * 10) / 10));
  }

  return (
    <Touchable
      accessibilityLabel="Tap tempo"
      accessibilityHint="Double-tap on each beat."
      // The beat is where the finger lands, and the touch's own time does not wait for JavaScript.
      onPressIn={({ nativeEvent }) => tap(nativeEvent.timestamp)}
      onAccessibilityTap={() => tap()}
      style={[styles.button, style]}
    >
      <Text variant="strong">{label}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.button,
    borderRadius: sizes.radius,
    backgroundColor: colors.border,
  },
});
