import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { NoteValue } from '@/src/theory/time/noteValue';
import { NoteGlyph } from '../notation/NoteGlyph';
import { Text } from '../ui/Text';

interface Props {
  unit: NoteValue;
  /** What follows the equals sign. */
  children: string;
  fontSize: number;
  color: string;
}

/** @example ♩ = 90 */
export function TempoMark({ unit, children, fontSize, color }: Props): ReactNode {
  const style = { fontSize };
  return (
    <View style={[styles.mark, { gap: fontSize / 4 }]}>
      <NoteGlyph note={unit} size={1.3 * fontSize} color={color} />
      <Text variant="value" color={color} allowFontScaling={false} style={style}>
        =
      </Text>
      <Text variant="value" color={color} allowFontScaling={false} fit style={style}>
        {children}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { flexShrink: 1, flexDirection: 'row', alignItems: 'center' },
});
