import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_FONT_SIZE } from '@/src/theme';
import { Text } from '../ui/Text';

interface Props {
  mark: string;
  /** The box's height in points. */
  size: number;
  color: string;
}

/** A rehearsal mark, boxed as in a score. A long one is cut off where its room ends. */
export function MarkBox({ mark, size, color }: Props): ReactNode {
  const shape = {
    minWidth: size,
    height: size,
    paddingHorizontal: size / 8,
    borderWidth: Math.max(1.25, size / 18),
    borderRadius: size / 7,
    borderColor: color,
  };
  const fontSize = Math.max(MIN_FONT_SIZE, 0.6 * size);
  return (
    <View style={[styles.box, shape]}>
      <Text
        variant="strong"
        color={color}
        numberOfLines={1}
        allowFontScaling={false}
        style={{ fontSize }}
      >
        {mark}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  box: { flexShrink: 1, maxWidth: '100%', alignItems: 'center', justifyContent: 'center' },
});
