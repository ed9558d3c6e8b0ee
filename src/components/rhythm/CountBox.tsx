import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing, typography } from '@/src/theme';
import { clamp, type Range } from '@/src/theory/range';
import { SheetBox } from '../editor/SheetBox';
import { StepButton } from '../ui/StepButton';
import { Text } from '../ui/Text';

const LONGEST_FIGURE = 2;

interface Props {
  label: string;
  text: string;
  range: Range;
  autoFocus: boolean;
  refused: boolean;
  onChangeText(text: string): void;
  onReturn(): boolean;
}

/** One of a tuplet's two numbers, to type or to step. */
export function CountBox({ label, text, range, ...box }: Props): ReactNode {
  function step(direction: 1 | -1): void {
    box.onChangeText(String(clamp((parseInt(text, 10) || 0) + direction, range)));
  }

  return (
    <View style={styles.count}>
      <View style={styles.stepper}>
        <StepButton subject={label} direction={-1} size={sizes.touchTarget} onStep={step} />
        <SheetBox
          {...box}
          label={label}
          keyboard="numbers"
          value={text}
          style={[text.length > LONGEST_FIGURE ? typography.number : typography.figure, styles.box]}
        />
        <StepButton subject={label} direction={1} size={sizes.touchTarget} onStep={step} />
      </View>
      <Text variant="label" aria-hidden style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  count: { flex: 1, maxWidth: 180, gap: spacing.xs },
  stepper: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  box: { flex: 1, height: 52, paddingHorizontal: 0 },
  label: { textAlign: 'center' },
});
