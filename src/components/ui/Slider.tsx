import NativeSlider from '@react-native-community/slider';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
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
  return (
    <NativeSlider
      accessibilityLabel={label}
      accessibilityValue={{ text: valueText }}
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
  );
}

const styles = StyleSheet.create({
  slider: { height: sizes.touchTarget },
});
