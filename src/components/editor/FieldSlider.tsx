import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SliderPositions, TypedField } from '@/src/data/fields/field';
import { usePitchReference } from '@/src/hooks/usePitchReference';
import { Slider } from '../ui/Slider';
import { Text } from '../ui/Text';

interface Props<T> {
  field: TypedField<T>;
  slider: SliderPositions<T>;
  value: T;
  onChange(value: T): void;
}

/** A field's slider, over the values at its two ends. */
export function FieldSlider<T>({ field, slider, value, onChange }: Props<T>): ReactNode {
  const reference = usePitchReference();
  return (
    <View>
      <Slider
        label={`${field.label} slider`}
        valueText={field.format(value, reference)}
        position={slider.positionOf(value, reference)}
        lastPosition={slider.lastPosition}
        onChange={(position) => onChange(slider.valueAt(position))}
      />
      <View aria-hidden style={styles.ends}>
        <Text variant="smallNumber">{field.toText(slider.valueAt(0), reference)}</Text>
        <Text variant="smallNumber">
          {field.toText(slider.valueAt(slider.lastPosition), reference)}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  ends: { flexDirection: 'row', justifyContent: 'space-between' },
});
