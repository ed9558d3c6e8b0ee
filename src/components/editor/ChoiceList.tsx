import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Option } from '@/src/data/fields/field';
import { colors, spacing } from '@/src/theme';
import { NoteGlyph } from '../notation/NoteGlyph';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';

interface Props<T> {
  options: Option<T>[];
  value: T;
  onChange(value: T): void;
}

export function ChoiceList<T>({ options, value, onChange }: Props<T>): ReactNode {
  return (
    <>
      {options.map((option) => {
        const selected = option.value === value;
        const color = selected ? colors.accent : colors.text;
        return (
          <Row
            key={option.label}
            label={option.detail ? `${option.label}, ${option.detail}` : option.label}
            selected={selected}
            onPress={() => onChange(option.value)}
          >
            {option.note && (
              <View style={styles.glyph}>
                <NoteGlyph note={option.note} color={color} />
              </View>
            )}
            <View style={styles.words}>
              <Text color={color}>{option.label}</Text>
              {option.detail !== undefined && <Text variant="caption">{option.detail}</Text>}
            </View>
            {selected && <Icon name="checkmark" />}
          </Row>
        );
      })}
    </>
  );
}

const styles = StyleSheet.create({
  glyph: { width: 28 },
  words: { flex: 1, paddingVertical: spacing.xs },
});
