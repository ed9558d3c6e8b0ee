import NativeSlider from '@react-native-community/slider';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useUndoStep } from '@/src/hooks/useUndoStep';
import { colors, sizes } from '@/src/theme';
import { adjustable } from './adjustable';

interface Props {
  label: string;
  /** The value in words, for VoiceOver. */
  valueText: string;
  position: number;
  lastPosition: number;
  onChange(position: number): void;
}

/** Moves over whole positions from 0. */
export function Slider({ label, valueText, position, lastPosition, onChange }: Props): ReactNode {
  const drag = useUndoStep();

  function step(direction: 1 | -1): void {
    const next = position + direction;
    if (next >= 0 && next <= lastPosition) onChange(next);
  }

  return (
    // The native slider's own wrapper hides it from VoiceOver, and passes on no swipe.
    <View {...adjustable(step)} accessibilityLabel={label} accessibilityValue={{ text: valueText }}>
      <NativeSlider
        minimumValue={0}
        maximumValue={lastPosition}
        step={1}
        value={position}
        onSlidingStart={drag.start}
        onValueChange={(next) => next !== position && drag.add(() => onChange(next))}
        minimumTrackTintColor={colors.accent}
        maximumTrackTintColor={colors.track}
        thumbTintColor={colors.text}
        style={styles.slider}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  slider: { height: sizes.touchTarget },
});
