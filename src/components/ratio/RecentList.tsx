import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import type { RatioEntry } from '@/src/hooks/ratio/useRatioEntry';
import { colors } from '@/src/theme';
import { acceptedValue } from '@/src/theory/parse/parsed';
import { evaluateRatio } from '@/src/theory/parse/ratio';
import { abridgeRatio } from '@/src/theory/pitch/ratioText';
import { Hint } from '../ui/Hint';
import { Row } from '../ui/Row';
import { SectionBar } from '../ui/SectionBar';
import { Text } from '../ui/Text';

interface Props {
  expressions: string[];
  entry: RatioEntry;
  /** Above the keypad it scrolls within this height, so that the keys stay put as it grows. */
  height?: number;
}

export function RecentList({ expressions, entry, height }: Props): ReactNode {
  return (
    <>
      <SectionBar title="Recent" />
      <ScrollView
        style={{ height }}
        scrollEnabled={height !== undefined}
        keyboardShouldPersistTaps="handled"
      >
        {expressions.length === 0 && <Hint>Press = to keep an expression here.</Hint>}
        {expressions.map((expression) => (
          <RecentRow
            key={expression}
            expression={expression}
            selected={expression === entry.text}
            onPress={entry.load}
          />
        ))}
      </ScrollView>
    </>
  );
}

interface RowProps {
  expression: string;
  selected: boolean;
  onPress(expression: string): void;
}

function RecentRow({ expression, selected, onPress }: RowProps): ReactNode {
  const result = abridgeRatio(acceptedValue(evaluateRatio(expression)), 7);
  return (
    <Row
      label={`${expression} = ${result}`}
      selected={selected}
      onPress={() => onPress(expression)}
    >
      <Text
        variant="number"
        color={colors.textSecondary}
        numberOfLines={1}
        style={styles.expression}
      >
        {expression}
      </Text>
      <Text variant="number">{result}</Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  expression: { flex: 1 },
});
