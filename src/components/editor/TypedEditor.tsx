import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { TypedField } from '@/src/data/fields/field';
import { useDraft } from '@/src/hooks/useDraft';
import { usePitchReference } from '@/src/hooks/usePitchReference';
import { spacing, typography } from '@/src/theme';
import { Inset } from '../ui/Inset';
import { Problem } from '../ui/Problem';
import { StepButton } from '../ui/StepButton';
import { Text } from '../ui/Text';
import { PresetChips } from './PresetChips';
import { ResultLine } from './ResultLine';
import { FieldSlider } from './FieldSlider';
import { SheetBox } from './SheetBox';
import { TapTempoButton } from './TapTempoButton';

/** What fits between the steppers on the narrowest phone. */
const LONGEST_HEADLINE = 5;
/** Other text has a unit of its own, or may be a ratio. */
const BARE_NUMBER = /^[-−+\d., ]+$/;

interface Props<T> {
  field: TypedField<T>;
  value: T;
  /** `text` is what was typed, if the value was. */
  onChange(value: T, text?: string): void;
  /** What a value leads to, for the result line. */
  preview?(value: T, text?: string): string | undefined;
}

/** Edits one value by typing, stepper, slider or preset, as far as its field offers them. */
export function TypedEditor<T>({ field, value, onChange, preview }: Props<T>): ReactNode {
  const reference = usePitchReference();
  const { label, step, slider } = field;
  const draft = useDraft({
    value,
    parse: (typed: string) => field.parse(typed, reference),
    onCommit: onChange,
  });
  const restingText = field.toText(value, reference);
  const text = draft.typed ?? restingText;
  const refused = draft.message !== null;
  const result = preview?.(draft.value, refused ? undefined : (draft.typed ?? undefined));

  const onStep =
    step && ((direction: 1 | -1) => onChange(step(draft.commit(), direction, reference)));

  function enterTempo(bpm: number): void {
    draft.type(String(bpm));
    draft.submit();
  }

  return (
    <Inset>
      {result !== undefined && <ResultLine text={result} outdated={refused} />}
      <View style={styles.entry}>
        {onStep && <StepButton subject={label} direction={-1} onStep={onStep} />}
        <View style={styles.filling}>
          <SheetBox
            label={label}
            keyboard={field.keyboard}
            autoFocus
            value={text}
            placeholder={restingText === '' ? field.format(value, reference) : undefined}
            refused={refused}
            onChangeText={draft.type}
            onReturn={draft.submit}
            onBlur={draft.commit}
            style={[
              text.length > LONGEST_HEADLINE ? typography.figure : typography.headline,
              styles.box,
            ]}
          />
          <Text variant="label" style={styles.unit}>
            {BARE_NUMBER.test(text) && field.unit}
          </Text>
        </View>
        {onStep && <StepButton subject={label} direction={1} onStep={onStep} />}
      </View>

      {draft.message === null ? (
        <Text variant="caption" style={styles.centered}>
          {field.hint}
        </Text>
      ) : (
        <Problem message={draft.message} style={styles.centered} />
      )}

      {slider && (
        <FieldSlider field={field} slider={slider} value={draft.value} onChange={onChange} />
      )}
      {field.presets.length > 0 && (
        <PresetChips field={field} value={draft.value} onChange={onChange} />
      )}
      {field.tapTempo && <TapTempoButton onTempo={enterTempo} />}
    </Inset>
  );
}

const styles = StyleSheet.create({
  entry: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  filling: { flex: 1 },
  box: { height: 84 },
  unit: { position: 'absolute', right: spacing.sm, bottom: spacing.xs, pointerEvents: 'none' },
  centered: { textAlign: 'center' },
});
