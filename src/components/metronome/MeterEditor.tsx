import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDraft } from '@/src/hooks/useDraft';
import { useLayout } from '@/src/hooks/useLayout';
import { sizes, spacing } from '@/src/theme';
import { formatCount } from '@/src/theory/format';
import { parseGroups, parseMeter } from '@/src/theory/parse/meter';
import { accept } from '@/src/theory/parse/parsed';
import { inRange } from '@/src/theory/range';
import {
  commonMeters,
  DENOMINATORS,
  formatGroups,
  formatSignature,
  likelyGroupings,
  PULSE_RANGE,
  pulseCount,
  summarizeGroups,
  usualMeter,
  withDenominator,
  type Meter,
} from '@/src/theory/time/meter';
import { ResultLine } from '../editor/ResultLine';
import { Inset } from '../ui/Inset';
import { Problem } from '../ui/Problem';
import { StepButton } from '../ui/StepButton';
import { Text } from '../ui/Text';
import { MeterBox } from './MeterBox';
import { MeterChips } from './MeterChips';

interface Props {
  meter: Meter;
  onChange(meter: Meter): void;
  /** What a meter leads to, for the result line. */
  preview(meter: Meter): string | undefined;
}

/** Sets the meter and its groups by typing, or by tapping alone. */
export function MeterEditor({ meter: committed, onChange, preview }: Props): ReactNode {
  const across = useLayout().cramped ? 3 : 6;
  const signature = useDraft({
    value: committed,
    parse: (text: string) =>
      text.trim() === formatSignature(committed)
        ? accept(committed)
        : parseMeter(text, committed.denominator),
    onCommit: onChange,
  });
  const groups = useDraft({
    value: committed,
    parse(text: string) {
      const parsed = parseGroups(text);
      return parsed.ok ? accept({ ...committed, meterGroups: parsed.value }) : parsed;
    },
    onCommit: onChange,
  });
  const { value: meter, message } = groups.typed === null ? signature : groups;
  const { meterGroups, denominator } = meter;
  const pulses = pulseCount(meterGroups);

  function stepPulses(direction: 1 | -1): void {
    if (inRange(pulses + direction, PULSE_RANGE))
      onChange(usualMeter(pulses + direction, denominator));
  }

  return (
    <Inset>
      <ResultLine text={preview(meter) ?? ''} outdated={message !== null} />
      <View style={styles.row}>
        <MeterBox
          label="Meter"
          draft={signature}
          restingText={formatSignature(meter)}
          flex={2}
          autoFocus
        />
        <MeterBox label="Groups" draft={groups} restingText={formatGroups(meterGroups)} flex={3} />
      </View>
      {message !== null && <Problem message={message} />}
      <View style={styles.row}>
        <StepButton subject="pulses" direction={-1} onStep={stepPulses} size={sizes.touchTarget} />
        <StepButton subject="pulses" direction={1} onStep={stepPulses} size={sizes.touchTarget} />
        <Text style={styles.pulses}>{formatCount(pulses, 'pulse')} in a bar</Text>
      </View>
      <MeterChips
        title="Common meters"
        across={across}
        choices={commonMeters()}
        labelOf={formatSignature}
        meter={meter}
        onChoose={onChange}
      />
      <MeterChips
        title="Grouping"
        choices={likelyGroupings(pulses).map((each) => ({ meterGroups: each, denominator }))}
        labelOf={(each) => summarizeGroups(each.meterGroups)}
        meter={meter}
        onChoose={onChange}
      />
      <MeterChips
        title="Pulse value"
        across={across}
        choices={DENOMINATORS.map((each) => withDenominator(meter, each))}
        labelOf={(each) => `/${each.denominator}`}
        meter={meter}
        onChoose={onChange}
      />
    </Inset>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  pulses: { flex: 1 },
});
