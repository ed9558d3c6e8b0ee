import NativeSlider from '@react-native-community/slider';
import type { ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { colors, sizes } from '@/src/theme';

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
  function adjust({ nativeEvent }: AccessibilityActionEvent): void {
    const next = position + (nativeEvent.actionName === 'increment' ? 1 : -1);
    if (next >= 0 && next <= lastPosition) onChange(next);
  }

  return (
    // The native slider's own wrapper hides it from VoiceOver, and passes on no swipe.
    <View
      accessible
      accessibilityRole="adjustable"
      accessibilityLabel={label}
      accessibilityValue={{ text: valueText }}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={adjust}
    >
      <NativeSlider
        minimumValue={0}
        maximumValue={lastPosition}
        step={1}
        value={position}
        onValueChange={(next) => next !== position && onChange(next)}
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
