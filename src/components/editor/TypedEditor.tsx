import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { TypedField } from '@/src/data/fields/field';
import { usePitchReference } from '@/src/hooks/usePitchReference';
import { useTypedText } from '@/src/hooks/useTypedText';
import { colors, sizes, spacing, typography } from '@/src/theme';
import { Chip, ChipRow } from '../ui/Chip';
import { Inset } from '../ui/Inset';
import { Problem } from '../ui/Problem';
import { StepButton } from '../ui/StepButton';
import { Text } from '../ui/Text';
import { TextBox } from '../ui/TextBox';
import { ScaleSlider } from './ScaleSlider';
import { TapTempoButton } from './TapTempoButton';

/** What fits between the steppers on the narrowest phone. */
const LONGEST_HEADLINE = 5;

interface Props<T> {
  field: TypedField<T>;
  value: T;
  onChange(value: T): void;
  /** What the value leads to, shown above it, clear of the keyboard. */
  result?: string;
}

/** Edits one value by typing, stepper, slider or preset, as far as its field offers them. */
export function TypedEditor<T>({ field, value, onChange, result }: Props<T>): ReactNode {
  const reference = usePitchReference();
  const { label, step, scale } = field;
  const restingText = field.toText(value, reference);
  const typed = useTypedText({
    value,
    restingText,
    parse: (text) => field.parse(text, reference),
    onChange,
  });
  const presets = field.presets.flatMap((text) => {
    const parsed = field.parse(text, reference);
    return parsed.ok ? [{ text, value: parsed.value }] : [];
  });

  function choose(chosen: T): void {
    typed.finish();
    onChange(chosen);
  }

  const onStep =
    step && ((direction: 1 | -1) => onChange(step(typed.finish(), direction, reference)));

  return (
    <Inset>
      {result !== undefined && (
        <Text variant="number" color={colors.accent} numberOfLines={2} style={styles.centered}>
          {result}
        </Text>
      )}
      <View style={styles.entry}>
        {onStep && <StepButton subject={label} direction={-1} onStep={onStep} />}
        <View style={[styles.box, typed.message !== null && styles.refused]}>
          <TextBox
            label={label}
            keyboard={field.keyboard}
            value={typed.text}
            placeholder={restingText === '' ? field.format(value, reference) : undefined}
            onChangeText={typed.type}
            onBlur={typed.finish}
            style={[
              typed.text.length > LONGEST_HEADLINE ? typography.figure : typography.headline,
              styles.text,
            ]}
          />
          <Text variant="label" style={styles.unit}>
            {field.unit}
          </Text>
        </View>
        {onStep && <StepButton subject={label} direction={1} onStep={onStep} />}
      </View>

      {typed.message === null ? (
        <Text variant="caption" style={styles.centered}>
          Tap to type. {field.hint}
        </Text>
      ) : (
        <Problem message={typed.message} style={styles.centered} />
      )}

      {scale && <ScaleSlider field={field} scale={scale} value={value} onChange={choose} />}

      {presets.length > 0 && (
        <ChipRow>
          {presets.map((preset) => (
            <Chip
              key={preset.text}
              label={preset.text}
              numeric
              selected={field.toText(preset.value, reference) === restingText}
              onPress={() => choose(preset.value)}
            />
          ))}
        </ChipRow>
      )}

      {field.tapTempo && <TapTempoButton onTempo={(bpm) => typed.type(String(bpm))} />}
    </Inset>
  );
}

const styles = StyleSheet.create({
  entry: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  box: {
    flex: 1,
    borderRadius: sizes.radius,
    borderWidth: 1,
    borderColor: colors.track,
    backgroundColor: colors.background,
  },
  refused: { borderColor: colors.error },
  text: {
    height: 82,
    paddingHorizontal: spacing.sm,
    borderRadius: sizes.radius,
    textAlign: 'center',
  },
  unit: { position: 'absolute', right: spacing.sm, bottom: spacing.xs, pointerEvents: 'none' },
  centered: { textAlign: 'center' },
});
