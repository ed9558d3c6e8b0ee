import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '@/src/hooks/useLayout';
import { useTypedText } from '@/src/hooks/useTypedText';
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
import { Inset } from '../ui/Inset';
import { Problem } from '../ui/Problem';
import { StepButton } from '../ui/StepButton';
import { Text } from '../ui/Text';
import { MeterBox } from './MeterBox';
import { MeterChips } from './MeterChips';

interface Props {
  meter: Meter;
  onChange(meter: Meter): void;
}

/** Sets the meter and its groups by typing, or by tapping alone. */
export function MeterEditor({ meter, onChange }: Props): ReactNode {
  const { meterGroups, denominator } = meter;
  const pulses = pulseCount(meterGroups);
  const across = useLayout().cramped ? 3 : 6;
  const signature = useTypedText({
    value: meter,
    restingText: formatSignature(meter),
    parse: (text, before) => parseMeter(text, before.denominator),
    onChange,
  });
  const groups = useTypedText({
    value: meter,
    restingText: formatGroups(meterGroups),
    parse(text) {
      const parsed = parseGroups(text);
      return parsed.ok ? accept({ meterGroups: parsed.value, denominator }) : parsed;
    },
    onChange,
  });
  const message = signature.message ?? groups.message;

  function choose(chosen: Meter): void {
    signature.finish();
    groups.finish();
    onChange(chosen);
  }

  function stepPulses(direction: 1 | -1): void {
    if (inRange(pulses + direction, PULSE_RANGE))
      choose(usualMeter(pulses + direction, denominator));
  }

  return (
    <Inset>
      <View style={styles.row}>
        <MeterBox label="Meter" typed={signature} flex={2} />
        <MeterBox label="Groups" typed={groups} flex={3} />
      </View>
      {message !== null && <Problem message={message} />}
      <View style={styles.row}>
        <StepButton subject="pulses" direction={-1} onStep={stepPulses} size={sizes.touchTarget} />
        <StepButton subject="pulses" direction={1} onStep={stepPulses} size={sizes.touchTarget} />
        <View style={styles.pulses}>
          <Text>{formatCount(pulses, 'pulse')} in a bar</Text>
          <Text variant="caption">Tap a box to type.</Text>
        </View>
      </View>
      <MeterChips
        title="Common meters"
        across={across}
        choices={commonMeters()}
        labelOf={formatSignature}
        meter={meter}
        onChoose={choose}
      />
      <MeterChips
        title="Grouping"
        choices={likelyGroupings(pulses).map((each) => ({ meterGroups: each, denominator }))}
        labelOf={(each) => summarizeGroups(each.meterGroups)}
        meter={meter}
        onChoose={choose}
      />
      <MeterChips
        title="Pulse value"
        across={across}
        choices={DENOMINATORS.map((each) => withDenominator(meter, each))}
        labelOf={(each) => `/${each.denominator}`}
        meter={meter}
        onChoose={choose}
      />
    </Inset>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  pulses: { flex: 1 },
});
